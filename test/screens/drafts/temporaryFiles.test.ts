import { screen, waitFor } from '@testing-library/react-native';
import { createSamplePhoto } from '../../../dev/fakes/fakeMediaPicker';
import { resumeDraft, storeDraft } from '../../fixtures/drafts';
import {
  fillFields,
  findControl,
  pressControls,
  pressWithoutAwaiting,
} from '../../fixtures/interactions';
import { buildTicketInput } from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';
import { attachPhotos } from '../../fixtures/wizard';

const { server, createDevice, launchApp, restartApp } = setUpTestApp();
const { subject, text } = buildTicketInput();
let device;

function waitForTemporaryFileCount(expectedCount) {
  return waitFor(() =>
    expect(device.fileSystem.listTemporaryFiles()).toHaveLength(expectedCount),
  );
}

describe('in a draft', () => {
  beforeEach(async () => {
    device = createDevice();
    await storeDraft(device, { step: 'attachments' });
    await launchApp('citizen-a', device);
    await resumeDraft();
  });

  test('a photo, a video and a recording leave no temporary file', async () => {
    await pressControls(
      'Camera',
      'Video',
      'Record a video',
      'Voice',
      'Stop recording',
    );

    await findControl('Play recording');
    expect(device.fileSystem.listDocuments()).toHaveLength(5);
    expect(device.fileSystem.listTemporaryFiles()).toEqual([]);
  });

  test('a photo that cannot be resized leaves none of the picked originals', async () => {
    jest
      .spyOn(device.mediaProcessor, 'resizePhoto')
      .mockRejectedValueOnce(new Error('cannot decode'));
    device.mediaPicker.enqueuePhotos(3);

    await pressControls('Gallery');

    await waitFor(() =>
      expect(device.crashReporter.errors.splice(0)).toHaveLength(1),
    );
    expect(device.fileSystem.listTemporaryFiles()).toEqual([]);
  });

  test("a launch deletes the temporary files of an earlier run, and keeps the draft's", async () => {
    await attachPhotos(device, 1);
    createSamplePhoto(device.fileSystem, 'pothole');

    await restartApp(device);

    await waitForTemporaryFileCount(0);
    expect(device.fileSystem.listDocuments()).toHaveLength(2);
  });
});

describe('in a form', () => {
  beforeEach(async () => {
    device = await launchApp('citizen-a');
    await pressControls('Support', 'New ticket');
    await fillFields({ Subject: subject, Message: text });
  });

  test('only the resized photo and its thumbnail stay while it is open', async () => {
    await attachPhotos(device, 1);

    expect(device.fileSystem.listTemporaryFiles()).toHaveLength(2);
  });

  test.each([
    ['removing the photo', ['Remove: Photo 1']],
    ['discarding the form', ['Go back', 'Discard']],
    ['sending the form', ['Send']],
  ])('%s deletes the files', async (_, controlNames) => {
    await attachPhotos(device, 1);

    await pressControls(...controlNames);

    await waitForTemporaryFileCount(0);
  });

  describe('discarding it while Send waits for an upload', () => {
    let upload;

    beforeEach(async () => {
      device.mediaStore.setUploadMode('stall');
      upload = jest.spyOn(device.mediaStore, 'upload');
      await attachPhotos(device, 1);
      await screen.findByText('Uploading 40%');
      await pressWithoutAwaiting('Send');
      await pressControls('Go back', 'Discard');
    });

    test('cancels the upload', async () => {
      await expect(upload.mock.results[0].value).rejects.toThrow('cancelled');
    });

    test('sends nothing', async () => {
      await Promise.allSettled([upload.mock.results[0].value]);

      await restartApp(device);

      expect(await server.readCollection('supportTickets')).toEqual([]);
    });
  });
});

test('a sign-out deletes every temporary file', async () => {
  device = await launchApp('citizen-a');
  createSamplePhoto(device.fileSystem, 'pothole');

  await pressControls('More', 'Sign out', 'Sign out');

  await waitForTemporaryFileCount(0);
});
