import { createS3Bucket } from '../../functions/src/storage/createS3Bucket';

/** The bucket that `npm run test:storage` was given. The keys that the tests wrote are deleted afterwards. */
export function setUpTestBucket() {
  const bucket = createS3Bucket({
    bucketUrl: process.env.STORAGE_BUCKET_URL,
    region: process.env.STORAGE_REGION ?? 'us-east-1',
    accessKeyId: process.env.STORAGE_ACCESS_KEY_ID,
    secretAccessKey: process.env.STORAGE_SECRET_ACCESS_KEY,
  });
  const signUploadUrl = jest.spyOn(bucket, 'signUploadUrl');
  const copyObject = jest.spyOn(bucket, 'copyObject');

  afterAll(async () => {
    const keys = [
      ...signUploadUrl.mock.calls.map(([key]) => key),
      ...copyObject.mock.calls.map(([{ targetKey }]) => targetKey),
    ];
    await Promise.all(keys.map(key => bucket.deleteObject(key)));
  });

  return bucket;
}

/** Resolves to the response's status code. */
export async function putContent(url, body, headers, signal?: AbortSignal) {
  const response = await fetch(url, { method: 'PUT', body, headers, signal });
  await response.arrayBuffer();
  return response.status;
}

export async function downloadObject(url, headers = {}) {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    headers: response.headers,
    content: Buffer.from(await response.arrayBuffer()),
  };
}
