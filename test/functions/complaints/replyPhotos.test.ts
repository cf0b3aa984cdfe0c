import { seedComplaint } from '../../fixtures/complaints';
import { buildPhotoInput, buildVideoInput } from '../../fixtures/media';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
let complaintId;

beforeEach(async () => {
  ({ complaintId } = await seedComplaint(server, { isPublic: true }));
});

function sendReply(uid, content) {
  return server.callFunction(uid, 'addComplaintReply', {
    requestId: 'first',
    complaintId,
    text: null,
    ...content,
  });
}

test.each(['citizen-a', 'officer-roads'])(
  'a reply of %s carries a photo without text',
  async uid => {
    const photo = buildPhotoInput({ thumbnailUrl: 'mem://thumbnail' });

    await sendReply(uid, { photos: [photo] });

    const events = await server.readCollection(
      `complaints/${complaintId}/events`,
    );
    expect(events.filter(({ kind }) => kind === 'reply')).toMatchObject([
      {
        text: null,
        photos: [{ url: photo.url, ownerId: complaintId }],
        photoUrls: [photo.url, photo.thumbnailUrl],
      },
    ]);
  },
);

test("a reply's photo stays out of the public projection", async () => {
  const photo = buildPhotoInput();

  await sendReply('citizen-a', { photos: [photo] });

  const projection = await server.readDocument(
    `publicComplaints/${complaintId}`,
  );
  expect(projection.id).toBe(complaintId);
  expect(JSON.stringify(projection)).not.toContain(photo.url);
});

test.each([
  ['neither text nor photos', []],
  ['4 photos', Array.from({ length: 4 }, () => buildPhotoInput())],
  ['a video', [buildVideoInput()]],
])('refuses a reply with %s', async (_name, photos) => {
  await expect(sendReply('citizen-a', { photos })).rejects.toMatchObject(
    buildRefusal('invalid-input'),
  );
});
