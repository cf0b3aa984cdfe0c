import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../../domain/functionsRegion';
import type { FirebaseClients } from '../AppDependencies';
import { credentialStorage } from './credentialStorage';

export function createFirebaseClients(
  options: FirebaseOptions,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(credentialStorage),
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
