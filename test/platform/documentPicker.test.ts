import { pick } from '@react-native-documents/picker';
import { documentPicker } from '../../src/platform/native/documentPicker';
import { deleteTemporaryFile } from '../../src/platform/native/temporaryFiles';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('../../src/platform/native/temporaryFiles', () => ({
  deleteTemporaryFile: jest.fn(),
}));

const BYTES = Uint8Array.of(0xff, 0xfe);
const DOCUMENT = {
  uri: 'file:///tmp/Inbox/areas.geojson',
  name: 'areas.geojson',
  size: 2,
};

let fetchFile;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(pick).mockResolvedValue([DOCUMENT]);
  fetchFile = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(BYTES));
});

afterEach(() => fetchFile.mockRestore());

test('reads a file of the maximum size', async () => {
  expect(await documentPicker.pickFile(2)).toEqual({
    name: 'areas.geojson',
    bytes: BYTES,
  });
});

test('does not read a larger file', async () => {
  expect(await documentPicker.pickFile(1)).toMatchObject({
    bytes: null,
  });
  expect(fetchFile).not.toHaveBeenCalled();
});

test('reads a file whose provider reports no name or size', async () => {
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: 'content://downloads/1', name: null, size: null },
    ]);

  expect(await documentPicker.pickFile(2)).toMatchObject({
    name: '',
    bytes: BYTES,
  });
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFile(2)).toBeNull();
});

test('rejects with any other error of the picker', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickFile(2)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('deletes the imported copy when reading fails', async () => {
  fetchFile.mockRejectedValue(new TypeError('Network request failed'));

  await expect(documentPicker.pickFile(2)).rejects.toThrow(TypeError);
  expect(deleteTemporaryFile).toHaveBeenCalledWith(DOCUMENT.uri);
});
