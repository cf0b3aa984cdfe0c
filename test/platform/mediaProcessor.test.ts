import ImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { mediaProcessor } from '../../src/platform/native/mediaProcessor';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest
    .fn()
    .mockResolvedValue({ uri: 'file:///resized.jpg' }),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/cache',
  unlink: jest.fn(async () => {}),
}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));

const resizeMock = jest.mocked(ImageResizer.createResizedImage);

test('resizes to JPEG without metadata and without enlarging', async () => {
  await mediaProcessor.resizePhoto('file:///a.png', 1600);

  expect(resizeMock).toHaveBeenLastCalledWith(
    'file:///a.png',
    1600,
    1600,
    'JPEG',
    expect.any(Number),
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

describe.each([
  { platform: 'ios', videoLocation: '/a b.mp4', frameLocation: '/cache/frame' },
  {
    platform: 'android',
    videoLocation: 'file:///a%20b.mp4',
    frameLocation: 'file:///cache/frame',
  },
] as const)(
  'video thumbnail on $platform',
  ({ platform, videoLocation, frameLocation }) => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', platform);
      (createThumbnail as jest.Mock).mockResolvedValue({ path: frameLocation });
    });

    test('passes the video location in the format of the platform', async () => {
      await mediaProcessor.createVideoThumbnail('file:///a%20b.mp4', 480);

      expect(createThumbnail).toHaveBeenLastCalledWith({ url: videoLocation });
    });

    test('deletes the extracted frame', async () => {
      jest.mocked(unlink).mockClear();

      await mediaProcessor.createVideoThumbnail('file:///a%20b.mp4', 480);

      expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/frame']]);
    });

    test('resizes the extracted frame', async () => {
      await mediaProcessor.createVideoThumbnail('file:///a%20b.mp4', 480);

      expect(resizeMock.mock.lastCall?.slice(0, 3)).toEqual([
        'file:///cache/frame',
        480,
        480,
      ]);
    });
  },
);
