import { createFakeFileSharing } from '../../dev/fakes/fakeFileSharing';
import { downloadPagedFile } from '../../src/services/downloadPagedFile';

const METADATA = { fileName: 'export.csv', mimeType: 'text/csv' };
const PAGES = [
  { text: 'a', nextCursor: 1 },
  { text: 'b', nextCursor: 2 },
  { text: 'c', nextCursor: null },
];

test('the file holds every page in order', async () => {
  const fileSharing = createFakeFileSharing();

  const file = await downloadPagedFile(
    fileSharing,
    METADATA,
    async cursor => PAGES[cursor ?? 0],
  );
  await file.openShareSheet();

  expect(fileSharing.sharedFiles).toEqual([{ ...METADATA, text: 'abc' }]);
});

test('rejects when a later page fails', async () => {
  const error = new Error('offline');

  const result = downloadPagedFile(
    createFakeFileSharing(),
    METADATA,
    async cursor => (cursor === null ? PAGES[0] : Promise.reject(error)),
  );

  await expect(result).rejects.toBe(error);
});
