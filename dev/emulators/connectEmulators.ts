import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/platform/AppDependencies';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorConfig';

/** Call it before the clients make their first request. */
export function connectEmulators({
  auth,
  firestore,
  functions,
}: FirebaseClients): void {
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
}
