import {
  listComplaintPhotos,
  type Complaint,
} from '../../../domain/complaints/complaint';
import type { Attachment } from '../../../domain/media/attachment';
import {
  listMatchingPhotos,
  type PhotoFilter,
} from '../../../domain/moderation/matchingPhotos';
import { changeComplaint } from '../complaints/changeComplaint';
import type { AtomicWriter } from '../database/documents';
import type { CallerContext } from '../runtime/context';

export function findPhoto(
  complaint: Complaint,
  attachmentId: string,
): Attachment | undefined {
  return listComplaintPhotos(complaint).find(({ id }) => id === attachmentId);
}

/** Hides or restores each photo of `complaint` that matches `filter`, and notifies a public complaint's owner of a hidden one. */
export async function writePhotoVisibility(
  context: CallerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  filter: PhotoFilter,
  hidden: boolean,
): Promise<void> {
  const { hiddenAttachmentIds, isPublic } = complaint;
  const changedIds = listMatchingPhotos(complaint, filter)
    .map(({ id }) => id)
    .filter(id => hiddenAttachmentIds.includes(id) !== hidden);
  if (changedIds.length === 0) {
    return;
  }
  await changeComplaint(context, writer, complaint, {
    author: context.caller,
    fields: {
      hiddenAttachmentIds: hidden
        ? [...hiddenAttachmentIds, ...changedIds]
        : hiddenAttachmentIds.filter(id => !changedIds.includes(id)),
    },
    ownerNotificationKind:
      hidden && isPublic ? 'complaint_photo_hidden' : undefined,
  });
}
