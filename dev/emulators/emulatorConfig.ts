import firebaseConfig from '../../firebase.dev.json';

export const DEMO_PROJECT_ID = 'demo-jiwar';
export const EMULATOR_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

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
