import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { RefusalError } from '../../../domain/refusal';
import type { detachComplaintOwnerContract } from '../../../domain/telephone/contracts';
import { addAccountDeletion } from '../accountDeletion/deleteAccount';
import { addAuditEntry } from '../audit/addAuditEntry';
import { changeComplaint } from '../complaints/changeComplaint';
import { getComplaintReference } from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { findUnusedAccount } from './findUnusedAccount';
import { deleteReferenceSms } from './referenceSms';
import { requireOwnerChangeAccess } from './requireOwnerChangeAccess';

/** Removes the owner from a complaint that staff filed with an incorrect number. */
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
    requireOwnerChangeAccess(complaint, submissionSnapshot, caller);
    if (complaint.channel !== 'staff') {
      throw new RefusalError(
        'owner-not-detachable',
        `complaintId=${complaintId} has channel=${complaint.channel}`,
      );
    }
    if (complaint.userId === null) {
      return;
    }

    const [unusedAccount, notifications] = await Promise.all([
      findUnusedAccount(context, transaction, complaint.userId, complaintId),
      firestore
        .collection('notifications')
        .where('userId', '==', complaint.userId)
        .where('targetId', '==', complaintId)
        .select()
        .get(),
    ]);
    if (unusedAccount) {
      addAccountDeletion(context, transaction, unusedAccount);
    }
    // These inbox items copy the complaint's title.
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
