import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';

/** Reads inside `transaction`, so that two admins cannot remove each other at once. */
export async function requireAnotherAdmin(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const { docs } = await transaction.get(
    firestore.collection('users').where('role', '==', 'admin').limit(2),
  );
  if (docs.every(snapshot => snapshot.id === userId)) {
    throw new RefusalError('last-admin', `userId=${userId} is the only admin`);
  }
}
