import { screen, waitFor, within } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { formatLocalTime } from '../../functions/src/settings/localTime';
import { seedSlotTemplate } from '../fixtures/appointments';
import { setUpCallableFaults } from '../fixtures/callableFaults';
import { findControl, pressControls } from '../fixtures/interactions';
import { EVERY_WEEKDAY, seedOffice } from '../fixtures/office';
import { openSlotPicker } from '../fixtures/slotPicker';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { holdRequests } = setUpCallableFaults();

/** Resolves to the queries of that user's screen. */
async function confirmSlotAs(uid) {
  await launchApp(uid);
  await openSlotPicker();
  await pressControls('09:00', 'Confirm booking');
  return within(screen.root);
}

test('acceptance 8: of two users who confirm the last slot together, one gets a code and the other "Slot just filled"', async () => {
  await seedOffice(server);
  const releaseRequests = holdRequests('bookAppointment');
  const screensByUid = {
    'citizen-a': await confirmSlotAs('citizen-a'),
    'citizen-b': await confirmSlotAs('citizen-b'),
  };

  await releaseRequests(2);

  const appointments = await server.readCollection('appointments');
  expect(appointments).toHaveLength(1);
  const [{ userId, code }] = appointments;
  const refusedUid = userId === 'citizen-a' ? 'citizen-b' : 'citizen-a';
  await waitFor(() => {
    expect(screensByUid[userId].getByText(new RegExp(code))).toBeDefined();
    expect(
      screensByUid[refusedUid].getByText('Slot just filled'),
    ).toBeDefined();
  });
  expect(await server.readCollection('slots')).toMatchObject([{ booked: 1 }]);
});

test('acceptance 9: a cancellation 1 hour before the start is refused', async () => {
  const office = await seedOffice(server, { dayOffset: 0 });
  const localTime = formatLocalTime(addHours(new Date(), 1), office.timeZone);
  await seedSlotTemplate(server, {
    weekdays: EVERY_WEEKDAY,
    startTime: localTime,
    endTime: '18:00',
  });
  await office.seedBooking({ localTime });
  await launchApp('citizen-a');

  await pressControls('Appointments');

  expect(await findControl('Cancel appointment')).toBeDisabled();
  expect(
    await screen.findByText(
      "You can't cancel less than 2 hours before the start",
    ),
  ).toBeOnTheScreen();
  expect(await server.readCollection('appointments')).toMatchObject([
    { status: 'booked' },
  ]);
});
