import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  DEMO_PROJECT_ID,
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
} from '../dev/emulators/emulatorConfig';
import type { AccountContext } from '../functions/src/users/accountContext';
import { isPortListening } from './processes/ports';
import { ScriptError } from './runScript';

async function selectEmulators(): Promise<void> {
  if (!(await isPortListening(EMULATOR_PORTS.firestore))) {
    throw new ScriptError(
      `project=${DEMO_PROJECT_ID} needs the emulators that \`npm run dev\` starts.`,
    );
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
}

/** Uses the operator's default credentials, or the running emulators for the demo project. */
export async function connectToProject(
  projectId: string,
): Promise<AccountContext> {
  if (projectId === DEMO_PROJECT_ID) {
    await selectEmulators();
  }
  initializeApp({ projectId });
  return { auth: getAuth(), firestore: getFirestore(), now: new Date() };
}
