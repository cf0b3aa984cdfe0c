import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from '../../src/platform/native/fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'a b.csv', mimeType: 'text/csv', text: 'شكوى' };

test('writes the text to the cache as UTF-8', async () => {
  await fileSharing.shareTextFile(FILE);

  expect(writeFile).toHaveBeenLastCalledWith('/cache/a b.csv', 'شكوى', 'utf8');
});

test('opens a share sheet that does not reject on dismissal', async () => {
  await fileSharing.shareTextFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/a%20b.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
