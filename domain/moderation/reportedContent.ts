import { listComplaintPhotos, type Complaint } from '../complaints/complaint';
import type { LostFoundPost } from '../lostFound/lostFoundPost';
import type { Attachment } from '../media/attachment';
import type { ContentVersion } from './moderationCase';

export interface ReportedContent extends Omit<ContentVersion, 'reportedAt'> {
  photos: Attachment[];
}

type ComparedContent = Omit<ReportedContent, 'photos'>;

export function extractContent(
  item: Complaint | LostFoundPost,
): ReportedContent {
  const photos = 'refNo' in item ? listComplaintPhotos(item) : item.attachments;
  return {
    title: item.title,
    text: item.description,
    photoIds: photos.map(({ id }) => id),
    photos,
  };
}

export function isSameContent(
  first: ComparedContent,
  second: ComparedContent,
): boolean {
  return (
    first.title === second.title &&
    first.text === second.text &&
    first.photoIds.join() === second.photoIds.join()
  );
}
