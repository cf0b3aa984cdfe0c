import {
  MAX_DURATION_SEC,
  MAX_SIZE_BYTES,
  PHOTO_MAX_EDGE_PX,
  THUMBNAIL_MAX_EDGE_PX,
  VIDEO_MAX_EDGE_PX,
  type AttachmentKind,
} from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import type { AppDependencies } from '../../platform/AppDependencies';
import type { FileSystem } from '../../platform/files';
import type {
  LocalFile,
  PickedVideo,
  TranscodingRequest,
} from '../../platform/media';

export type MediaDependencies = Pick<
  AppDependencies,
  'fileSystem' | 'mediaProcessor'
>;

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

/** Never rejects. */
export async function deleteTemporaryMedia(
  fileSystem: FileSystem,
  media: PreparedMedia,
): Promise<void> {
  await Promise.all(
    listMediaFiles(media).map(({ uri }) => fileSystem.deleteTemporaryFile(uri)),
  );
}

/** Deletes `photo`, whose EXIF can hold the position of the user's home. The resized files have none. */
export async function preparePhoto(
  { fileSystem, mediaProcessor }: MediaDependencies,
  photo: LocalFile,
): Promise<PreparedMedia> {
  const file = await mediaProcessor
    .resizePhoto(photo.uri, PHOTO_MAX_EDGE_PX)
    .finally(() => fileSystem.deleteTemporaryFile(photo.uri));
  try {
    const thumbnail = await mediaProcessor.resizePhoto(
      file.uri,
      THUMBNAIL_MAX_EDGE_PX,
    );
    return { kind: 'photo', file, thumbnail, durationSec: null };
  } catch (error) {
    await fileSystem.deleteTemporaryFile(file.uri);
    throw error;
  }
}

function requireAllowedDurationSec(video: PickedVideo): number {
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
  return durationSec;
}

function requireAllowedVideoSize(sizeBytes: number): void {
  if (sizeBytes > MAX_SIZE_BYTES.video) {
    throw new RefusalError(
      'video-too-large',
      `sizeBytes=${sizeBytes} exceeds max=${MAX_SIZE_BYTES.video}`,
    );
  }
}

/** Deletes `video`, which can hold a location. The size limit applies to the transcoded file. */
export async function prepareVideo(
  { fileSystem, mediaProcessor }: MediaDependencies,
  video: PickedVideo,
  {
    onProgress,
    abortSignal,
  }: Pick<TranscodingRequest, 'onProgress' | 'abortSignal'>,
): Promise<PreparedMedia> {
  let file: LocalFile | undefined;
  try {
    const durationSec = requireAllowedDurationSec(video);
    file = await mediaProcessor.transcodeVideo({
      uri: video.uri,
      maxEdgePx: VIDEO_MAX_EDGE_PX,
      onProgress,
      abortSignal,
    });
    requireAllowedVideoSize(await fileSystem.getSizeBytes(file.uri));
    const thumbnail = await mediaProcessor.createVideoThumbnail(
      file.uri,
      THUMBNAIL_MAX_EDGE_PX,
    );
    return { kind: 'video', file, thumbnail, durationSec };
  } catch (error) {
    if (file) {
      await fileSystem.deleteTemporaryFile(file.uri);
    }
    throw error;
  } finally {
    await fileSystem.deleteTemporaryFile(video.uri);
  }
}
