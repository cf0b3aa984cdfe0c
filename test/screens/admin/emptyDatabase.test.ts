import { screen, waitFor } from '@testing-library/react-native';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  DEMO_PROJECT_ID,
  EMULATOR_ENVIRONMENT,
} from '../../../dev/emulators/emulatorConfig';
import type { FakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import { clearEmulators } from '../../../dev/seed/clearEmulators';
import { pasteBoundary } from '../../fixtures/districtFiles';
import {
  fillFields,
  findControl,
  pressControls,
  signInWithCode,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  DRAFT_TITLE,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const { createDevice, launchApp, restartApp, stopApp } = setUpTestApp();

const ADMIN_PHONE = '+96892100001';
const OFFICER_PHONE = '+96892100002';
const CITIZEN_PHONE = '+96892100003';
const WEEKDAY_NAMES = [/^Sun/, /^Mon/, /^Tue/, /^Wed/, /^Thu/, /^Fri/, /^Sat/];
const END_TO_END_TIMEOUT_MS = 120_000;

/** Returns a zone in which the hour is now 05, so that today's slots from 08:00 can be booked and attended. */
function getEarlyMorningTimeZone(): string {
  return Intl.supportedValuesOf('timeZone').filter(timeZone =>
    new Date().toLocaleTimeString('en-GB', { timeZone }).startsWith('05'),
  )[0];
}

async function runOperatorScript(): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      'scripts/grantFirstAdmin.ts',
      `--project=${DEMO_PROJECT_ID}`,
      `--phone=${ADMIN_PHONE}`,
    ],
    { env: { ...process.env, ...EMULATOR_ENVIRONMENT } },
  );
}

async function signInOnNewDevice(
  phone: string,
  name: string,
): Promise<FakeDependencies> {
  const device = createDevice();
  await restartApp(device);
  await pressControls('English', 'Sign in');
  await signInWithCode(phone);
  await fillFields({ Name: name });
  await pressControls('Continue');
  return device;
}

async function completeChecklist(): Promise<void> {
  const timeZoneLabel = getEarlyMorningTimeZone()
    .replaceAll('_', ' ')
    .replaceAll('/', ' / ');
  await pressControls("Enter the governorate's settings", 'Time zone');
  await fillFields({ Search: timeZoneLabel });
  await pressControls(timeZoneLabel);
  await fillFields({
    'Name in Arabic': 'محافظة الساحل',
    'Name in English': 'Coast Governorate',
    'Centre latitude': '23.5',
    'Centre longitude': '58.5',
    'Contact number': '24000000',
    'Emergency number': '9999',
    'Country code': 'om',
  });
  await pasteBoundary(
    '{"type":"Polygon","coordinates":[[[58,23],[59,23],[59,24],[58,24],[58,23]]]}',
  );
  await pressControls(...WEEKDAY_NAMES, 'Save', 'Add the first department');
  await fillFields({ 'Name in Arabic': 'الطرق', 'Name in English': 'Roads' });
  await pressControls('Save', 'Add a category to Roads');
  await fillFields({ 'Name in Arabic': 'حفرة', 'Name in English': 'Pothole' });
  await pressControls('Save', 'Add an officer to Roads');
  await fillFields({ 'Mobile number': OFFICER_PHONE });
  await pressControls('Save', 'Give the role');
  await pressControls(/^Choose how long/, '2 years', 'Save', 'Confirm');
  await screen.findByText('Tools');
  await waitFor(() =>
    expect(screen.queryByText('Finish setting up')).not.toBeOnTheScreen(),
  );
}

async function addBookableService(): Promise<void> {
  await pressControls(
    'Services and hours',
    'Add service',
    'Department',
    'Roads',
  );
  await fillFields({ 'Name in Arabic': 'تصريح', 'Name in English': 'Permit' });
  await pressControls('Save', 'Add opening hours', 'Save', 'Save hours');
  await screen.findByText('No office entered');
}

async function submitComplaint(): Promise<void> {
  await advanceToAttachmentsStep();
  await submitFromAttachmentsStep();
  await screen.findByText(REF_NO_PATTERN);
  await pressControls('View complaint', 'Go back');
}

async function bookFirstSlot(): Promise<void> {
  await pressControls('Book', 'Roads', 'Permit', '08:00', 'Confirm booking');
  await screen.findByText('Appointment booked');
}

async function resolveComplaint(): Promise<void> {
  await pressControls(DRAFT_TITLE);
  await pressControls('Mark received', 'Start work');
  await screen.findAllByText('In progress');
  await pressControls('Mark resolved', 'Confirm');
  await pressControls('Go back');
}

beforeEach(() => clearEmulators(DEMO_PROJECT_ID));

test('before set-up, a citizen sees that the service is not open yet', async () => {
  await launchApp();

  expect(
    await screen.findByText(/^The service is not open yet/),
  ).toBeOnTheScreen();
});

test(
  'the operator script and the screens lead to a resolved complaint and an attended appointment',
  async () => {
    await runOperatorScript();

    const adminDevice = await signInOnNewDevice(ADMIN_PHONE, 'Huda');
    await completeChecklist();
    await addBookableService();
    stopApp(adminDevice);

    const citizenDevice = await signInOnNewDevice(CITIZEN_PHONE, 'Aisha');
    await submitComplaint();
    await bookFirstSlot();
    stopApp(citizenDevice);

    await signInOnNewDevice(OFFICER_PHONE, 'Khalid');
    await resolveComplaint();
    await pressControls('Appointments', /^Attended: /);
    await screen.findByText('Done');

    await restartApp(citizenDevice);
    await pressControls('Complaints');
    // The list renders its saved copy first.
    await waitFor(async () =>
      expect(await findControl(DRAFT_TITLE)).toHaveTextContent(/Resolved/),
    );
    await pressControls('Appointments', 'Past');
    expect(await screen.findByText('Attended')).toBeOnTheScreen();
  },
  END_TO_END_TIMEOUT_MS,
);
