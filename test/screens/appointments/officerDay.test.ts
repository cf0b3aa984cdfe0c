import { act, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { DAY_MS } from '../../../domain/dateTime';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { serverClockStore } from '../../../src/utils/serverClock';
import { seedService, seedSlotTemplate } from '../../fixtures/appointments';
import { pickDate } from '../../fixtures/datePicker';
import {
  fillFields,
  findControl,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { EVERY_WEEKDAY, seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();

const NAME_A = 'سالم البلوشي';
const NAME_B = 'Maryam Al Harthy';
const MENU_LABEL = `More actions: ${NAME_A}`;
const SEARCH_LABEL = 'Search by code or name';

let office;
let booking;

async function openDayList(uid = 'officer-roads') {
  const device = await launchApp(uid);
  await pressControls('Appointments');
  return device;
}

function waitForNames(expectedNames) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByText(new RegExp(`${NAME_A}|${NAME_B}`))
        .map(text => text.props.children),
    ).toEqual(expectedNames.map(name => expect.stringContaining(name))),
  );
}

async function readStatus() {
  return (await server.readDocument(`appointments/${booking.appointmentId}`))
    .status;
}

/** Adds later copies of the booking, until the day has `bookingCount`. Their codes count from 000001. */
async function seedVisitors(bookingCount, namesByIndex) {
  const appointment = await server.readDocument(
    `appointments/${booking.appointmentId}`,
  );
  const batch = server.firestore.batch();
  for (let index = 1; index < bookingCount; index += 1) {
    batch.set(server.firestore.doc(`appointments/visitor-${index}`), {
      ...appointment,
      id: `visitor-${index}`,
      userId: null,
      displayName: namesByIndex[index] ?? `Visitor ${index}`,
      code: String(index).padStart(6, '0'),
      start: addMinutes(appointment.start.toDate(), index),
    });
  }
  await batch.commit();
}

/** It is midday at the office, so this booking has not started. */
async function seedEveningBooking() {
  await seedService(server, { id: 'evening', nameEn: 'Evening clinic' });
  await seedSlotTemplate(server, {
    id: 'evening',
    serviceId: 'evening',
    weekdays: EVERY_WEEKDAY,
    startTime: '19:00',
    endTime: '21:00',
  });
  return office.seedBooking({
    owner: 'citizen-b',
    serviceId: 'evening',
    localTime: '19:00',
  });
}

function cancelBooking(fields = {}) {
  return server.firestore
    .doc(`appointments/${booking.appointmentId}`)
    .update({ status: 'cancelled', ...fields });
}

beforeEach(async () => {
  office = await seedOffice(server, { dayOffset: 0 });
  booking = await office.seedBooking();
});

test("lists today's appointments in time order, with name, service and code", async () => {
  await office.seedBooking({ owner: 'citizen-b', localTime: '08:00' });

  await openDayList();

  await waitForNames([NAME_B, NAME_A]);
  expect(screen.getAllByText(SERVICE_NAME)).toHaveLength(2);
  expect(screen.getByText(new RegExp(booking.code))).toBeOnTheScreen();
});

test("omits another department's appointments", async () => {
  await openDayList('officer-water');

  expect(
    await screen.findByText('No appointments on this day'),
  ).toBeOnTheScreen();
});

test.each([
  [
    'a code in Arabic digits',
    code => code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
  ],
  ['part of a name', () => 'بلوشي'],
])('finds an appointment by %s', async (_, getSearchText) => {
  await office.seedBooking({ owner: 'citizen-b', localTime: '08:00' });
  await openDayList();
  await screen.findByText(NAME_B);

  await fillFields({ [SEARCH_LABEL]: getSearchText(booking.code) });

  await waitForNames([NAME_A]);
});

test('a search finds every match among 44 bookings', async () => {
  await seedVisitors(44, {
    3: 'Mohammed Said',
    25: 'Ali Mohammed',
    43: 'Mohammed Rafiq',
  });
  await openDayList();

  await fillFields({ [SEARCH_LABEL]: 'Mohammed' });

  await screen.findByText(/^Expected 3 /);
  expect(screen.getAllByText(/Mohammed/)).toHaveLength(3);
});

describe('with 330 bookings', () => {
  let device;

  beforeEach(async () => {
    await seedVisitors(330, { 329: 'Last Visitor' });
    device = await openDayList();
    await screen.findByText(/^Expected 330 /);
  });

  test('a code finds the last one', async () => {
    await fillFields({ [SEARCH_LABEL]: '000329' });

    expect(await screen.findByText('Last Visitor')).toBeOnTheScreen();
  });

  test('a code finds the last one after an offline restart', async () => {
    await setOnline(device, false);
    await restartApp(device);
    await pressControls('Appointments');

    await fillFields({ [SEARCH_LABEL]: '000329' });

    expect(await screen.findByText('Last Visitor')).toBeOnTheScreen();
  });
});

