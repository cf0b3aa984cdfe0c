import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { formatHijriDate } from '../../../functions/src/appointments/formatHijriDate';
import { formatCalendarDate } from '../../../src/i18n/formatDates';
import { seedOfficeClosure, seedService } from '../../fixtures/appointments';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { pickDate } from '../../fixtures/datePicker';
import {
  fillFields,
  findControl,
  pressControls,
  setOnline,
  signInWithCode,
  tapCounter,
} from '../../fixtures/interactions';
import { seedOffice } from '../../fixtures/office';
import { openSlotPicker } from '../../fixtures/slotPicker';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

const formatFullDate = localDate =>
  formatCalendarDate(localDate, 'fullDate', 'en');

test('a booking code is at most 5 taps from Home', async () => {
  await seedOffice(server);
  await launchApp('citizen-a');
  tapCounter.count = 0;

  await openSlotPicker();
  await pressControls('09:00', 'Confirm booking');

  await screen.findByText('Appointment booked');
  const [{ code }] = await server.readCollection('appointments');
  expect(screen.getByText(new RegExp(code))).toBeOnTheScreen();
  expect(tapCounter.count).toBeLessThanOrEqual(5);
});

test("Android's back button leads from the code to the appointment, with no booking step behind it", async () => {
  await seedOffice(server);
  await launchApp('citizen-a');
  await openSlotPicker();
  await pressControls('09:00', 'Confirm booking');

  fireEvent(await screen.findByText('Appointment booked'), 'requestClose');

  await screen.findByRole('heading', { name: 'Appointment' });
  await pressControls('Go back');
  expect(await findControl('Next appointment')).toHaveTextContent(/09:00/);
});

test('a day chosen in the calendar shows its Gregorian and Hijri dates', async () => {
  const localDate = addDaysToLocalDate((await seedOffice(server)).today, 20);
  await launchApp('citizen-a');
  await openSlotPicker();

  await pickDate('Choose a date', localDate);

  expect(screen.getByText(formatFullDate(localDate))).toBeOnTheScreen();
  expect(screen.getByText(formatHijriDate(localDate).en)).toBeOnTheScreen();
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  "the appointment shows the date and time of an office in %s, whatever the phone's time zone",
  async timeZone => {
    const office = await seedOffice(server, { timeZone });
    await launchApp('citizen-a');
    await openSlotPicker();

    await pressControls('09:00', 'Confirm booking');
    await screen.findByText('Appointment booked');
    await pressControls('View appointment');

    await screen.findByText('Add to calendar');
    expect(screen.getByText('\u206609:00\u2069')).toBeOnTheScreen();
    expect(
      screen.getByText(formatFullDate(office.firstDate)),
    ).toBeOnTheScreen();
    const [{ start }] = await server.readCollection('appointments');
    expect(start.toDate()).toEqual(office.getInstant('09:00'));
  },
);

test('a closed day is labelled, and the first open day is selected', async () => {
  const { firstDate } = await seedOffice(server);
  await seedOfficeClosure(server, { startDate: firstDate, endDate: firstDate });
  await launchApp('citizen-a');

  await openSlotPicker();

  expect(
    await findControl(`${formatFullDate(firstDate)}, Closed`),
  ).not.toBeChecked();
  expect(
    await findControl(formatFullDate(addDaysToLocalDate(firstDate, 1))),
  ).toBeChecked();
});

test("a search for a service's name finds its department", async () => {
  await seedOffice(server);
  await seedService(server, {
    id: 'bill',
    departmentId: 'water',
    nameEn: 'Bill review',
  });
  await launchApp('citizen-a');
  await pressControls('Book');

  await fillFields({ Search: 'bill' });

  expect(await findControl('Water and Wastewater')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Roads' })).toBeNull();
});

test('a slot that someone else took leaves the choices', async () => {
  const office = await seedOffice(server);
  await launchApp('citizen-a');
  await openSlotPicker();
  await pressControls('09:00');
  await office.seedBooking({ owner: 'citizen-b' });

  await pressControls('Confirm booking');

  await screen.findByText('Slot just filled');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('09:00').length).toBe(0),
  );
  expect(await findControl('Confirm booking')).toBeDisabled();
});

test('a retry after a lost response shows the code of the one appointment', async () => {
  await seedOffice(server);
  await launchApp('citizen-a');
  await openSlotPicker();
  dropNextResponse('bookAppointment');
  await pressControls('09:00', 'Confirm booking');
  await screen.findByText(/Couldn't reach the server/);

  await pressControls('Confirm booking');

  await screen.findByText('Appointment booked');
  const appointments = await server.readCollection('appointments');
  expect(appointments).toHaveLength(1);
  expect(screen.getByText(new RegExp(appointments[0].code))).toBeOnTheScreen();
});

test('a user who already has a booking for the service is warned before choosing a time', async () => {
  await (await seedOffice(server)).seedBooking();
  await launchApp('citizen-a');

  await openSlotPicker();

  await screen.findByText(/You have an appointment for this service .* 09:00/);
  await pressControls('View appointment');
  expect(await findControl('Reschedule')).toBeOnTheScreen();
});

test('offline, Book shows the connection error', async () => {
  const device = await launchApp('citizen-a');
  await screen.findByText('Muscat Governorate');
  await setOnline(device, false);

  await pressControls('Book');

  expect(
    await screen.findByText('Booking needs a connection'),
  ).toBeOnTheScreen();
});

test('a chosen slot cannot be confirmed after the connection drops', async () => {
  await seedOffice(server);
  const device = await launchApp('citizen-a');
  await openSlotPicker();
  await pressControls('09:00');

  await setOnline(device, false);

  expect(
    await screen.findByText('Booking needs a connection'),
  ).toBeOnTheScreen();
  expect(await findControl('Confirm booking')).toBeDisabled();
});

test('a guest who taps Book continues to the departments after signing in', async () => {
  await seedOffice(server);
  await launchApp();
  await pressControls('Book', 'Sign in');

  await signInWithCode('+96892000001');

  expect(await screen.findByText('Choose a department')).toBeOnTheScreen();
});
