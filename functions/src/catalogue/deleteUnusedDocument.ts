import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import { RefusalError, type RefusalReason } from '../../../domain/refusal';
import { deleteAuditedDocument } from '../audit/auditedWrites';
import type { CallerContext } from '../runtime/context';
import { renewCatalogueRevision } from './renewCatalogueRevision';

/** Documents that refer to the one being deleted, and the refusal that they cause. */
interface DependentQuery {
  query: Query;
  reason: RefusalReason;
}

export async function deleteUnusedDocument(
  context: CallerContext,
  targetType: AuditEntry['targetType'],
  reference: DocumentReference,
  dependents: DependentQuery[],
  addRelatedWrites?: (
    transaction: Transaction,
    snapshot: DocumentSnapshot,
  ) => void,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    for (const { query, reason } of dependents) {
      if (!(await transaction.get(query.limit(1))).empty) {
        throw new RefusalError(reason, `path=${reference.path} is in use`);
      }
    }
    if (deleteAuditedDocument(context, transaction, snapshot, { targetType })) {
      renewCatalogueRevision(context, transaction);
      addRelatedWrites?.(transaction, snapshot);
    }
  });
}
