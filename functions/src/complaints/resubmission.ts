import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { isWithinAttachmentLimits } from '../../../domain/complaints/contracts';
import type {
  Attachment,
  AttachmentInput,
  AttachmentOwner,
} from '../../../domain/media/attachment';
import { COMPLAINT_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { parseOptionalDocument } from '../database/documents';
import { readDocument } from '../database/prefetch';
import { copyAttachment } from '../media/attachments';
import { reconcileAttachments } from '../media/reconcileAttachments';
import { requireRemainingQuota } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { getComplaintReference } from './complaintAccess';

/** Resolves to null unless the caller owns the complaint. */
export async function findSourceComplaint(
  context: CallerContext,
  complaintId: string,
): Promise<Complaint | null> {
  const complaint = parseOptionalDocument(
    complaintSchema,
    await readDocument(context, getComplaintReference(context, complaintId)),
  );
  return complaint?.userId === context.caller.id ? complaint : null;
}

async function copySourceAttachment(
  context: CallerContext,
  attachment: Attachment,
  owner: AttachmentOwner,
): Promise<Attachment> {
  const copy = await copyAttachment(
    context,
    attachment,
    owner,
    context.caller.id,
  );
  if (!copy) {
    throw new RefusalError(
      'invalid-attachment',
      `attachmentId=${attachment.id} is deleted`,
    );
  }
  return copy;
}

/** Verifies the new uploads, and copies the attachments of `source`, because retention deletes its files first. */
export async function loadResubmittedAttachments(
  context: CallerContext,
  source: Complaint,
  inputs: AttachmentInput[],
  owner: AttachmentOwner,
): Promise<Attachment[]> {
  // No upload quota bounds the copies.
  await requireRemainingQuota(context, COMPLAINT_QUOTA);
  const { attachments } = await reconcileAttachments(
    context,
    source.attachments,
    inputs,
    owner,
  );
  // A source's attachment keeps its stored `kind`, whichever the input declared.
  if (!isWithinAttachmentLimits(attachments)) {
    throw new RefusalError(
      'invalid-attachment',
      `attachments exceeds a limit with those of sourceComplaintId=${source.id}`,
    );
  }
  if (attachments.some(({ id }) => source.hiddenAttachmentIds.includes(id))) {
    throw new RefusalError(
      'hidden-photo',
      `attachments has a hidden photo of sourceComplaintId=${source.id}`,
    );
  }
  return Promise.all(
    attachments.map(attachment =>
      attachment.ownerId === owner.ownerId
        ? attachment
        : copySourceAttachment(context, attachment, owner),
    ),
  );
}
