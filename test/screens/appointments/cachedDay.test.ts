import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { subSeconds } from 'date-fns/subSeconds';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { rescheduleAppointment } from '../../../functions/src/appointments/rescheduleAppointment';
import { formatSlotId } from '../../../functions/src/appointments/slotId';
import { anonymiseAppointment } from '../../../functions/src/personalData/documentErasure';
import { finishRestore } from '../../../functions/src/restore/finishRestore';
import { BACKGROUND_TIMEOUT_SECONDS } from '../../../functions/src/runtime/scheduledJob';
import { refreshList } from '../../fixtures/complaintScreens';
import { drainReportedCodes } from '../../fixtures/crashReports';
import { pressControls, setOnline } from '../../fixtures/interactions';
import { seedOffice } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const NAME_A = /سالم البلوشي/;
const NAME_B = /Maryam Al Harthy/;

let device;
let office;
/** That of `citizen-a`, which is too old to be among the changes. */
let reference;

async function seedBooking(owner, localTime, updatedAt) {
  const { appointmentId } = await office.seedBooking({ owner, localTime });
  const bookingReference = server.firestore.doc(
    `appointments/${appointmentId}`,
  );
  await bookingReference.update({ updatedAt });
  return bookingReference;
}

function waitForRemoval(name) {
  return waitFor(() => expect(screen.queryByText(name)).not.toBeOnTheScreen());
}

beforeEach(async () => {
  office = await seedOffice(server, { dayOffset: 0 });
  const latestUpdateAt = office.getInstant('02:00');
  reference = await seedBooking(
    'citizen-a',
    '09:00',
    subHours(latestUpdateAt, 1),
  );
  await seedBooking('citizen-b', '10:00', latestUpdateAt);
  device = await launchApp('officer-roads');
  await pressControls('Appointments');
  await screen.findByText(NAME_A);
  await setOnline(device, false);
});

test('a booking that was rescheduled to another day leaves the cached day', async () => {
  const start = office.getInstant('09:00', addDaysToLocalDate(office.today, 1));
  await rescheduleAppointment(
    server.createContext('citizen-a', { now: office.getInstant('03:00') }),
    {
      appointmentId: reference.id,
      slotId: formatSlotId('roads-permit', start, 30),
    },
  );

  await setOnline(device, true);

  await waitForRemoval(NAME_A);
  expect(screen.getByText(NAME_B)).toBeOnTheScreen();
});

test("a deleted account's name leaves the cached day", async () => {
  await anonymiseAppointment(
    await reference.get(),
    server.createContext('admin', { now: new Date() }),
  );

  await setOnline(device, true);

  await waitForRemoval(NAME_A);
  expect(screen.getByText(/^Expected 2 /)).toBeOnTheScreen();
});

test('a commit that started before the latest cached change is read', async () => {
  const latestUpdateAt = new Date();
  await reference.update({
    displayName: 'First Name',
    updatedAt: latestUpdateAt,
  });
  await setOnline(device, true);
  await screen.findByText(/First Name/);
  await setOnline(device, false);
  await reference.update({
    displayName: 'Changed Name',
    updatedAt: subSeconds(latestUpdateAt, BACKGROUND_TIMEOUT_SECONDS),
  });

  await setOnline(device, true);

  expect(await screen.findByText(/Changed Name/)).toBeOnTheScreen();
});

test('a booking that a restored backup lacks leaves the cached day', async () => {
  await reference.delete();
  await finishRestore(server.createContext());

  await setOnline(device, true);

  expect(await screen.findByText(/^Expected 1 /)).toBeOnTheScreen();
  expect(screen.queryByText(NAME_A)).not.toBeOnTheScreen();
});

test('bookings of one slot are in the order of their ids, as in a whole day', async () => {
  // '-' sorts before every character of a derived id.
  await server.firestore.doc('appointments/-').set({
    ...(await reference.get()).data(),
    id: '-',
    displayName: 'New Visitor',
    updatedAt: new Date(),
  });

  await setOnline(device, true);

  await screen.findByText(/New Visitor/);
  const [firstRow] = screen.getAllByText(/New Visitor|سالم البلوشي/);
  expect(firstRow).toHaveTextContent(/New Visitor/);
});

test('a booking that became invalid leaves the cached day', async () => {
  await reference.update({ status: 'postponed', updatedAt: new Date() });

  await setOnline(device, true);

  await waitForRemoval(NAME_A);
  expect(drainReportedCodes(device)).toEqual(['appointments/status']);
});

describe('after an edit that did not set updatedAt, and a new booking', () => {
  beforeEach(async () => {
    await reference.update({ displayName: 'Changed Name' });
    await server.firestore.doc('appointments/new').set({
      ...(await reference.get()).data(),
      id: 'new',
      displayName: 'New Visitor',
      updatedAt: new Date(),
    });
    await setOnline(device, true);
    await screen.findByText('New Visitor');
  });

  test('a reconnection does not read the edited booking', () => {
    expect(screen.getByText(NAME_A)).toBeOnTheScreen();
  });

  test('a pull to refresh reads the whole day', async () => {
    await refreshList('New Visitor');

    expect(await screen.findByText(/Changed Name/)).toBeOnTheScreen();
  });

  test('a pull to refresh that a disconnection interrupts reads the whole day', async () => {
    await refreshList('New Visitor');
    await setOnline(device, false);

    await setOnline(device, true);

    expect(await screen.findByText(/Changed Name/)).toBeOnTheScreen();
  });
});
