import { screen, waitFor } from '@testing-library/react-native';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const TEXT = 'A crew comes on Monday.';

async function sendWithoutStalledPhoto(device, submitLabel) {
  device.mediaStore.setUploadMode('stall');
  await pressControls('Gallery');
  await screen.findByText('Uploading 40%');
  await pressControls(submitLabel, 'Stop uploading');
  await screen.findByText(/^A photo did not upload/);
  await findControl(submitLabel, { disabled: false });
  await pressControls('Remove: Photo 1', submitLabel);
}

function waitForDocument(collectionPath, expectedFields) {
  return waitFor(async () =>
    expect(await server.readCollection(collectionPath)).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

test('a sheet sends its text after its stalled photo is stopped and removed', async () => {
  await writeComplaint(server, { status: 'in_progress' });
  const device = await launchApp('officer-roads');
  await openComplaint(device);
  await pressControls('Mark resolved');
  await fillFields({ 'Resolution note (optional)': TEXT });

  await sendWithoutStalledPhoto(device, 'Confirm');

  await waitForDocument('complaints', {
    resolutionNote: TEXT,
    resolutionPhoto: null,
  });
});

test('a screen sends its text after its stalled photo is stopped and removed', async () => {
  const device = await launchApp('citizen-a');
  await pressControls('Support', 'New ticket');
  await fillFields({ Subject: TEXT, Message: TEXT });

  await sendWithoutStalledPhoto(device, 'Send');

  await waitForDocument('supportTickets', { subject: TEXT, attachments: [] });
});
