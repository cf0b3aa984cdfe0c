import { screen } from '@testing-library/react-native';
import { sendQueuedSms } from '../../../functions/src/sms/sendQueuedSms';
import {
  readAppointmentStatuses,
  seedOfficeClosure,
} from '../../fixtures/appointments';
import { pickDate } from '../../fixtures/datePicker';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

describe('services', () => {
  test('a new service continues to its opening hours', async () => {
    await launchApp('admin');
    await pressControls(
      'Services and hours',
      'Add service',
      'Department',
      'Roads',
    );
    await fillFields({
      'Name in Arabic': 'تصريح مواقف',
      'Name in English': 'Parking permit',
      'Minutes per slot': '٢٠',
    });

    await pressControls('Save', 'Add opening hours', 'Save', 'Save hours');

    await screen.findByText('Saved');
    expect(await server.readCollection('slotTemplates')).toMatchObject([
      { startTime: '08:00', endTime: '14:00' },
    ]);
    expect(await server.readCollection('services')).toMatchObject([
      { departmentId: 'roads', slotMinutes: 20 },
    ]);
  });

  test('disables Delete, with the reason, for a service that has been booked', async () => {
    await (await seedOffice(server)).seedBooking();
    await launchApp('admin');

    await pressControls('Services and hours', SERVICE_NAME);

    await screen.findByText('It cannot be deleted because it has been booked.');
    expect(await findControl('Delete')).toBeDisabled();
  });

  test('the offered deactivation of a booked service keeps its booking', async () => {
    await (await seedOffice(server)).seedBooking();
    await launchApp('admin');
    await pressControls('Services and hours', SERVICE_NAME);

    await pressControls('Deactivate instead', 'Save');

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
    expect(await readAppointmentStatuses(server)).toEqual(['booked']);
  });
});

test('disables the time zone while a future booking exists', async () => {
  await (await seedOffice(server)).seedBooking();
  await launchApp('admin');

  await pressControls('Settings');

  await screen.findByText(/^Locked until the booked appointments/);
  expect(await findControl('Time zone')).toBeDisabled();
});

describe('closures', () => {
  async function requestClosureOverBooking({ userId = 'citizen-a' } = {}) {
    const office = await seedOffice(server);
    const { appointmentId } = await office.seedBooking();
    await server.firestore
      .doc(`appointments/${appointmentId}`)
      .update({ userId });
    await launchApp('admin');
    await pressControls('Office closures', 'Add closure');
    await pickDate('From date', office.firstDate);
    await pickDate('To date', office.firstDate);
    await fillFields({ 'Reason in Arabic': 'Storm warning' });
    await pressControls('Save');
    await screen.findByText('This cancels 1 booking');
  }

  async function confirmClosure() {
    await requestClosureOverBooking();
    await pressControls('Save and cancel them');
    await screen.findByText('1 booking cancelled');
  }

  test('the dialog counts and labels a visitor who cannot be notified', async () => {
    await requestClosureOverBooking({ userId: null });

    expect(screen.getByText(/will not be told: .?1/)).toBeOnTheScreen();
    expect(screen.getByText(/09:00.* No mobile number/)).toBeOnTheScreen();
  });

  test("the end date's picker opens on the start date", async () => {
    await launchApp('admin');
    await pressControls('Office closures', 'Add closure');
    await pickDate('From date', '2031-11-20');

    await pressControls('To date', 'Done');

    expect(screen.getAllByText(/2031/)).toHaveLength(2);
  });

  test('nothing is saved when the admin declines the cancellations', async () => {
    await requestClosureOverBooking();

    await pressControls('Keep editing');

    expect(screen.getByDisplayValue('Storm warning')).toBeOnTheScreen();
    expect(await server.readCollection('officeClosures')).toEqual([]);
    expect(await readAppointmentStatuses(server)).toEqual(['booked']);
  });

  test("the owner's notification opens the cancelled appointment with the reason and no code", async () => {
    await confirmClosure();

    await launchApp('citizen-a');
    await pressControls(/^Notifications, /, 'Appointment cancelled');
    expect(
      await screen.findByText(
        /The office cancelled this appointment: .Storm warning/,
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Booking code')).toBeNull();
  });

  test('a running cancellation shows its progress', async () => {
    await confirmClosure();
    const [{ id }] = await server.readCollection('bulkCancellations');

    await server.firestore
      .doc(`bulkCancellations/${id}`)
      .update({ expectedCount: 1000, cancelledCount: 600, isComplete: false });

    expect(
      await screen.findByRole('progressbar', {
        name: /600.? of .?1000.? cancelled/,
      }),
    ).toHaveAccessibilityValue({ now: 60 });
  });

  test('the number of failed messages appears while the screen is open', async () => {
    await confirmClosure();
    await screen.findByText('No text message has failed so far');
    const [{ sendBefore }] = await server.readCollection('queuedSms');

    await sendQueuedSms(
      server.createContext(null, { now: sendBefore.toDate() }),
    );

    expect(await screen.findByText(/^1 text message failed/)).toBeOnTheScreen();
  });

  test('a closure wholly in the past is refused, and both reasons stay in the form', async () => {
    await launchApp('admin');
    await pressControls('Office closures', 'Add closure');
    await pickDate('From date', '2025-01-05');
    await pickDate('To date', '2025-01-06');
    await fillFields({
      'Reason in Arabic': 'إجازة رسمية',
      'Reason in English (optional)': 'Public holiday',
    });

    await pressControls('Save');

    expect(await screen.findByText(/These days have passed/)).toBeOnTheScreen();
    expect(
      screen.getAllByDisplayValue(/إجازة رسمية|Public holiday/),
    ).toHaveLength(2);
  });

  test('a deleted closure leaves the list', async () => {
    await seedOfficeClosure(server);
    await launchApp('admin');

    await pressControls('Office closures', 'Storm warning', 'Delete', 'Delete');

    expect(await screen.findByText('No closures')).toBeOnTheScreen();
  });
});
