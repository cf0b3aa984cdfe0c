import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeServerDependencies } from '../../../dev/functions/fakeServerDependencies';
import { seedComplaintWithStatus } from '../../fixtures/complaints';
import { findControl, pressControls } from '../../fixtures/interactions';
import { waitForPushToken, waitForPushTriggers } from '../../fixtures/pushes';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, createDevice, launchApp } = setUpTestApp();

function waitForProfile(expectedFields) {
  return waitFor(async () =>
    expect(await server.readDocument('users/citizen-a')).toMatchObject(
      expectedFields,
    ),
  );
}

test('a notification opens its complaint and marks every notification about it read', async () => {
  await seedComplaintWithStatus(server, 'in_progress');
  await launchApp('citizen-a');

  await pressControls('Notifications, 2 unread', /is now: In progress/);
  await screen.findByText('Timeline');
  await pressControls('Go back', 'Go back');

  expect(await findControl('Notifications')).toBeOnTheScreen();
});

test('"Mark all as read" clears every unread marker', async () => {
  await seedComplaintWithStatus(server, 'in_progress');
  await launchApp('citizen-a');
  await pressControls('Notifications, 2 unread');
  await screen.findAllByLabelText('Unread');

  await pressControls('Mark all as read');

  await waitFor(() =>
    expect(screen.queryAllByLabelText('Unread').length).toBe(0),
  );
  await waitFor(async () =>
    expect(await server.readCollection('notifications')).toMatchObject([
      { read: true },
      { read: true },
    ]),
  );
});

test('the inbox updates live with the notification permission denied', async () => {
  const device = createDevice();
  device.permissions.setDenied('notifications', true);
  await launchApp('citizen-a', device);
  await pressControls('Notifications');
  await screen.findByText('No notifications');

  await seedComplaintWithStatus(server, 'received');

  expect(await screen.findByText(/is now: Received/)).toBeOnTheScreen();
});

test('a repeated push raises one alert', async () => {
  const device = await launchApp('citizen-a');
  await waitForPushToken(server, 'citizen-a');
  const { pushToken } = await server.readDocument('users/citizen-a');
  const message = {
    notificationId: 'first',
    userId: 'citizen-a',
    targetType: 'complaint',
    targetId: 'complaint-1',
    title: 'Complaint update',
    body: 'C-2027-000001 is now: Received',
  };
  await fakeServerDependencies.pushSender.sendPush(pushToken, message);

  await fakeServerDependencies.pushSender.sendPush(pushToken, message);
  await waitForPushTriggers(server, device);

  expect(
    device.localNotifications.shownAlerts.filter(
      ({ notificationId }) => notificationId === 'first',
    ),
  ).toHaveLength(1);
});

test('a second toggle keeps a change that the server has not confirmed', async () => {
  await launchApp('citizen-a');
  await pressControls('More');
  const toggles = [
    await findControl('Complaint updates'),
    await findControl('Lost & found alerts'),
  ];

  toggles.forEach(toggle => fireEvent.press(toggle));

  await waitForProfile({
    notificationPreferences: { complaints: false, lostFound: false },
  });
});

test('a muted kind reaches the inbox without an alert', async () => {
  const device = await launchApp('citizen-a');
  await pressControls('More', 'Complaint updates', 'Home');
  await waitForProfile({
    pushToken: expect.any(String),
    notificationPreferences: { complaints: false },
  });

  await seedComplaintWithStatus(server, 'received');
  await waitForPushTriggers(server, device);

  await findControl('Notifications, 2 unread');
  expect(device.localNotifications.shownAlerts).toMatchObject([
    { targetType: 'supportTicket' },
  ]);
  expect(await server.readCollection('devPushOutbox')).toHaveLength(1);
});
