import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import type { LocalFile, MediaProcessor } from '../media';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { deleteTemporaryFile } from './temporaryFiles';
import { transcodeVideo } from './transcodeVideo';

const JPEG_QUALITY_PERCENT = 80;
/** The resizer applies the EXIF orientation itself, before this rotation. */
const ROTATION_DEGREES = 0;
const KEEP_METADATA = false;

async function resizePhoto(uri: string, maxEdgePx: number): Promise<LocalFile> {
  const resizedImage = await ImageResizer.createResizedImage(
    uri,
    maxEdgePx,
    maxEdgePx,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    null,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri: resizedImage.uri, mimeType: 'image/jpeg' };
}

/** `createThumbnail` takes and returns paths on iOS, and URIs on Android. */
async function extractFirstFrame(videoUri: string): Promise<string> {
  if (Platform.OS === 'ios') {
    const { path } = await createThumbnail({ url: convertUriToPath(videoUri) });
    return convertPathToUri(path);
  }
  const { path: frameUri } = await createThumbnail({ url: videoUri });
  return frameUri;
}

export const mediaProcessor: MediaProcessor = {
  resizePhoto,
  transcodeVideo,

  async createVideoThumbnail(uri, maxEdgePx): Promise<LocalFile> {
    const frameUri = await extractFirstFrame(uri);
    // On iOS, createThumbnail ignores maxWidth and maxHeight for local files.
    return resizePhoto(frameUri, maxEdgePx).finally(() =>
      deleteTemporaryFile(frameUri),
    );
  },
};
