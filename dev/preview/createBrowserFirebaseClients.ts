import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/functionsRegion';
import type { FirebaseClients } from '../../src/platform/AppDependencies';
import { connectEmulators } from '../emulators/connectEmulators';
import { DEMO_FIREBASE_OPTIONS } from '../emulators/emulatorConfig';

export function createBrowserFirebaseClients(): FirebaseClients {
  const app = initializeApp(DEMO_FIREBASE_OPTIONS);
  const firebase = {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(firebase);
  return firebase;
}
