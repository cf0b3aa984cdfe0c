import type { AuditEntry } from '../../../domain/audit/auditEntry';
import type { User } from '../../../domain/users/user';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { findStaffName } from './auditTargets';

export interface AuditContext extends Pick<ServerContext, 'firestore' | 'now'> {
  /** Null for the operator script. */
  caller: User | null;
}

type NewAuditEntry = Pick<AuditEntry, 'action' | 'targetType' | 'targetId'> &
  Partial<
    Pick<
      AuditEntry,
      | 'id'
      | 'targetName'
      | 'targetOwnerId'
      | 'changes'
      | 'periodChanges'
      | 'details'
    >
  >;

/** Adds an entry to the commit of the change that it records. */
export function addAuditEntry(
  { firestore, caller, now }: AuditContext,
  writer: AtomicWriter,
  newEntry: NewAuditEntry,
): void {
  const auditLog = firestore.collection('auditLog');
  const entry: AuditEntry = {
    id: auditLog.doc().id,
    targetName: null,
    targetOwnerId: null,
    changes: [],
    details: {},
    ...newEntry,
    actorId: caller?.id ?? null,
    actorName: findStaffName(caller),
    createdAt: now,
  };
  writer.create(auditLog.doc(entry.id), entry);
}
