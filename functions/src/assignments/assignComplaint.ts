import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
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
  /** The one notification of a bulk action that raises an alert. Once it exists, each further one is silent. */
  alertReference?: DocumentReference;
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

export function assignComplaint(
  context: CallerContext,
  input: Input,
  { alertReference }: AssignmentOptions = {},
): Promise<void> {
  const { firestore, caller } = context;
  const { complaintId, assigneeId } = input;
  return firestore.runTransaction(async transaction => {
    const [complaint, assignee, alertSnapshot] = await Promise.all([
      readComplaint(context, transaction, complaintId),
      readAssignee(context, transaction, assigneeId),
      alertReference && transaction.get(alertReference),
    ]);
    // An undisclosed owner is not its staff, but must be able to reassign it.
    if (!isEligibleAssignee(complaint, caller)) {
      requireComplaintStaff(complaint, caller);
    }
    if (complaint.assigneeId === assigneeId) {
      return;
    }
    requireAssignable(complaint, assignee, input);

    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: { assigneeId },
    });
    if (assignee && assignee.id !== caller.id) {
      notifyAssignee(
        context,
        transaction,
        complaint,
        assignee,
        alertSnapshot &&
          (alertSnapshot.exists
            ? { isSilent: true }
            : { id: alertSnapshot.id }),
      );
    }
  });
}
