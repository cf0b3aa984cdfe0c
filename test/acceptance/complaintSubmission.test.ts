import { screen } from '@testing-library/react-native';
import { OUTSIDE_SERVICE_AREA } from '../fixtures/complaints';
import {
  dropPin,
  fillFields,
  findControl,
  pressControls,
  signInWithCode,
} from '../fixtures/interactions';
import { setUpTestApp } from '../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  advanceToLocationStep,
  attachPhotos,
  DRAFT_TITLE,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../fixtures/wizard';

const { server, createDevice, launchApp, restartApp } = setUpTestApp();

test('acceptance 1: a new user signs in and submits a complaint with 2 photos and a pin', async () => {
  const device = createDevice();
  await restartApp(device);
  await pressControls('English', 'Sign in');
  await signInWithCode('+96892123456');
  await fillFields({ Name: 'Aisha' });
  await pressControls('Continue');

  await advanceToLocationStep();
  await dropPin({ lat: 23.57, lng: 58.39 });
  await pressControls('Next');
  await attachPhotos(device, 2);
  await submitFromAttachmentsStep();

  expect(await screen.findByText(REF_NO_PATTERN)).toBeOnTheScreen();
  await pressControls('View complaint', 'Go back', 'Complaints');
  expect(await findControl(DRAFT_TITLE)).toHaveTextContent(/Submitted/);
  expect(await server.readCollection('complaints')).toMatchObject([
    {
      lat: 23.57,
      lng: 58.39,
      attachments: [{ kind: 'photo' }, { kind: 'photo' }],
    },
  ]);
});

test('acceptance 2: a pin outside the service area blocks the wizard', async () => {
  await launchApp('citizen-a');
  await advanceToLocationStep();

  await dropPin(OUTSIDE_SERVICE_AREA);
  await pressControls('Next');

  expect(
    await screen.findByText('Location outside the service area'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
});

test('acceptance 3: a 90-second video is rejected', async () => {
  const device = await launchApp('citizen-a');
  await advanceToAttachmentsStep();
  device.mediaPicker.enqueueVideo({ durationSec: 90 });

  await pressControls('Video', 'Choose a video');

  expect(
    await screen.findByText('Video must be 60 seconds or less'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Attached video')).toBeNull();
});

test('acceptance 12: a guest who taps New complaint gets the sign-in prompt', async () => {
  await restartApp(createDevice());
  await pressControls('English', 'Continue as guest');

  await pressControls('New complaint');

  expect(
    await screen.findByRole('heading', { name: 'Sign in to continue' }),
  ).toBeOnTheScreen();
});
