import { erasePersonalData } from '../../../functions/src/personalData/erasePersonalData';
import { createMediaStorage } from '../../../functions/src/storage/createMediaStorage';
import { setUpTestStorage } from '../storage/setUpTestStorage';

const storage = setUpTestStorage();

function eraseUploader() {
  const mediaStorage = createMediaStorage(
    () => storage.bucket,
    () => new Date(),
  );
  return erasePersonalData(
    storage.createContext(null, { mediaStorage }),
    'citizen-a',
  );
}

test.each(['uploadFile', 'createVerifiedUpload'])(
  'deletes an unreferenced upload from %s',
  async methodName => {
    await storage[methodName]();

    await eraseUploader();

    expect([...storage.bucket.objects.keys()]).toEqual([]);
  },
);

test("keeps a complaint's photo without the uploader's uid", async () => {
  const url = await storage.createVerifiedUpload();
  await storage.server.firestore
    .doc('complaints/first')
    .set({ attachments: [{ url }] });

  await eraseUploader();

  expect(await storage.server.readCollection('mediaUploads')).toMatchObject([
    { isDeleted: false, uploaderId: null },
  ]);
});
