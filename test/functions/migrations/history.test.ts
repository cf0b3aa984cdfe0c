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

test('released audit entries get the name of their department, category or service', async () => {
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
    'slotTemplate/regular': 'Road excavation permit',
  });
});
