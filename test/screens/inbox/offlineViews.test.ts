import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { changeAppState } from '../../fixtures/changeAppState';
import {
  buildSubmission,
  changeStatusAs,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import {
  findControl,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { seedPostWithThread, sendMessage } from '../../fixtures/lostFound';
import { seedOffice } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const VIEWS_STORAGE_KEY = 'jiwar/v1/cache/citizen-a/offlineViews';

const { server, launchApp, restartApp } = setUpTestApp();

async function listUnreadNotifications() {
  return (await server.readCollection('notifications')).filter(
    ({ userId, read }) => userId === 'citizen-a' && !read,
  );
}

function pressAlert({ localNotifications }, targetType, targetId) {
  return act(async () =>
    localNotifications.pressAlert({ targetType, targetId }),
  );
}

/** Resolves when the app has sent every recorded view. */
async function reconnectDevice(device) {
  expect(await device.storage.getItem(VIEWS_STORAGE_KEY)).not.toBeNull();
  await setOnline(device, true);
  await waitFor(async () =>
    expect(await device.storage.getItem(VIEWS_STORAGE_KEY)).toBeNull(),
  );
}

describe('a complaint that is opened offline from the saved list', () => {
  const TITLE_PATTERN = new RegExp(buildSubmission().title);
  let complaintId;
  let device;

  beforeEach(async () => {
    ({ complaintId } = await seedComplaintWithStatus(server, 'received'));
    device = await launchApp('citizen-a');
    await findControl('Notifications, 1 unread');
    await pressControls('Complaints');
    await findControl(TITLE_PATTERN);
    await setOnline(device, false);
  });

  test('becomes read at reconnection', async () => {
    await pressControls(TITLE_PATTERN, 'Go back');

    await reconnectDevice(device);

    expect(await listUnreadNotifications()).toEqual([]);
  });

  test('becomes read after a restart', async () => {
    await pressControls(TITLE_PATTERN, 'Go back');
    await restartApp(device);

    await setOnline(device, true);

    await waitFor(async () =>
      expect(await listUnreadNotifications()).toEqual([]),
    );
  });

  test('keeps a status change unread that the saved copy lacks', async () => {
    await changeStatusAs(server, 'officer-roads', {
      complaintId,
      fromStatus: 'received',
      toStatus: 'in_progress',
      text: null,
    });
    await pressControls(TITLE_PATTERN, 'Go back');

    await reconnectDevice(device);

    expect(await listUnreadNotifications()).toMatchObject([
      { parameters: { status: 'in_progress' } },
    ]);
  });

  test('keeps a later reply unread', async () => {
    await pressControls(TITLE_PATTERN, 'Go back');
    await server.callFunction('officer-roads', 'addComplaintReply', {
      requestId: randomUUID(),
      complaintId,
      text: 'A crew is on its way.',
    });

    await reconnectDevice(device);

    expect(await listUnreadNotifications()).toMatchObject([
      { kind: 'complaint_replied' },
    ]);
  });
});

test('a reminder that fires and is opened offline becomes read at reconnection', async () => {
  const { appointmentId } = await (await seedOffice(server)).seedBooking();
  const device = await launchApp('citizen-a');
  await setOnline(device, false);
  const batch = server.firestore.batch();
  addNotification(server.createContext(), batch, getTestUser('citizen-a'), {
    kind: 'appointment_reminder',
    targetId: appointmentId,
    isSilent: true,
  });
  await batch.commit();
  await pressAlert(device, 'appointment', appointmentId);
  await pressControls('Go back');

  await reconnectDevice(device);

  expect(await listUnreadNotifications()).toEqual([]);
});

describe('a thread whose message arrives in the background and is seen offline', () => {
  let threadId;
  let device;

  async function listUnreadUserIds() {
    return (await server.readDocument(`threads/${threadId}`)).unreadUserIds;
  }

  beforeEach(async () => {
    const text = 'Where can we meet?';
    ({ threadId } = await seedPostWithThread(server, {
      owner: 'citizen-b',
      enquirer: 'citizen-a',
    }));
    AppState.addEventListener.mockClear();
    device = await launchApp('citizen-a');
    await pressAlert(device, 'thread', threadId);
    await screen.findByText('I think I found it.');
    await changeAppState('background');
    await sendMessage(server, 'citizen-b', threadId, { text });
    await screen.findByText(text);
    await setOnline(device, false);
    await changeAppState('active');
    await pressControls('Go back');
  });

  test('becomes read at reconnection', async () => {
    await reconnectDevice(device);

    expect(await listUnreadNotifications()).toEqual([]);
    expect(await listUnreadUserIds()).toEqual([]);
  });

  test('stays unread after a follow-up message', async () => {
    await sendMessage(server, 'citizen-b', threadId);

    await reconnectDevice(device);

    expect(await listUnreadNotifications()).toHaveLength(1);
    expect(await listUnreadUserIds()).toEqual(['citizen-a']);
  });
});
