import { DAY_MS } from '../../../domain/dateTime';
import { erasePersonalData } from '../../../functions/src/personalData/erasePersonalData';
import { deleteOrphanedUploads } from '../../../functions/src/storage/deleteOrphanedUploads';
import { resolveMediaUrls } from '../../../functions/src/storage/resolveMediaUrls';
import { seedComplaint } from '../../fixtures/complaints';
import {
  readComplaints,
  runGroupTriggers,
  writeGroup,
} from '../../fixtures/duplicates';
import { buildPhotoInput } from '../../fixtures/media';
import { JPEG_CONTENT } from './sampleContent';
import { setUpTestStorage } from './setUpTestStorage';

const storage = setUpTestStorage();
const { server } = storage;

/** Resolves to the ids of the complaints whose resolution photo `uid` can download. */
async function listDownloadableIds(uid) {
  const complaints = await readComplaints(server);
  const { downloadUrls } = await resolveMediaUrls(storage.createContext(uid), {
    urls: complaints.map(({ resolutionPhoto }) => resolutionPhoto.url),
  });
  return complaints
    .filter(({ resolutionPhoto }) => resolutionPhoto.url in downloadUrls)
    .map(({ id }) => id);
}

/** Each call makes a new upload of the same bytes. */
async function resolveWithPhoto(complaintId) {
  const { url, uploadUrl } = await storage.requestUpload(
    {},
    storage.createContext('officer-roads'),
  );
  storage.bucket.putObject(uploadUrl, JPEG_CONTENT, 'image/jpeg');
  await server.callFunction('officer-roads', 'advanceComplaintStatus', {
    complaintId,
    fromStatus: 'submitted',
    toStatus: 'resolved',
    resolutionPhoto: buildPhotoInput({ url, sizeBytes: JPEG_CONTENT.length }),
    isSharedWithGroup: true,
  });
}

beforeEach(async () => {
  await writeGroup(server, [{ isPublic: false }, { isPublic: true }], {
    isPublic: false,
  });
  await resolveWithPhoto('complaint-1');
  await runGroupTriggers(server);
});

test.each([
  ['citizen-a', ['complaint-1', 'complaint-3']],
  ['citizen-b', ['complaint-2', 'complaint-3']],
  [null, ['complaint-3']],
])('uid=%s downloads only the copies of %j', async (uid, expectedIds) => {
  expect(await listDownloadableIds(uid)).toEqual(expectedIds);
});

test("the copies outlast the accounts of the primary's owner and the officer", async () => {
  await erasePersonalData(server.createContext(), 'citizen-a');
  await erasePersonalData(server.createContext(), 'officer-roads');

  await deleteOrphanedUploads(
    storage.createContext(null, { now: new Date(Date.now() + 8 * DAY_MS) }),
  );

  expect(await listDownloadableIds('citizen-b')).toContain('complaint-2');
  expect(storage.bucket.objects.size).toBe(3);
});

test.each([1, 2])(
  'hiding the photo on complaint-%i hides its public copy too',
  async number => {
    const { id, resolutionPhoto } = (await readComplaints(server))[number - 1];

    await server.callFunction('admin', 'setComplaintPhotoHidden', {
      complaintId: id,
      attachmentId: resolutionPhoto.id,
      hidden: true,
    });
    await runGroupTriggers(server);

    expect(await listDownloadableIds(null)).toEqual([]);
  },
);

test('hiding the photo hides the copy of a complaint that has left the group', async () => {
  const [{ id, resolutionPhoto }] = await readComplaints(server);
  await server.firestore
    .doc('complaints/complaint-3')
    .update({ primaryComplaintId: null });

  await server.callFunction('admin', 'setComplaintPhotoHidden', {
    complaintId: id,
    attachmentId: resolutionPhoto.id,
    hidden: true,
  });

  expect(await listDownloadableIds(null)).toEqual([]);
});

test.each([
  ['a duplicate', 'complaint-1'],
  ['a former duplicate', null],
])(
  'hiding an identical upload outside the group hides the copy of %s',
  async (_, primaryComplaintId) => {
    await server.firestore
      .doc('complaints/complaint-3')
      .update({ primaryComplaintId });
    const { complaintId } = await seedComplaint(server, { isPublic: true });
    await resolveWithPhoto(complaintId);
    const { resolutionPhoto } = await server.readDocument(
      `complaints/${complaintId}`,
    );

    await server.callFunction('admin', 'setComplaintPhotoHidden', {
      complaintId,
      attachmentId: resolutionPhoto.id,
      hidden: true,
    });
    await runGroupTriggers(server);

    expect(await listDownloadableIds(null)).toEqual([]);
  },
);
