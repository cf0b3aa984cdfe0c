import { createMemoryBucket } from '../../../dev/functions/memoryBucket';
import { MINUTE_MS } from '../../../domain/dateTime';
import { MEGABYTE } from '../../../domain/media/attachment';
import { NetworkError } from '../../../src/services/errors';
import { uploadMedia } from '../../../src/services/media/uploadMedia';
import { setUpS3MediaStore } from '../../storage/setUpS3MediaStore';

const s3 = setUpS3MediaStore({ bucket: createMemoryBucket() });

afterEach(() => jest.useRealTimers());

/** Runs `simulateTransfer` in place of the native uploader, which rejects after an abort. */
function uploadVideo(sizeBytes, simulateTransfer) {
  const mediaStore = s3.createMediaStore('citizen-a', {
    async putFile({ onProgress, abortSignal }) {
      // The callable before this needs real timers. The report moves the stall timer to the fake ones.
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
      onProgress(0);
      simulateTransfer(onProgress);
      abortSignal.throwIfAborted();
      return { statusCode: 200 };
    },
  });
  const file = s3.createFile({ length: sizeBytes }, 'video/mp4');
  const media = { kind: 'video', file, thumbnail: null, durationSec: 60 };
  return uploadMedia(mediaStore, media, 'complaint', () => {}).result;
}

function advanceByTransferTime(sizeBytes, kilobitsPerSecond) {
  jest.advanceTimersByTime((sizeBytes * 8) / kilobitsPerSecond);
}

test.each([200, 32])(
  '50 MB at %i kbit/s finish with one report per 1%%',
  async kilobitsPerSecond => {
    const sizeBytes = 50 * MEGABYTE;

    const result = uploadVideo(sizeBytes, onProgress => {
      for (let percent = 1; percent <= 100; percent += 1) {
        advanceByTransferTime(sizeBytes / 100, kilobitsPerSecond);
        onProgress(percent / 100);
      }
    });

    await expect(result).resolves.toMatchObject({ sizeBytes });
  },
);

test('a file that fits in the send buffer finishes at 32 kbit/s, long after its last report', async () => {
  const result = uploadVideo(MEGABYTE, onProgress => {
    onProgress(1);
    advanceByTransferTime(MEGABYTE, 32);
  });

  await expect(result).resolves.toMatchObject({ sizeBytes: MEGABYTE });
});

test.each([
  [40_000, 0.5],
  [50 * MEGABYTE, 5],
])(
  'a stalled upload of %i bytes fails within %d minutes',
  async (sizeBytes, timeoutMinutes) => {
    const result = uploadVideo(sizeBytes, onProgress => {
      onProgress(0.4);
      jest.advanceTimersByTime(timeoutMinutes * MINUTE_MS);
    });

    await expect(result).rejects.toThrow(NetworkError);
  },
);
