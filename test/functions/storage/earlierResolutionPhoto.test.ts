import { DAY_MS } from '../../../domain/dateTime';
import { deleteOrphanedUploads } from '../../../functions/src/storage/deleteOrphanedUploads';
import { resolveMediaUrls } from '../../../functions/src/storage/resolveMediaUrls';
import { buildPhotoInput } from '../../fixtures/media';
import { seedReopenedComplaint } from '../../fixtures/reopenedComplaint';
import { JPEG_CONTENT } from './sampleContent';
import { setUpTestStorage } from './setUpTestStorage';

const storage = setUpTestStorage();
let url;

async function canDownload(uid) {
  const { downloadUrls } = await resolveMediaUrls(storage.createContext(uid), {
    urls: [url],
  });
  return url in downloadUrls;
}

beforeEach(async () => {
  url = await storage.uploadFile({ uid: 'officer-roads' });
  await seedReopenedComplaint(storage.server, {
    resolutionPhoto: buildPhotoInput({ url, sizeBytes: JPEG_CONTENT.length }),
  });
});

test('after a reopening, only the owner and staff download the resolution photo', async () => {
  const uids = [
    null,
    'citizen-a',
    'citizen-b',
    'officer-roads',
    'officer-water',
    'admin',
  ];

  const results = await Promise.all(uids.map(canDownload));

  expect(uids.filter((_, index) => results[index])).toEqual([
    'citizen-a',
    'officer-roads',
    'admin',
  ]);
});

test('the cleanup job keeps the resolution photo of a reopened complaint', async () => {
  await deleteOrphanedUploads(
    storage.createContext(null, { now: new Date(Date.now() + 8 * DAY_MS) }),
  );

  expect([...storage.bucket.objects.keys()]).toEqual([
    expect.stringMatching(/^media\//),
  ]);
});
