import { deleteUpload } from '../../../functions/src/storage/deleteUpload';
import { readPhoto } from '../../../functions/src/storage/readPhoto';
import { JPEG_CONTENT } from './sampleContent';
import { setUpTestStorage } from './setUpTestStorage';

const storage = setUpTestStorage();

test('reads a verified photo', async () => {
  const url = await storage.createVerifiedUpload();

  expect(await readPhoto(storage.createContext(), url)).toEqual({
    contentType: 'image/jpeg',
    content: JPEG_CONTENT,
  });
});

test('does not read an unverified upload', async () => {
  const url = await storage.uploadFile();

  expect(await readPhoto(storage.createContext(), url)).toBeNull();
});

test('does not read a deleted photo', async () => {
  const url = await storage.createVerifiedUpload();
  await deleteUpload(storage.createContext(), url);

  expect(await readPhoto(storage.createContext(), url)).toBeNull();
});
