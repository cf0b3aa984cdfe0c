import { MINUTE_MS } from '../../../domain/dateTime';
import { MEGABYTE } from '../../../domain/media/attachment';
import { NetworkError } from '../../../src/services/errors';
import { uploadMedia } from '../../../src/services/media/uploadMedia';

const PHOTO = {
  kind: 'photo',
  file: { uri: 'file:///photo', mimeType: 'image/jpeg' },
  thumbnail: { uri: 'file:///thumbnail', mimeType: 'image/jpeg' },
  durationSec: null,
};

/** Each transfer stays pending until the test settles it. */
function startUpload() {
  const transfers = [];
  const mediaStore = {
    upload: (file, _ownerType, reportProgress, abortSignal) =>
      new Promise((_resolve, reject) =>
        transfers.push({ file, reportProgress, abortSignal, reject }),
      ),
  };
  const onProgress = jest.fn();
  const { result } = uploadMedia(mediaStore, PHOTO, 'complaint', onProgress);
  return { transfers, onProgress, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts the thumbnail without waiting for the file', () => {
  const { transfers } = startUpload();

  expect(transfers.map(({ file }) => file)).toEqual([
    PHOTO.file,
    PHOTO.thumbnail,
  ]);
});

test("does not report the thumbnail's progress", () => {
  const { transfers, onProgress } = startUpload();

  transfers[1].reportProgress(1);

  expect(onProgress).not.toHaveBeenCalled();
});

test("a finished thumbnail does not shorten the file's stall timeout", () => {
  const [file, thumbnail] = startUpload().transfers;
  file.reportProgress(1, MEGABYTE);
  thumbnail.reportProgress(1);

  jest.advanceTimersByTime(4 * MINUTE_MS);

  expect(file.abortSignal.aborted).toBe(false);
});

test('a failed thumbnail aborts the file and rejects with its own error', async () => {
  const { transfers, result } = startUpload();
  const error = new NetworkError('connection reset');

  transfers[1].reject(error);

  await expect(result).rejects.toBe(error);
  expect(transfers[0].abortSignal.aborted).toBe(true);
});
