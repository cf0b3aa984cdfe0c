import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Attachment } from '../../../domain/media/attachment';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme/colors';
import MediaImage from './MediaImage';
import MediaViewer from './MediaViewer';
import StoredPhotoViewer, { type StoredPhoto } from './StoredPhotoViewer';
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
  const { mediaUriResolver, photoCache } = useStores();
  const [videoUri, setVideoUri] = useState<string | null>(null);
  const [viewedPhotos, setViewedPhotos] = useState<StoredPhoto[] | null>(null);
  const isVideo = attachment.kind === 'video';
  const imageUrl = attachment.thumbnailUrl ?? (isVideo ? null : attachment.url);

  /** Leaves out the album's other photos that cannot be loaded, as when offline. */
  async function loadAlbum(): Promise<StoredPhoto[]> {
    await photoCache.loadPhotoUri(imageUrl ?? attachment.url);
    const results = await Promise.allSettled(
      album.map(async ({ url, thumbnailUrl }) => ({
        url,
        thumbnailUri: await photoCache.loadPhotoUri(thumbnailUrl ?? url),
      })),
    );
    return results.flatMap(result =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
  }

  const openViewerAction = useAsyncAction(async () => {
    if (isVideo) {
      setVideoUri(await mediaUriResolver.resolveUri(attachment.url));
    } else {
      setViewedPhotos(await loadAlbum());
    }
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
      {videoUri !== null && (
        <MediaViewer
          media={{ kind: 'video', uri: videoUri }}
          onClose={() => setVideoUri(null)}
        />
      )}
      {viewedPhotos && (
        <StoredPhotoViewer
          photos={viewedPhotos}
          initialIndex={viewedPhotos.findIndex(
            ({ url }) => url === attachment.url,
          )}
          onClose={() => setViewedPhotos(null)}
        />
      )}
    </>
  );
}
