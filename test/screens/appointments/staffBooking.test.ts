import { screen } from '@testing-library/react-native';
import { saveVisitDetails } from '../../fixtures/appointments';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { seedOffice } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

const CONFIRM_LABEL = /^Book .* at 09:00$/;

let office;

async function selectSlotForCaller() {
  await launchApp('officer-roads');
  await pressControls('Appointments', 'Book for a visitor');
  await fillFields({
    "Caller's mobile number": '9212 3456',
    "Caller's name": 'Umm Ali',
  });
  await pressControls('Next', 'It is correct', '09:00');
}

beforeEach(async () => {
  office = await seedOffice(server, { dayOffset: 1 });
});

test('an officer books for a caller and sees the code', async () => {
  await selectSlotForCaller();

  await pressControls(CONFIRM_LABEL);

  await screen.findByText(/at 09:00. The code will be texted to .*3456/);
  const [{ code }] = await server.readCollection('appointments');
  expect(screen.getByText(new RegExp(code))).toBeOnTheScreen();
});

test("shows the service's documents and fee, which the SMS omits", async () => {
  await saveVisitDetails(server);

  await selectSlotForCaller();

  expect(screen.getByText('• Site plan')).toBeOnTheScreen();
  expect(screen.getByText('OMR 25')).toBeOnTheScreen();
});

test("an admin books a walk-in without a number at a department's desk", async () => {
  await launchApp('admin');
  await pressControls(
    'Reception',
    'Roads',
    'Book for a visitor',
    /^Book without a number/,
  );
  await fillFields({ "Visitor's name": 'Abu Said' });

  await pressControls(
    'Next',
    '09:00',
    CONFIRM_LABEL,
    'Back to the list',
    'Next day',
  );

  expect(await screen.findByText('Abu Said')).toBeOnTheScreen();
  expect(screen.getByText(/^Expected 1 /)).toBeOnTheScreen();
});

test('a retry after a lost response reports the one booking', async () => {
  await selectSlotForCaller();
  dropNextResponse('bookAppointmentForCitizen');
  await pressControls(CONFIRM_LABEL);
  await screen.findByText(/may have been made/);

  await pressControls('Retry');

  await screen.findByText('Appointment booked');
  expect(await server.readCollection('appointments')).toHaveLength(1);
});

test("a slot that has just filled is refused, and the caller's details stay", async () => {
  await selectSlotForCaller();
  await office.seedBooking();

  await pressControls(CONFIRM_LABEL);

  expect(await screen.findByText('Slot just filled')).toBeOnTheScreen();
  expect(screen.getByText('Umm Ali')).toBeOnTheScreen();
});
