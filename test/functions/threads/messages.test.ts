import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { getUsageReference } from '../../../functions/src/rateLimits/rateLimit';
import { markThreadRead } from '../../../functions/src/threads/markThreadRead';
import { seedPostWithThread, sendMessage } from '../../fixtures/lostFound';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

/** Has one message from citizen-b, which citizen-a has not read. */
let threadId;

beforeEach(async () => {
  ({ threadId } = await seedPostWithThread(server));
});

function markThreadReadAs(caller) {
  return markThreadRead(server.createContext(caller), { threadId });
}

async function readUnreadUserIds() {
  return (await server.readDocument(`threads/${threadId}`)).unreadUserIds;
}

test('a reply moves the unread state to the other participant', async () => {
  await sendMessage(server, 'citizen-a', threadId);

  expect(await readUnreadUserIds()).toEqual(['citizen-b']);
});

test.each(['threads', 'notifications'])(
  '%s hold no message text',
  async path => {
    await sendMessage(server, 'citizen-a', threadId, {
      text: 'Meet at the gate',
    });

    expect(JSON.stringify(await server.readCollection(path))).not.toContain(
      'Meet at the gate',
    );
  },
);

describe('limits', () => {
  test('refuses 2,001 characters', async () => {
    await expect(
      sendMessage(server, 'citizen-a', threadId, { text: 'x'.repeat(2001) }),
    ).rejects.toMatchObject(buildRefusal('invalid-input', { field: 'text' }));
  });

  test('refuses the 201st message in 24 hours', async () => {
    const context = server.createContext('citizen-a');
    await getUsageReference(context, MESSAGE_QUOTA).set({
      usedAt: Array(199).fill(context.now),
      expiresAt: context.now,
    });
    await sendMessage(server, 'citizen-a', threadId);

    await expect(
      sendMessage(server, 'citizen-a', threadId),
    ).rejects.toMatchObject(buildRefusal('message-quota-exceeded'));
  });
});

describe('notifications', () => {
  test('the first message notifies the recipient', async () => {
    expect(await server.readCollection('notifications')).toMatchObject([
      { userId: 'citizen-a', kind: 'lost_found_message', targetId: threadId },
    ]);
  });

  test('a second unread message replaces the notification without an alert', async () => {
    const [{ id: firstId }] = await server.readCollection('notifications');

    await sendMessage(server, 'citizen-b', threadId);

    expect(await server.readCollection('notifications')).toMatchObject([
      { id: expect.not.stringMatching(firstId), isSilent: true, read: false },
    ]);
  });

  test('a message to a read thread replaces the previous notification', async () => {
    await markThreadReadAs('citizen-a');

    await sendMessage(server, 'citizen-b', threadId);

    expect(await server.readCollection('notifications')).toMatchObject([
      { userId: 'citizen-a', read: false },
    ]);
  });
});

describe('markThreadRead', () => {
  test.each([
    ['citizen-a', []],
    ['citizen-b', ['citizen-a']],
  ])('a call by %s leaves unreadUserIds=%j', async (uid, expectedUserIds) => {
    await markThreadReadAs(uid);

    expect(await readUnreadUserIds()).toEqual(expectedUserIds);
  });

  test('a message after seenUntilMs keeps the thread unread', async () => {
    const { lastMessageAt } = await server.readDocument(`threads/${threadId}`);
    await sendMessage(server, 'citizen-b', threadId);

    await markThreadRead(server.createContext('citizen-a'), {
      threadId,
      seenUntilMs: lastMessageAt.toMillis(),
    });

    expect(await readUnreadUserIds()).toEqual(['citizen-a']);
  });

  test("marks the thread's notification read", async () => {
    await markThreadReadAs('citizen-a');

    expect(await server.readCollection('notifications')).toMatchObject([
      { read: true },
    ]);
  });

  test('refuses a non-participant', async () => {
    await expect(markThreadReadAs('admin')).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });
});
