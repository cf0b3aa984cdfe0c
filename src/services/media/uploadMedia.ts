import { SECOND_MS } from '../../../domain/dateTime';
import {
  attachmentInputSchema,
  type AttachmentInput,
  type AttachmentOwnerType,
} from '../../../domain/media/attachment';
import type { MediaStore } from '../../platform/media';
import { NetworkError } from '../errors';
import type { PreparedMedia } from './prepareMedia';

export const UPLOAD_STALL_TIMEOUT_MS = 20 * SECOND_MS;
/** 32 kbit/s, the slowest connection on which every upload finishes. */
const MIN_UPLOAD_BYTES_PER_MS = 4;

interface MediaUpload {
  result: Promise<AttachmentInput>;
  cancelUpload(): void;
}

/** Uploads a file and its thumbnail. A slow upload continues; one without progress times out. */
export function uploadMedia(
  mediaStore: MediaStore,
  media: PreparedMedia,
  ownerType: AttachmentOwnerType,
  onProgress: (fraction: number) => void,
): MediaUpload {
  const controller = new AbortController();
  const cancelUpload = (): void => controller.abort();
  let stallTimer = setTimeout(cancelUpload, UPLOAD_STALL_TIMEOUT_MS);

  function restartStallTimer(maxUnreportedBytes = 0): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      cancelUpload,
      UPLOAD_STALL_TIMEOUT_MS + maxUnreportedBytes / MIN_UPLOAD_BYTES_PER_MS,
    );
  }

  function handleProgress(fraction: number, maxUnreportedBytes?: number): void {
    // On Android, a write that was blocked at the abort still reports its progress.
    if (!controller.signal.aborted) {
      restartStallTimer(maxUnreportedBytes);
      onProgress(fraction);
    }
  }

  async function uploadFiles(): Promise<AttachmentInput> {
    try {
      const file = await mediaStore.upload(
        media.file,
        ownerType,
        handleProgress,
        controller.signal,
      );
      const thumbnail =
        media.thumbnail &&
        (await mediaStore.upload(
          media.thumbnail,
          ownerType,
          (_fraction, maxUnreportedBytes) =>
            handleProgress(1, maxUnreportedBytes),
          controller.signal,
        ));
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
