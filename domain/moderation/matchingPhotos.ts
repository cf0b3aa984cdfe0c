import { listComplaintPhotos, type Complaint } from '../complaints/complaint';
import { listAttachmentUrls, type Attachment } from '../media/attachment';

/** Returns the photos of `complaint` that are `photo`, are a copy of it, or use one of `urls`. */
export function listMatchingPhotos(
  complaint: Complaint,
  photo: Attachment,
  urls: string[],
): Attachment[] {
  return listComplaintPhotos(complaint).filter(
    candidate =>
      candidate.id === photo.id ||
      listAttachmentUrls([candidate]).some(url => urls.includes(url)),
  );
}

export function listHiddenPhotos(complaint: Complaint): Attachment[] {
  return listComplaintPhotos(complaint).filter(({ id }) =>
    complaint.hiddenAttachmentIds.includes(id),
  );
}
