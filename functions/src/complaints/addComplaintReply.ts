import type { DocumentReference } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { addComplaintReplyContract } from '../../../domain/complaints/contracts';
import { OWNER_REPLY_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { parseDocument, type AtomicWriter } from '../database/documents';
import { getIdempotentReference } from '../database/getIdempotentReference';
import {
  commitWithLockFallback,
  createPreconditionWriter,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import { addGroupUpdate } from '../duplicates/groupUpdate';
import { verifyAttachments } from '../media/attachments';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { changeComplaint } from './changeComplaint';
import {
  getComplaintReference,
  requireComplaintActor,
} from './complaintAccess';

type Input = CallableInput<typeof addComplaintReplyContract>;

export function listReplyReads(
  context: CallerIdContext,
  { requestId, complaintId }: Pick<Input, 'requestId' | 'complaintId'>,
): DocumentReference[] {
  const complaintReference = getComplaintReference(context, complaintId);
  return [
    complaintReference,
    getIdempotentReference(
      complaintReference.collection('events'),
      context.caller.id,
      requestId,
    ),
    getUsageReference(context, OWNER_REPLY_QUOTA),
  ];
}

/** Adds the writes of `addComplaintReply` to a commit, which fails if the complaint changes first. */
export async function writeReply(
  context: CallerContext,
  commitWriter: AtomicWriter,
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
  const [complaintSnapshot, eventSnapshot, usageSnapshot] = await readDocuments(
    context,
    listReplyReads(context, { requestId, complaintId }),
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

  const writer = createPreconditionWriter(commitWriter, complaintSnapshot);
  const isOwner = actor === 'owner';
  if (isOwner) {
    consumeRateLimit(context, writer, OWNER_REPLY_QUOTA, usageSnapshot);
  }
  const photos = await verifyAttachments(context, photoInputs ?? [], {
    ownerType: 'complaint',
    ownerId: complaintId,
  });
  await changeComplaint(context, writer, complaint, {
    author: caller,
    fields: { hasUnansweredReply: isOwner },
    event: { id: eventSnapshot.id, kind: 'reply', text, photos },
    ownerNotificationKind: isOwner ? undefined : 'complaint_replied',
    officerNotificationKind: isOwner ? 'complaint_replied' : undefined,
    isFollowUp: complaint.hasUnansweredReply,
  });
  if (isSharedWithGroup && !isOwner) {
    addGroupUpdate(context, writer, complaint, {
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
  await commitWithLockFallback(
    context.firestore,
    getComplaintReference(context, input.complaintId),
    writer => writeReply(context, writer, input),
  );
}
