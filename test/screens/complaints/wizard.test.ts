import { act, screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { captureBackButton } from '../../fixtures/captureBackButton';
import { seedComplaint } from '../../fixtures/complaints';
import {
  dropPin,
  fillFields,
  findField,
  pressControls,
  tapCounter,
} from '../../fixtures/interactions';
import { suspendNextCall } from '../../fixtures/suspendNextCall';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  advanceToDetailsStep,
  advanceToLocationStep,
  attachPhotos,
  confirmDevicePin,
  DRAFT_DESCRIPTION,
  DRAFT_TITLE,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const CENTER_TEXT = /23\.58413, 58\.40778/;

const { server, launchApp } = setUpTestApp();

test('a private complaint with one photo takes at most 8 taps from Home', async () => {
  const device = await launchApp('citizen-a');
  tapCounter.count = 0;

  await pressControls('New complaint', 'Pothole');
  await fillFields({ Description: DRAFT_DESCRIPTION });
  await pressControls('Next');
  await confirmDevicePin();
  await attachPhotos(device, 1);
  await submitFromAttachmentsStep();

  expect(await screen.findByText(REF_NO_PATTERN)).toBeOnTheScreen();
  expect(tapCounter.count).toBeLessThanOrEqual(8);
  expect(await server.readCollection('publicComplaints')).toEqual([]);
});

test('a short title and description get errors at their fields', async () => {
  await launchApp('citizen-a');
  await advanceToDetailsStep();

  await fillFields({ Title: 'Hole', Description: 'Too short' });
  await pressControls('Next');

  expect(await screen.findAllByRole('alert')).toHaveLength(2);
});

test("Android's back button returns to the previous step with its text", async () => {
  const pressBackButton = captureBackButton();
  await launchApp('citizen-a');
  await advanceToLocationStep();

  await pressBackButton();

  expect(await findField('Title')).toHaveDisplayValue(DRAFT_TITLE);
});

describe('with location denied', () => {
  beforeEach(async () => {
    const device = await launchApp('citizen-a');
    device.permissions.setDenied('location', true);
    await advanceToLocationStep();
    await screen.findByText(
      'Location access is off, so place the pin yourself.',
    );
  });

  test('a pin at the default centre is used after a confirmation', async () => {
    await pressControls('Next', 'Yes, it is here', 'Next', 'Next');

    expect(await screen.findByText('Review and submit')).toBeOnTheScreen();
    expect(screen.getByText(CENTER_TEXT)).toBeOnTheScreen();
  });

  test('a pin that the user moved needs no confirmation', async () => {
    await dropPin({ lat: 23.57, lng: 58.39 });

    await pressControls('Next');

    expect(await screen.findByText('Step 4 of 6')).toBeOnTheScreen();
  });
});

test("a delayed device position does not move the user's pin", async () => {
  const device = await launchApp('citizen-a');
  const resumeLocating = suspendNextCall(
    device.geolocation,
    'getCurrentPosition',
  );
  await advanceToLocationStep();
  await dropPin({ lat: 23.57, lng: 58.39 });

  await act(async () => resumeLocating());

  expect(screen.getByText(/23\.57000, 58\.39000/)).toBeOnTheScreen();
});

describe('"Support this instead"', () => {
  beforeEach(async () => {
    await seedComplaint(server, { owner: 'citizen-b', isPublic: true });
    await launchApp('citizen-a');
    await advanceToLocationStep();
    await pressControls('Support this instead', 'Support');
  });

  test('supports the nearby complaint', async () => {
    expect(await screen.findByText('Public complaint')).toBeOnTheScreen();
    expect(await server.readCollection('complaints')).toMatchObject([
      { supportCount: 1 },
    ]);
  });

  test('removes the draft from the list', async () => {
    await screen.findByText('Public complaint');

    await pressControls('Go back', 'Complaints');
    await screen.findByText('No complaints yet');

    expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
  });
});

test('a search for similar complaints without a response is shown as pending', async () => {
  const { firebase } = await launchApp('citizen-a');
  await advanceToLocationStep();
  await act(() => disableNetwork(firebase.firestore));

  await dropPin({ lat: 23.57, lng: 58.39 });

  expect(screen.getByText('Looking for similar complaints…')).toBeOnTheScreen();
});

test("the user's own nearby complaint is suggested without a support button", async () => {
  await seedComplaint(server, { isPublic: true });
  await launchApp('citizen-a');

  await advanceToLocationStep();

  expect(await screen.findByText('This is your complaint')).toBeOnTheScreen();
  expect(screen.queryByText('Support this instead')).toBeNull();
});

test('without media storage, step 4 shows a notice and the complaint is still submitted', async () => {
  const device = await launchApp('citizen-a');
  device.mediaStore.setAvailable(false);
  await advanceToAttachmentsStep();
  await screen.findByText(/^Attachments are unavailable/);

  await submitFromAttachmentsStep();

  expect(await screen.findByText(REF_NO_PATTERN)).toBeOnTheScreen();
});
