import { createS3Bucket } from '../../../functions/src/storage/createS3Bucket';
import { resolveMediaUrls } from '../../../functions/src/storage/resolveMediaUrls';
import { JPEG_CONTENT, MP4_CONTENT } from './sampleContent';
import { setUpTestStorage } from './setUpTestStorage';

const storage = setUpTestStorage();
const { firestore } = storage.server;
const ALL_VIEWERS = [
  null,
  'citizen-a',
  'citizen-b',
  'officer-roads',
  'officer-water',
  'admin',
];
const COMPLAINT_VIEWERS = ['citizen-a', 'officer-roads', 'admin'];
const OWNER_FIELDS = { userId: 'citizen-a', departmentId: 'roads' };

async function listAuthorisedViewers(url) {
  const results = await Promise.all(
    ALL_VIEWERS.map(uid =>
      resolveMediaUrls(storage.createContext(uid), { urls: [url] }),
    ),
  );
  return ALL_VIEWERS.filter((_, index) => url in results[index].downloadUrls);
}

test.each([
  ['complaint', 'complaints', {}, COMPLAINT_VIEWERS],
  ['complaint', 'complaints', { userId: null }, ['officer-roads', 'admin']],
  ['lostfound', 'lostFoundPosts', { hidden: false }, ALL_VIEWERS],
  ['lostfound', 'lostFoundPosts', { hidden: true }, ['citizen-a', 'admin']],
  ['ticket', 'supportTickets', {}, ['citizen-a', 'admin']],
  ['announcement', 'announcements', {}, ALL_VIEWERS],
])(
  'a %s photo in %s with %j is readable by %j',
  async (ownerType, collection, fields, expectedViewers) => {
    const url = await storage.createVerifiedUpload(ownerType);
    await firestore
      .doc(`${collection}/first`)
      .set({ ...OWNER_FIELDS, ...fields, attachments: [{ url }] });

    expect(await listAuthorisedViewers(url)).toEqual(expectedViewers);
  },
);

test.each([
  ['photo', url => ({ photos: [{ url }] })],
  [
    'thumbnail',
    url => ({ photos: [{ url: 'media://other', thumbnailUrl: url }] }),
  ],
  ['resolution photo', url => ({ resolutionPhoto: { url } })],
])(
  'everyone reads a %s of the public projection',
  async (_, buildProjection) => {
    const url = await storage.createReferencedUpload();
    await firestore.doc('publicComplaints/first').set(buildProjection(url));

    expect(await listAuthorisedViewers(url)).toEqual(ALL_VIEWERS);
  },
);

test('an attachment that the public projection omits stays private', async () => {
  const url = await storage.createReferencedUpload();
  await firestore
    .doc('complaints/first')
    .update({ ...OWNER_FIELDS, isPublic: true });
  await firestore.doc('publicComplaints/first').set({ photos: [] });

  expect(await listAuthorisedViewers(url)).toEqual(COMPLAINT_VIEWERS);
});

test('a deleted account loses access', async () => {
  const url = await storage.createReferencedUpload();
  await firestore.doc('users/citizen-a').update({ deleted: true });

  expect(await listAuthorisedViewers(url)).toEqual(['admin']);
});

test('no caller reads an upload that its document does not reference', async () => {
  const url = await storage.createVerifiedUpload('announcement');
  await firestore.doc('announcements/first').set({ attachments: [] });

  expect(await listAuthorisedViewers(url)).toEqual([]);
});

test.each(['media://unknown', 'media://a/b', 'mem://photo'])(
  'omits url=%s',
  async url => {
    expect(await listAuthorisedViewers(url)).toEqual([]);
  },
);

test.each([
  ['photo', 300, 'image/jpeg', JPEG_CONTENT],
  ['video', 3600, 'video/mp4', MP4_CONTENT],
  ['audio', 3600, 'audio/mp4', MP4_CONTENT],
])(
  'the signed URL of kind %s lasts %i seconds',
  async (kind, expectedLifetimeSec, mimeType, content) => {
    const url = await storage.uploadFile({ mimeType, content });
    await storage.claimUpload(url, { kind });
    await firestore
      .doc('complaints/first')
      .set({ ...OWNER_FIELDS, attachments: [{ url }] });
    // Signing sends no request.
    const bucket = createS3Bucket({
      bucketUrl: 'https://storage.invalid/jiwar',
      region: 'us-east-1',
      accessKeyId: 'test-access-key',
      secretAccessKey: 'test-secret-key',
    });

    const { downloadUrls } = await resolveMediaUrls(
      storage.createContext('citizen-a', { bucket }),
      { urls: [url] },
    );

    expect(new URL(downloadUrls[url]).searchParams.get('X-Amz-Expires')).toBe(
      String(expectedLifetimeSec),
    );
  },
);

test('a revoked session cannot resolve a private photo', async () => {
  const url = await storage.createReferencedUpload();

  await storage.server.callFunction('admin', 'revokeSessions', {
    userId: 'citizen-a',
  });

  expect(await listAuthorisedViewers(url)).toEqual(['admin']);
});

test("a reply's photo on a public complaint is readable only by its owner and staff", async () => {
  const url = await storage.createVerifiedUpload('complaint');
  await firestore
    .doc('complaints/first')
    .set({ ...OWNER_FIELDS, isPublic: true });
  await firestore.doc('publicComplaints/first').set({ photos: [] });
  await firestore
    .doc('complaints/first/events/reply')
    .set({ photoUrls: [url] });

  expect(await listAuthorisedViewers(url)).toEqual(COMPLAINT_VIEWERS);
});
