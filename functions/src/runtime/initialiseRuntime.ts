import { initializeApp } from 'firebase-admin/app';
import {
  setGlobalOptions,
  type GlobalOptions,
} from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../../domain/functionsRegion';

const MAX_INSTANCE_COUNT = 10;

/** An entry point calls this before it creates any function. `secrets` are those that its dependencies read. */
export function initialiseRuntime(secrets: GlobalOptions['secrets']): void {
  initializeApp();
  setGlobalOptions({
    region: FUNCTIONS_REGION,
    maxInstances: MAX_INSTANCE_COUNT,
    secrets,
  });
}
