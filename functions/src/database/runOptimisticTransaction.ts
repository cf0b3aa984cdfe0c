import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { retryOnWriteConflict } from './optimisticWrites';

/**
 * For documents that concurrent callers write. `addWrites` reads them outside the transaction,
 * so it holds no lock, and writes them with preconditions. It runs again after a conflict.
 */
export function runOptimisticTransaction<Result>(
  firestore: Firestore,
  addWrites: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return retryOnWriteConflict(() =>
    firestore.runTransaction(addWrites, { maxAttempts: 1 }),
  );
}
