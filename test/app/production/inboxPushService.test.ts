import { waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { signInAsTestAccount } from '../../../dev/emulators/signInAsTestAccount';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { buildPushMessage } from '../../../domain/notifications/notification';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { NEWEST_UNREAD_COUNT } from '../../../src/services/notificationService';
import { createInboxPushService } from '../../../src/services/production/createInboxPushService';
import { drainReportedCodes } from '../../fixtures/crashReports';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, createDevice } = setUpTestApp();
const SENTINEL_ID = 'sentinel';

let auth;
let device;
let pushService;
let messages;

function seedNotification(targetId, { uid = 'citizen-a', ...overrides } = {}) {
  const batch = server.firestore.batch();
  addNotification(server.createContext(), batch, getTestUser(uid), {
    kind: 'complaint_replied',
    parameters: { refNo: 'C-2027-000001' },
    targetId,
    ...overrides,
  });
  return batch.commit();
}

/** Writes sentinel notifications until one is delivered, which proves that every earlier write was processed. */
async function waitForDelivery(uid = 'citizen-a') {
  const targetId = `${SENTINEL_ID}-${Date.now()}`;
  await waitFor(
    async () => {
      if (!messages.some(message => message.targetId === targetId)) {
        await seedNotification(targetId, { uid });
        throw new Error(`targetId=${targetId} has not been delivered`);
      }
    },
    { interval: 500 },
  );
}

async function listDeliveredTargetIds(uid?: string) {
  await waitForDelivery(uid);
  return messages
    .map(({ targetId }) => targetId)
    .filter(targetId => !targetId.startsWith(SENTINEL_ID));
}

async function startDelivery() {
  await pushService.register();
  await waitForDelivery();
}

beforeEach(async () => {
  device = createDevice();
  const { firebase, crashReporter } = device;
  auth = firebase.auth;
  messages = [];
  pushService = createInboxPushService(firebase, crashReporter);
  pushService.onMessage(message => messages.push(message));
  await signInAsTestAccount(auth, 'citizen-a');
});

test('emits the push message of a new notification', async () => {
  await startDelivery();

  await seedNotification('new', { id: 'new' });

  const notification = await server.readDocument('notifications/new');
  await waitFor(() =>
    expect(messages).toContainEqual(buildPushMessage(notification)),
  );
});

test('does not emit a notification from before it started', async () => {
  await seedNotification('old');

  await startDelivery();

  expect(await listDeliveredTargetIds()).toEqual([]);
});

test.each([{ isSilent: true }, { read: true }, { uid: 'citizen-b' }])(
  'does not emit a notification with %j',
  async overrides => {
    await startDelivery();

    await seedNotification('new', overrides);

    expect(await listDeliveredTargetIds()).toEqual([]);
  },
);

test('reports an invalid notification once and emits the later ones', async () => {
  await seedNotification('invalid', { id: 'invalid' });
  await server.firestore.doc('notifications/invalid').update({ title: null });
  await startDelivery();

  await seedNotification('new');

  expect(await listDeliveredTargetIds()).toEqual(['new']);
  expect(drainReportedCodes(device)).toEqual(['notifications/title']);
});

test('emits once after a repeated register', async () => {
  await startDelivery();
  await startDelivery();

  await seedNotification('new');

  expect(await listDeliveredTargetIds()).toEqual(['new']);
});

test("emits a new notification while the unread count exceeds the listener's limit", async () => {
  for (let index = 0; index <= NEWEST_UNREAD_COUNT; index += 1) {
    await seedNotification(`old-${index}`);
  }
  await startDelivery();

  await seedNotification('new');

  expect(await listDeliveredTargetIds()).toEqual(['new']);
});

test('does not emit an old notification that a deletion moves into the result', async () => {
  for (let index = 0; index <= NEWEST_UNREAD_COUNT; index += 1) {
    await seedNotification(`old-${index}`);
  }
  await startDelivery();

  const { docs } = await server.firestore
    .collection('notifications')
    .where('targetId', '!=', 'old-0')
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));

  expect(await listDeliveredTargetIds()).toEqual([]);
});

test('follows a change of account', async () => {
  await startDelivery();
  await signOut(auth);
  await signInAsTestAccount(auth, 'citizen-b');
  await waitForDelivery('citizen-b');

  await seedNotification('for-a');
  await seedNotification('for-b', { uid: 'citizen-b' });

  expect(await listDeliveredTargetIds('citizen-b')).toEqual(['for-b']);
});

test('emits no token', async () => {
  const onToken = jest.fn();
  pushService.onToken(onToken);

  await startDelivery();

  expect(onToken).not.toHaveBeenCalled();
});
