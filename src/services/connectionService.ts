import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { FirebaseClients } from '../platform/AppDependencies';

/** Resets the SDK's backoff, which otherwise delays listeners by 6 to 12 s after a reconnection. */
export async function restartFirestoreConnection({
  firestore,
}: FirebaseClients): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
