import type { ReactNode } from 'react';
import type { Attachment } from '../../../domain/media/attachment';
import { useLocale } from '../../i18n/useLocale';
import { useStores } from '../../stores/StoresContext';
import Column from '../Column';
import TwoColumnGrid from '../TwoColumnGrid';
import AttachmentThumbnail from './AttachmentThumbnail';
import AudioPlayerRow from './AudioPlayerRow';

interface AttachmentGalleryProps {
  attachments: Attachment[];
  /** Renders a control below each photo. */
  renderPhotoAction?(photo: Attachment): ReactNode;
}

/** The stored photos, video and voice recording of a document. */
export default function AttachmentGallery({
  attachments,
  renderPhotoAction,
}: AttachmentGalleryProps): ReactNode {
  const { t } = useLocale();
  const { mediaUriResolver } = useStores();
  const photos = attachments.filter(attachment => attachment.kind === 'photo');
  const video = attachments.find(attachment => attachment.kind === 'video');
  const recording = attachments.find(attachment => attachment.kind === 'audio');
  return (
    <Column gap="md">
      <TwoColumnGrid>
        {photos.map((photo, index) => (
          <Column key={photo.id} gap="xs">
            <AttachmentThumbnail
              attachment={photo}
              album={photos}
              label={t('media.photoNumber', { photoNumber: index + 1 })}
            />
            {renderPhotoAction?.(photo)}
          </Column>
        ))}
        {video && (
          <AttachmentThumbnail
            attachment={video}
            label={t('media.playVideo')}
          />
        )}
      </TwoColumnGrid>
      {recording && (
        <AudioPlayerRow
          durationSec={recording.durationSec ?? 0}
          loadUri={() => mediaUriResolver.resolveUri(recording.url)}
        />
      )}
    </Column>
  );
}
