import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { RefusalError } from '../../../domain/refusal';
import type { detachComplaintOwnerContract } from '../../../domain/telephone/contracts';
import { addAuditEntry } from '../audit/addAuditEntry';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  getComplaintReference,
  requireComplaintStaff,
} from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { deleteReferenceSms } from './referenceSms';

/** Takes a complaint that staff filed away from the account of a wrong number. */
export async function detachComplaintOwner(
  context: CallerContext,
  { complaintId }: CallableInput<typeof detachComplaintOwnerContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  await firestore.runTransaction(async transaction => {
    const [complaintSnapshot, submissionSnapshot] = await transaction.getAll(
      complaintReference,
      complaintReference.collection('events').doc('submission'),
    );
    const complaint = parseDocument(complaintSchema, complaintSnapshot);
    // Whoever typed the number can correct the mistake, even from another department.
    if (submissionSnapshot.get('authorId') !== caller.id) {
      requireComplaintStaff(complaint, caller);
    }
    if (complaint.channel !== 'staff') {
      throw new RefusalError(
        'owner-not-detachable',
        `complaintId=${complaintId} has channel=${complaint.channel}`,
      );
    }
    if (complaint.userId === null) {
      return;
    }

    // These inbox items copy the complaint's title.
    const notifications = await firestore
      .collection('notifications')
      .where('userId', '==', complaint.userId)
      .where('targetId', '==', complaintId)
      .select()
      .get();
    notifications.forEach(({ ref }) => transaction.delete(ref));
    deleteReferenceSms(context, transaction, complaintId);
    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: {
        userId: null,
        isCallAllowed: false,
        hasUnansweredReply: false,
        updatedAt: now,
      },
    });
    addAuditEntry(context, transaction, {
      action: 'owner_detached',
      targetType: 'complaint',
      targetId: complaintId,
      details: { refNo: complaint.refNo },
    });
  });
}
