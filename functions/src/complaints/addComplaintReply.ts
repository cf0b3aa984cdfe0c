import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { addComplaintReplyContract } from '../../../domain/complaints/contracts';
import { DAY_MS } from '../../../domain/dateTime';
import { RefusalError } from '../../../domain/refusal';
import { deriveDocumentId, parseDocument } from '../database/documents';
import {
  buildNextUsage,
  getUsageReference,
  type RateLimit,
} from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { requireComplaintActor } from './complaintAccess';
import {
  addComplaintEvent,
  getComplaintReference,
  saveComplaint,
} from './complaintWrites';
import { notifyOfficers } from './notifyOfficers';
import { notifyOwner } from './notifyOwner';

const OWNER_REPLY_LIMIT: RateLimit = {
  name: 'complaintReplies',
  maxCount: 100,
  windowMs: DAY_MS,
  reason: 'rate-limited',
};

export async function addComplaintReply(
  context: CallerContext,
  {
    requestId,
    complaintId,
    text,
  }: CallableInput<typeof addComplaintReplyContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  const eventReference = complaintReference
    .collection('events')
    .doc(deriveDocumentId(caller.id, requestId));

  await firestore.runTransaction(async transaction => {
    const [complaintSnapshot, eventSnapshot, usageSnapshot] =
      await transaction.getAll(
        complaintReference,
        eventReference,
        getUsageReference(context, OWNER_REPLY_LIMIT),
      );
    if (eventSnapshot.exists) {
      return;
    }
    const complaint = parseDocument(complaintSchema, complaintSnapshot);
    const actor = requireComplaintActor(complaint, caller);
    if (complaint.status === 'closed') {
      throw new RefusalError(
        'complaint-closed',
        `complaintId=${complaintId} is closed`,
      );
    }

    saveComplaint(context, transaction, {
      ...complaint,
      hasUnansweredReply: actor === 'owner',
      updatedAt: now,
    });
    addComplaintEvent(context, transaction, complaint, {
      id: eventReference.id,
      kind: 'reply',
      authorId: caller.id,
      authorRole: caller.role,
      text,
    });
    if (actor === 'officer') {
      await notifyOwner(context, transaction, complaint, 'complaint_replied');
      return;
    }
    transaction.set(
      usageSnapshot.ref,
      buildNextUsage(OWNER_REPLY_LIMIT, usageSnapshot, now),
    );
    // Consecutive replies of the owner notify the department once.
    if (!complaint.hasUnansweredReply) {
      await notifyOfficers(
        context,
        transaction,
        complaint,
        'complaint_replied',
      );
    }
  });
}
