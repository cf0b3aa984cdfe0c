import { screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/fakeGeolocation';
import { dropPin, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import { advanceToLocationStep } from '../../fixtures/wizard';

const POSITION_TEXT = /23\.59900, 58\.43100/;
const NOTICE_TEXT = /approximate location\. Check the pin/;

const { launchApp } = setUpTestApp();

async function locateWithAccuracy(accuracyMetres) {
  const device = await launchApp('citizen-a');
  device.geolocation.setPosition(DEFAULT_POSITION, accuracyMetres);
  await advanceToLocationStep();
  await screen.findByText(POSITION_TEXT);
}

test.each([
  [100, 0],
  [101, 1],
])('an accuracy of %d m shows %d notices', async (accuracy, expectedCount) => {
  await locateWithAccuracy(accuracy);

  expect(screen.queryAllByText(NOTICE_TEXT)).toHaveLength(expectedCount);
});

test('a confirmed approximate position becomes the location', async () => {
  await locateWithAccuracy(2000);

  await pressControls('Next', 'Yes, it is here', 'Next', 'Next');

  expect(await screen.findByText('Review and submit')).toBeOnTheScreen();
  expect(screen.getByText(POSITION_TEXT)).toBeOnTheScreen();
});

test('an approximate position needs confirmation after a return to the step', async () => {
  await locateWithAccuracy(2000);
  await pressControls('Back', 'Next');
  await screen.findByText(POSITION_TEXT);

  await pressControls('Next');

  expect(
    await screen.findByText(/approximate location\. The crew will go/),
  ).toBeOnTheScreen();
});

test('a pin moved from an approximate position needs no confirmation', async () => {
  await locateWithAccuracy(2000);
  await dropPin({ lat: 23.57, lng: 58.39 });

  await pressControls('Next');

  expect(await screen.findByText('Step 4 of 6')).toBeOnTheScreen();
});
