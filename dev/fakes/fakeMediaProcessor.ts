import pTimeout from 'p-timeout';
import { MEGABYTE } from '../../domain/media/attachment';
import type {
  LocalFile,
  MediaProcessor,
  TranscodingRequest,
} from '../../src/platform/media';
import type { FakeFileSystem } from './fakeFileSystem';
import { VIDEO_POSTER_NAME, type SampleName } from './samples/sampleNames';

const JPEG_BYTES_PER_PIXEL = 0.15;
/** 60 seconds at the bit rate of the phone's transcoder. */
const MAX_TRANSCODED_SIZE_BYTES = 13 * MEGABYTE;
const TRANSCODING_STEP_COUNT = 20;
const TRANSCODING_STEP_MS = 200;
const STALLED_PROGRESS = 0.4;

/** `gradual` takes a few seconds, and `stall` ends only by an abort. */
type TranscodingMode = 'instant' | 'gradual' | 'stall' | 'fail';

export interface FakeMediaProcessor extends MediaProcessor {
  resizeRequests: { uri: string; maxEdgePx: number }[];
  setTranscodingMode(mode: TranscodingMode): void;
}

async function simulateTranscoding(
  mode: TranscodingMode,
  { onProgress, abortSignal }: TranscodingRequest,
): Promise<void> {
  const waitUnlessAborted = (completion: Promise<void>): Promise<void> =>
    pTimeout(completion, { milliseconds: Infinity, signal: abortSignal });
  if (mode === 'fail') {
    throw new Error('Transcoding failed: mode=fail');
  }
  if (mode === 'stall') {
    onProgress(STALLED_PROGRESS);
    await waitUnlessAborted(new Promise(() => {}));
  }
  if (mode === 'gradual') {
    for (let step = 1; step <= TRANSCODING_STEP_COUNT; step += 1) {
      await waitUnlessAborted(
        new Promise(resolve => setTimeout(resolve, TRANSCODING_STEP_MS)),
      );
      onProgress(step / TRANSCODING_STEP_COUNT);
    }
  }
}

export function createFakeMediaProcessor(
  fileSystem: FakeFileSystem,
): FakeMediaProcessor {
  const resizeRequests: FakeMediaProcessor['resizeRequests'] = [];
  let transcodingMode: TranscodingMode = 'instant';

  function createJpeg(sampleName: SampleName, maxEdgePx: number): LocalFile {
    const sizeBytes = Math.ceil(maxEdgePx ** 2 * JPEG_BYTES_PER_PIXEL);
    return {
      uri: fileSystem.createTemporaryFile({ sampleName, sizeBytes }),
      mimeType: 'image/jpeg',
    };
  }

  return {
    resizeRequests,
    async resizePhoto(uri, maxEdgePx) {
      resizeRequests.push({ uri, maxEdgePx });
      return createJpeg(fileSystem.readFile(uri).sampleName, maxEdgePx);
    },
    async transcodeVideo(request) {
      const { sampleName, sizeBytes } = fileSystem.readFile(request.uri);
      await simulateTranscoding(transcodingMode, request);
      return {
        uri: fileSystem.createTemporaryFile({
          sampleName,
          sizeBytes: Math.min(sizeBytes, MAX_TRANSCODED_SIZE_BYTES),
        }),
        mimeType: 'video/mp4',
      };
    },
    setTranscodingMode(mode) {
      transcodingMode = mode;
    },
    async createVideoThumbnail(uri, maxEdgePx) {
      if (fileSystem.readFile(uri).sampleName !== 'video') {
        throw new Error(`uri=${uri} is not a video`);
      }
      return createJpeg(VIDEO_POSTER_NAME, maxEdgePx);
    },
  };
}
