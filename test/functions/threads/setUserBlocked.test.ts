import { setUserBlocked } from '../../../functions/src/threads/userBlocks';
import { seedPostWithThread, sendMessage } from '../../fixtures/lostFound';
import { seedTicket } from '../../fixtures/supportTickets';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function setBlockedAs(caller, threadId, isBlocked) {
  return setUserBlocked(server.createContext(caller), { threadId, isBlocked });
}

describe('after citizen-a blocks citizen-b', () => {
  let threadId;

  beforeEach(async () => {
    ({ threadId } = await seedPostWithThread(server));
    await setBlockedAs('citizen-a', threadId, true);
  });

  test('a repeated call leaves one block', async () => {
    await setBlockedAs('citizen-a', threadId, true);

    expect(await server.readCollection('userBlocks')).toMatchObject([
      { userId: 'citizen-a', blockedUserId: 'citizen-b' },
    ]);
  });

  test.each([
    ['citizen-a', 'recipient-blocked'],
    ['citizen-b', 'recipient-unavailable'],
  ])('a message from %s is refused with %s', async (uid, reason) => {
    await expect(sendMessage(server, uid, threadId)).rejects.toMatchObject(
      buildRefusal(reason),
    );
  });

  test('a thread on another post is refused', async () => {
    await expect(seedPostWithThread(server)).rejects.toMatchObject(
      buildRefusal('recipient-unavailable'),
    );
  });

  test('citizen-b cannot remove the block', async () => {
    await setBlockedAs('citizen-b', threadId, false);

    expect(await server.readCollection('userBlocks')).toHaveLength(1);
  });

  test('unblocking allows messages again', async () => {
    await setBlockedAs('citizen-a', threadId, false);

    await expect(
      sendMessage(server, 'citizen-b', threadId),
    ).resolves.toBeUndefined();
  });
});

test('refuses a non-participant', async () => {
  const { threadId } = await seedPostWithThread(server);
  const [citizen] = await server.seedCitizens(1);

  await expect(setBlockedAs(citizen, threadId, true)).rejects.toMatchObject(
    buildRefusal('permission-denied'),
  );
});

test("refuses a ticket's thread", async () => {
  const { ticketId } = await seedTicket(server);

  await expect(setBlockedAs('citizen-a', ticketId, true)).rejects.toMatchObject(
    buildRefusal('permission-denied'),
  );
});
