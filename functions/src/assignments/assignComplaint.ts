import type { Transaction } from 'firebase-admin/firestore';
import type { assignComplaintContract } from '../../../domain/assignments/contracts';
import { isEligibleAssignee } from '../../../domain/assignments/isEligibleAssignee';
import type { CallableInput } from '../../../domain/callableContract';
import type { Complaint } from '../../../domain/complaints/complaint';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  readComplaint,
  requireComplaintStaff,
  requireOpenComplaint,
} from '../complaints/complaintAccess';
import { requireUnlinked } from '../duplicates/groupMembership';
import type { CallerContext } from '../runtime/context';
import { parseActiveUser } from '../users/findActiveUser';
import { notifyAssignee } from './notifyAssignee';

type Input = CallableInput<typeof assignComplaintContract>;

interface AssignmentOptions {
  /** Writes the assignee's inbox item without an alert, so that a bulk action raises only one. */
  isSilent?: boolean;
}

/** Reads inside `transaction`, so that a concurrent move releases this complaint too. The commit guard covers the caller. */
async function readAssignee(
  { firestore, caller }: CallerContext,
  transaction: Transaction,
  assigneeId: string | null,
): Promise<User | null> {
  if (assigneeId === null) {
    return null;
  }
  return assigneeId === caller.id
    ? caller
    : parseActiveUser(
        await transaction.get(firestore.doc(`users/${assigneeId}`)),
      );
}

function requireAssignable(
  complaint: Complaint,
  assignee: User | null,
  { assigneeId, requiresUnassigned }: Input,
): void {
  requireOpenComplaint(complaint);
  requireUnlinked(complaint);
  if (requiresUnassigned && complaint.assigneeId !== null) {
    throw new RefusalError(
      'already-assigned',
      `complaintId=${complaint.id} has assigneeId=${complaint.assigneeId}`,
    );
  }
  if (assigneeId !== null && !isEligibleAssignee(complaint, assignee)) {
    throw new RefusalError(
      'invalid-assignee',
      `assigneeId=${assigneeId} cannot act on complaintId=${complaint.id}`,
      { field: 'assigneeId' },
    );
  }
}

/** Resolves to false if the complaint already had that assignee, and so no notification was added. */
export function commitAssignment(
  context: CallerContext,
  input: Input,
  { isSilent = false }: AssignmentOptions = {},
): Promise<boolean> {
  const { firestore, caller } = context;
  const { complaintId, assigneeId } = input;
  return firestore.runTransaction(async transaction => {
    const [complaint, assignee] = await Promise.all([
      readComplaint(context, transaction, complaintId),
      readAssignee(context, transaction, assigneeId),
    ]);
    // An undisclosed owner is not its staff, but must be able to reassign it.
    if (!isEligibleAssignee(complaint, caller)) {
      requireComplaintStaff(complaint, caller);
    }
    if (complaint.assigneeId === assigneeId) {
      return false;
    }
    requireAssignable(complaint, assignee, input);

    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: { assigneeId },
    });
    if (assignee && assignee.id !== caller.id) {
      notifyAssignee(context, transaction, complaint, assignee, { isSilent });
    }
    return true;
  });
}

export async function assignComplaint(
  context: CallerContext,
  input: Input,
): Promise<void> {
  await commitAssignment(context, input);
}
