import { waitFor } from '@testing-library/react-native';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { changeAppState } from '../../fixtures/changeAppState';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  findControl,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();

function seedNotifications(count, overrides = {}) {
  const context = server.createContext(null, { now: new Date() });
  const batch = server.firestore.batch();
  for (let index = 0; index < count; index += 1) {
    addNotification(context, batch, getTestUser('citizen-a'), {
      kind: 'complaint_replied',
      targetId: 'other',
      isSilent: true,
      ...overrides,
    });
  }
  return batch.commit();
}

test.each([
  [6, '6'],
  [100, '99+'],
])('shows %i unread notifications as %s', async (count, expectedText) => {
  await seedNotifications(count);

  await launchApp('citizen-a');

  expect(
    await findControl(`Notifications, ${expectedText} unread`),
  ).toBeOnTheScreen();
});

describe("with more unread notifications than the listener's limit", () => {
  let device;

  beforeEach(async () => {
    await writeComplaint(server);
    await seedNotifications(1, { id: 'oldest', targetId: 'complaint-1' });
    await seedNotifications(7);
    device = await launchApp('citizen-a');
    await findControl('Notifications, 8 unread');
  });

  test('a new one raises the count', async () => {
    await seedNotifications(1);

    expect(await findControl('Notifications, 9 unread')).toBeOnTheScreen();
  });

  test("opening the oldest one's target lowers the count", async () => {
    await openComplaint(device);
    await waitFor(async () =>
      expect(await server.readDocument('notifications/oldest')).toMatchObject({
        read: true,
      }),
    );
    await pressControls('Go back');

    expect(await findControl('Notifications, 7 unread')).toBeOnTheScreen();
  });

  test('"Mark all as read" removes the badge', async () => {
    await pressControls(/^Notifications/, 'Mark all as read', 'Go back');

    expect(await findControl(/^Notifications$/)).toBeOnTheScreen();
  });

  test("another device's read mark lowers the count on foreground", async () => {
    await changeAppState('background');
    await server.firestore.doc('notifications/oldest').update({ read: true });

    await changeAppState('active');

    expect(await findControl('Notifications, 7 unread')).toBeOnTheScreen();
  });

  test('an offline restart keeps the count', async () => {
    await setOnline(device, false);

    await restartApp(device);

    expect(await findControl('Notifications, 8 unread')).toBeOnTheScreen();
  });
});
