import { seedMigratedDatabase } from '../../fixtures/releasedData';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(() => seedMigratedDatabase(server));

test('a released resolution is copied to its event alone', async () => {
  const { docs } = await server.firestore.collectionGroup('events').get();

  expect(
    docs.map(snapshot => snapshot.data()).filter(event => event.resolutionNote),
  ).toMatchObject([
    {
      toStatus: 'resolved',
      resolutionNote: 'The lane was resurfaced.',
      resolutionPhoto: { url: 'media://33e6466e-7440-4fed-ba34-f7899efac883' },
    },
  ]);
});

test('released audit entries get the name of their target', async () => {
  const entries = await server.readCollection('auditLog');

  expect(
    Object.fromEntries(
      entries.map(entry => [
        `${entry.targetType}/${entry.targetId}`,
        entry.targetName?.nameEn,
      ]),
    ),
  ).toMatchObject({
    'department/roads': 'Roads',
    'category/roads-sand': 'Drifting sand',
    'service/roads-permit': 'Road excavation permit',
    'slotTemplate/ramadan': 'Road excavation permit',
    'user/admin': 'هدى الكندية',
    'announcement/815ebb99ef54a8a32be24f6b': expect.any(String),
    'lostFoundPost/754faf37c9746b01abe23ca2': expect.any(String),
    'officeClosure/storm': expect.any(String),
    'slotTemplate/regular': 'Road excavation permit',
  });
});

test('a released complaint gets the time of its internal note', async () => {
  const { docs } = await server.firestore
    .collectionGroup('internalNotes')
    .get();

  const complaint = await docs[0].ref.parent.parent.get();

  expect(complaint.get('lastInternalNoteAt')).toEqual(docs[0].get('createdAt'));
});
