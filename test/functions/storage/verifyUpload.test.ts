import { computeCleanupTime } from '../../../functions/src/storage/uploadRecord';
import { buildRefusal } from '../../fixtures/testServer';
import { HTML_CONTENT, JPEG_CONTENT, MP4_CONTENT } from './sampleContent';
import { setUpTestStorage } from './setUpTestStorage';

const storage = setUpTestStorage();
const INVALID_ATTACHMENT = buildRefusal('invalid-attachment');
const UPLOAD_EXPIRED = buildRefusal('upload-expired');

describe.each([
  ['photo', 'image/jpeg', JPEG_CONTENT],
  ['audio', 'audio/mp4', MP4_CONTENT],
  ['video', 'video/mp4', MP4_CONTENT],
  ['video', 'video/webm', Buffer.from('1a45dfa39f428681', 'hex')],
])('%s of type %s', (kind, mimeType, content) => {
  test('returns the stored size', async () => {
    const url = await storage.uploadFile({ mimeType, content });

    expect(await storage.claimUpload(url, { kind })).toEqual({
      sizeBytes: content.length,
    });
  });

  test('refuses content in another format', async () => {
    const url = await storage.uploadFile({ mimeType, content: HTML_CONTENT });

    await expect(storage.claimUpload(url, { kind })).rejects.toMatchObject(
      INVALID_ATTACHMENT,
    );
  });
});

test.each([
  { userId: 'citizen-b' },
  { kind: 'video' },
  { declaredSizeBytes: 1 },
])('refuses a claim with a different %j', async claim => {
  const url = await storage.uploadFile();

  await expect(storage.claimUpload(url, claim)).rejects.toMatchObject(
    INVALID_ATTACHMENT,
  );
});

test('refuses an object that is larger than requested', async () => {
  const url = await storage.uploadFile({ sizeBytes: 1 });

  await expect(storage.claimUpload(url)).rejects.toMatchObject(
    INVALID_ATTACHMENT,
  );
});

test.each(['mem://photo', 'media://', 'media://a/b'])(
  'refuses url=%s',
  async url => {
    await expect(storage.claimUpload(url)).rejects.toMatchObject(
      INVALID_ATTACHMENT,
    );
  },
);

test('reports an unknown upload as expired', async () => {
  await expect(storage.claimUpload('media://unknown')).rejects.toMatchObject(
    UPLOAD_EXPIRED,
  );
});

test('reports an unfinished upload as expired', async () => {
  const { url } = await storage.requestUpload();

  await expect(storage.claimUpload(url)).rejects.toMatchObject(UPLOAD_EXPIRED);
});

test('reports an upload past its retention period as expired', async () => {
  const url = await storage.uploadFile();

  const result = storage.claimUpload(
    url,
    {},
    { now: computeCleanupTime(new Date()) },
  );

  await expect(result).rejects.toMatchObject(UPLOAD_EXPIRED);
});
