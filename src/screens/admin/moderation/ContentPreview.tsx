import type { ReactNode } from 'react';
import type { ReportedContent } from '../../../../domain/moderation/reportedContent';
import AttachmentThumbnail from '../../../components/attachments/AttachmentThumbnail';
import UserText from '../../../components/UserText';
import { useLocale } from '../../../i18n/useLocale';

export default function ContentPreview({
  title,
  text,
  photos,
}: Omit<ReportedContent, 'photoIds'>): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {title !== null && <UserText variant="label">{title}</UserText>}
      {text ? <UserText variant="secondary">{text}</UserText> : null}
      {photos.map((photo, index) => (
        <AttachmentThumbnail
          key={photo.id}
          attachment={photo}
          album={photos}
          label={t('media.photoNumber', { photoNumber: index + 1 })}
        />
      ))}
    </>
  );
}
