import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../domain/dateTime';
import {
  JPEG_CONTENT,
  OTHER_JPEG_CONTENT,
} from '../functions/storage/sampleContent';
import { downloadObject, putContent, setUpTestBucket } from './testBucket';

const bucket = setUpTestBucket();
const DESCRIPTION = {
  contentType: 'image/jpeg',
  sizeBytes: JPEG_CONTENT.length,
};
const OK = 200;
const FORBIDDEN = 403;

let key;

beforeEach(() => {
  key = `incoming/${randomUUID()}`;
});

async function putObject({
  content = JPEG_CONTENT,
  headers = {},
  signedAt = new Date(),
} = {}) {
  const url = await bucket.signUploadUrl(key, DESCRIPTION, signedAt);
  return putContent(url, content, { 'Content-Type': 'image/jpeg', ...headers });
}

describe('an upload URL', () => {
  test('stores the described object', async () => {
    await putObject();

    expect(await bucket.inspectObject(key)).toMatchObject({
      ...DESCRIPTION,
      leadingBytes: JPEG_CONTENT.subarray(0, 16),
    });
  });

  test.each([
    [
      'another length',
      { content: Buffer.concat([JPEG_CONTENT, JPEG_CONTENT]) },
    ],
    ['another type', { headers: { 'Content-Type': 'text/html' } }],
    [
      'a request after 16 minutes',
      { signedAt: new Date(Date.now() - 16 * MINUTE_MS) },
    ],
  ])('denies %s', async (_, options) => {
    expect(await putObject(options)).toBe(FORBIDDEN);
  });
});

describe('a download URL', () => {
  test('is denied without its signature', async () => {
    await putObject();
    const [unsignedUrl] = (
      await bucket.signDownloadUrl(key, 'photo', new Date())
    ).split('?');

    expect((await downloadObject(unsignedUrl)).status).toBe(FORBIDDEN);
  });

  test("overrides the uploader's headers", async () => {
    await putObject({
      headers: {
        'Cache-Control': 'public',
        'Content-Disposition': 'attachment; filename="page.html"',
      },
    });

    const { headers } = await downloadObject(
      await bucket.signDownloadUrl(key, 'photo', new Date()),
    );

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'private,no-store',
      'content-disposition': 'inline',
      'content-type': 'image/jpeg',
    });
  });

  test.each([
    ['photo', 4, OK],
    ['photo', 6, FORBIDDEN],
    ['video', 59, OK],
    ['video', 61, FORBIDDEN],
  ])(
    'of a %s, after %i minutes, returns status %i',
    async (kind, ageMinutes, expectedStatus) => {
      await putObject();
      const url = await bucket.signDownloadUrl(
        key,
        kind,
        new Date(Date.now() - ageMinutes * MINUTE_MS),
      );

      expect((await downloadObject(url)).status).toBe(expectedStatus);
    },
  );
});

test('copyObject does not copy a source that changed after its inspection', async () => {
  await putObject();
  const { etag } = await bucket.inspectObject(key);
  await putObject({ content: OTHER_JPEG_CONTENT });

  const isCopied = await bucket.copyObject({
    sourceKey: key,
    sourceEtag: etag,
    targetKey: `media/${randomUUID()}.jpg`,
  });

  expect(isCopied).toBe(false);
});

test.each([
  ['hasObject', false],
  ['inspectObject', null],
  ['deleteObject', undefined],
])('%s resolves to %s for an absent object', async (method, expectedResult) => {
  expect(await bucket[method](key)).toBe(expectedResult);
});
