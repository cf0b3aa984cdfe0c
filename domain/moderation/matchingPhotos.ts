import { listComplaintPhotos, type Complaint } from '../complaints/complaint';
import { listAttachmentUrls, type Attachment } from '../media/attachment';

/** A photo matches if it has one of `attachmentIds`, as its copies do, or uses one of `urls`. */
export interface PhotoFilter {
  attachmentIds: string[];
  urls: string[];
}

export function listMatchingPhotos(
  complaint: Complaint,
  { attachmentIds, urls }: PhotoFilter,
): Attachment[] {
  return listComplaintPhotos(complaint).filter(
    candidate =>
      attachmentIds.includes(candidate.id) ||
      listAttachmentUrls([candidate]).some(url => urls.includes(url)),
  );
}

export function listHiddenPhotos(complaint: Complaint): Attachment[] {
  return listComplaintPhotos(complaint).filter(({ id }) =>
    complaint.hiddenAttachmentIds.includes(id),
  );
}
