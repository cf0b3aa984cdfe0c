import {
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fileSystem } from '../../src/platform/native/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  CachesDirectoryPath: '/var/app/Caches',
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(unlink).mockResolvedValue();
});

function listDeletedPaths() {
  return jest.mocked(unlink).mock.calls.flat();
}

test('percent-encodes a document URI', () => {
  expect(fileSystem.getDocumentUri('drafts/#1.jpg')).toBe(
    'file:///App%20Data/drafts/%231.jpg',
  );
});

test('decodes the source URI of a copy', async () => {
  await fileSystem.copyToDocuments('file:///tmp/a%20b.mp4', 'drafts/1.mp4');

  expect(copyFile).toHaveBeenCalledWith(
    '/tmp/a b.mp4',
    '/App Data/drafts/1.mp4',
  );
});

test('excludes the parent directory of a copy from iOS backups', async () => {
  await fileSystem.copyToDocuments('file:///tmp/a.jpg', 'drafts/1/a.jpg');

  expect(mkdir).toHaveBeenCalledWith('/App Data/drafts/1', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('deletes an existing destination of a copy', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await fileSystem.copyToDocuments('file:///tmp/a.jpg', 'drafts/a.jpg');

  expect(unlink).toHaveBeenCalledWith('/App Data/drafts/a.jpg');
});

test('ignores the deletion of an absent path', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('File does not exist'));
  jest.mocked(exists).mockResolvedValue(false);

  await expect(
    fileSystem.deleteDocument('drafts/absent'),
  ).resolves.toBeUndefined();
});

test('rejects when an existing path cannot be deleted', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('EACCES'));
  jest.mocked(exists).mockResolvedValue(true);

  await expect(fileSystem.deleteDocument('drafts')).rejects.toThrow('EACCES');
});

test('returns the size of a file', async () => {
  (stat as jest.Mock).mockResolvedValue({ size: 2048 });

  await expect(fileSystem.getSizeBytes('file:///tmp/a.jpg')).resolves.toBe(
    2048,
  );
});

test('lists the files of a directory', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  (readDir as jest.Mock).mockResolvedValue([
    { name: 'a.jpg', size: 2048, mtime: new Date(5000) },
  ]);

  expect(await fileSystem.listDocumentFiles('photos')).toEqual([
    { relativePath: 'photos/a.jpg', sizeBytes: 2048, modifiedAtMs: 5000 },
  ]);
});

test('lists no files of an absent directory', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  expect(await fileSystem.listDocumentFiles('photos')).toEqual([]);
});

describe('temporary files', () => {
  test.each([
    ['file:///var/app/Caches/a%20b.jpg', '/var/app/Caches/a b.jpg'],
    ['file:///var/app/tmp/a.mov', '/var/app/tmp/a.mov'],
    ['file:///private/var/app/tmp/a.mp4', '/var/app/tmp/a.mp4'],
  ])('deletes %s', async (uri, expectedPath) => {
    await fileSystem.deleteTemporaryFile(uri);

    expect(listDeletedPaths()).toEqual([expectedPath]);
  });

  test.each([
    'file:///storage/emulated/0/DCIM/Camera/a.jpg',
    'content://media/external/video/media/1',
    'file:///var/mobile/Media/DCIM/100APPLE/IMG_0001.MOV',
    'file:///var/app/Caches2/a.jpg',
    'file:///App%20Data/drafts/1/file.jpg',
  ])('keeps %s', async uri => {
    await fileSystem.deleteTemporaryFile(uri);

    expect(listDeletedPaths()).toEqual([]);
  });

  test("deletes every media file and keeps other libraries' state", async () => {
    const mediaPaths = [
      '/var/app/Caches/rn_image_picker_lib_temp_1.3gp',
      '/var/app/Caches/0f8f.JPEG',
      '/var/app/Caches/0f8f.download',
      '/var/app/Caches/recording-1.m4a',
      '/var/app/Caches/complaints.csv',
      '/var/app/Caches/jiwar_shared_1',
      '/var/app/Caches/thumbnails',
      '/var/app/tmp/IMG_0001.MOV',
      '/var/app/tmp/0f8f.mp4',
    ];
    const otherPaths = [
      '/var/app/Caches/io.sentry',
      '/var/app/Caches/INSTALLATION',
    ];
    (readDir as jest.Mock).mockImplementation(async directory =>
      [...mediaPaths, ...otherPaths]
        .filter(path => path.startsWith(directory))
        .map(path => ({ path, name: path.split('/').pop() })),
    );

    await fileSystem.deleteAllTemporaryFiles();

    expect(listDeletedPaths()).toEqual(mediaPaths);
  });
});

describe('a download', () => {
  const SIGNED_URL = 'https://storage.invalid/a.jpg?X-Amz-Signature=secret';
  const PARTIAL_PATH = expect.stringMatching(/Caches\/.+\.download$/);

  function downloadWithResult(
    getResult: (options: { resumable(): void }) => Promise<unknown>,
  ) {
    (downloadFile as jest.Mock).mockImplementation(options => ({
      promise: getResult(options),
    }));
    return fileSystem.downloadToDocuments(SIGNED_URL, 'photos/a.jpg');
  }

  test('moves the complete file to the documents directory', async () => {
    await downloadWithResult(async () => ({ statusCode: 200 }));

    expect(moveFile).toHaveBeenCalledWith(
      PARTIAL_PATH,
      '/App Data/photos/a.jpg',
    );
  });

  test.each([
    ['an error status', async () => ({ statusCode: 403 })],
    ['a network failure', () => Promise.reject(new Error(SIGNED_URL))],
    [
      'an interruption on iOS',
      ({ resumable }: { resumable(): void }) => new Promise(() => resumable()),
    ],
  ])(
    'rejects without the URL and leaves no file after %s',
    async (_, getResult) => {
      await expect(downloadWithResult(getResult)).rejects.toThrow(
        /^File download [^?]+$/,
      );

      expect(moveFile).not.toHaveBeenCalled();
      expect(listDeletedPaths()).toEqual([PARTIAL_PATH]);
    },
  );
});
