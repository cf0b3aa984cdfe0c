import type { Transaction } from 'firebase-admin/firestore';
import { saveAuditedDocument } from '../audit/auditedWrites';
import { requireExpectedRevision } from '../database/revisions';
import type { CallerContext } from '../runtime/context';

/** Keeps `categoryId` the only fallback. It reads, so call it before the transaction's other writes. */
export async function clearOtherFallbacks(
  context: CallerContext,
  transaction: Transaction,
  categoryId: string,
): Promise<void> {
  const { docs } = await transaction.get(
    context.firestore.collection('categories').where('isFallback', '==', true),
  );
  for (const snapshot of docs.filter(({ id }) => id !== categoryId)) {
    saveAuditedDocument(
      context,
      transaction,
      snapshot,
      { ...snapshot.data(), isFallback: false },
      {
        nextRevision: requireExpectedRevision(snapshot, {}),
        targetType: 'category',
      },
    );
  }
}
