import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { isOverdue } from '../../../domain/complaints/dueDate';
import type { escalateComplaintContract } from '../../../domain/following/contracts';
import { RefusalError } from '../../../domain/refusal';
import { listSupervisors } from '../assignments/departmentStaff';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  getComplaintReference,
  readComplaint,
  requireComplaintActor,
} from '../complaints/complaintAccess';
import { addStaffNotifications } from '../complaints/notifyStaff';
import { updateChangedFields } from '../database/changedFields';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';

/** A complaint has one escalation, so a fixed id identifies a replay. */
const ESCALATION_EVENT_ID = 'escalation';

/** The queue lists only the primary. It gets no event, which its own owner would read. */
async function markPrimaryEscalated(
  context: CallerContext,
  transaction: Transaction,
  primaryComplaintId: string,
): Promise<void> {
  const primary = await readComplaint(context, transaction, primaryComplaintId);
  updateChangedFields(
    transaction,
    getComplaintReference(context, primaryComplaintId),
    primary,
    { escalatedAt: primary.escalatedAt ?? context.now },
  );
}

export async function escalateComplaint(
  context: CallerContext,
  { complaintId, text }: CallableInput<typeof escalateComplaintContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const complaintReference = getComplaintReference(context, complaintId);

  await firestore.runTransaction(async transaction => {
    const [complaintSnapshot, eventSnapshot] = await transaction.getAll(
      complaintReference,
      complaintReference.collection('events').doc(ESCALATION_EVENT_ID),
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

    if (complaint.primaryComplaintId !== null) {
      await markPrimaryEscalated(
        context,
        transaction,
        complaint.primaryComplaintId,
      );
    }
    await changeComplaint(context, transaction, complaint, {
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
      transaction,
      complaint,
      'complaint_escalated',
      await listSupervisors(context, complaint.departmentId),
    );
  });
}
