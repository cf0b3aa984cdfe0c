import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import type { PreparedMedia } from '../../services/media/prepareMedia';
import { spacing } from '../../theme/metrics';
import Column from '../Column';
import AudioPreview from './AudioPreview';
import MediaViewer from './MediaViewer';
import RemoveMediaButton from './RemoveMediaButton';
import ThumbnailButton from './ThumbnailButton';
import UploadStatusMark, { type UploadStatusProps } from './UploadStatusMark';

interface LocalMediaPreviewProps extends UploadStatusProps {
  media: PreparedMedia;
  label: string;
  isViewerDisabled?: boolean;
  /** Omit it where the file can no longer be removed. */
  onRemove?(): void;
}

/** A file on the device that is being attached, with the state of its upload. */
export default function LocalMediaPreview({
  media,
  label,
  isViewerDisabled,
  onRemove,
  ...uploadStatus
}: LocalMediaPreviewProps): ReactNode {
  const { t } = useLocale();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { kind, file, thumbnail, durationSec } = media;
  const removeLabel = t('media.remove', { name: label });

  if (kind === 'audio') {
    return (
      <Column gap="xs">
        <AudioPreview
          durationSec={durationSec ?? 0}
          loadUri={async () => file.uri}
          removeLabel={removeLabel}
          onRemove={onRemove}
        />
        <UploadStatusMark {...uploadStatus} />
      </Column>
    );
  }
  return (
    <View>
      <ThumbnailButton
        label={label}
        isVideo={kind === 'video'}
        isDisabled={isViewerDisabled}
        onPress={() => setIsViewerOpen(true)}
      >
        <Image
          source={{ uri: (thumbnail ?? file).uri }}
          style={StyleSheet.absoluteFill}
        />
      </ThumbnailButton>
      {onRemove && <RemoveMediaButton label={removeLabel} onPress={onRemove} />}
      <View style={styles.corner}>
        <UploadStatusMark {...uploadStatus} />
      </View>
      {isViewerOpen && (
        <MediaViewer
          media={
            kind === 'video'
              ? { kind, uri: file.uri }
              : { kind, uris: [file.uri], initialIndex: 0 }
          }
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: spacing.xs,
    start: spacing.xs,
    end: spacing.xs,
    pointerEvents: 'box-none',
  },
});
