import { FUNCTIONS_REGION } from '../../domain/functionsRegion';
import firebaseConfig from '../../firebase.dev.json';

export const DEMO_PROJECT_ID = 'demo-jiwar';
export const EMULATOR_HOST = '127.0.0.1';

/** The project of a Jest worker's handler tests. The Functions emulator runs no trigger for it. */
export function getHandlerProjectId(workerId: number): string {
  return `${DEMO_PROJECT_ID}-handlers-${workerId}`;
}

export type EmulatorName = 'auth' | 'firestore' | 'functions';
export type EmulatorPorts = Record<EmulatorName, number>;

/** Under `npm test`, the ports of this Jest worker's emulators. Otherwise those of firebase.dev.json. */
function getEmulatorPorts(): EmulatorPorts {
  // The browser preview has no `process`.
  const { TEST_EMULATOR_PORTS, JEST_WORKER_ID } = globalThis.process?.env ?? {};
  if (TEST_EMULATOR_PORTS) {
    const portsByWorker = JSON.parse(TEST_EMULATOR_PORTS) as EmulatorPorts[];
    return portsByWorker[Number(JEST_WORKER_ID) - 1];
  }
  const { auth, firestore, functions } = firebaseConfig.emulators;
  return {
    auth: auth.port,
    firestore: firestore.port,
    functions: functions.port,
  };
}

export const EMULATOR_PORTS = getEmulatorPorts();

export const EMULATOR_FUNCTIONS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}`;

/** Options for `initializeApp`. The emulators accept any `apiKey`. */
export const DEMO_FIREBASE_OPTIONS = {
  projectId: DEMO_PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
};

/** Environment variables that direct firebase-admin to the emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  GCLOUD_PROJECT: DEMO_PROJECT_ID,
  // Prevents the credential lookup from probing the cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
};
