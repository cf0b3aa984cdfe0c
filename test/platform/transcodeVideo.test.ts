import { unlink } from '@dr.pogodin/react-native-fs';
import { readdirSync, readFileSync } from 'node:fs';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { transcodeVideo } from '../../src/platform/native/transcodeVideo';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/cache',
  unlink: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  getVideoMetaData: jest.fn(),
  Video: { cancelCompression: jest.fn(), compress: jest.fn() },
}));

const SOURCE_URI = 'file:///cache/a%20b.mov';
const OUTPUT_URI = 'file:///cache/output.mp4';
const compressMock = jest.mocked(Video.compress);

function startTranscoding(overrides = {}) {
  return transcodeVideo({
    uri: SOURCE_URI,
    maxEdgePx: 1280,
    onProgress() {},
    abortSignal: new AbortController().signal,
    ...overrides,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(unlink).mockResolvedValue();
  compressMock.mockResolvedValue(OUTPUT_URI);
});

test('resolves to the new MP4 file', async () => {
  expect(await startTranscoding()).toEqual({
    uri: OUTPUT_URI,
    mimeType: 'video/mp4',
  });
});

test('transcodes a source of any size, with progress', async () => {
  const onProgress = jest.fn();

  await startTranscoding({ onProgress });

  expect(compressMock).toHaveBeenCalledWith(
    SOURCE_URI,
    expect.objectContaining({
      compressionMethod: 'auto',
      maxSize: 1280,
      minimumFileSizeForCompress: 0,
    }),
    onProgress,
  );
});

test('rejects when a failed export on iOS resolves to the source', async () => {
  compressMock.mockResolvedValue(SOURCE_URI);

  await expect(startTranscoding()).rejects.toThrow('returned its source');
});

test('rejects and deletes the output when Android wrote no tracks', async () => {
  jest
    .mocked(getVideoMetaData)
    .mockRejectedValue(new Error('setDataSource failed'));

  await expect(startTranscoding()).rejects.toThrow('unreadable');

  expect(unlink).toHaveBeenCalledWith('/cache/output.mp4');
});

test('an abort cancels the native job and rejects although its promise stays pending', async () => {
  compressMock.mockImplementation((_uri, options) => {
    options?.getCancellationId?.('job-1');
    return new Promise(() => {});
  });
  const controller = new AbortController();
  const result = startTranscoding({ abortSignal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
});

// Later releases copy the source's location, so an upgrade must not pass unnoticed.
test.each([
  [
    'android/src/main/java/com/reactnativecompressor/Video',
    /METADATA_KEY_LOCATION|setLocation|©xyz/,
  ],
  ['ios/Video', /exporter\.metadata\s*=/],
])(
  'the native source in %s copies no location',
  (directory, locationPattern) => {
    const root = `node_modules/react-native-compressor/${directory}`;
    const sourcePaths = readdirSync(root, {
      recursive: true,
      encoding: 'utf8',
    }).filter(path => /\.(kt|swift)$/.test(path));

    const matchingPaths = sourcePaths.filter(path =>
      locationPattern.test(readFileSync(`${root}/${path}`, 'utf8')),
    );

    expect(sourcePaths).not.toEqual([]);
    expect(matchingPaths).toEqual([]);
  },
);
