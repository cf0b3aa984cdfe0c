import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { sendAppointmentReminders } from '../../../functions/src/appointments/sendAppointmentReminders';
import { pressControls } from '../../fixtures/interactions';
import { seedOffice } from '../../fixtures/office';
import { waitForPushToken, waitForPushTriggers } from '../../fixtures/pushes';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();

let office;
let booking;
let device;

/** `localTimes` are the start times of the appointments that have a reminder. */
function waitForReminders(localTimes) {
  return waitFor(() =>
    expect(
      device.localNotifications.scheduledAlerts.map(alert => alert.triggerAt),
    ).toEqual(
      localTimes.map(localTime => subHours(office.getInstant(localTime), 24)),
    ),
  );
}

beforeEach(async () => {
  office = await seedOffice(server);
  booking = await office.seedBooking();
  device = await launchApp('citizen-a');
  await waitForReminders(['09:00']);
});

test('the alert that is scheduled 24 hours before the start opens the appointment in a closed app', async () => {
  const [{ message }] = device.localNotifications.scheduledAlerts;
  device.localNotifications.setInitialTarget(message);

  await restartApp(device);

  expect(await screen.findByText(new RegExp(booking.code))).toBeOnTheScreen();
});

test('cancelling removes the reminder', async () => {
  await pressControls(
    'Appointments',
    'Cancel appointment',
    'Cancel appointment',
  );

  await waitForReminders([]);
});

test('rescheduling replaces the reminder', async () => {
  await pressControls(
    'Appointments',
    'Reschedule',
    '10:30',
    'Confirm new time',
  );

  await waitForReminders(['10:30']);
});

describe('with appointment alerts disabled', () => {
  beforeEach(() => pressControls('More', 'Appointment alerts'));

  test('the reminder is removed', async () => {
    await waitForReminders([]);
  });

  test('enabling them restores the reminder', async () => {
    await waitForReminders([]);

    await pressControls('Appointment alerts');

    await waitForReminders(['09:00']);
  });
});

test('signing out removes the reminder', async () => {
  await pressControls('More', 'Sign out', 'Sign out');

  await waitForReminders([]);
});

test('the reminder still opens the appointment after a staff role is granted', async () => {
  await server.callFunction('admin', 'setStaffRole', {
    phone: '+96892000001',
    role: 'officer',
    departmentId: 'water',
  });
  await screen.findByRole('tab', { name: 'News' });
  await waitForReminders(['09:00']);
  const [{ message }] = device.localNotifications.scheduledAlerts;
  device.localNotifications.setInitialTarget(message);

  await restartApp(device);

  expect(await screen.findByText(new RegExp(booking.code))).toBeOnTheScreen();
});

describe("the server's reminder", () => {
  beforeEach(async () => {
    await waitForPushToken(server, 'citizen-a');
    const now = subHours(office.getInstant('09:00'), 24);
    await sendAppointmentReminders(server.createContext(null, { now }));
    await pressControls(/^Notifications, /, 'Appointment reminder');
  });

  test('opens the appointment from the inbox', async () => {
    expect(await screen.findByText(new RegExp(booking.code))).toBeOnTheScreen();
  });

  test('raises no second alert', async () => {
    await screen.findByText(new RegExp(booking.code));

    await waitForPushTriggers(server, device);

    expect(device.localNotifications.shownAlerts).toMatchObject([
      { targetType: 'supportTicket' },
    ]);
    expect(await server.readCollection('devPushOutbox')).toHaveLength(1);
  });
});
