import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mediaPicker } from '../../src/platform/native/mediaPicker';
import {
  enqueueModal,
  rootModalQueue,
} from '../../src/platform/native/modalPresentation';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/cache',
  unlink: jest.fn(async () => {}),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const libraryMock = jest.mocked(launchImageLibrary);

test('returns no photos when the user cancels', async () => {
  libraryMock.mockResolvedValue({ didCancel: true });

  await expect(mediaPicker.pickPhotos('library', 5)).resolves.toEqual([]);
});

test('returns no video when the user cancels', async () => {
  libraryMock.mockResolvedValue({ didCancel: true });

  await expect(mediaPicker.pickVideo('library', 60)).resolves.toBeNull();
});

test.each(['permission', 'camera_unavailable', 'others'] as const)(
  'rejects when errorCode is %s',
  async errorCode => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode });

    await expect(mediaPicker.pickPhotos('camera', 1)).rejects.toThrow(
      errorCode,
    );
  },
);

test('limits the photos when the picker ignores selectionLimit', async () => {
  libraryMock.mockResolvedValue({
    assets: [
      { uri: 'file:///a.png', type: 'image/png' },
      { uri: 'file:///b.png' },
    ],
  });

  await expect(mediaPicker.pickPhotos('library', 1)).resolves.toEqual([
    { uri: 'file:///a.png', mimeType: 'image/png' },
  ]);
});

test('deletes the copies of the photos above the limit', async () => {
  libraryMock.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.png' }, { uri: 'file:///cache/b.png' }],
  });

  await mediaPicker.pickPhotos('library', 1);

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/b.png']]);
});

test('records at high quality, without the conversion that leaves the original on iOS', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  await mediaPicker.pickVideo('camera', 60);

  expect(launchCamera).toHaveBeenLastCalledWith({
    assetRepresentationMode: 'compatible',
    mediaType: 'video',
    durationLimit: 60,
    videoQuality: 'high',
  });
});

test('rejects an asset without uri', async () => {
  libraryMock.mockResolvedValue({ assets: [{}] });

  await expect(mediaPicker.pickPhotos('library', 1)).rejects.toThrow(
    'without uri',
  );
});

test.each([
  [59.6, 59.6],
  [90, 90],
  [0, null],
  [undefined, null],
])(
  'maps a video duration of %s to %s',
  async (duration, expectedDurationSec) => {
    libraryMock.mockResolvedValue({
      assets: [{ uri: 'file:///a.mp4', duration }],
    });

    await expect(mediaPicker.pickVideo('library', 60)).resolves.toEqual({
      uri: 'file:///a.mp4',
      mimeType: 'video/mp4',
      durationSec: expectedDurationSec,
    });
  },
);

test('opens the picker after a closing modal is dismissed', async () => {
  let modalIdsAtLaunch;
  libraryMock.mockImplementationOnce(async () => {
    modalIdsAtLaunch = rootModalQueue.getState();
    return { didCancel: true };
  });
  const closeModal = enqueueModal(rootModalQueue, 'menu');
  closeModal();

  await mediaPicker.pickPhotos('library', 1);

  expect(modalIdsAtLaunch).toEqual([]);
});
