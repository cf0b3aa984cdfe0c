import {
  listComplaintPhotos,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { changeComplaint } from '../complaints/changeComplaint';
import type { AtomicWriter } from '../database/documents';
import type { CallerContext } from '../runtime/context';

export function hasPhoto(complaint: Complaint, attachmentId: string): boolean {
  return listComplaintPhotos(complaint).some(({ id }) => id === attachmentId);
}

/** Does nothing unless `complaint` has the photo or a copy of it. */
export async function writePhotoVisibility(
  context: CallerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  { attachmentId, hidden }: { attachmentId: string; hidden: boolean },
): Promise<void> {
  if (!hasPhoto(complaint, attachmentId)) {
    return;
  }
  const otherIds = complaint.hiddenAttachmentIds.filter(
    id => id !== attachmentId,
  );
  await changeComplaint(context, writer, complaint, {
    author: context.caller,
    fields: {
      hiddenAttachmentIds: hidden ? [...otherIds, attachmentId] : otherIds,
    },
  });
}
