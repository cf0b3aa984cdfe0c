import { screen, waitFor } from '@testing-library/react-native';
import { LIST_PAGE_SIZE } from '../../../src/services/sources/listSource';
import { seedAnnouncement } from '../../fixtures/announcements';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import {
  findStorageKeys,
  openComplaint,
  reportListLayout,
} from '../../fixtures/complaintScreens';
import {
  findControl,
  openLink,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { hidePost, seedPost } from '../../fixtures/lostFound';
import { seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { POST_TITLE } from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const COMPLAINT_DESCRIPTION = 'Cars swerve into the other lane to avoid it.';

const { server, launchApp, restartApp, stopApp } = setUpTestApp();

async function restartOffline(device) {
  stopApp(device);
  await setOnline(device, false);
  await restartApp(device);
}

function waitForEviction(device, text) {
  return waitFor(async () =>
    expect(await findStorageKeys(device, text)).toEqual([]),
  );
}

describe('offline, a detail that was never opened', () => {
  test.each([
    ['an own complaint', 'citizen-a', ['Complaints']],
    ['a public complaint', undefined, ['Complaints']],
    ["a complaint of an officer's queue", 'officer-roads', []],
  ])('opens %s from the saved list', async (_title, uid, controlNames) => {
    await writeComplaint(server);
    const device = await launchApp(uid);
    await pressControls(...controlNames);
    await screen.findByText('Complaint 1');
    await restartOffline(device);

    await pressControls(...controlNames, 'Complaint 1');

    expect(await findControl('Go back')).toBeOnTheScreen();
    expect(screen.getByText(COMPLAINT_DESCRIPTION)).toBeOnTheScreen();
  });

  test('opens an announcement from Home', async () => {
    await seedAnnouncement(server, {
      titleEn: 'Road closure',
      bodyEn: 'Closed on Friday.',
    });
    const device = await launchApp();
    await findControl(/Road closure/);
    await restartOffline(device);

    await pressControls(/Road closure/);

    expect(await findControl('Go back')).toBeOnTheScreen();
    expect(screen.getByText('Closed on Friday.')).toBeOnTheScreen();
  });

  test('opens a row of the second page, which is not persisted', async () => {
    await writeComplaints(server, Array(LIST_PAGE_SIZE + 1).fill({}));
    const device = await launchApp('citizen-a');
    await pressControls('Complaints', 'Show more');
    reportListLayout();
    await screen.findByText('Complaint 1');
    await setOnline(device, false);

    await pressControls('Complaint 1');

    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  });
});

test('an appointment that left the upcoming list opens offline as cancelled', async () => {
  const { appointmentId } = await (await seedOffice(server)).seedBooking();
  const device = await launchApp('citizen-a');
  await pressControls('Appointments', SERVICE_NAME);
  await waitFor(async () =>
    expect(await findStorageKeys(device, appointmentId)).toHaveLength(2),
  );
  await pressControls('Go back');
  await server.firestore
    .doc(`appointments/${appointmentId}`)
    .update({ status: 'cancelled', cancellationReason: 'Storm warning' });
  await waitFor(async () =>
    expect(await findStorageKeys(device, 'Storm warning')).toHaveLength(1),
  );
  await setOnline(device, false);

  await openLink(device, `jiwar://appointments/${appointmentId}`);

  expect(
    await screen.findByText(/^The office cancelled.*Storm warning/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Booked')).toBeNull();
});

test('a saved list shows the newer copy that a detail has received', async () => {
  await writeComplaint(server);
  const device = await launchApp('citizen-a');
  await pressControls('Complaints');
  await screen.findByText('Complaint 1');
  await restartApp(device);
  await server.firestore
    .doc('complaints/complaint-1')
    .update({ status: 'in_progress' });
  await openComplaint(device);
  await waitFor(async () =>
    expect(await findStorageKeys(device, 'in_progress')).toContain(
      'jiwar/v1/cache/citizen-a/ownComplaints/null',
    ),
  );
  await restartOffline(device);

  await pressControls('Complaints');

  expect(await findControl('Complaint 1')).toHaveTextContent(/In progress/);
});

describe.each([
  ['hidden', postId => hidePost(server, postId)],
  [
    'deleted',
    postId =>
      server.callFunction('citizen-a', 'deleteLostFoundPost', { postId }),
  ],
])('a %s post', (_title, removePost) => {
  let device;
  let postId;

  beforeEach(async () => {
    ({ postId } = await seedPost(server));
    device = await launchApp('citizen-b');
    await pressControls('Lost & found');
    await screen.findByText(POST_TITLE);
  });

  test('leaves the saved list when its detail finds it absent', async () => {
    await restartApp(device);
    await removePost(postId);
    await openLink(device, `jiwar://posts/${postId}`);
    await screen.findByText('No longer available');
    await restartOffline(device);

    await pressControls('Lost & found');

    expect(screen.queryByText(POST_TITLE)).toBeNull();
    expect(await findStorageKeys(device, POST_TITLE)).toEqual([]);
  });

  test('leaves its saved detail when it leaves the list', async () => {
    await pressControls(POST_TITLE);
    await waitFor(async () =>
      expect(await findStorageKeys(device, POST_TITLE)).toHaveLength(2),
    );
    await pressControls('Go back');
    await removePost(postId);
    await waitForEviction(device, POST_TITLE);
    await setOnline(device, false);

    await openLink(device, `jiwar://posts/${postId}`);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
