import { MAX_SIZE_BYTES } from '../../domain/media/attachment';
import { NetworkError } from '../../src/services/errors';
import { buildRefusal } from '../fixtures/testServer';
import {
  HTML_CONTENT,
  JPEG_CONTENT,
  MP4_CONTENT,
  OTHER_JPEG_CONTENT,
} from '../functions/storage/sampleContent';
import { setUpS3MediaStore } from './setUpS3MediaStore';
import { downloadObject, putContent } from './testBucket';

const s3 = setUpS3MediaStore();

function uploadFile(file, putFile = s3.putFile) {
  return s3
    .createMediaStore('citizen-a', { putFile })
    .upload(file, 'complaint', () => {});
}

async function resolveUrl(uid, url) {
  return (await s3.createMediaStore(uid).resolveUrls([url]))[url];
}

test.each([true, false])(
  'a guest gets a download URL only if isPublic, which is %s',
  async isPublic => {
    const upload = await uploadFile(s3.createFile(JPEG_CONTENT));

    await s3.submitAttachment(upload, { isPublic });

    expect(Boolean(await resolveUrl('guest', upload.url))).toBe(isPublic);
  },
);

test('reusing the upload URL does not replace a verified object', async () => {
  const putFile = jest.fn(s3.putFile);
  const upload = await uploadFile(s3.createFile(JPEG_CONTENT), putFile);
  await s3.submitAttachment(upload);
  const [{ url: uploadUrl, headers }] = putFile.mock.lastCall;

  await putContent(uploadUrl, OTHER_JPEG_CONTENT, headers);

  const { content } = await downloadObject(
    await resolveUrl('citizen-a', upload.url),
  );
  expect(content).toEqual(JPEG_CONTENT);
});

test('serves a byte range of a video of the maximum size', async () => {
  const file = s3.createFile(
    Buffer.concat([MP4_CONTENT], MAX_SIZE_BYTES.video),
    'video/mp4',
  );
  const upload = await uploadFile(file);
  await s3.submitAttachment({ ...upload, kind: 'video', durationSec: 60 });

  const { headers } = await downloadObject(
    await resolveUrl('officer-roads', upload.url),
    { Range: 'bytes=4-7' },
  );

  expect(headers.get('Content-Range')).toBe(
    `bytes 4-7/${MAX_SIZE_BYTES.video}`,
  );
});

test('a submission refuses a photo that is not a JPEG', async () => {
  const upload = await uploadFile(s3.createFile(HTML_CONTENT));

  await expect(s3.submitAttachment(upload)).rejects.toMatchObject(
    buildRefusal('invalid-attachment'),
  );
});

test('a submission reports a removed upload as expired', async () => {
  const upload = await uploadFile(s3.createFile(JPEG_CONTENT));
  await s3.createMediaStore().remove(upload.url);

  await expect(s3.submitAttachment(upload)).rejects.toMatchObject(
    buildRefusal('upload-expired'),
  );
});

test.each([
  ['a lost connection', () => Promise.reject(new Error('socket closed'))],
  ['status 503', async () => ({ statusCode: 503 })],
])('an upload rejects with NetworkError after %s', async (_, putFile) => {
  await expect(
    uploadFile(s3.createFile(JPEG_CONTENT), putFile),
  ).rejects.toBeInstanceOf(NetworkError);
});

test('an upload that the storage denies is refused with upload-failed', async () => {
  const result = uploadFile(s3.createFile(JPEG_CONTENT), async () => ({
    statusCode: 403,
  }));

  await expect(result).rejects.toMatchObject(buildRefusal('upload-failed'));
});
