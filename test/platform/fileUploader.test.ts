import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';
import type { FileUploadRequest } from '../../src/platform/files';
import { fileUploader } from '../../src/platform/native/fileUploader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stopUpload: jest.fn(),
  uploadFiles: jest.fn(),
}));

const JOB_ID = 7;
const uploadFilesMock = uploadFiles as jest.Mock;

function mockUploadResult(promise: Promise<object>): void {
  uploadFilesMock.mockReturnValue({ jobId: JOB_ID, promise });
}

function putFile(
  overrides: Partial<FileUploadRequest> = {},
): Promise<{ statusCode: number }> {
  return fileUploader.putFile({
    fileUri: 'file:///drafts/a%20b.jpg',
    url: 'https://storage.test/object',
    headers: { 'content-type': 'image/jpeg' },
    onProgress: jest.fn(),
    ...overrides,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockUploadResult(Promise.resolve({ statusCode: 200 }));
});

test('sends the file as a raw PUT body with its content type', async () => {
  await putFile();

  expect(uploadFilesMock.mock.calls[0][0]).toMatchObject({
    method: 'PUT',
    binaryStreamOnly: true,
    files: [{ filepath: '/drafts/a b.jpg', filetype: 'image/jpeg' }],
  });
});

test('reports the progress of only its own job', async () => {
  const onProgress = jest.fn();
  const result = putFile({ onProgress });
  const { progress } = uploadFilesMock.mock.calls[0][0];

  progress({ jobId: JOB_ID, totalBytesSent: 1, totalBytesExpectedToSend: 4 });
  progress({ jobId: 8, totalBytesSent: 3, totalBytesExpectedToSend: 4 });
  await result;

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('resolves to the status code of an HTTP error', async () => {
  mockUploadResult(
    Promise.reject(
      Object.assign(new Error('Forbidden'), { result: { statusCode: 403 } }),
    ),
  );

  await expect(putFile()).resolves.toEqual({ statusCode: 403 });
});

test('rejects on an Android network failure', async () => {
  mockUploadResult(Promise.reject(new Error('Connection reset')));

  await expect(putFile()).rejects.toThrow('Connection reset');
});

test('rejects on an iOS network failure, which has no status code', async () => {
  mockUploadResult(Promise.resolve({ jobId: JOB_ID, body: '' }));

  await expect(putFile()).rejects.toThrow('without an HTTP response');
});

test('stops a stalled upload when abortSignal fires', async () => {
  mockUploadResult(new Promise(() => {}));
  const controller = new AbortController();
  const result = putFile({ abortSignal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(stopUpload).toHaveBeenCalledWith(JOB_ID);
});

test('starts no upload when abortSignal has already fired', async () => {
  const result = putFile({ abortSignal: AbortSignal.abort() });

  await expect(result).rejects.toThrow('aborted');
  expect(uploadFiles).not.toHaveBeenCalled();
});
