import type { CallableInput } from '../../../domain/callableContract';
import { listComplaintPhotos } from '../../../domain/complaints/complaint';
import type {
  setComplaintHiddenContract,
  setComplaintPhotoHiddenContract,
} from '../../../domain/moderation/contracts';
import { RefusalError } from '../../../domain/refusal';
import { isModerationChange } from '../../../domain/moderation/moderationState';
import { addAuditEntry } from '../audit/addAuditEntry';
import { buildUnpublishingEvent } from '../complaints/buildUnpublishingEvent';
import { changeComplaint } from '../complaints/changeComplaint';
import { readComplaint } from '../complaints/complaintAccess';
import type { CallerContext } from '../runtime/context';

export async function setComplaintHidden(
  context: CallerContext,
  {
    complaintId,
    hidden,
    moderationReason,
  }: CallableInput<typeof setComplaintHiddenContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    if (!isModerationChange(complaint, { hidden, moderationReason })) {
      return;
    }
    await changeComplaint(context, transaction, complaint, {
      author: context.caller,
      fields: { hidden, moderationReason: hidden ? moderationReason : null },
      event: hidden ? buildUnpublishingEvent(complaint) : undefined,
      ownerNotificationKind: hidden ? 'complaint_hidden' : undefined,
    });
    addAuditEntry(context, transaction, {
      action: hidden ? 'hidden' : 'restored',
      targetType: 'complaint',
      targetId: complaintId,
      details: {
        refNo: complaint.refNo,
        moderationReason: hidden
          ? moderationReason
          : complaint.moderationReason,
      },
    });
  });
}

export async function setComplaintPhotoHidden(
  context: CallerContext,
  {
    complaintId,
    attachmentId,
    hidden,
  }: CallableInput<typeof setComplaintPhotoHiddenContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    if (
      !listComplaintPhotos(complaint).some(photo => photo.id === attachmentId)
    ) {
      throw new RefusalError(
        'not-found',
        `attachmentId=${attachmentId} is not a photo of complaintId=${complaintId}`,
      );
    }
    if (complaint.hiddenAttachmentIds.includes(attachmentId) === hidden) {
      return;
    }
    const otherIds = complaint.hiddenAttachmentIds.filter(
      id => id !== attachmentId,
    );
    await changeComplaint(context, transaction, complaint, {
      author: context.caller,
      fields: {
        hiddenAttachmentIds: hidden ? [...otherIds, attachmentId] : otherIds,
      },
    });
    addAuditEntry(context, transaction, {
      action: hidden ? 'photo_hidden' : 'photo_restored',
      targetType: 'complaint',
      targetId: complaintId,
      details: { refNo: complaint.refNo, attachmentId },
    });
  });
}
