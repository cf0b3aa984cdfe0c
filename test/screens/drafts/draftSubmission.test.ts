import { screen, waitFor } from '@testing-library/react-native';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { seedComplaintWithStatus } from '../../fixtures/complaints';
import {
  findControl,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import {
  buildAudioInput,
  buildPhotoInput,
  buildVideoInput,
} from '../../fixtures/media';
import { setFirstPhotoHidden } from '../../fixtures/moderation';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  attachPhotos,
  DRAFT_TITLE,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

async function submitWithPhotos(photoCount, uploadMode) {
  const device = await launchApp('citizen-a');
  await advanceToAttachmentsStep();
  device.mediaStore.setUploadMode(uploadMode);
  await attachPhotos(device, photoCount);
  await submitFromAttachmentsStep();
}

test('a complaint whose response was lost is listed once', async () => {
  await launchApp('citizen-a');
  await advanceToAttachmentsStep();
  dropNextResponse('submitComplaint');
  await submitFromAttachmentsStep();
  await screen.findByText(/^Draft saved\. It will be sent/);

  await pressControls('Done', 'Complaints');
  await findControl(REF_NO_PATTERN);

  expect(screen.getAllByText(DRAFT_TITLE)).toHaveLength(1);
});

test('the button that removes failed files states their number', async () => {
  await submitWithPhotos(4, 'fail');

  expect(await findControl('Remove 4 files and submit')).toBeOnTheScreen();
});

describe('a draft whose stalled upload has timed out', () => {
  beforeEach(() => submitWithPhotos(1, 'stall'));

  test('can be edited', async () => {
    await pressControls('Edit');

    expect(await screen.findByText('Review and submit')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressControls('Not now', 'Complaints', 'Delete draft', 'Delete');

    await waitFor(() => expect(screen.queryByText(DRAFT_TITLE)).toBeNull());
  });
});

describe('"Submit again" on a withdrawn complaint', () => {
  beforeEach(async () => {
    const { complaintId } = await seedComplaintWithStatus(server, 'withdrawn', {
      attachments: [buildPhotoInput(), buildVideoInput(), buildAudioInput()],
    });
    await openLink(
      await launchApp('citizen-a'),
      `jiwar://complaints/${complaintId}`,
    );
    await pressControls('Submit again');
  });

  async function listResubmittedKinds() {
    await screen.findByText('Complaint submitted');
    const complaints = await server.readCollection('complaints');
    return complaints
      .find(complaint => complaint.status === 'submitted')
      .attachments.map(attachment => attachment.kind);
  }

  test('keeps the attachments', async () => {
    await pressControls('Next', 'Next', 'Next');
    await submitFromAttachmentsStep();

    expect(await listResubmittedKinds()).toEqual(['photo', 'video', 'audio']);
  });

  test('omits an attachment that the user removes', async () => {
    await pressControls('Next', 'Next', 'Next', 'Remove: Photo 1');
    await submitFromAttachmentsStep();

    expect(await listResubmittedKinds()).toEqual(['video', 'audio']);
  });

  test('opens the same draft the second time', async () => {
    await pressControls('Save draft and close', 'Submit again');
    await pressControls('Save draft and close', 'Go back', 'Complaints');

    expect(await screen.findAllByText('Unfinished draft')).toHaveLength(1);
  });
});

test('"Submit again" does not publish what an admin has hidden', async () => {
  const { complaintId } = await seedComplaintWithStatus(server, 'withdrawn', {
    attachments: [buildPhotoInput(), buildVideoInput()],
  });
  await setFirstPhotoHidden(server, complaintId);
  await server.callFunction('admin', 'setComplaintHidden', {
    complaintId,
    hidden: true,
  });
  await openLink(
    await launchApp('citizen-a'),
    `jiwar://complaints/${complaintId}`,
  );

  await pressControls('Submit again', 'Next', 'Next', 'Next');
  await submitFromAttachmentsStep();

  await screen.findByText('Complaint submitted');
  const complaints = await server.readCollection('complaints');
  expect(complaints.find(({ id }) => id !== complaintId)).toMatchObject({
    hidden: true,
    attachments: [{ kind: 'video' }],
  });
});
