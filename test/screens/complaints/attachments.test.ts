import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { resumeDraft, storeDraft } from '../../fixtures/drafts';
import {
  findControl,
  pressControls,
  pressWithoutAwaiting,
} from '../../fixtures/interactions';
import { suspendNextCall } from '../../fixtures/suspendNextCall';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  attachPhotos,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const { server, createDevice, launchApp } = setUpTestApp();
let device;

beforeEach(async () => {
  device = createDevice();
  await storeDraft(device, { step: 'attachments' });
  await launchApp('citizen-a', device);
  await resumeDraft();
});

async function recordVoice(durationMs) {
  await pressControls('Voice');
  await act(async () => device.audioRecorder.advanceTime(durationMs));
}

async function listSubmittedKinds() {
  await screen.findByText(REF_NO_PATTERN);
  const [complaint] = await server.readCollection('complaints');
  return complaint.attachments.map(({ kind }) => kind);
}

test('a complaint carries a photo, a video and a voice recording', async () => {
  await pressControls('Camera', 'Video', 'Record a video');
  await recordVoice(12_000);
  await pressControls('Stop recording');

  await submitFromAttachmentsStep();

  expect(await listSubmittedKinds()).toEqual(['photo', 'video', 'audio']);
});

test('a photo is resized to 1,600 px and gets a thumbnail', async () => {
  await attachPhotos(device, 1);

  expect(device.mediaProcessor.resizeRequests).toMatchObject([
    { maxEdgePx: 1600 },
    { maxEdgePx: 480 },
  ]);
});

test('the photo sources are disabled at 5 photos', async () => {
  await attachPhotos(device, 5);

  expect(await findControl('Camera', { busy: false })).toBeDisabled();
  expect(await findControl('Gallery', { busy: false })).toBeDisabled();
});

test('a removed photo leaves the device and the media store', async () => {
  await attachPhotos(device, 1);
  await screen.findByText('Uploaded');

  await pressControls('Remove: Photo 1');

  expect(device.fileSystem.listDocuments()).toEqual([]);
  expect(device.mediaStore.removedUrls).toEqual(
    device.mediaStore.uploads.map(({ url }) => url),
  );
});

test('a recording stops at 120 seconds', async () => {
  await recordVoice(121_000);

  expect(await screen.findByText(/0:00 \/ 2:00/)).toBeOnTheScreen();
  expect(await findControl('Play recording')).toBeOnTheScreen();
});

test('the seek bar moves the playback of a recording', async () => {
  await recordVoice(60_000);
  await pressControls('Stop recording', 'Play recording', 'Pause recording');

  fireEvent(
    screen.getByLabelText('Playback position'),
    'slidingComplete',
    30_000,
  );

  expect(await screen.findByText(/0:30 \/ 1:0\d/)).toBeOnTheScreen();
});

test.each([
  ['camera', 'Camera', 'Camera access is off'],
  ['microphone', 'Voice', 'Microphone access is off'],
])(
  'a denied %s is explained, with a link to the settings',
  async (permissionName, label, expectedTitle) => {
    device.permissions.setDenied(permissionName, true);

    await pressControls(label);
    await screen.findByRole('heading', { name: expectedTitle });
    await pressControls('Open settings');

    expect(device.permissions.openSettingsCount).toBe(1);
  },
);

describe('while a photo is being resized', () => {
  let resumeResizing;

  beforeEach(async () => {
    resumeResizing = suspendNextCall(device.mediaProcessor, 'resizePhoto');
    await pressWithoutAwaiting('Gallery');
  });

  test('Next is disabled', async () => {
    expect(await findControl('Next')).toBeDisabled();
  });

  test('a submission after the resizing includes the photo', async () => {
    resumeResizing();

    await submitFromAttachmentsStep();

    expect(await listSubmittedKinds()).toEqual(['photo']);
  });
});

describe('while a recording that ended by leaving the step is being saved', () => {
  let resumeStopping;

  beforeEach(async () => {
    resumeStopping = suspendNextCall(device.audioRecorder, 'stopRecording');
    await recordVoice(5_000);
    await pressControls('Next', 'Next');
  });

  test('Submit is disabled', async () => {
    expect(await findControl('Submit')).toBeDisabled();
  });

  test('a submission after the save includes the recording', async () => {
    resumeStopping();

    await pressControls('Submit');

    expect(await listSubmittedKinds()).toEqual(['audio']);
  });
});

test('a recorder that starts after the step was left is stopped and its file deleted', async () => {
  const stopRecording = jest.spyOn(device.audioRecorder, 'stopRecording');
  const resumeStarting = suspendNextCall(
    device.audioRecorder,
    'startRecording',
  );
  await pressWithoutAwaiting('Voice');
  await pressControls('Next');

  resumeStarting();

  await waitFor(() => expect(stopRecording).toHaveBeenCalledTimes(1));
  await waitFor(() =>
    expect(device.fileSystem.listTemporaryFiles()).toEqual([]),
  );
});

describe('after the second of two photos fails to upload', () => {
  beforeEach(async () => {
    await attachPhotos(device, 1);
    await screen.findByText('Uploaded');
    device.mediaStore.setUploadMode('fail');
    await pressControls('Gallery');
    await submitFromAttachmentsStep();
    await screen.findByText(/^A file did not upload/);
  });

  test('a retry submits both photos', async () => {
    device.mediaStore.setUploadMode('succeed');

    await pressControls('Retry upload');

    expect(await listSubmittedKinds()).toEqual(['photo', 'photo']);
  });

  test('the complaint can be submitted without it', async () => {
    await pressControls('Submit without it');

    expect(await listSubmittedKinds()).toEqual(['photo']);
  });
});
