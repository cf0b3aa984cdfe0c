import { seedMigratedDatabase } from '../../fixtures/releasedData';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(() => seedMigratedDatabase(server));

test('only the audit log holds the author of a released announcement', async () => {
  const targetId = '815ebb99ef54a8a32be24f6b';

  expect(
    await server.readDocument(`announcements/${targetId}`),
  ).not.toHaveProperty('authorId');
  expect(await server.readCollection('auditLog')).toContainEqual(
    expect.objectContaining({
      targetId,
      action: 'created',
      actorId: 'officer-roads',
    }),
  );
});

test.each([
  [
    'without a reply',
    '90557e70dac8a91fc665e343',
    { 'citizen-suspended': 'Talal' },
  ],
  [
    'with a reply',
    '7c5e3aba163ad4e88172f78d',
    { 'citizen-a': 'سالم البلوشي', 'citizen-b': 'Maryam Al Harthy' },
  ],
  [
    'of a deleted enquirer',
    'b6064a58c2dcaba3cbacc977',
    { 'citizen-deleted': null },
  ],
  [
    'of a ticket',
    '7da493bcd41d0f137b762e8b',
    { 'citizen-b': 'Maryam Al Harthy' },
  ],
])(
  'a released thread %s names only those who wrote',
  async (_title, threadId, expectedNames) => {
    const thread = await server.readDocument(`threads/${threadId}`);

    expect(thread.participantNames).toEqual(expectedNames);
  },
);
