import pTimeout from 'p-timeout';
import { getVideoMetaData, Video } from 'react-native-compressor';
import type { LocalFile, TranscodingRequest } from '../media';
import { deleteTemporaryFile } from './temporaryFiles';

/** Without it, the library emits an event for every frame. */
const PROGRESS_STEP_PERCENT = 1;

function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

/** The library resolves after two kinds of failure. */
async function requireNewVideo(
  sourceUri: string,
  outputUri: string,
): Promise<void> {
  // On iOS, a failed export resolves to the source, which still has its location.
  if (getFileName(outputUri) === getFileName(sourceUri)) {
    throw new Error('Video transcoding returned its source file');
  }
  try {
    // On Android, an encoder that cannot be configured leaves a file without tracks.
    await getVideoMetaData(outputUri);
  } catch {
    await deleteTemporaryFile(outputUri);
    throw new Error('Video transcoding wrote an unreadable file');
  }
}

export async function transcodeVideo({
  uri,
  maxEdgePx,
  onProgress,
  abortSignal,
}: TranscodingRequest): Promise<LocalFile> {
  const compression = Video.compress(
    uri,
    {
      // 'auto' limits the bit rate to 1.7 Mbit/s. 'manual' can compute an odd height, which encoders refuse.
      compressionMethod: 'auto',
      maxSize: maxEdgePx,
      // A file up to this size would be returned unchanged, with its location.
      minimumFileSizeForCompress: 0,
      progressDivider: PROGRESS_STEP_PERCENT,
      getCancellationId: cancellationId =>
        abortSignal.addEventListener('abort', () =>
          Video.cancelCompression(cancellationId),
        ),
    },
    onProgress,
  );
  // On Android, the promise stays pending after a cancellation outside the encoding loop.
  const outputUri = await pTimeout(compression, {
    milliseconds: Infinity,
    signal: abortSignal,
  });
  await requireNewVideo(uri, outputUri);
  return { uri: outputUri, mimeType: 'video/mp4' };
}
