import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { submitComplaintContract } from '../../../domain/complaints/contracts';
import type { AttachmentOwner } from '../../../domain/media/attachment';
import { COMPLAINT_QUOTA } from '../../../domain/quotas';
import { getIdempotentReference } from '../database/getIdempotentReference';
import type { Read } from '../database/prefetch';
import { verifyAttachments } from '../media/attachments';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { getComplaintReference } from './complaintAccess';
import { createComplaint, listComplaintCreationReads } from './createComplaint';
import {
  findSourceComplaint,
  loadResubmittedAttachments,
} from './resubmission';

type Input = CallableInput<typeof submitComplaintContract>;
type Result = CallableResult<typeof submitComplaintContract>;

export function deriveComplaintId(
  { firestore, caller }: CallerIdContext,
  draftId: string,
): string {
  return getIdempotentReference(
    firestore.collection('complaints'),
    caller.id,
    draftId,
  ).id;
}

export function listSubmissionReads(
  context: CallerIdContext,
  input: Input,
): Read[] {
  const id = deriveComplaintId(context, input.draftId);
  return [
    ...listComplaintCreationReads(context, { ...input, id }, [
      getUsageReference(context, COMPLAINT_QUOTA),
    ]),
    ...(input.sourceComplaintId
      ? [getComplaintReference(context, input.sourceComplaintId)]
      : []),
  ];
}

export async function submitComplaint(
  context: CallerContext,
  { draftId, sourceComplaintId, attachments, ...content }: Input,
): Promise<Result> {
  const { caller } = context;
  const id = deriveComplaintId(context, draftId);
  const owner: AttachmentOwner = { ownerType: 'complaint', ownerId: id };
  const source = sourceComplaintId
    ? await findSourceComplaint(context, sourceComplaintId)
    : null;
  return createComplaint(context, {
    author: caller,
    fields: {
      ...content,
      id,
      draftId,
      userId: caller.id,
      displayName: caller.displayName,
      ...(source?.hidden && {
        hidden: true,
        moderationReason: source.moderationReason,
      }),
    },
    loadAttachments: () =>
      source
        ? loadResubmittedAttachments(context, source, attachments, owner)
        : verifyAttachments(context, attachments, owner),
    relatedWrites: {
      references: [getUsageReference(context, COMPLAINT_QUOTA)],
      addWrites: (batch, [usageSnapshot]) =>
        consumeRateLimit(context, batch, COMPLAINT_QUOTA, usageSnapshot),
    },
  });
}
