import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';

/**
 * Counts only admins who have signed in, which is when `displayName` is set: any other number
 * can be mistyped. Reads inside `transaction`, so that two admins cannot remove each other at once.
 */
export async function requireAnotherAdmin(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const { docs } = await transaction.get(
    firestore
      .collection('users')
      .where('role', '==', 'admin')
      .where('displayName', '>', '')
      .limit(2),
  );
  if (docs.every(snapshot => snapshot.id === userId)) {
    throw new RefusalError(
      'last-admin',
      `userId=${userId} is the only admin who has signed in`,
    );
  }
}
