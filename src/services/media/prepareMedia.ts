import {
  MAX_DURATION_SEC,
  MAX_SIZE_BYTES,
  PHOTO_MAX_EDGE_PX,
  THUMBNAIL_MAX_EDGE_PX,
  type AttachmentKind,
} from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import type { AppDependencies } from '../../platform/AppDependencies';
import type { LocalFile, PickedVideo } from '../../platform/media';

type MediaDependencies = Pick<AppDependencies, 'fileSystem' | 'mediaProcessor'>;

/** Local files that are within the limits and ready to upload. */
export interface PreparedMedia {
  kind: AttachmentKind;
  file: LocalFile;
  thumbnail: LocalFile | null;
  durationSec: number | null;
}

export function listMediaFiles({
  file,
  thumbnail,
}: PreparedMedia): LocalFile[] {
  return thumbnail ? [file, thumbnail] : [file];
}

/** Resizing also removes EXIF, which can hold the position of the user's home. */
export async function preparePhoto(
  { mediaProcessor }: MediaDependencies,
  photo: LocalFile,
): Promise<PreparedMedia> {
  const file = await mediaProcessor.resizePhoto(photo.uri, PHOTO_MAX_EDGE_PX);
  const thumbnail = await mediaProcessor.resizePhoto(
    file.uri,
    THUMBNAIL_MAX_EDGE_PX,
  );
  return { kind: 'photo', file, thumbnail, durationSec: null };
}

export async function prepareVideo(
  { fileSystem, mediaProcessor }: MediaDependencies,
  video: PickedVideo,
): Promise<PreparedMedia> {
  if (video.durationSec === null) {
    throw new RefusalError(
      'video-duration-unknown',
      'the picker reported no durationSec',
    );
  }
  // A camera that stops at the limit reports slightly more, such as 60.03.
  const durationSec = Math.round(video.durationSec);
  if (durationSec > MAX_DURATION_SEC.video) {
    throw new RefusalError(
      'video-too-long',
      `durationSec=${durationSec} exceeds max=${MAX_DURATION_SEC.video}`,
    );
  }
  const sizeBytes = await fileSystem.getSizeBytes(video.uri);
  if (sizeBytes > MAX_SIZE_BYTES.video) {
    throw new RefusalError(
      'video-too-large',
      `sizeBytes=${sizeBytes} exceeds max=${MAX_SIZE_BYTES.video}`,
    );
  }
  const thumbnail = await mediaProcessor.createVideoThumbnail(
    video.uri,
    THUMBNAIL_MAX_EDGE_PX,
  );
  return {
    kind: 'video',
    file: { uri: video.uri, mimeType: video.mimeType },
    thumbnail,
    durationSec,
  };
}
