import { screen } from '@testing-library/react-native';
import { formatCalendarDate } from '../../../src/i18n/formatDates';
import { resumeDraft, storeDraft } from '../../fixtures/drafts';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, createDevice, launchApp } = setUpTestApp();
let device;

beforeEach(async () => {
  device = createDevice();
  await storeDraft(device);
  await launchApp('citizen-a', device);
  await resumeDraft();
});

async function submitAndReadComplaint() {
  await pressControls('Submit');
  await screen.findByText('Complaint submitted');
  return (await server.readCollection('complaints'))[0];
}

test('an edited section returns to the review', async () => {
  await pressControls('Edit: Title');
  await fillFields({ Title: 'Two potholes' });

  await pressControls('Next');

  expect(await screen.findByText('Review and submit')).toBeOnTheScreen();
  expect(screen.getByText('Two potholes')).toBeOnTheScreen();
});

test('after Back from an edited section, Next does not skip that section', async () => {
  await pressControls('Edit: Location', 'Back');

  await pressControls('Next');

  expect(await screen.findByText('Step 3 of 6')).toBeOnTheScreen();
});

test('the department may not call by default', async () => {
  expect(await submitAndReadComplaint()).toMatchObject({
    isCallAllowed: false,
  });
});

test('the switch on step 5 lets the department call', async () => {
  await pressControls('Edit: Visibility', 'The department may call me', 'Next');

  expect(await submitAndReadComplaint()).toMatchObject({ isCallAllowed: true });
});

test('the receipt shows the department and the expected date', async () => {
  const { dueLocalDate } = await submitAndReadComplaint();

  expect(
    await screen.findByText(formatCalendarDate(dueLocalDate, 'fullDate', 'en')),
  ).toBeOnTheScreen();
  expect(screen.getByText('Roads')).toBeOnTheScreen();
});

test('Copy puts the unformatted reference on the clipboard', async () => {
  const { refNo } = await submitAndReadComplaint();

  await pressControls('Copy');

  expect(device.clipboard.copiedTexts).toEqual([refNo]);
});

test("Share offers the reference and none of the complaint's content", async () => {
  const { refNo } = await submitAndReadComplaint();

  await pressControls('Share');

  expect(device.fileSharing.sharedTexts).toEqual([
    `Jiwar complaint reference number: ${refNo}`,
  ]);
});
