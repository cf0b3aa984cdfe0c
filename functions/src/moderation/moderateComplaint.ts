import type { CallableInput } from '../../../domain/callableContract';
import type {
  setComplaintHiddenContract,
  setComplaintPhotoHiddenContract,
} from '../../../domain/moderation/contracts';
import { isModerationChange } from '../../../domain/moderation/moderationState';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { buildUnpublishingEvent } from '../complaints/buildUnpublishingEvent';
import { changeComplaint } from '../complaints/changeComplaint';
import { readComplaint } from '../complaints/complaintAccess';
import { addGroupUpdate } from '../duplicates/groupUpdate';
import type { CallerContext } from '../runtime/context';
import { hasPhoto, writePhotoVisibility } from './writePhotoVisibility';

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
    if (!hasPhoto(complaint, attachmentId)) {
      throw new RefusalError(
        'not-found',
        `attachmentId=${attachmentId} is not a photo of complaintId=${complaintId}`,
      );
    }
    if (complaint.hiddenAttachmentIds.includes(attachmentId) === hidden) {
      return;
    }
    const visibility = { attachmentId, hidden };
    // The rest of its group can have copies of a resolution photo.
    if (attachmentId === complaint.resolutionPhoto?.id) {
      const primary = complaint.primaryComplaintId
        ? await readComplaint(
            context,
            transaction,
            complaint.primaryComplaintId,
          )
        : null;
      if (primary) {
        await writePhotoVisibility(context, transaction, primary, visibility);
      }
      addGroupUpdate(context, transaction, primary ?? complaint, {
        type: 'photoVisibility',
        ...visibility,
      });
    }
    await writePhotoVisibility(context, transaction, complaint, visibility);
    addAuditEntry(context, transaction, {
      action: hidden ? 'photo_hidden' : 'photo_restored',
      targetType: 'complaint',
      targetId: complaintId,
      details: { refNo: complaint.refNo, attachmentId },
    });
  });
}
