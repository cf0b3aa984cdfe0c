import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import {
  getComplaintReference,
  readComplaint,
} from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';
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
import { inheritQueueFields, type QueueFields } from './inheritQueueFields';

/** Between two pages, the successor can be linked, transferred or ended. Resolves to null in those cases. */
async function findSuccessor(
  context: ServerContext,
  transaction: Transaction,
  successorId: string | null,
  duplicate: GroupMember,
): Promise<Complaint | null> {
  if (successorId === null) {
    return null;
  }
  const successor = await readComplaint(context, transaction, successorId);
  const canBePrimary =
    successor.primaryComplaintId === null &&
    successor.departmentId === duplicate.departmentId &&
    isOpenComplaintStatus(successor.status) ===
      isOpenComplaintStatus(duplicate.status);
  return canBePrimary ? successor : null;
}

/** Omits the escalation mark, which can be that of the former primary's own owner. */
async function readFormerQueueFields(
  context: ServerContext,
  formerPrimaryId: string,
): Promise<QueueFields> {
  const snapshot = await getComplaintReference(context, formerPrimaryId).get();
  return {
    isUrgent: snapshot.get('isUrgent') ?? false,
    assigneeId: snapshot.get('assigneeId') ?? null,
    escalatedAt: null,
  };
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
    const earlierSuccessor = await findSuccessor(
      context,
      transaction,
      successorId,
      oldest,
    );
    const successor =
      earlierSuccessor ??
      (await readComplaint(context, transaction, oldest.id));
    const sources = earlierSuccessor
      ? duplicates
      : [
          await readFormerQueueFields(context, primaryComplaintId),
          ...duplicates,
        ];
    const newPrimary = addDuplicates(
      context,
      transaction,
      successor,
      duplicates.filter(({ id }) => id !== successor.id),
    );
    await inheritQueueFields(context, transaction, newPrimary, sources, null);
    decrementDuplicateCount(
      context,
      transaction,
      primaryComplaintId,
      duplicates.length,
    );
    transaction.update(updateSnapshot.ref, { successorId: successor.id });
  });
}
