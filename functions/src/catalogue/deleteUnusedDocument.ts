import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import { RefusalError, type RefusalReason } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import type { CallerContext } from '../runtime/context';

/** Documents that refer to the one being deleted, and the refusal that they cause. */
export interface DependentQuery {
  query: Query;
  reason: RefusalReason;
}

export async function deleteUnusedDocument(
  context: CallerContext,
  targetType: AuditEntry['targetType'],
  reference: DocumentReference,
  dependents: DependentQuery[],
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    if (!(await transaction.get(reference)).exists) {
      return;
    }
    for (const { query, reason } of dependents) {
      if (!(await transaction.get(query.limit(1))).empty) {
        throw new RefusalError(reason, `path=${reference.path} is in use`);
      }
    }
    transaction.delete(reference);
    addAuditEntry(context, transaction, {
      action: 'deleted',
      targetType,
      targetId: reference.id,
    });
  });
}
