import type {
  DocumentData,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import {
  bilingualNameSchema,
  type BilingualName,
} from '../../../domain/language';
import type { RevisionFields } from '../../../domain/revision';
import { hasChangedFields, saveDocument } from '../database/changedFields';
import type { CallerContext } from '../runtime/context';
import { addAuditEntry } from './addAuditEntry';
import { listFieldChanges } from './listFieldChanges';

/** `targetName` defaults to the document's own name. */
type AuditDescription = Pick<AuditEntry, 'targetType'> &
  Partial<Pick<AuditEntry, 'targetName' | 'details'>>;

export function findName(data: DocumentData | undefined): BilingualName | null {
  return bilingualNameSchema.safeParse(data).data ?? null;
}

/** Writes nothing and returns false when `snapshot` already holds `data`, so that a repeated call adds no revision or audit entry. */
export function saveAuditedDocument(
  context: CallerContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  data: DocumentData,
  {
    nextRevision,
    ...description
  }: AuditDescription & { nextRevision: RevisionFields },
): boolean {
  if (!hasChangedFields(snapshot, data)) {
    return false;
  }
  const previousData = snapshot.data();
  saveDocument(transaction, snapshot, { ...data, ...nextRevision });
  addAuditEntry(context, transaction, {
    ...description,
    action: previousData ? 'updated' : 'created',
    changes: previousData ? listFieldChanges(previousData, data) : [],
    targetId: snapshot.id,
    targetName: description.targetName ?? findName(data),
  });
  return true;
}

/** Writes nothing and returns false when the document is absent. */
export function deleteAuditedDocument(
  context: CallerContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  description: AuditDescription,
): boolean {
  if (!snapshot.exists) {
    return false;
  }
  transaction.delete(snapshot.ref);
  addAuditEntry(context, transaction, {
    ...description,
    action: 'deleted',
    targetId: snapshot.id,
    targetName: description.targetName ?? findName(snapshot.data()),
  });
  return true;
}
