import {
  setGlobalOptions,
  type GlobalOptions,
} from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../domain/functionsRegion';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createComplaintFunctions } from './complaints/createComplaintFunctions';
import type { ServerDependencies } from './runtime/serverDependencies';

const MAX_INSTANCE_COUNT = 10;

/** `secrets` are the Secret Manager parameters that `dependencies` read. */
export function createFunctions(
  dependencies: ServerDependencies,
  secrets: GlobalOptions['secrets'] = [],
) {
  setGlobalOptions({
    region: FUNCTIONS_REGION,
    maxInstances: MAX_INSTANCE_COUNT,
    secrets,
  });
  return {
    ...createAuthFunctions(dependencies),
    ...createComplaintFunctions(dependencies),
  };
}
