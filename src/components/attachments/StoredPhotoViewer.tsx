import { useState, type ReactNode } from 'react';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useStores } from '../../stores/StoresContext';
import MediaViewer from './MediaViewer';

export interface StoredPhoto {
  /** The permanent URL of the full-size photo. */
  url: string;
  thumbnailUri: string;
}

interface StoredPhotoViewerProps {
  photos: StoredPhoto[];
  initialIndex: number;
  onClose(): void;
}

/** Downloads only the photo in view, and shows its thumbnail until then. */
export default function StoredPhotoViewer({
  photos,
  initialIndex,
  onClose,
}: StoredPhotoViewerProps): ReactNode {
  const { photoCache } = useStores();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const currentUri = usePhotoUri(photos[photoIndex].url);
  const uris = photos.map(
    ({ url, thumbnailUri }, index) =>
      (index === photoIndex ? currentUri : photoCache.findPhotoUri(url)) ??
      thumbnailUri,
  );
  return (
    <MediaViewer
      media={{ kind: 'photo', uris, initialIndex }}
      onPhotoIndexChange={setPhotoIndex}
      onClose={onClose}
    />
  );
}
