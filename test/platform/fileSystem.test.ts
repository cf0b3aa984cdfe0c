import {
  copyFile,
  exists,
  mkdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fileSystem } from '../../src/platform/native/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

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
  jest.mocked(exists).mockResolvedValue(false);

  await fileSystem.deleteDocument('drafts/absent');

  expect(unlink).not.toHaveBeenCalled();
});

test('returns the size of a file', async () => {
  (stat as jest.Mock).mockResolvedValue({ size: 2048 });

  await expect(fileSystem.getSizeBytes('file:///tmp/a.jpg')).resolves.toBe(
    2048,
  );
});
