import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import {
  findInCard,
  findStorageKeys,
  openPublicComplaint,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import { storeDraft } from '../../fixtures/drafts';
import { addComplaintSupport } from '../../fixtures/following';
import {
  findControl,
  findField,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToLocationStep,
  DRAFT_DESCRIPTION,
  DRAFT_TITLE,
} from '../../fixtures/wizard';

const { server, createDevice, launchApp } = setUpTestApp();

const complaintId = 'complaint-1';
const OFFER = 'File your own complaint';

function makePrivate() {
  return server.callFunction('citizen-b', 'makeComplaintPrivate', {
    complaintId,
  });
}

async function createDeviceWithRetainedDraft(ageDays) {
  const device = createDevice();
  await storeDraft(device, {
    supportedComplaintId: complaintId,
    retainedAt: subDays(new Date(), ageDays),
  });
  return device;
}

test("Supported lists only the user's supports, newest first", async () => {
  await writeComplaints(server, Array(3).fill({ userId: 'citizen-b' }));
  await addComplaintSupport(server, 'citizen-a', 'complaint-3');
  await addComplaintSupport(server, 'citizen-a', 'complaint-1');
  await launchApp('citizen-a');

  await pressControls('Complaints', 'Supported');

  await waitForComplaints([1, 3]);
});

test('a withdrawal offers the draft that "Support this instead" retained', async () => {
  await writeComplaint(server, { userId: 'citizen-b' });
  await launchApp('citizen-a');
  await advanceToLocationStep();
  await pressControls('Support this instead', 'Support');
  await screen.findByText('Public complaint');
  await pressControls('Go back');
  await changeStatusAs(server, 'citizen-b', {
    complaintId,
    fromStatus: 'submitted',
    toStatus: 'withdrawn',
  });

  await pressControls(/^Notifications/, /was withdrawn/, OFFER, 'Back');

  expect(await findField('Description')).toHaveDisplayValue(DRAFT_DESCRIPTION);
});

test('a user who did not support a private complaint gets no offer', async () => {
  await writeComplaint(server, { userId: 'citizen-b', isPublic: false });
  const device = await launchApp('citizen-a');

  await openPublicComplaint(device);

  await waitFor(async () =>
    expect(await findStorageKeys(device, 'complaintSupports/')).toHaveLength(1),
  );
  expect(screen.queryByText(OFFER)).toBeNull();
});

describe('for a supported complaint', () => {
  beforeEach(async () => {
    await writeComplaint(server, { userId: 'citizen-b' });
    await addComplaintSupport(server, 'citizen-a', complaintId);
  });

  test('the card keeps only the category and reference once it is private', async () => {
    const device = await launchApp('citizen-a');
    await pressControls('Complaints', 'Supported');
    await waitForComplaints([1]);

    await makePrivate();

    expect(await findInCard('Pothole', 'No longer public')).toBeOnTheScreen();
    expect(await findInCard('Pothole', /000001/)).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await findStorageKeys(device, 'Complaint 1')).toEqual([]),
    );
  });

  test("the offer copies none of the owner's text", async () => {
    await openPublicComplaint(await launchApp('citizen-a'));
    await screen.findByText('Complaint 1');
    await makePrivate();

    await pressControls(OFFER, 'Next');

    expect(await findField('Title')).not.toHaveDisplayValue('Complaint 1');
    expect(await findField('Description')).toHaveDisplayValue('');
  });

  test('a rejection shows the offer beside the complaint', async () => {
    await openPublicComplaint(await launchApp('citizen-a'));

    await changeStatusAs(server, 'officer-roads', {
      complaintId,
      fromStatus: 'submitted',
      toStatus: 'rejected',
      text: 'The road is private.',
    });

    expect(await findControl(OFFER)).toBeOnTheScreen();
    expect(screen.getByText('Complaint 1')).toBeOnTheScreen();
  });

  test('a retained draft is stored but not listed after 89 days', async () => {
    const device = await launchApp(
      'citizen-a',
      await createDeviceWithRetainedDraft(89),
    );

    await pressControls('Complaints');

    await screen.findByText('No complaints yet');
    expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
    expect(await findStorageKeys(device, DRAFT_TITLE)).toHaveLength(1);
  });

  test('a retained draft is deleted after 91 days', async () => {
    const device = await createDeviceWithRetainedDraft(91);

    await launchApp('citizen-a', device);

    await waitFor(async () =>
      expect(await findStorageKeys(device, DRAFT_TITLE)).toEqual([]),
    );
  });

  test('removing the support returns the retained draft to My complaints', async () => {
    await openPublicComplaint(
      await launchApp('citizen-a', await createDeviceWithRetainedDraft(1)),
    );

    await pressControls('Remove support', 'Go back', 'Complaints');

    expect(await screen.findByText(DRAFT_TITLE)).toBeOnTheScreen();
  });
});
