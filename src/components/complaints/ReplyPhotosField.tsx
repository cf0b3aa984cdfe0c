import type { ReactNode } from 'react';
import { MAX_REPLY_PHOTO_COUNT } from '../../../domain/complaints/complaintLimits';
import { useLocale } from '../../i18n/useLocale';
import PhotosField from '../attachments/PhotosField';
import type { PhotoUploads } from '../attachments/usePhotoUploads';

interface ReplyPhotosFieldProps {
  photoUploads: PhotoUploads;
}

export default function ReplyPhotosField({
  photoUploads,
}: ReplyPhotosFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <PhotosField
      label={t('media.replyPhotos')}
      hint={t('media.replyPhotosHint')}
      maxCount={MAX_REPLY_PHOTO_COUNT}
      photoUploads={photoUploads}
    />
  );
}
