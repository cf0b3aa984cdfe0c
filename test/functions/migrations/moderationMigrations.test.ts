import { moderationCaseSchema } from '../../../domain/moderation/moderationCase';
import { createModerationCases } from '../../../functions/src/migrations/createModerationCases';
import { removeHiddenPostTitles } from '../../../functions/src/migrations/hideContentCopies';
import { migrateDocument } from '../../../functions/src/migrations/migrateDocument';
import { MIGRATIONS } from '../../../functions/src/migrations/migrations';
import { runMigrations } from '../../../functions/src/migrations/runMigrations';
import {
  buildStoredPhoto,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { seedPostWithThread } from '../../fixtures/lostFound';
import { seedMigratedDatabase } from '../../fixtures/releasedData';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

async function migrateReports(reports) {
  for (const overrides of reports) {
    const reference = await server.firestore.collection('abuseReports').add({
      reporterId: 'citizen-b',
      authorId: 'citizen-a',
      targetType: 'complaint',
      targetId: 'complaint-1',
      excerpt: 'An offensive title',
      category: 'spam',
      status: 'open',
      createdAt: new Date(),
      ...overrides,
    });
    await migrateDocument(createModerationCases, reference);
  }
}

async function readCases() {
  const { docs } = await server.firestore
    .collection('moderationCases')
    .orderBy('createdAt')
    .get();
  return docs.map(snapshot => moderationCaseSchema.parse(snapshot.data()));
}

test('each report of version 0.1.0 becomes a case', async () => {
  await seedMigratedDatabase(server);

  expect(await readCases()).toMatchObject([
    {
      status: 'closed',
      authorId: 'citizen-a',
      versions: [{ title: 'حفرة كبيرة أمام المدرسة' }],
      reportCountByCategory: { personal_data: 1 },
      actions: expect.arrayContaining([
        expect.objectContaining({ kind: 'dismissed', actorId: 'admin' }),
      ]),
    },
    {
      status: 'open',
      authorId: 'citizen-suspended',
      versions: [{ title: 'Received and hidden' }],
      actions: [{ kind: 'hidden' }],
    },
    {
      status: 'open',
      targetType: 'message',
      versions: [{ title: null, text: 'Pay me first.' }],
    },
    {
      status: 'open',
      targetType: 'lostFoundPost',
      versions: [{ title: 'مفاتيح على الشاطئ' }],
    },
  ]);
});

test.each([
  ['open', 'reviewed'],
  ['reviewed', 'open'],
])(
  'reports with status=%s and status=%s form one open case',
  async (firstStatus, secondStatus) => {
    await migrateReports([{ status: firstStatus }, { status: secondStatus }]);

    expect(await readCases()).toMatchObject([
      { status: 'open', reportCountByCategory: { spam: 2 } },
    ]);
  },
);

test("an open report whose excerpt was erased takes its complaint's title", async () => {
  await writeComplaint(server, { title: 'Broken kerb' });

  await migrateReports([{ authorId: null, excerpt: null }]);

  expect(await readCases()).toMatchObject([
    { versions: [{ title: 'Broken kerb' }] },
  ]);
});

test('a closed case omits an author who was deleted before the migration', async () => {
  await server.callFunction('citizen-a', 'deleteAccount');

  await migrateReports([{ status: 'reviewed' }]);

  expect(await readCases()).toMatchObject([{ authorId: null, versions: [] }]);
});

test("a hidden post's title leaves its thread", async () => {
  const { postId } = await seedPostWithThread(server);
  const reference = server.firestore.doc(`lostFoundPosts/${postId}`);
  await reference.update({ hidden: true });

  await migrateDocument(removeHiddenPostTitles, reference);

  expect(await server.readCollection('threads')).toMatchObject([
    { contextTitle: null },
  ]);
});

test('a photo whose thumbnail is a hidden photo leaves the projection', async () => {
  const [hiddenPhoto, matchingPhoto, otherPhoto] = ['a', 'b', 'c'].map(id => ({
    ...buildStoredPhoto(id),
    url: `mem://${id}`,
    thumbnailUrl: null,
  }));
  await writeComplaint(server, {
    attachments: [
      hiddenPhoto,
      { ...matchingPhoto, thumbnailUrl: hiddenPhoto.url },
      otherPhoto,
    ],
    hiddenAttachmentIds: [hiddenPhoto.id],
  });

  await runMigrations(server.firestore, MIGRATIONS);

  expect(await server.readCollection('publicComplaints')).toMatchObject([
    { photos: [{ id: otherPhoto.id }] },
  ]);
});

test.each(['url', 'thumbnailUrl'])(
  "a photo whose %s is another complaint's hidden photo is hidden",
  async fieldName => {
    const [hiddenPhoto, matchingPhoto, otherPhoto] = ['a', 'b', 'c'].map(
      buildStoredPhoto,
    );
    await writeComplaints(server, [
      {
        attachments: [
          { ...matchingPhoto, [fieldName]: hiddenPhoto.url },
          otherPhoto,
        ],
      },
      { attachments: [hiddenPhoto], hiddenAttachmentIds: [hiddenPhoto.id] },
    ]);

    await runMigrations(server.firestore, MIGRATIONS);

    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      hiddenAttachmentIds: [matchingPhoto.id],
    });
    expect(await server.readCollection('publicComplaints')).toMatchObject([
      { photos: [{ id: otherPhoto.id }] },
      { photos: [] },
    ]);
  },
);
