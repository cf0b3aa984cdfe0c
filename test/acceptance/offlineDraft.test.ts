import { screen, waitFor } from '@testing-library/react-native';
import {
  findControl,
  pressControls,
  setOnline,
} from '../fixtures/interactions';
import { setUpTestApp } from '../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  attachPhotos,
  DRAFT_TITLE,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
  waitForPersistedCatalogue,
} from '../fixtures/wizard';

const { server, launchApp, restartApp } = setUpTestApp();

describe('acceptance 10: a complaint submitted offline', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp('citizen-a');
    await waitForPersistedCatalogue(device);
    await setOnline(device, false);
    await restartApp(device);
    await advanceToAttachmentsStep();
    await attachPhotos(device, 1);
    await submitFromAttachmentsStep();
    await pressControls('Done', 'Complaints');
  });

  test('is saved as a draft', async () => {
    expect(await screen.findByText('Draft, waiting to send')).toBeOnTheScreen();
    expect(await server.readCollection('complaints')).toEqual([]);
  });

  test('is sent when the connection returns', async () => {
    await screen.findByText('Draft, waiting to send');

    await setOnline(device, true);

    expect(
      await screen.findByText(/^Your complaint was sent/),
    ).toHaveTextContent(REF_NO_PATTERN);
    expect(await findControl(REF_NO_PATTERN)).toHaveTextContent(/Submitted/);
    expect(await server.readCollection('complaints')).toMatchObject([
      { title: DRAFT_TITLE, attachments: [{ kind: 'photo' }] },
    ]);
    // The draft's files are deleted, and the list has downloaded the complaint's thumbnail.
    await waitFor(() =>
      expect(device.fileSystem.listDocuments()).toEqual([
        expect.stringMatching(/^photos\//),
      ]),
    );
  });
});
