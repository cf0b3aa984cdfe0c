import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { addComplaintReplyContract } from '../../../domain/complaints/contracts';
import { OWNER_REPLY_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { parseDocument } from '../database/documents';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { addGroupUpdate } from '../duplicates/groupUpdate';
import { verifyAttachments } from '../media/attachments';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { changeComplaint } from './changeComplaint';
import {
  getComplaintReference,
  requireComplaintActor,
} from './complaintAccess';

type Input = CallableInput<typeof addComplaintReplyContract>;

/** `addComplaintReply` inside the caller's transaction. */
export async function writeReply(
  context: CallerContext,
  transaction: Transaction,
  {
    requestId,
    complaintId,
    text,
    photos: photoInputs,
    isSharedWithGroup,
  }: Input,
): Promise<void> {
  if (text === null && !photoInputs?.length) {
    throw new RefusalError(
      'invalid-input',
      `requestId=${requestId} has neither text nor photos`,
      { field: 'text' },
    );
  }
  const { caller } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  const eventReference = getIdempotentReference(
    complaintReference.collection('events'),
    caller.id,
    requestId,
  );

  const [complaintSnapshot, eventSnapshot, usageSnapshot] =
    await transaction.getAll(
      complaintReference,
      eventReference,
      getUsageReference(context, OWNER_REPLY_QUOTA),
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
    consumeRateLimit(context, transaction, OWNER_REPLY_QUOTA, usageSnapshot);
  }
  const photos = await verifyAttachments(context, photoInputs ?? [], {
    ownerType: 'complaint',
    ownerId: complaintId,
  });
  await changeComplaint(context, transaction, complaint, {
    author: caller,
    fields: { hasUnansweredReply: isOwner },
    event: { id: eventReference.id, kind: 'reply', text, photos },
    ownerNotificationKind: isOwner ? undefined : 'complaint_replied',
    officerNotificationKind: isOwner ? 'complaint_replied' : undefined,
    isFollowUp: complaint.hasUnansweredReply,
  });
  if (isSharedWithGroup && !isOwner) {
    addGroupUpdate(context, transaction, complaint, {
      type: 'reply',
      text,
      photos,
    });
  }
}

export async function addComplaintReply(
  context: CallerContext,
  input: Input,
): Promise<void> {
  await context.firestore.runTransaction(transaction =>
    writeReply(context, transaction, input),
  );
}
