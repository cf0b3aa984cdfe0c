import { screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { addDaysToLocalDate } from '../../../domain/localDate';
import OpeningHoursForm from '../../../src/screens/admin/schedule/OpeningHoursForm';
import {
  buildSlotTemplate,
  readAppointmentStatuses,
  seedSlotTemplate,
} from '../../fixtures/appointments';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { pickDate, pickTime } from '../../fixtures/datePicker';
import {
  findControl,
  getActiveScope,
  pressControls,
} from '../../fixtures/interactions';
import { EVERY_WEEKDAY, seedOffice } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

let office;

beforeEach(async () => {
  office = await seedOffice(server);
  await seedSlotTemplate(server, { weekdays: EVERY_WEEKDAY, endTime: '14:00' });
});

async function openEditor() {
  await launchApp('admin');
  await pressControls('Services and hours', 'Opening hours');
  await screen.findByText('Every week');
}

/** Also waits for the templates, which the emulator can deliver after the service's revision. */
async function saveOtherHours(periods) {
  await server.callFunction('admin', 'saveOpeningHours', {
    serviceId: 'roads-permit',
    periods,
  });
  const [{ id }] = await server.readCollection('slotTemplates');
  await waitFor(() =>
    expect(
      screen.UNSAFE_getByType(OpeningHoursForm).props.templates,
    ).toContainEqual(expect.objectContaining({ id })),
  );
}

async function readHours() {
  const templates = await server.readCollection('slotTemplates');
  return templates
    .map(({ startTime, endTime }) => `${startTime}-${endTime}`)
    .sort();
}

async function requestRemoval() {
  await openEditor();
  await pressControls(/^Remove the period/, 'Save', 'Save hours');
  await screen.findByText(/^This cancels/);
}

test('a midday break is saved as one change and keeps the afternoon booking', async () => {
  await office.seedBooking({ localTime: '13:00' });
  await openEditor();
  await pickTime('Closes', '12:00');
  await pressControls('Add opening hours', 'Fri', 'Sat');
  await pickTime('Opens', '12:30');

  await pressControls('Save', 'Save hours');

  await screen.findByText('Saved');
  expect(await readHours()).toEqual(['08:00-12:00', '12:30-14:00']);
  expect(await readAppointmentStatuses(server)).toEqual(['booked']);
});

test('special hours for Saturdays show the days that close and open, before anything is saved', async () => {
  await seedSlotTemplate(server);
  await openEditor();
  await pressControls(
    'Add special period',
    'Sun',
    'Mon',
    'Tue',
    'Wed',
    'Thu',
    'Sat',
  );
  await pickDate('To date', addDaysToLocalDate(office.today, 20));

  await pressControls('Save');

  const [closedDays, openedDays] = await screen.findAllByRole('summary');
  expect(closedDays).toHaveTextContent(
    /Will close.*Sun · Mon · Tue · Wed · Thu/,
  );
  expect(openedDays).toHaveTextContent(/Will open.*Sat/);
  expect(await readHours()).toEqual(['08:00-12:00']);
});

test('hours can end at midnight', async () => {
  await openEditor();
  await pickTime('Closes', '00:00');

  await pressControls('Save', 'Save hours');

  await screen.findByText('Saved');
  expect(await readHours()).toEqual(['08:00-00:00']);
});

test.each([
  [
    'a period shorter than one slot',
    () => pickTime('Closes', '08:20'),
    /shorter than one appointment/,
  ],
  [
    'a period that ends before its start',
    () => pickTime('Closes', '07:00'),
    /must be after the opening time/,
  ],
  [
    'an overlap',
    () => pressControls('Add opening hours'),
    /These hours overlap/,
  ],
])('%s is refused at its field', async (_, editPeriods, expectedError) => {
  await openEditor();
  await editPeriods();

  await pressControls('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('the affected bookings replace the review dialog', async () => {
  await office.seedBooking({ owner: 'citizen-b' });

  await requestRemoval();

  expect(screen.getByText('Maryam Al Harthy')).toBeOnTheScreen();
  expect(
    screen.getAllByTestId('modal', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('a confirmation whose response is lost can be repeated', async () => {
  await office.seedBooking();
  await requestRemoval();
  dropNextResponse('saveOpeningHours');
  await pressControls('Save and cancel them');
  await screen.findByText(/Couldn't reach the server/);

  await pressControls('Save and cancel them');

  await screen.findByText('1 booking cancelled');
  expect(await readHours()).toEqual([]);
});

test('the buttons are outside the scrolling list of 100 affected bookings', async () => {
  const { appointmentId } = await office.seedBooking();
  const appointment = await server.readDocument(
    `appointments/${appointmentId}`,
  );
  const batch = server.firestore.batch();
  for (let index = 1; index < 100; index += 1) {
    batch.set(server.firestore.doc(`appointments/copy-${index}`), appointment);
  }
  await batch.commit();

  await requestRemoval();

  const list = within(getActiveScope().UNSAFE_getByType(ScrollView));
  expect(list.getAllByText(/09:00/)).toHaveLength(100);
  expect(list.queryAllByRole('button')).toEqual([]);
  expect(await findControl('Save and cancel them')).toBeOnTheScreen();
});

test("another admin's change keeps the edited periods, which then replace it", async () => {
  await openEditor();
  await pickTime('Closes', '13:00');
  await saveOtherHours([
    buildSlotTemplate(),
    buildSlotTemplate({ weekdays: [6] }),
  ]);
  await pressControls('Load their changes');
  await screen.findByText(/Saving replaces their version/);

  await pressControls('Save', 'Save hours');

  await screen.findByText('Saved');
  expect(await readHours()).toEqual(['08:00-13:00']);
});

test("hours that both admins changed show the other's periods", async () => {
  await openEditor();
  await pickTime('Closes', '13:00');
  await saveOtherHours([
    buildSlotTemplate({ weekdays: [6], endTime: '10:00' }),
  ]);

  await pressControls('Load their changes');

  expect(await screen.findByText(/Sat.*08:00–10:00/)).toBeOnTheScreen();
});
