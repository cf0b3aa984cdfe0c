import { screen, waitFor } from '@testing-library/react-native';
import { findStorageKeys } from '../../fixtures/complaintScreens';
import { resumeDraft, storeDraft } from '../../fixtures/drafts';
import {
  findControl,
  findField,
  pressControls,
  pressWithoutAwaiting,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  DRAFT_DESCRIPTION,
  DRAFT_TITLE,
} from '../../fixtures/wizard';

const RETAKE_PATTERN = /you need to take the photo again/;

const { createDevice, launchApp, restartApp } = setUpTestApp();

async function launchAtAttachmentsStep() {
  const device = createDevice();
  await storeDraft(device, { step: 'attachments' });
  await launchApp('citizen-a', device);
  await resumeDraft();
  return device;
}

async function restartWithOpenCamera(device, controlName) {
  device.mediaPicker.enqueuePending();
  await pressWithoutAwaiting(controlName);
  await waitFor(async () =>
    expect(await findStorageKeys(device, '"status":"open"')).toHaveLength(1),
  );
  await restartApp(device);
}

async function expectHomeScreen() {
  expect(await findControl('New complaint')).toBeOnTheScreen();
  expect(screen.queryByText('Step 4 of 6')).toBeNull();
}

test('the typed text is restored when the process ends while the camera is open', async () => {
  const device = await launchApp('citizen-a');
  await advanceToAttachmentsStep();

  await restartWithOpenCamera(device, 'Camera');

  await pressControls('Back', 'Back');
  expect(await findField('Title')).toHaveDisplayValue(DRAFT_TITLE);
  expect(await findField('Description')).toHaveDisplayValue(DRAFT_DESCRIPTION);
});

describe('after the process ended while taking a photo', () => {
  let device;

  beforeEach(async () => {
    device = await launchAtAttachmentsStep();
    await restartWithOpenCamera(device, 'Camera');
  });

  test('the draft reopens and asks for the photo again', async () => {
    expect(await screen.findByText(RETAKE_PATTERN)).toBeOnTheScreen();
    expect(screen.getByText('Step 4 of 6')).toBeOnTheScreen();
  });

  test.each(['Camera', 'Gallery'])(
    'a photo from %s removes the message',
    async source => {
      await pressControls(source);

      await findControl('Photo 1');
      expect(screen.queryByText(RETAKE_PATTERN)).toBeNull();
    },
  );

  test('the next launch opens Home', async () => {
    await screen.findByText(RETAKE_PATTERN);

    await restartApp(device);

    await expectHomeScreen();
  });
});

test('after the process ended while recording, the draft asks for the video again', async () => {
  const device = await launchAtAttachmentsStep();
  await pressControls('Video');

  await restartWithOpenCamera(device, 'Record a video');

  expect(
    await screen.findByText(/you need to record the video again/),
  ).toBeOnTheScreen();
});

test('a launch after a cancelled camera opens Home', async () => {
  const device = await launchAtAttachmentsStep();
  device.mediaPicker.enqueueCancel();
  await pressControls('Camera');

  await restartApp(device);

  await expectHomeScreen();
});

test("another account's draft does not reopen", async () => {
  const device = createDevice();
  await storeDraft(device, {
    step: 'attachments',
    capture: { kind: 'photo', status: 'open' },
  });

  await launchApp('citizen-b', device);

  await expectHomeScreen();
});