test('finds a resident by the name that they corrected after booking', async () => {
  await server.firestore
    .doc('users/citizen-a')
    .update({ displayName: 'Salim Al Balushi' });
  await openDayList();

  await fillFields({ [SEARCH_LABEL]: 'balushi' });

  expect(await screen.findByText('Salim Al Balushi')).toBeOnTheScreen();
});

test('the service filter narrows the rows and the totals', async () => {
  await seedEveningBooking();
  await openDayList();

  await pressControls('Service', 'Evening clinic');

  await waitForNames([NAME_B]);
  expect(screen.getByText(/^Expected 1 /)).toBeOnTheScreen();
});

test('omits a cancelled booking, and counts it on its filter', async () => {
  await cancelBooking();

  await openDayList();

  expect(await findControl('Cancelled (1)')).not.toBeChecked();
  expect(screen.queryByText(NAME_A)).toBeNull();
});

test('a search that matches only a cancelled booking offers to show it', async () => {
  await seedEveningBooking();
  await cancelBooking();
  await openDayList();
  await fillFields({ [SEARCH_LABEL]: booking.code });

  await pressControls('Show them');

  await waitForNames([NAME_A]);
});

test("a closure's reason is in the officer's language", async () => {
  await cancelBooking({
    cancellationReason: 'أنواء مناخية',
    cancellationReasonByLanguage: { ar: 'أنواء مناخية', en: 'Storm warning' },
  });
  await openDayList();

  await pressControls('Cancelled (1)');

  expect(await screen.findByText('Storm warning')).toBeOnTheScreen();
});

test('marks an appointment attended', async () => {
  await openDayList();

  await pressControls(`Attended: ${NAME_A}`);

  await screen.findByText('Expected 0 · Attended 1 · No-show 0');
  expect(await readStatus()).toBe('attended');
});

test('undoes a no-show that was marked by mistake', async () => {
  await openDayList();
  await pressControls(MENU_LABEL, 'No-show');
  await screen.findByText('Expected 0 · Attended 0 · No-show 1');

  await pressControls(MENU_LABEL, 'Undo');

  await screen.findByText('Expected 1 · Attended 0 · No-show 0');
  expect(await readStatus()).toBe('booked');
});

test('No-show is disabled before the start', async () => {
  await seedEveningBooking();
  await openDayList();

  await pressControls(`More actions: ${NAME_B}`);

  expect(await findControl(/^No-show/)).toBeDisabled();
  expect(screen.getByText(/Possible from .?19:00/)).toBeOnTheScreen();
});

test('cancels one booking with a reason', async () => {
  const { appointmentId } = await seedEveningBooking();
  await openDayList();
  await pressControls(`More actions: ${NAME_B}`, 'Cancel appointment');
  await fillFields({ Reason: 'The doctor is away' });

  await pressControls('Cancel appointment');

  await screen.findByText('Appointment cancelled');
  await waitForNames([NAME_A]);
  expect(
    await server.readDocument(`appointments/${appointmentId}`),
  ).toMatchObject({ cancellationReason: 'The doctor is away' });
});

test('a future day is listed, and cannot be marked', async () => {
  await office.seedBooking({
    owner: 'citizen-b',
    localDate: addDaysToLocalDate(office.today, 1),
  });
  await openDayList();

  await pressControls('Next day');

  await waitForNames([NAME_B]);
  expect(screen.queryByText('Attended')).toBeNull();
});

test('the calendar opens a chosen day', async () => {
  const localDate = addDaysToLocalDate(office.today, 9);
  await office.seedBooking({ owner: 'citizen-b', localDate });
  await openDayList();

  await pickDate(/^Today/, localDate);

  await waitForNames([NAME_B]);
});

describe("after the office's midnight", () => {
  afterEach(() => act(async () => serverClockStore.setState({ offsetMs: 0 })));

  test('the offline reception screen lists the new day', async () => {
    await office.seedBooking({
      owner: 'citizen-b',
      localDate: addDaysToLocalDate(office.today, 1),
    });
    const device = await openDayList();
    await pressControls('Next day');
    await waitForNames([NAME_B]);
    await pressControls('Previous day');
    await waitForNames([NAME_A]);
    await setOnline(device, false);

    await act(async () => serverClockStore.setState({ offsetMs: DAY_MS }));

    await waitForNames([NAME_B]);
    expect(await findControl(/^Today/)).toBeOnTheScreen();
  });
});
