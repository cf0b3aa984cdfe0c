import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Attachment } from '../../../domain/media/attachment';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme/colors';
import MediaImage from './MediaImage';
import MediaViewer, { type ViewedMedia } from './MediaViewer';
import ThumbnailButton from './ThumbnailButton';

interface AttachmentThumbnailProps {
  attachment: Attachment;
  /** The photos that the viewer pages through. */
  album?: Attachment[];
  label: string;
}

/** A stored photo or video that opens in the full-screen viewer. */
export default function AttachmentThumbnail({
  attachment,
  album = [attachment],
  label,
}: AttachmentThumbnailProps): ReactNode {
  const { mediaUriResolver } = useStores();
  const [viewedMedia, setViewedMedia] = useState<ViewedMedia | null>(null);
  const isVideo = attachment.kind === 'video';
  const imageUrl = attachment.thumbnailUrl ?? (isVideo ? null : attachment.url);

  const openViewerAction = useAsyncAction(async () => {
    const uris = await Promise.all(
      album.map(({ url }) => mediaUriResolver.resolveUri(url)),
    );
    setViewedMedia(
      isVideo
        ? { kind: 'video', uri: uris[0] }
        : { kind: 'photo', uris, initialIndex: album.indexOf(attachment) },
    );
  });

  return (
    <>
      <ThumbnailButton
        label={label}
        isVideo={isVideo}
        onPress={openViewerAction.execute}
      >
        {imageUrl !== null && (
          <MediaImage url={imageUrl} style={StyleSheet.absoluteFill} />
        )}
        {openViewerAction.isPending && (
          <ActivityIndicator
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ThumbnailButton>
      {viewedMedia && (
        <MediaViewer media={viewedMedia} onClose={() => setViewedMedia(null)} />
      )}
    </>
  );
}
