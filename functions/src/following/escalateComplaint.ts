import type { DocumentReference } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { isOverdue } from '../../../domain/complaints/dueDate';
import type { escalateComplaintContract } from '../../../domain/following/contracts';
import { RefusalError } from '../../../domain/refusal';
import { listSupervisors } from '../assignments/departmentStaff';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  getComplaintReference,
  requireComplaintActor,
} from '../complaints/complaintAccess';
import { addStaffNotifications } from '../complaints/notifyStaff';
import { parseDocument, type AtomicWriter } from '../database/documents';
import {
  commitWithLockFallback,
  createPreconditionWriter,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import type { CallerContext, ServerContext } from '../runtime/context';

type Input = CallableInput<typeof escalateComplaintContract>;

/** A complaint has one escalation, so a fixed id identifies a replay. */
const ESCALATION_EVENT_ID = 'escalation';

/** The queue lists only the primary. It gets no event, which its own owner would read. */
async function markPrimaryEscalated(
  context: CallerContext,
  writer: AtomicWriter,
  primaryComplaintId: string,
): Promise<void> {
  const snapshot = await getComplaintReference(
    context,
    primaryComplaintId,
  ).get();
  const { escalatedAt } = parseDocument(complaintSchema, snapshot);
  writeIfUnchanged(writer, snapshot, {
    escalatedAt: escalatedAt ?? context.now,
  });
}

export function listEscalationReads(
  context: ServerContext,
  { complaintId }: Pick<Input, 'complaintId'>,
): DocumentReference[] {
  const reference = getComplaintReference(context, complaintId);
  return [reference, reference.collection('events').doc(ESCALATION_EVENT_ID)];
}

async function writeEscalation(
  context: CallerContext,
  commitWriter: AtomicWriter,
  { complaintId, text }: Input,
): Promise<void> {
  const { caller, now } = context;
  const [complaintSnapshot, eventSnapshot] = await readDocuments(
    context,
    listEscalationReads(context, { complaintId }),
  );
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  requireComplaintActor(complaint, caller);
  if (eventSnapshot.exists) {
    if (eventSnapshot.get('text') === text) {
      return;
    }
    throw new RefusalError(
      'complaint-already-escalated',
      `complaintId=${complaintId} has an escalation with different text`,
    );
  }
  if (!isOverdue(complaint, now)) {
    throw new RefusalError(
      'complaint-not-overdue',
      `complaintId=${complaintId} has status=${complaint.status} and dueAt=${complaint.dueAt.toISOString()}`,
    );
  }

  const writer = createPreconditionWriter(commitWriter, complaintSnapshot);
  if (complaint.primaryComplaintId !== null) {
    await markPrimaryEscalated(context, writer, complaint.primaryComplaintId);
  }
  await changeComplaint(context, writer, complaint, {
    author: caller,
    fields: {
      escalatedAt: complaint.escalatedAt ?? now,
      ownerEscalatedAt: now,
      hasUnansweredReply: true,
    },
    event: { id: ESCALATION_EVENT_ID, kind: 'escalation', text },
  });
  addStaffNotifications(
    context,
    writer,
    complaint,
    'complaint_escalated',
    await listSupervisors(context, complaint.departmentId),
  );
}

export function escalateComplaint(
  context: CallerContext,
  input: Input,
): Promise<void> {
  return commitWithLockFallback(
    context.firestore,
    getComplaintReference(context, input.complaintId),
    writer => writeEscalation(context, writer, input),
  );
}
