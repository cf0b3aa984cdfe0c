import { SECOND_MS } from '../../../domain/dateTime';
import {
  attachmentInputSchema,
  type AttachmentInput,
  type AttachmentOwnerType,
} from '../../../domain/media/attachment';
import type { LocalFile, MediaStore, UploadResult } from '../../platform/media';
import { NetworkError } from '../errors';
import type { PreparedMedia } from './prepareMedia';

export const UPLOAD_STALL_TIMEOUT_MS = 20 * SECOND_MS;
/** 32 kbit/s, the slowest connection on which every upload finishes. */
const MIN_UPLOAD_BYTES_PER_MS = 4;

interface MediaUpload {
  result: Promise<AttachmentInput>;
  cancelUpload(): void;
}

/** Uploads a file and its thumbnail concurrently. A slow upload continues; one without progress times out. */
export function uploadMedia(
  mediaStore: MediaStore,
  media: PreparedMedia,
  ownerType: AttachmentOwnerType,
  onProgress: (fraction: number) => void,
): MediaUpload {
  const controller = new AbortController();
  const cancelUpload = (): void => controller.abort();
  const unreportedBytesByFile = new Map<LocalFile, number>();
  let stallTimer = setTimeout(cancelUpload, UPLOAD_STALL_TIMEOUT_MS);

  function restartStallTimer(): void {
    const unreportedBytes = [...unreportedBytesByFile.values()].reduce(
      (sum, byteCount) => sum + byteCount,
    );
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      cancelUpload,
      UPLOAD_STALL_TIMEOUT_MS + unreportedBytes / MIN_UPLOAD_BYTES_PER_MS,
    );
  }

  function uploadFile(
    file: LocalFile,
    onFileProgress?: (fraction: number) => void,
  ): Promise<UploadResult> {
    function handleProgress(fraction: number, maxUnreportedBytes = 0): void {
      // On Android, a write that was blocked at the abort still reports its progress.
      if (!controller.signal.aborted) {
        unreportedBytesByFile.set(file, maxUnreportedBytes);
        restartStallTimer();
        onFileProgress?.(fraction);
      }
    }
    return mediaStore.upload(
      file,
      ownerType,
      handleProgress,
      controller.signal,
    );
  }

  async function uploadFiles(): Promise<AttachmentInput> {
    try {
      const [file, thumbnail] = await Promise.all([
        uploadFile(media.file, onProgress),
        media.thumbnail && uploadFile(media.thumbnail),
      ]);
      return attachmentInputSchema.parse({
        ...file,
        kind: media.kind,
        thumbnailUrl: thumbnail?.url,
        durationSec: media.durationSec,
      });
    } catch (error) {
      throw controller.signal.aborted
        ? new NetworkError(
            `upload of kind=${media.kind} stalled or was cancelled`,
          )
        : error;
    } finally {
      clearTimeout(stallTimer);
      // After a failure, the other file can still be in progress.
      cancelUpload();
    }
  }

  return { result: uploadFiles(), cancelUpload };
}

/** Never rejects, because the server also deletes uploads that no document references. */
export async function discardUpload(
  mediaStore: MediaStore,
  upload: AttachmentInput,
): Promise<void> {
  const thumbnailUrl = upload.kind === 'audio' ? null : upload.thumbnailUrl;
  await Promise.allSettled([
    mediaStore.remove(upload.url),
    thumbnailUrl && mediaStore.remove(thumbnailUrl),
  ]);
}
