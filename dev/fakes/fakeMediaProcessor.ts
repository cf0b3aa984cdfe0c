import type { LocalFile, MediaProcessor } from '../../src/platform/media';
import type { FakeFileSystem } from './fakeFileSystem';
import { VIDEO_POSTER_NAME, type SampleName } from './samples/sampleNames';

const JPEG_BYTES_PER_PIXEL = 0.15;

export interface FakeMediaProcessor extends MediaProcessor {
  resizeRequests: { uri: string; maxEdgePx: number }[];
}

export function createFakeMediaProcessor(
  fileSystem: FakeFileSystem,
): FakeMediaProcessor {
  const resizeRequests: FakeMediaProcessor['resizeRequests'] = [];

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
    async createVideoThumbnail(uri, maxEdgePx) {
      if (fileSystem.readFile(uri).sampleName !== 'video') {
        throw new Error(`uri=${uri} is not a video`);
      }
      return createJpeg(VIDEO_POSTER_NAME, maxEdgePx);
    },
  };
}
