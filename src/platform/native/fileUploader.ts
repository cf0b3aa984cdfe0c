import {
  stopUpload,
  uploadFiles,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import type { FileUploader, FileUploadRequest } from '../files';
import { convertUriToPath } from './fileUri';

const ABORT_MESSAGE = 'File upload was aborted by abortSignal';

function startUpload({
  fileUri,
  url,
  headers,
  onProgress,
}: FileUploadRequest): ReturnType<typeof uploadFiles> {
  const upload = uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    headers,
    files: [
      {
        name: 'file',
        filename: 'file',
        filepath: convertUriToPath(fileUri),
        // On iOS, `filetype` overwrites the Content-Type header.
        filetype:
          new Headers(headers).get('Content-Type') ??
          'application/octet-stream',
      },
    ],
    progress({ jobId, totalBytesSent, totalBytesExpectedToSend }): void {
      // The callback receives the events of every concurrent upload.
      if (jobId === upload.jobId) {
        onProgress(totalBytesSent / totalBytesExpectedToSend);
      }
    },
  });
  return upload;
}

/** The library rejects for a status of 400 or more, with the response in `error.result`. */
function extractErrorResponse(
  error: Error & { result?: UploadResultT },
): UploadResultT {
  if (!error.result) {
    throw error;
  }
  return error.result;
}

async function waitForResponse(
  uploadPromise: Promise<UploadResultT>,
): Promise<{ statusCode: number }> {
  const { statusCode } = await uploadPromise.catch(extractErrorResponse);
  // On iOS, a network failure resolves without a status code.
  if (!statusCode) {
    throw new Error('File upload ended without an HTTP response');
  }
  return { statusCode };
}

export const fileUploader: FileUploader = {
  async putFile(request): Promise<{ statusCode: number }> {
    const { abortSignal } = request;
    if (abortSignal?.aborted) {
      throw new Error(ABORT_MESSAGE);
    }
    const { jobId, promise } = startUpload(request);

    return new Promise((resolve, reject) => {
      // Reject immediately: on Android, a blocked socket write delays the native result.
      function abortUpload(): void {
        stopUpload(jobId);
        reject(new Error(ABORT_MESSAGE));
      }
      abortSignal?.addEventListener('abort', abortUpload);
      waitForResponse(promise)
        .finally(() => abortSignal?.removeEventListener('abort', abortUpload))
        .then(resolve, reject);
    });
  },
};
