import { screen } from '@testing-library/react-native';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  fillFields,
  findControl,
  findField,
  openLink,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

let office;
let booking;

beforeEach(async () => {
  office = await seedOffice(server);
  booking = await office.seedBooking();
});

test('a cancelled appointment moves to Past and releases its slot', async () => {
  await launchApp('citizen-a');

  await pressControls(
    'Appointments',
    'Cancel appointment',
    'Cancel appointment',
  );

  await screen.findByText('No upcoming appointments');
  await pressControls('Past');
  expect(await findControl(SERVICE_NAME)).toHaveTextContent(/Cancelled/);
  expect(await server.readCollection('slots')).toMatchObject([{ booked: 0 }]);
});

test('an unmarked appointment that has ended is listed under Past, with no actions', async () => {
  await seedOffice(server, { dayOffset: -1, timeZone: office.timeZone });
  await office.seedBooking({
    owner: 'citizen-b',
    localDate: addDaysToLocalDate(office.today, -1),
  });
  await launchApp('citizen-b');
  await pressControls('Appointments');
  await screen.findByText('No upcoming appointments');

  await pressControls('Past');

  expect(await findControl(SERVICE_NAME)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel appointment')).toBeNull();
});

test('rescheduling moves the appointment to the new time', async () => {
  await launchApp('citizen-a');

  await pressControls(
    'Appointments',
    'Reschedule',
    '10:30',
    'Confirm new time',
  );

  await screen.findByText('Appointment rescheduled');
  await pressControls('View appointment');
  await screen.findByText('Add to calendar');
  expect(
    await screen.findByText(isolateLeftToRight('10:30')),
  ).toBeOnTheScreen();
  expect(await server.readCollection('appointments')).toMatchObject([
    { status: 'booked', localTime: '10:30' },
  ]);
});

test('the current slot cannot be confirmed as the new time', async () => {
  await server.firestore
    .doc('services/roads-permit')
    .update({ capacityPerSlot: 2 });
  await launchApp('citizen-a');

  await pressControls('Appointments', 'Reschedule', '09:00');

  await screen.findByText('This is your current time. Choose another.');
  expect(
    screen.getByRole('button', { name: /^Confirm new time/ }),
  ).toBeDisabled();
});

test('the old booking stays when the new slot is lost', async () => {
  await launchApp('citizen-a');
  await pressControls('Appointments', 'Reschedule', '10:30');
  await office.seedBooking({ owner: 'citizen-b', localTime: '10:30' });

  await pressControls('Confirm new time');

  await screen.findByText('Slot just filled');
  expect(
    screen.getByText(/You have an appointment .* 09:00/),
  ).toBeOnTheScreen();
  expect(
    await server.readDocument(`appointments/${booking.appointmentId}`),
  ).toMatchObject({ status: 'booked', localTime: '09:00' });
});

test('a rescheduling whose response is lost succeeds on retry', async () => {
  await launchApp('citizen-a');
  dropNextResponse('rescheduleAppointment');
  await pressControls(
    'Appointments',
    'Reschedule',
    '10:30',
    'Confirm new time',
  );
  await screen.findByText(/Couldn't reach the server/);

  await pressControls('Confirm new time');

  expect(await screen.findByText('Appointment rescheduled')).toBeOnTheScreen();
});

test('rescheduling from a link keeps the form that the link covered', async () => {
  const device = await launchApp('citizen-a');
  await pressControls('Support', 'New ticket');
  await fillFields({ Subject: 'Unsent subject' });
  await openLink(device, `jiwar://appointments/${booking.appointmentId}`);

  await pressControls(
    'Reschedule',
    '10:30',
    'Confirm new time',
    'View appointment',
    'Go back',
  );

  expect(await findField('Subject')).toHaveDisplayValue('Unsent subject');
});

test('the code is readable after an offline restart', async () => {
  const device = await launchApp('citizen-a');
  await screen.findByText(SERVICE_NAME);
  await setOnline(device, false);

  await restartApp(device);

  await pressControls('Appointments', SERVICE_NAME);
  await screen.findByText('Booking code');
  expect(screen.getByText(new RegExp(booking.code))).toBeOnTheScreen();
});
