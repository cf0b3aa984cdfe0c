import { DAY_MS } from '../../../domain/dateTime';
import { MAX_SIZE_BYTES } from '../../../domain/media/attachment';
import { MAX_DAILY_UPLOAD_COUNT } from '../../../domain/media/uploadQuotas';
import { getUsageReference } from '../../../functions/src/rateLimits/rateLimit';
import { findConfiguredBucket } from '../../../functions/src/storage/storageParameters';
import { buildRefusal, countOutcomes } from '../../fixtures/testServer';
import { setUpTestStorage } from './setUpTestStorage';

const storage = setUpTestStorage();

function seedPhotoUsage(count, now = new Date()) {
  return getUsageReference(storage.createContext(), {
    name: 'photoUploads',
  }).set({ usedAt: Array(count).fill(now), expiresAt: now });
}

test('puts the uid in no URL', async () => {
  const result = await storage.requestUpload();

  expect(JSON.stringify(result)).not.toContain('citizen-a');
});

test.each(['text/html', 'image/svg+xml', 'application/pdf', ''])(
  'refuses mimeType=%j',
  async mimeType => {
    await expect(storage.requestUpload({ mimeType })).rejects.toMatchObject(
      buildRefusal('invalid-attachment'),
    );
  },
);

test.each([
  ['video/webm', 'video/webm'],
  ['video/x-msvideo', 'video/mp4'],
  ['video/page+xml', 'video/mp4'],
  ['video/mp4, text/html', 'video/mp4'],
])('stores mimeType=%s as %s', async (mimeType, expectedType) => {
  const { uploadHeaders } = await storage.requestUpload({ mimeType });

  expect(uploadHeaders).toEqual({ 'Content-Type': expectedType });
});

test.each([
  ['image/jpeg', MAX_SIZE_BYTES.photo],
  ['audio/mp4', MAX_SIZE_BYTES.audio],
  ['video/mp4', MAX_SIZE_BYTES.video],
])('refuses %s above %i bytes', async (mimeType, maxSizeBytes) => {
  const result = storage.requestUpload({
    mimeType,
    sizeBytes: maxSizeBytes + 1,
  });

  await expect(result).rejects.toMatchObject(
    buildRefusal('invalid-attachment', { field: 'sizeBytes' }),
  );
});

test('accepts 13 concurrent uploads', async () => {
  const calls = Array.from({ length: 13 }, () => storage.requestUpload());

  expect(await countOutcomes(calls)).toEqual({ fulfilled: 13 });
});

test('enforces the quota under concurrent calls', async () => {
  await seedPhotoUsage(MAX_DAILY_UPLOAD_COUNT.photo - 2);

  const calls = Array.from({ length: 5 }, () => storage.requestUpload());

  expect(await countOutcomes(calls)).toEqual({
    fulfilled: 2,
    'upload-quota-exceeded': 3,
  });
});

test('reports when an exhausted quota allows the next upload', async () => {
  const now = new Date();
  await seedPhotoUsage(MAX_DAILY_UPLOAD_COUNT.photo, now);

  await expect(storage.requestUpload()).rejects.toMatchObject(
    buildRefusal('upload-quota-exceeded', {
      retryAt: new Date(now.getTime() + DAY_MS).toISOString(),
    }),
  );
});

test('refuses while no storage is configured', async () => {
  await expect(
    storage.requestUpload({}, { bucket: null }),
  ).rejects.toMatchObject(buildRefusal('media-unavailable'));
});

test.each([
  ['', false],
  ['http://storage.example/jiwar', false],
  ['https://storage.example/jiwar', true],
])('STORAGE_BUCKET_URL=%j gives isAvailable=%s', async (url, isAvailable) => {
  Object.assign(process.env, {
    STORAGE_BUCKET_URL: url,
    STORAGE_SECRET_ACCESS_KEY: 'test-secret-key',
  });
  storage.server.dependencies.findBucket = findConfiguredBucket;

  expect(
    await storage.server.callFunction(null, 'getMediaAvailability', null),
  ).toEqual({
    isAvailable,
  });
});
