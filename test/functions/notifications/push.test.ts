import { addMinutes } from 'date-fns';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { sendNotificationPush } from '../../../functions/src/notifications/sendNotificationPush';
import { seedComplaintWithStatus } from '../../fixtures/complaints';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

async function listTokenHolderIds() {
  const users = await server.readCollection('users');
  return users.filter(user => user.pushToken !== null).map(user => user.id);
}

async function deliverNotifications(contextOverrides = {}) {
  for (const notification of await server.readCollection('notifications')) {
    await sendNotificationPush(
      server.createContext(null, contextOverrides),
      inboxNotificationSchema.parse(notification),
    );
  }
}

beforeEach(() =>
  server.callFunction('citizen-a', 'registerPushToken', { token: 'first' }),
);

test('a token belongs to the last account that registered it', async () => {
  await server.callFunction('citizen-b', 'registerPushToken', {
    token: 'first',
  });

  expect(await listTokenHolderIds()).toEqual(['citizen-b']);
});

test.each([
  ['citizen-a', 'first', []],
  ['citizen-a', 'second', ['citizen-a']],
  ['citizen-b', 'first', ['citizen-a']],
])(
  'after %s removes the token %s, its owners are %j',
  async (uid, token, expected) => {
    await server.callFunction(uid, 'removePushToken', { token });

    expect(await listTokenHolderIds()).toEqual(expected);
  },
);

test('a push has the reference and status in the language of its recipient, and no other text', async () => {
  await server.firestore.doc('users/citizen-a').update({ language: 'en' });
  const { complaintId, refNo } = await seedComplaintWithStatus(
    server,
    'rejected',
  );

  await deliverNotifications();

  expect(server.pushes).toEqual([
    {
      token: 'first',
      message: {
        notificationId: expect.any(String),
        userId: 'citizen-a',
        targetType: 'complaint',
        targetId: complaintId,
        title: 'Complaint update',
        body: `\u2066${refNo}\u2069 is now: Rejected`,
      },
    },
  ]);
});

test.each([
  [{ 'notificationPreferences.complaints': false }, 0],
  [{ 'notificationPreferences.appointments': false }, 1],
  [{ pushToken: null }, 0],
  [{ deleted: true }, 0],
])(
  'a recipient with %j receives %i pushes for a status change',
  async (changes, expected) => {
    await seedComplaintWithStatus(server, 'received');
    await server.firestore.doc('users/citizen-a').update(changes);

    await deliverNotifications();

    expect(server.pushes).toHaveLength(expected);
  },
);

test('a muted topic still reaches the inbox', async () => {
  await server.firestore
    .doc('users/citizen-a')
    .update({ 'notificationPreferences.complaints': false });

  await seedComplaintWithStatus(server, 'received');

  expect(await server.readCollection('notifications')).toMatchObject([
    { userId: 'citizen-a', read: false },
  ]);
});

test("the owner's own transition sends no push", async () => {
  await seedComplaintWithStatus(server, 'withdrawn');

  await deliverNotifications();

  expect(server.pushes).toEqual([]);
});

describe('a failed push', () => {
  const error = new Error('sender is unavailable');
  const pushSender = { sendPush: () => Promise.reject(error) };

  beforeEach(() => seedComplaintWithStatus(server, 'received'));

  test('fails the trigger, so that it is retried', async () => {
    await expect(deliverNotifications({ pushSender })).rejects.toBe(error);
  });

  test('is logged and not retried after an hour', async () => {
    await deliverNotifications({ pushSender, now: addMinutes(new Date(), 61) });

    expect(server.logEntries).toContainEqual({
      error,
      notificationId: expect.any(String),
    });
  });
});
