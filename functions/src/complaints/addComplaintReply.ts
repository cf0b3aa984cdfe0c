import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { addComplaintReplyContract } from '../../../domain/complaints/contracts';
import { DAY_MS } from '../../../domain/dateTime';
import { RefusalError } from '../../../domain/refusal';
import { parseDocument } from '../database/documents';
import { getIdempotentReference } from '../database/getIdempotentReference';
import {
  consumeRateLimit,
  getUsageReference,
  type RateLimit,
} from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { changeComplaint } from './changeComplaint';
import {
  getComplaintReference,
  requireComplaintActor,
} from './complaintAccess';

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
  const { firestore, caller } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  const eventReference = getIdempotentReference(
    complaintReference.collection('events'),
    caller.id,
    requestId,
  );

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

    const isOwner = actor === 'owner';
    if (isOwner) {
      consumeRateLimit(context, transaction, OWNER_REPLY_LIMIT, usageSnapshot);
    }
    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: { hasUnansweredReply: isOwner },
      event: { id: eventReference.id, kind: 'reply', text },
      ownerNotificationKind: isOwner ? undefined : 'complaint_replied',
      officerNotificationKind: isOwner ? 'complaint_replied' : undefined,
      isFollowUp: complaint.hasUnansweredReply,
    });
  });
}
