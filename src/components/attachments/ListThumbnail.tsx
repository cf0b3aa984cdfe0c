import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Attachment } from '../../../domain/media/attachment';
import { radii } from '../../theme/metrics';
import MediaImage from './MediaImage';

export const LIST_THUMBNAIL_SIZE = 80;

interface ListThumbnailProps {
  photo: Attachment;
  size?: number;
}

export default function ListThumbnail({
  photo,
  size = LIST_THUMBNAIL_SIZE,
}: ListThumbnailProps): ReactNode {
  return (
    <MediaImage
      url={photo.thumbnailUrl ?? photo.url}
      style={[styles.thumbnail, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.tile },
});
