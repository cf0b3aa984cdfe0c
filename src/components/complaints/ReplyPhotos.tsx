import type { ReactNode } from 'react';
import type { ComplaintEvent } from '../../../domain/complaints/complaintEvent';
import AttachmentGallery from '../attachments/AttachmentGallery';

interface ReplyPhotosProps {
  event: ComplaintEvent;
}

export default function ReplyPhotos({
  event: { photos },
}: ReplyPhotosProps): ReactNode {
  return photos.length > 0 && <AttachmentGallery attachments={photos} />;
}
