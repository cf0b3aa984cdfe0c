import { DAY_MS } from '../../../domain/dateTime';
import { createMediaStorage } from '../../../functions/src/storage/createMediaStorage';
import { deleteOrphanedUploads } from '../../../functions/src/storage/deleteOrphanedUploads';
import { removeUpload } from '../../../functions/src/storage/deleteUpload';
import { buildRefusal } from '../../fixtures/testServer';
import { JPEG_CONTENT } from './sampleContent';
import { setUpTestStorage } from './setUpTestStorage';

jest.mock('firebase-functions/logger');

const storage = setUpTestStorage();
const mediaStorage = createMediaStorage(
  () => storage.bucket,
  () => new Date(),
);

function listKeyPrefixes() {
  return [...storage.bucket.objects.keys()].map(key => key.split('/')[0]);
}

function getTimeAfterDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS);
}

function runCleanupAfterDays(dayCount) {
  return deleteOrphanedUploads(
    storage.createContext(null, { now: getTimeAfterDays(dayCount) }),
  );
}

function failNextDeletion() {
  jest
    .spyOn(storage.bucket, 'deleteObject')
    .mockRejectedValueOnce(new Error('status=503'));
}

describe('removeUpload', () => {
  test("deletes the caller's unused upload", async () => {
    const url = await storage.uploadFile();

    await removeUpload(storage.createContext(), { url });

    expect(listKeyPrefixes()).toEqual([]);
  });

  test("keeps another user's upload", async () => {
    const url = await storage.uploadFile();

    await removeUpload(storage.createContext('citizen-b'), { url });

    expect(listKeyPrefixes()).toEqual(['incoming']);
  });

  test.each([
    ['is committed', storage.createReferencedUpload],
    ['may be about to commit', storage.createVerifiedUpload],
  ])('keeps an upload whose document %s', async (_, createUpload) => {
    const url = await createUpload();

    await removeUpload(storage.createContext(), { url });

    expect(listKeyPrefixes()).toContain('media');
  });

  test('makes a later claim fail as expired', async () => {
    const url = await storage.uploadFile();

    await removeUpload(storage.createContext(), { url });

    await expect(storage.claimUpload(url)).rejects.toMatchObject(
      buildRefusal('upload-expired'),
    );
  });
});

describe('deleteObject', () => {
  test('deletes a referenced upload', async () => {
    const url = await storage.createReferencedUpload();

    await mediaStorage.deleteObject(url);

    expect(listKeyPrefixes()).toEqual([]);
  });

  test.each(['media://unknown', 'mem://photo'])('ignores url=%s', async url => {
    await expect(mediaStorage.deleteObject(url)).resolves.toBeUndefined();
  });

  test('leaves a failed deletion to the cleanup job', async () => {
    const url = await storage.createReferencedUpload();
    failNextDeletion();
    await mediaStorage.deleteObject(url);

    await runCleanupAfterDays(1);

    expect(listKeyPrefixes()).toEqual([]);
  });
});

describe('deleteOrphanedUploads', () => {
  test.each([
    [6, ['incoming']],
    [7, []],
  ])(
    'after %i days, an unused upload has objects %j',
    async (dayCount, expectedPrefixes) => {
      await storage.uploadFile();

      await runCleanupAfterDays(dayCount);

      expect(listKeyPrefixes()).toEqual(expectedPrefixes);
    },
  );

  test('deletes a verified upload whose document was never committed', async () => {
    await storage.createVerifiedUpload();

    await runCleanupAfterDays(7);

    expect(listKeyPrefixes()).toEqual([]);
  });

  test('deletes the record of an upload that never started', async () => {
    await storage.requestUpload();

    await runCleanupAfterDays(7);

    expect(await storage.server.readCollection('mediaUploads')).toEqual([]);
  });

  test('keeps only the verified copy of a referenced upload, also when run twice', async () => {
    await storage.createReferencedUpload();

    await runCleanupAfterDays(7);
    await runCleanupAfterDays(7);

    expect(listKeyPrefixes()).toEqual(['media']);
  });

  test('keeps an upload that was verified shortly before its expiry', async () => {
    const url = await storage.uploadFile();
    await storage.claimUpload(url, {}, { now: getTimeAfterDays(6.99) });

    await runCleanupAfterDays(7);

    expect(listKeyPrefixes()).toContain('media');
  });

  test('deletes an object whose upload finished after its removal', async () => {
    const { url, uploadUrl } = await storage.requestUpload();
    await removeUpload(storage.createContext(), { url });
    storage.bucket.putObject(uploadUrl, JPEG_CONTENT, 'image/jpeg');

    await runCleanupAfterDays(1);

    expect(listKeyPrefixes()).toEqual([]);
  });

  test('retries a failed cleanup in the next run', async () => {
    await storage.uploadFile();
    failNextDeletion();
    await expect(runCleanupAfterDays(7)).rejects.toThrow('failureCount=1');

    await runCleanupAfterDays(7);

    expect(listKeyPrefixes()).toEqual([]);
  });
});

test('the cleanup keeps an upload that only a reply references', async () => {
  const { firestore } = storage.server;
  const url = await storage.createVerifiedUpload('complaint');
  await firestore.doc('complaints/first').set({ userId: 'citizen-a' });
  await firestore
    .doc('complaints/first/events/reply')
    .set({ photoUrls: [url] });

  await runCleanupAfterDays(60);

  expect(listKeyPrefixes()).toEqual(['media']);
});
