import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Attachment } from '../../../domain/media/attachment';
import { radii } from '../../theme/metrics';
import MediaImage from './MediaImage';

export const LIST_THUMBNAIL_SIZE = 80;

interface ListThumbnailProps {
  photo: Attachment;
}

export default function ListThumbnail({
  photo,
}: ListThumbnailProps): ReactNode {
  return (
    <MediaImage
      url={photo.thumbnailUrl ?? photo.url}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: LIST_THUMBNAIL_SIZE,
    height: LIST_THUMBNAIL_SIZE,
    borderRadius: radii.tile,
  },
});
