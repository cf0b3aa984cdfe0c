import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/platform/AppDependencies';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorConfig';

/** Call it before the clients make their first request. */
export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  ports = EMULATOR_PORTS,
): void {
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, ports.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, ports.functions);
}
