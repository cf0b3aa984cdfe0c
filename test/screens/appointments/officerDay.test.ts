import { screen, waitFor } from '@testing-library/react-native';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { pickDate } from '../../fixtures/datePicker';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const NAME_A = 'سالم البلوشي';
const NAME_B = 'Maryam Al Harthy';

let office;
let booking;

async function openDayList(uid = 'officer-roads') {
  await launchApp(uid);
  await pressControls('Appointments');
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

  await fillFields({ 'Search by code or name': getSearchText(booking.code) });

  await waitForNames([NAME_A]);
});

test('marks an appointment attended', async () => {
  await openDayList();

  await pressControls('Mark attended');

  await screen.findByText('Attended');
  expect(await readStatus()).toBe('attended');
});

test('corrects a no-show that was marked by mistake', async () => {
  await openDayList();
  await pressControls('No-show');
  await findControl('Undo');
  expect(await readStatus()).toBe('no_show');

  await pressControls('Undo', 'Mark attended');

  await screen.findByText('Attended');
  expect(await readStatus()).toBe('attended');
});

test('a future day is listed, and cannot be marked', async () => {
  await office.seedBooking({
    owner: 'citizen-b',
    localDate: addDaysToLocalDate(office.today, 1),
  });
  await openDayList();

  await pressControls('Next day');

  await waitForNames([NAME_B]);
  expect(screen.queryByText('Mark attended')).toBeNull();
});

test('the calendar opens a chosen day', async () => {
  const localDate = addDaysToLocalDate(office.today, 9);
  await office.seedBooking({ owner: 'citizen-b', localDate });
  await openDayList();

  await pickDate(/^Today/, localDate);

  await waitForNames([NAME_B]);
});
