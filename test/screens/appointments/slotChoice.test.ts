import { screen } from '@testing-library/react-native';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { formatCalendarDate } from '../../../src/i18n/formatDates';
import {
  buildService,
  seedOfficeClosure,
  seedService,
  seedSlotTemplate,
} from '../../fixtures/appointments';
import {
  findControl,
  getActiveScope,
  pressControls,
} from '../../fixtures/interactions';
import { EVERY_WEEKDAY, seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { openSlotPicker } from '../../fixtures/slotPicker';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

let office;

beforeEach(async () => {
  office = await seedOffice(server);
});

function formatFullDate(localDate) {
  return formatCalendarDate(localDate, 'fullDate', 'en');
}

/** The office's clock is between 12:00 and 13:00, so today has free slots. */
function extendHoursToToday() {
  return seedSlotTemplate(server, {
    weekdays: EVERY_WEEKDAY,
    endTime: '18:00',
  });
}

test('the confirm button states the day and time', async () => {
  await launchApp('citizen-a');
  await openSlotPicker();

  await pressControls('09:00');

  expect(await findControl('Confirm booking')).toHaveAccessibleName(
    `Confirm booking, ${formatFullDate(office.firstDate)} at 09:00`,
  );
});

test('the result states the day and time', async () => {
  await launchApp('citizen-a');
  await openSlotPicker();

  await pressControls('09:00', 'Confirm booking');

  await screen.findByText('Appointment booked');
  expect(
    getActiveScope().getByText(`${formatFullDate(office.firstDate)} at 09:00`),
  ).toBeOnTheScreen();
});

test.each([
  ['13:30', 1],
  ['16:00', 0],
])(
  'at midday, %s today has %i deadline warnings',
  async (localTime, expectedCount) => {
    await extendHoursToToday();
    await launchApp('citizen-a');
    await openSlotPicker();

    await pressControls(localTime);

    expect(screen.queryAllByText(/less than 2 hours away/)).toHaveLength(
      expectedCount,
    );
  },
);

describe('Reschedule', () => {
  beforeEach(async () => {
    await extendHoursToToday();
    await office.seedBooking();
    await launchApp('citizen-a');
    await pressControls('Appointments', 'Reschedule');
  });

  test("opens on the appointment's day, not the earliest", async () => {
    expect(await findControl(formatFullDate(office.firstDate))).toBeChecked();
  });

  test('warns of a time inside two hours', async () => {
    await pressControls(formatFullDate(office.today), '13:30');

    expect(screen.getByText(/less than 2 hours away/)).toBeOnTheScreen();
  });
});

test.each([
  ['09:00', 1],
  ['09:30', 0],
])(
  'with another booking at 09:00, %s has %i overlap warnings',
  async (localTime, expectedCount) => {
    await seedService(server, { id: 'bill', nameEn: 'Bill review' });
    await seedSlotTemplate(server, {
      id: 'bill',
      serviceId: 'bill',
      weekdays: EVERY_WEEKDAY,
    });
    await office.seedBooking({ serviceId: 'bill' });
    await launchApp('citizen-a');
    await screen.findByText('Bill review');
    await openSlotPicker();

    await pressControls(localTime);

    expect(
      screen.queryAllByText(
        /clashes with your 09:00 appointment for Bill review/,
      ),
    ).toHaveLength(expectedCount);
  },
);

test("a closed day gives its reason in the app's language", async () => {
  const localDate = addDaysToLocalDate(office.firstDate, 1);
  await seedOfficeClosure(server, {
    startDate: localDate,
    endDate: localDate,
    reason: 'إجازة رسمية',
    reasonEn: 'Public holiday',
  });
  await launchApp('citizen-a');
  await openSlotPicker();

  await pressControls(`${formatFullDate(localDate)}, Closed`);

  expect(
    screen.getByText(/closed on this day: .Public holiday/),
  ).toBeOnTheScreen();
});

test('a full day renders the fully booked state', async () => {
  await seedSlotTemplate(server, {
    weekdays: EVERY_WEEKDAY,
    startTime: '09:00',
    endTime: '09:30',
  });
  await office.seedBooking({ owner: 'citizen-b' });
  await launchApp('citizen-a');
  await openSlotPicker();

  await pressControls(`${formatFullDate(office.firstDate)}, Full`);

  expect(screen.getByText(/This day is fully booked/)).toBeOnTheScreen();
});

test('a service with no hours is not offered', async () => {
  await server.callFunction(
    'admin',
    'saveService',
    buildService({ serviceId: 'parking', nameEn: 'Parking permit' }),
  );
  await launchApp('citizen-a');

  await pressControls('Book', 'Roads');

  await findControl(SERVICE_NAME);
  expect(screen.queryByText('Parking permit')).toBeNull();
});
