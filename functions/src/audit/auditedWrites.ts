import type {
  DocumentData,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import { saveDocument } from '../database/changedFields';
import type { CallerContext } from '../runtime/context';
import { addAuditEntry } from './addAuditEntry';

type AuditDescription = Pick<AuditEntry, 'targetType'> &
  Partial<Pick<AuditEntry, 'details'>>;

/** Writes nothing when `snapshot` already holds `data`, so that a repeated call adds no audit entry. */
export function saveAuditedDocument(
  context: CallerContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  data: DocumentData,
  description: AuditDescription,
): void {
  if (!saveDocument(transaction, snapshot, data)) {
    return;
  }
  addAuditEntry(context, transaction, {
    ...description,
    action: snapshot.exists ? 'updated' : 'created',
    targetId: snapshot.id,
  });
}

/** Writes nothing when the document is absent. */
export function deleteAuditedDocument(
  context: CallerContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  description: AuditDescription,
): void {
  if (!snapshot.exists) {
    return;
  }
  transaction.delete(snapshot.ref);
  addAuditEntry(context, transaction, {
    ...description,
    action: 'deleted',
    targetId: snapshot.id,
  });
}
