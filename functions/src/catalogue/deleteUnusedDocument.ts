import type {
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import {
  DEPENDENTS_BY_ENTRY_TYPE,
  type CatalogueEntryType,
} from '../../../domain/catalogue/dependents';
import { RefusalError } from '../../../domain/refusal';
import { deleteAuditedDocument } from '../audit/auditedWrites';
import type { CallerContext } from '../runtime/context';
import { renewCatalogueRevision } from './renewCatalogueRevision';

export async function deleteUnusedDocument(
  context: CallerContext,
  targetType: CatalogueEntryType,
  reference: DocumentReference,
  addRelatedWrites?: (
    transaction: Transaction,
    snapshot: DocumentSnapshot,
  ) => void,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    for (const { collectionId, reason } of DEPENDENTS_BY_ENTRY_TYPE[
      targetType
    ]) {
      const query = context.firestore
        .collection(collectionId)
        .where(`${targetType}Id`, '==', reference.id);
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
