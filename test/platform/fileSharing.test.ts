import { appendFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from '../../src/platform/native/fileSharing';
import {
  enqueueModal,
  rootModalQueue,
} from '../../src/platform/native/modalPresentation';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'a b.csv', mimeType: 'text/csv', text: 'شكوى' };

test('writes the text to the cache as UTF-8', async () => {
  await fileSharing.shareTextFile(FILE);

  expect(writeFile).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\/cache\/jiwar_shared_\d+\/a b\.csv$/),
    'شكوى',
    'utf8',
  );
});

test('appends to the file that it created', async () => {
  const file = await fileSharing.createTextFile(FILE);
  const [path] = jest.mocked(writeFile).mock.lastCall;

  await file.appendText('ثانية');

  expect(appendFile).toHaveBeenLastCalledWith(path, 'ثانية', 'utf8');
});

test('two files with the same name have different paths', async () => {
  await Promise.all([FILE, FILE].map(fileSharing.createTextFile));

  const [[firstPath], [secondPath]] = jest
    .mocked(writeFile)
    .mock.calls.slice(-2);
  expect(firstPath).not.toBe(secondPath);
});

test('opens a share sheet that does not reject on dismissal', async () => {
  await fileSharing.shareTextFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(
      /^file:\/\/\/cache\/jiwar_shared_\d+\/a%20b\.csv$/,
    ),
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('opens the share sheet after a closing modal is dismissed', async () => {
  jest.mocked(Share.open).mockImplementationOnce(rootModalQueue.getState);
  const closeModal = enqueueModal(rootModalQueue, 'menu');
  closeModal();

  await fileSharing.shareTextFile(FILE);

  expect(Share.open).toHaveLastReturnedWith([]);
});

test('shares a text as a message', async () => {
  await fileSharing.shareText('C-2027-000123');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'C-2027-000123',
    failOnCancel: false,
  });
});
