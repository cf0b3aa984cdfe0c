import { getApps, initializeApp } from 'firebase-admin/app';
import {
  createServerContext,
  type ServerContext,
} from '../../functions/src/runtime/context';
import { EMULATOR_ENVIRONMENT } from '../emulators/emulatorConfig';
import { fakeServerDependencies } from '../functions/fakeServerDependencies';

/** Points this process's default admin app at the emulators. A process uses one `projectId`. */
export function createEmulatorContext(projectId: string): ServerContext {
  if (getApps().length === 0) {
    Object.assign(process.env, EMULATOR_ENVIRONMENT, {
      GCLOUD_PROJECT: projectId,
    });
    initializeApp({ projectId });
  }
  return createServerContext(fakeServerDependencies);
}
