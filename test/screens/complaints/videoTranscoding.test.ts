import { screen, waitFor } from '@testing-library/react-native';
import { createSampleVideo } from '../../../dev/fakes/fakeMediaPicker';
import { MEGABYTE } from '../../../domain/media/attachment';
import { resumeDraft, storeDraft } from '../../fixtures/drafts';
import {
  findControl,
  pressControls,
  pressWithoutAwaiting,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const { server, createDevice, launchApp } = setUpTestApp();
let device;
let transcodeVideo;

beforeEach(async () => {
  device = createDevice();
  transcodeVideo = jest.spyOn(device.mediaProcessor, 'transcodeVideo');
  await storeDraft(device, { step: 'attachments' });
  await launchApp('citizen-a', device);
  await resumeDraft();
});

function listDeviceFiles() {
  return [
    ...device.fileSystem.listTemporaryFiles(),
    ...device.fileSystem.listDocuments(),
  ];
}

test('a 60-second video of 400 MB is transcoded to 720p and submitted', async () => {
  device.mediaPicker.enqueueVideo({
    durationSec: 60.03,
    sizeBytes: 400 * MEGABYTE,
  });

  await pressControls('Video', 'Choose a video');
  await submitFromAttachmentsStep();

  await screen.findByText(REF_NO_PATTERN);
  expect(transcodeVideo.mock.calls).toMatchObject([[{ maxEdgePx: 1280 }]]);
  expect(await server.readCollection('complaints')).toMatchObject([
    { attachments: [{ kind: 'video', sizeBytes: 13 * MEGABYTE }] },
  ]);
});

test('a video that is too long is refused before transcoding, and deleted', async () => {
  device.mediaPicker.enqueueVideo({ durationSec: 90 });

  await pressControls('Video', 'Choose a video');

  expect(await screen.findByRole('alert')).toHaveTextContent(/60 seconds/);
  expect(transcodeVideo).not.toHaveBeenCalled();
  expect(listDeviceFiles()).toEqual([]);
});

test('a transcoded video above 50 MB is refused and deleted', async () => {
  transcodeVideo.mockResolvedValue(
    createSampleVideo(device.fileSystem, { sizeBytes: 51 * MEGABYTE }),
  );

  await pressControls('Video', 'Choose a video');

  expect(
    await screen.findByText('Video must be 50 MB or less'),
  ).toBeOnTheScreen();
  expect(listDeviceFiles()).toEqual([]);
});

test('a transcoding failure is explained and reported, and the original is not attached', async () => {
  device.mediaProcessor.setTranscodingMode('fail');

  await pressControls('Video', 'Choose a video');

  expect(
    await screen.findByText(/^Couldn't prepare this video/),
  ).toBeOnTheScreen();
  expect(device.crashReporter.errors.splice(0)).toHaveLength(1);
  expect(listDeviceFiles()).toEqual([]);
});

describe('during transcoding', () => {
  const PROGRESS_TEXT = 'Preparing the video 40%';

  beforeEach(async () => {
    device.mediaProcessor.setTranscodingMode('stall');
    await pressControls('Video');
    await pressWithoutAwaiting('Record a video');
    await screen.findByText(PROGRESS_TEXT);
  });

  test('the progress bar has the value', () => {
    expect(
      screen.getByRole('progressbar', { name: PROGRESS_TEXT }),
    ).toHaveAccessibilityValue({ now: 40 });
  });

  test('Next is disabled', async () => {
    expect(await findControl('Next')).toBeDisabled();
  });

  test('Cancel deletes the video without an error and enables Next', async () => {
    await pressControls('Cancel');

    await findControl('Next', { disabled: false });
    expect(screen.queryByText(PROGRESS_TEXT)).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(listDeviceFiles()).toEqual([]);
  });

  test('the progress is shown again after a visit to the previous step', async () => {
    await pressControls('Back', 'Next');

    expect(await screen.findByText(PROGRESS_TEXT)).toBeOnTheScreen();
  });

  test('deleting the draft aborts the transcoder', async () => {
    await pressControls('Save draft and close', 'Delete draft', 'Delete');

    await waitFor(() => expect(listDeviceFiles()).toEqual([]));
    expect(transcodeVideo.mock.lastCall[0].abortSignal.aborted).toBe(true);
  });
});
