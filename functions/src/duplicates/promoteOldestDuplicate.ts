import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { getComplaintReference } from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import {
  addDuplicates,
  decrementDuplicateCount,
  groupMemberSchema,
  type GroupMember,
} from './groupMembership';
import {
  getGroupUpdateReference,
  isNextUpdate,
  type GroupUpdate,
} from './groupUpdate';

/** Between two pages, the successor can be linked, transferred or ended. Resolves to null in those cases. */
async function findSuccessor(
  context: ServerContext,
  transaction: Transaction,
  successorId: string | null,
  duplicate: GroupMember,
): Promise<GroupMember | null> {
  if (successorId === null) {
    return null;
  }
  const successor = parseDocument(
    groupMemberSchema,
    await transaction.get(getComplaintReference(context, successorId)),
  );
  const canLead =
    successor.primaryComplaintId === null &&
    successor.departmentId === duplicate.departmentId &&
    isOpenComplaintStatus(successor.status) ===
      isOpenComplaintStatus(duplicate.status);
  return canLead ? successor : null;
}

/** Returns `successor` with the former primary's assignee, if that officer can work on it. */
async function inheritAssignee(
  context: ServerContext,
  formerPrimaryId: string,
  successor: GroupMember,
): Promise<GroupMember> {
  const snapshot = await getComplaintReference(context, formerPrimaryId).get();
  const assignee = await findActiveUser(
    context,
    snapshot.get('assigneeId') ?? null,
  );
  return assignee?.departmentId === successor.departmentId
    ? { ...successor, assigneeId: assignee.id }
    : successor;
}

/**
 * Moves one page of a departed primary's duplicates, oldest first, to its successor. The
 * oldest of the page becomes the successor unless an earlier page has chosen one.
 */
export function promoteOldestDuplicate(
  context: ServerContext,
  update: GroupUpdate,
  pageReferences: DocumentReference[],
): Promise<void> {
  const { primaryComplaintId } = update;
  return context.firestore.runTransaction(async transaction => {
    const [updateSnapshot, ...snapshots] = await transaction.getAll(
      getGroupUpdateReference(context, update),
      ...pageReferences,
    );
    const duplicates = snapshots
      .map(snapshot => parseDocument(groupMemberSchema, snapshot))
      .filter(duplicate => isNextUpdate(duplicate, update));
    if (duplicates.length === 0) {
      return;
    }
    const [oldest] = duplicates;
    const successorId = updateSnapshot.get('successorId');
    const successor =
      (await findSuccessor(context, transaction, successorId, oldest)) ??
      (await inheritAssignee(context, primaryComplaintId, oldest));
    addDuplicates(
      context,
      transaction,
      successor,
      duplicates.filter(({ id }) => id !== successor.id),
    );
    decrementDuplicateCount(
      context,
      transaction,
      primaryComplaintId,
      duplicates.length,
    );
    transaction.update(updateSnapshot.ref, { successorId: successor.id });
  });
}
