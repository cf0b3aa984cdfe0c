import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createSamplePhoto } from '../../../dev/fakes/fakeMediaPicker';
import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore';
import { fakeMediaStorage } from '../../../dev/functions/fakeMediaStorage';
import { buildRefusal, countOutcomes } from '../../fixtures/testServer';
import { setUpTestStorage } from './setUpTestStorage';

const storage = setUpTestStorage();
const INVALID_ATTACHMENT = buildRefusal('invalid-attachment');
const SECOND_OWNER = { ownerType: 'complaint', ownerId: 'second' };

async function createFakeFixture() {
  const getSampleUri = name => `sample://${name}`;
  const fileSystem = createFakeFileSystem(getSampleUri);
  const { url } = await createFakeMediaStore({
    fileSystem,
    getSampleUri,
    isOnline: () => true,
  }).upload(createSamplePhoto(fileSystem, 'pothole'), 'complaint', () => {});
  return { mediaStorage: fakeMediaStorage, url };
}

async function createProductionFixture() {
  const { mediaStorage } = storage.server.dependencies;
  return { mediaStorage, url: await storage.uploadFile() };
}

describe.each([
  ['fake', createFakeFixture],
  ['production', createProductionFixture],
])('the %s MediaStorage', (_, createFixture) => {
  let mediaStorage;
  let url;

  function claimUpload(claim = {}) {
    return mediaStorage.verifyUpload({
      url,
      userId: 'citizen-a',
      ownerType: 'complaint',
      ownerId: 'first',
      kind: 'photo',
      declaredSizeBytes: null,
      ...claim,
    });
  }

  async function attachUpload() {
    await claimUpload();
    await storage.server.firestore
      .doc('complaints/first')
      .set({ attachments: [{ url }] });
  }

  beforeEach(async () => {
    ({ mediaStorage, url } = await createFixture());
  });

  test('refuses an upload for another ownerType', async () => {
    await expect(claimUpload({ ownerType: 'lostfound' })).rejects.toMatchObject(
      INVALID_ATTACHMENT,
    );
  });

  test("refuses another user's upload", async () => {
    await claimUpload();

    await expect(claimUpload({ userId: 'citizen-b' })).rejects.toMatchObject(
      INVALID_ATTACHMENT,
    );
  });

  test('accepts concurrent replays of one claim', async () => {
    const calls = Array.from({ length: 3 }, () => claimUpload());

    expect(await countOutcomes(calls)).toEqual({ fulfilled: 3 });
  });

  test('accepts a replay after the owner document is committed', async () => {
    await attachUpload();

    await expect(claimUpload()).resolves.toBeDefined();
  });

  test('accepts a new owner when the first was never committed', async () => {
    await claimUpload();

    await expect(claimUpload(SECOND_OWNER)).resolves.toBeDefined();
  });

  test('refuses a new owner when the first references the upload', async () => {
    await attachUpload();

    await expect(claimUpload(SECOND_OWNER)).rejects.toMatchObject(
      INVALID_ATTACHMENT,
    );
  });

  test('reports a deleted upload as expired, with its url', async () => {
    await mediaStorage.deleteObject(url);

    await expect(claimUpload()).rejects.toMatchObject(
      buildRefusal('upload-expired', { url }),
    );
  });

  test('keeps a copy after the deletion of its source', async () => {
    await attachUpload();
    const copyUrl = await mediaStorage.copyUpload(url, SECOND_OWNER, null);

    await mediaStorage.deleteObject(url);

    expect(
      await mediaStorage.copyUpload(copyUrl, SECOND_OWNER, null),
    ).not.toBeNull();
  });

  test('does not copy a deleted upload', async () => {
    await attachUpload();

    await mediaStorage.deleteObject(url);

    expect(await mediaStorage.copyUpload(url, SECOND_OWNER, null)).toBeNull();
  });
});
