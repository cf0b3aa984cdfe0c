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

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(cancelUpload, UPLOAD_STALL_TIMEOUT_MS);
  }

  function handleProgress(fraction: number): void {
    restartStallTimer();
    onProgress(fraction);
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
          restartStallTimer,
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
