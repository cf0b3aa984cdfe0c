import pTimeout from 'p-timeout';
import { MEGABYTE } from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import {
  createUploadContract,
  getMediaAvailabilityContract,
  MAX_URL_COUNT_PER_REQUEST,
  removeUploadContract,
  resolveMediaUrlsContract,
} from '../../../domain/storage/contracts';
import type { FirebaseClients } from '../../platform/AppDependencies';
import type {
  FileSystem,
  FileUploader,
  FileUploadRequest,
} from '../../platform/files';
import type { MediaStore, UploadResult } from '../../platform/media';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { createCallableClient } from '../createCallableClient';
import { NetworkError } from '../errors';

const createUpload = createCallableClient(createUploadContract);
const removeUpload = createCallableClient(removeUploadContract);
const resolveMediaUrls = createCallableClient(resolveMediaUrlsContract);
const getMediaAvailability = createCallableClient(getMediaAvailabilityContract);

/**
 * Progress counts the bytes written to the socket, whose send buffer can hold a whole photo.
 * Android also reports only once per 1%, which is 0.5 MB of the largest file.
 */
const MAX_UNREPORTED_BYTES = MEGABYTE;

interface S3MediaStoreDependencies {
  firebase: FirebaseClients;
  fileSystem: FileSystem;
  fileUploader: FileUploader;
}

function isTransientStatus(statusCode: number): boolean {
  return statusCode === 408 || statusCode === 429 || statusCode >= 500;
}

async function sendFile(
  fileUploader: FileUploader,
  request: FileUploadRequest,
): Promise<void> {
  // The native error is discarded, because it can contain the signed URL.
  const { statusCode } = await fileUploader.putFile(request).catch(() => {
    throw new NetworkError('upload ended without an HTTP response');
  });
  if (statusCode >= 300) {
    const message = `upload returned statusCode=${statusCode}`;
    throw isTransientStatus(statusCode)
      ? new NetworkError(message)
      : new RefusalError('upload-failed', message);
  }
}

/** Transfers files directly to and from S3-compatible storage, with URLs that the functions sign. */
export function createS3MediaStore({
  firebase,
  fileSystem,
  fileUploader,
}: S3MediaStoreDependencies): MediaStore {
  return {
    async upload(
      { uri, mimeType },
      ownerType,
      onProgress,
      abortSignal,
    ): Promise<UploadResult> {
      const sizeBytes = await fileSystem.getSizeBytes(uri);
      // The callable has its own timeout, but it cannot be aborted.
      const { url, uploadUrl, uploadHeaders } = await pTimeout(
        createUpload(firebase, { ownerType, mimeType, sizeBytes }),
        { milliseconds: Infinity, signal: abortSignal },
      );
      const reportProgress = (fraction: number): void =>
        onProgress(fraction, Math.min(sizeBytes, MAX_UNREPORTED_BYTES));
      reportProgress(0);
      await sendFile(fileUploader, {
        fileUri: uri,
        url: uploadUrl,
        headers: uploadHeaders,
        onProgress: reportProgress,
        abortSignal,
      });
      onProgress(1);
      return { url, sizeBytes };
    },

    remove(url): Promise<void> {
      return removeUpload(firebase, { url });
    },

    async resolveUrls(urls): Promise<Record<string, string>> {
      const results = await Promise.all(
        splitIntoBatches(urls, MAX_URL_COUNT_PER_REQUEST).map(batch =>
          resolveMediaUrls(firebase, { urls: batch }),
        ),
      );
      return Object.fromEntries(
        results.flatMap(({ downloadUrls }) => Object.entries(downloadUrls)),
      );
    },

    async checkAvailability(): Promise<boolean> {
      return (await getMediaAvailability(firebase, {})).isAvailable;
    },
  };
}
