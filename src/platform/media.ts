import type { AttachmentOwnerType } from '../../domain/media/attachment';

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface PickedVideo extends LocalFile {
  /** Can be fractional. Null when the picker reports no duration. */
  durationSec: number | null;
}

export type MediaSource = 'camera' | 'library';

/** Returns temporary copies, which the caller deletes. The caller requests the camera permission before using source `camera`. */
export interface MediaPicker {
  /** Resolves to an empty array when the user cancels. */
  pickPhotos(source: MediaSource, maxCount: number): Promise<LocalFile[]>;
  /** Resolves to null when the user cancels. `maxDurationSec` limits only the camera. */
  pickVideo(
    source: MediaSource,
    maxDurationSec: number,
  ): Promise<PickedVideo | null>;
}

export interface TranscodingRequest {
  uri: string;
  maxEdgePx: number;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
  abortSignal: AbortSignal;
}

/** Each method writes a new temporary file, which the caller deletes. */
export interface MediaProcessor {
  /** Writes an upright JPEG without EXIF whose longer edge is at most `maxEdgePx`. */
  resizePhoto(uri: string, maxEdgePx: number): Promise<LocalFile>;
  /** Writes an upright H.264 MP4 without location metadata. Rejects when `abortSignal` fires. */
  transcodeVideo(request: TranscodingRequest): Promise<LocalFile>;
  createVideoThumbnail(uri: string, maxEdgePx: number): Promise<LocalFile>;
}

export interface UploadResult {
  url: string;
  sizeBytes: number;
}

/**
 * `fraction` is from 0 to 1. `maxUnreportedBytes` is how much the network may have to carry before
 * the next call or the result.
 */
type UploadProgressListener = (
  fraction: number,
  maxUnreportedBytes?: number,
) => void;

export interface MediaStore {
  /** Rejects when `abortSignal` fires. */
  upload(
    file: LocalFile,
    ownerType: AttachmentOwnerType,
    onProgress: UploadProgressListener,
    abortSignal?: AbortSignal,
  ): Promise<UploadResult>;
  /** Deletes an upload that no document references. */
  remove(url: string): Promise<void>;
  /** Maps each permanent URL to a loadable URI. Unreadable URLs are omitted. */
  resolveUrls(urls: string[]): Promise<Record<string, string>>;
  /** Resolves to false only when the server reports that it has no storage configured. */
  checkAvailability(): Promise<boolean>;
}
