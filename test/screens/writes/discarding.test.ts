import { screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
  pressWithoutAwaiting,
  setOnline,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();
const { holdRequests } = setUpCallableFaults();

describe("an officer's sheet", () => {
  let device;

  beforeEach(async () => {
    await writeComplaint(server, { status: 'in_progress' });
    device = await launchApp('officer-roads');
    await openComplaint(device);
  });

  async function sendReply() {
    await pressControls('Reply');
    await fillFields({ 'Write a reply': 'A crew comes on Monday.' });
    await pressControls('Send');
  }

  describe('that is discarded during the upload of its photo', () => {
    let upload;

    beforeEach(async () => {
      device.mediaStore.setUploadMode('stall');
      upload = jest.spyOn(device.mediaStore, 'upload');
      await pressControls('Mark resolved', 'Gallery');
      await screen.findByText('Uploading 40%');
      await pressControls('Confirm', 'Close', 'Discard', 'Discard');
    });

    test('cancels the upload', async () => {
      await expect(upload.mock.results[0].value).rejects.toThrow('cancelled');
    });

    test('resolves nothing', async () => {
      await Promise.allSettled([upload.mock.results[0].value]);

      await restartApp(device);

      expect(await server.readDocument('complaints/complaint-1')).toMatchObject(
        {
          status: 'in_progress',
        },
      );
    });
  });

  test('offers Discard after an attempt that was made offline', async () => {
    await setOnline(device, false);
    await sendReply();
    await screen.findByText(/Couldn't reach the server/);

    await pressControls('Close');

    expect(await findControl('Discard')).toBeEnabled();
  });

  test('reports a refusal that arrives after it was left', async () => {
    const releaseRequests = holdRequests('addComplaintReply');
    await sendReply();
    await pressControls('Close', 'Leave');
    await server.firestore
      .doc('complaints/complaint-1')
      .update({ status: 'closed' });

    await releaseRequests();

    expect(
      await screen.findByText(/^This complaint is closed/),
    ).toBeOnTheScreen();
  });

  test("stays open when an earlier sheet's response arrives", async () => {
    const releaseRequests = holdRequests('addComplaintReply');
    await sendReply();
    await pressControls('Close', 'Leave', 'More actions', 'Transfer');
    await fillFields({ Reason: 'A burst pipe' });

    await releaseRequests();

    await screen.findByText('Reply sent', { includeHiddenElements: true });
    expect(await findField('Reason')).toHaveDisplayValue('A burst pipe');
  });
});

describe('a name change', () => {
  let firebase;

  beforeEach(async () => {
    ({ firebase } = await launchApp('citizen-a'));
    await pressControls('More', 'Name');
    await fillFields({ Name: 'Salim' });
  });

  test('offers no Discard while it is being sent', async () => {
    // The transaction's lock on the user delays the app's commit.
    await server.firestore.runTransaction(async transaction => {
      await transaction.get(server.firestore.doc('users/citizen-a'));

      await pressControls('Save', 'Close');

      await screen.findByText(/can no longer be stopped/);
      expect(screen.queryByText('Discard')).toBeNull();
    });
    await findControl('Sign out');
  });

  test("bypasses the SDK's queue of offline writes", async () => {
    await disableNetwork(firebase.firestore);

    await pressControls('Save');

    await findControl('Sign out');
    expect(await server.readDocument('users/citizen-a')).toMatchObject({
      displayName: 'Salim',
    });
  });
});

describe("an owner's request that is being sent", () => {
  beforeEach(async () => {
    await writeComplaint(server);
    await openComplaint(await launchApp('citizen-a'));
  });

  test("disables its dialog's Cancel", async () => {
    const releaseRequests = holdRequests('changeComplaintStatus');
    await pressControls('More actions', 'Withdraw complaint');

    await pressWithoutAwaiting('Withdraw complaint');

    expect(await findControl('Cancel')).toBeDisabled();
    await releaseRequests();
  });

  test("disables its rating's stars", async () => {
    await server.firestore
      .doc('complaints/complaint-1')
      .update({ status: 'resolved', resolvedAt: new Date() });
    const releaseRequests = holdRequests('changeComplaintStatus');
    await pressControls('5 out of 5');

    await pressWithoutAwaiting('Rate and close');

    expect(await findControl('1 out of 5')).toBeDisabled();
    await releaseRequests();
  });

  test('delays going back until it is delivered', async () => {
    const releaseRequests = holdRequests('addComplaintReply');
    await fillFields({ 'Write a reply': 'Any news?' });
    await pressControls('Send', 'Go back');
    await screen.findByText('Still sending');

    await releaseRequests();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
