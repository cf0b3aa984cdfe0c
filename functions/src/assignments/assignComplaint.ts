import type { DocumentReference } from 'firebase-admin/firestore';
import type { assignComplaintContract } from '../../../domain/assignments/contracts';
import { isEligibleAssignee } from '../../../domain/assignments/isEligibleAssignee';
import type { CallableInput } from '../../../domain/callableContract';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  getComplaintReference,
  requireComplaintStaff,
  requireOpenComplaint,
} from '../complaints/complaintAccess';
import { parseDocument, type AtomicWriter } from '../database/documents';
import {
  commitWithLockFallback,
  createPreconditionWriter,
  requireUnchanged,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import { requireUnlinked } from '../duplicates/groupMembership';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { parseActiveUser } from '../users/findActiveUser';
import { notifyAssignee } from './notifyAssignee';

type Input = CallableInput<typeof assignComplaintContract>;

interface AssignmentOptions {
  /** The one notification of a bulk action that raises an alert. Once it exists, each further one is silent. */
  alertReference?: DocumentReference;
}

/** The complaint, and the assignee's account unless it is the caller's, which the commit guard covers. */
export function listAssignmentReads(
  context: CallerIdContext,
  { complaintId, assigneeId }: Input,
): DocumentReference[] {
  const isColleague = assigneeId !== null && assigneeId !== context.caller.id;
  return [
    getComplaintReference(context, complaintId),
    ...(isColleague ? [context.firestore.doc(`users/${assigneeId}`)] : []),
  ];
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

async function writeAssignment(
  context: CallerContext,
  commitWriter: AtomicWriter,
  input: Input,
  { alertReference }: AssignmentOptions,
): Promise<void> {
  const { caller } = context;
  const { assigneeId } = input;
  const [[complaintSnapshot, colleagueSnapshot], alertSnapshot] =
    await Promise.all([
      readDocuments(context, listAssignmentReads(context, input)),
      alertReference?.get(),
    ]);
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  const colleague = colleagueSnapshot
    ? parseActiveUser(colleagueSnapshot)
    : null;
  // An undisclosed owner is not its staff, but must be able to reassign it.
  if (!isEligibleAssignee(complaint, caller)) {
    requireComplaintStaff(complaint, caller);
  }
  if (complaint.assigneeId === assigneeId) {
    return;
  }
  requireAssignable(
    complaint,
    assigneeId === caller.id ? caller : colleague,
    input,
  );

  const writer = createPreconditionWriter(commitWriter, complaintSnapshot);
  await changeComplaint(context, writer, complaint, {
    author: caller,
    fields: { assigneeId },
  });
  if (colleague) {
    // A concurrent move of `colleague` either fails this commit or releases the complaint.
    requireUnchanged(writer, colleagueSnapshot);
    notifyAssignee(
      context,
      writer,
      complaint,
      colleague,
      alertSnapshot &&
        (alertSnapshot.exists ? { isSilent: true } : { id: alertSnapshot.id }),
    );
  }
}

/** Holds no lock on the assignee's account, which would deadlock two officers who assign to each other. */
export function assignComplaint(
  context: CallerContext,
  input: Input,
  options: AssignmentOptions = {},
): Promise<void> {
  return commitWithLockFallback(
    context.firestore,
    getComplaintReference(context, input.complaintId),
    writer => writeAssignment(context, writer, input, options),
  );
}
