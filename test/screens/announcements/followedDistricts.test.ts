import { screen, waitFor } from '@testing-library/react-native';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import {
  findControl,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { waitForPushToken } from '../../fixtures/pushes';
import {
  NOTICE_TITLE,
  seedFollower,
  seedNotice,
} from '../../fixtures/serviceNotices';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();

const FOLLOW_TITLE = 'Follow your wilayat';

beforeEach(() => seedDistricts(server));

test('More saves the chosen districts', async () => {
  await launchApp('citizen-a');

  await pressControls('More', FOLLOW_TITLE, 'Seeb', 'Muttrah', 'Save');

  expect(await screen.findByText('Muttrah, Seeb')).toBeOnTheScreen();
});

test('a failed save keeps the selection', async () => {
  const device = await launchApp('citizen-a');
  await pressControls(FOLLOW_TITLE, 'Seeb');
  await setOnline(device, false);

  await pressControls('Save');

  await screen.findByText(/Couldn't reach the server/);
  expect(await findControl('Seeb')).toBeChecked();
});

test.each([[['No thanks']], [[FOLLOW_TITLE, 'Seeb', 'Save']]])(
  'Home does not repeat its offer after %j',
  async controlNames => {
    await seedNotice(server);
    const device = await launchApp('citizen-a');
    await pressControls(...controlNames);
    await waitFor(() => expect(screen.queryByText(FOLLOW_TITLE)).toBeNull());

    await restartApp(device);

    await findControl('In effect now · Bawshar');
    expect(screen.queryByText(FOLLOW_TITLE)).toBeNull();
  },
);

test('the toggle turns off only the alerts of service notices', async () => {
  await seedFollower(server, 'citizen-a', ['bawshar']);
  await launchApp('citizen-a');

  await pressControls('More', 'Service notices');

  await waitFor(async () =>
    expect(await server.readDocument('users/citizen-a')).toMatchObject({
      notificationPreferences: { serviceNotices: false, complaints: true },
    }),
  );
});

test('a follower gets an alert', async () => {
  await seedFollower(server, 'citizen-a', ['bawshar']);
  const { localNotifications } = await launchApp('citizen-a');
  await waitForPushToken(server, 'citizen-a');

  const { announcementId } = await seedNotice(server);

  await waitFor(() =>
    expect(localNotifications.shownAlerts).toMatchObject([
      { title: 'Service notice', targetId: announcementId },
    ]),
  );
});

test('a notice that was opened offline is marked read on reconnection', async () => {
  await seedFollower(server, 'citizen-a', ['bawshar']);
  await seedNotice(server);
  const device = await launchApp('citizen-a');
  await findControl('Notifications, 1 unread');
  await findControl(NOTICE_TITLE);
  await setOnline(device, false);
  await pressControls(NOTICE_TITLE, 'Go back');

  await setOnline(device, true);

  await waitFor(async () =>
    expect(await server.readCollection('notifications')).toMatchObject([
      { read: true },
    ]),
  );
});

test('opening a notice from Home marks its inbox item read', async () => {
  await seedFollower(server, 'citizen-a', ['bawshar']);
  await seedNotice(server);
  await launchApp('citizen-a');
  await findControl(/Notifications.*1/);

  await pressControls(NOTICE_TITLE);

  await waitFor(async () =>
    expect(await server.readCollection('notifications')).toMatchObject([
      { read: true },
    ]),
  );
});
