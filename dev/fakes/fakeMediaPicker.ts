import { MEGABYTE } from '../../domain/media/attachment';
import type {
  LocalFile,
  MediaPicker,
  PickedVideo,
} from '../../src/platform/media';
import type { FakeFileSystem } from './fakeFileSystem';
import { SAMPLE_PHOTO_NAMES, type SampleName } from './samples/sampleNames';

interface VideoOptions {
  durationSec: number | null;
  sizeBytes?: number;
}

type QueuedResult =
  | { kind: 'photos'; count: number }
  | { kind: 'video'; options: VideoOptions }
  | { kind: 'cancel' };

/** Each pick consumes one queued result. The default is one photo or a 20-second video. */
export interface FakeMediaPicker extends MediaPicker {
  enqueuePhotos(count: number): void;
  enqueueVideo(options: VideoOptions): void;
  enqueueCancel(): void;
  /** The pick never resolves, as when the process ends while the camera is open. */
  enqueuePending(): void;
}

export function createSamplePhoto(
  fileSystem: FakeFileSystem,
  sampleName: SampleName,
): LocalFile {
  return {
    uri: fileSystem.createTemporaryFile({
      sampleName,
      sizeBytes: 3 * MEGABYTE,
    }),
    mimeType: 'image/jpeg',
  };
}

export function createSampleVideo(
  fileSystem: FakeFileSystem,
  { durationSec, sizeBytes = 8 * MEGABYTE }: VideoOptions,
): PickedVideo {
  return {
    uri: fileSystem.createTemporaryFile({ sampleName: 'video', sizeBytes }),
    mimeType: 'video/mp4',
    durationSec,
  };
}

export function createFakeMediaPicker(
  fileSystem: FakeFileSystem,
): FakeMediaPicker {
  const queue: (QueuedResult | Promise<never>)[] = [];
  let photoCount = 0;

  function createNextPhoto(): LocalFile {
    const sampleName =
      SAMPLE_PHOTO_NAMES[photoCount % SAMPLE_PHOTO_NAMES.length];
    photoCount += 1;
    return createSamplePhoto(fileSystem, sampleName);
  }

  return {
    async pickPhotos(_source, maxCount) {
      const result = (await queue.shift()) ?? { kind: 'photos', count: 1 };
      if (result.kind === 'video') {
        throw new Error('pickPhotos dequeued a result with kind=video');
      }
      return result.kind === 'cancel'
        ? []
        : Array.from(
            { length: Math.min(result.count, maxCount) },
            createNextPhoto,
          );
    },
    async pickVideo() {
      const result = (await queue.shift()) ?? {
        kind: 'video',
        options: { durationSec: 20 },
      };
      if (result.kind === 'photos') {
        throw new Error('pickVideo dequeued a result with kind=photos');
      }
      return result.kind === 'cancel'
        ? null
        : createSampleVideo(fileSystem, result.options);
    },
    enqueuePhotos: count => queue.push({ kind: 'photos', count }),
    enqueueVideo: options => queue.push({ kind: 'video', options }),
    enqueueCancel: () => queue.push({ kind: 'cancel' }),
    enqueuePending: () => queue.push(new Promise<never>(() => {})),
  };
}
