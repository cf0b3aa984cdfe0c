import { screen, waitFor } from '@testing-library/react-native';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { INSIDE_SERVICE_AREA } from '../../fixtures/complaints';
import {
  openComplaint,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import {
  readComplaints,
  readTimeline,
  writeGroup,
} from '../../fixtures/duplicates';
import {
  fillFields,
  pressControls,
  tapCounter,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const NOTE = 'The drain has been cleared.';
const SHARE_LABEL = 'Share with the 2 linked complaints';
const FLOOD_TIMEOUT_MS = 180_000;

async function openFirstComplaint() {
  await openComplaint(await launchApp('officer-roads'));
}

function waitForStoredComplaints(expectedComplaints) {
  return waitFor(async () =>
    expect(await readComplaints(server)).toMatchObject(expectedComplaints),
  );
}

test('the detail lists only the similar complaints that the officer can link', async () => {
  const { lat, lng } = INSIDE_SERVICE_AREA;
  await writeComplaints(server, [
    {},
    { isPublic: false, lat: lat + 0.002 },
    { lat: lat + 0.002, lng: lng + 0.002 },
    { lng: lng + 0.01 },
    { categoryId: 'roads-lighting' },
    { status: 'resolved' },
    { primaryComplaintId: 'complaint-4' },
    { userId: 'officer-roads' },
  ]);

  await openFirstComplaint();

  expect(await screen.findByRole('checkbox')).toHaveTextContent(
    /Complaint 2.*222 m/,
  );
});

test('a linked complaint leaves the queue, where its primary shows the count', async () => {
  await writeComplaints(server, [{}, {}, {}]);
  await openFirstComplaint();

  await pressControls(/Complaint 3/, 'Link 1 as a duplicate');
  await screen.findByText(/^They follow this complaint/);
  await pressControls('Go back');

  await waitForComplaints([1, 2]);
  expect(screen.getByLabelText('1 linked complaint')).toBeOnTheScreen();
});

test('a new report joins the existing group that the officer selects', async () => {
  await writeComplaints(server, [
    {},
    { duplicateCount: 1 },
    { primaryComplaintId: 'complaint-2' },
  ]);
  await openFirstComplaint();

  await pressControls('Select all', 'Link 1 as a duplicate');

  expect(await screen.findByText('Linked as a duplicate')).toBeOnTheScreen();
});

test("a duplicate's unanswered reply shows in Awaiting an answer", async () => {
  await writeGroup(server, [{}, { hasUnansweredReply: true }]);
  await launchApp('officer-roads');

  await pressControls(/Awaiting an answer/);

  await waitForComplaints([3]);
});

test("an officer opens a duplicate from the group's list and unlinks it", async () => {
  await writeGroup(server);
  await openFirstComplaint();
  await pressControls(/^They follow this complaint/, /Complaint 3/);
  await screen.findByText('Linked as a duplicate');

  await pressControls('More actions', 'Unlink');
  await screen.findByText(/It returns to the queue/);
  await pressControls('Unlink');

  await waitForStoredComplaints([
    { duplicateCount: 1 },
    {},
    { primaryComplaintId: null },
  ]);
});

test.each([
  [true, /^1 linked complaint is public, so everyone will see/],
  [false, /^No linked complaint is public/],
])(
  'a shared resolution names its audience when a duplicate has isPublic=%s',
  async (isPublic, expectedText) => {
    await writeGroup(server, [{ isPublic }, { isPublic: false }], {
      isPublic: false,
    });
    await openFirstComplaint();

    await pressControls('Mark resolved', SHARE_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a shared reply reaches each duplicate', async () => {
  await writeGroup(server);
  await openFirstComplaint();
  await pressControls('Reply', SHARE_LABEL);
  await fillFields({ 'Write a reply': NOTE });

  await pressControls('Send');

  await waitFor(async () =>
    expect(await readTimeline(server, 'complaint-3')).toMatchObject([
      { text: NOTE },
    ]),
  );
});

test('a bulk resolution shares its note with the duplicates on request', async () => {
  await writeGroup(server);
  await launchApp('officer-roads');
  await pressControls('Select', /Complaint 1/, 'Resolve', SHARE_LABEL);
  await fillFields({ 'Resolution note (optional)': NOTE });

  await pressControls('Confirm');

  await waitForStoredComplaints(Array(3).fill({ resolutionNote: NOTE }));
});

describe('rejecting a primary', () => {
  beforeEach(async () => {
    await writeGroup(server, [{}]);
    await openFirstComplaint();
    await pressControls('More actions', 'Reject');
    await fillFields({ 'Reason for rejection': 'The road is private.' });
  });

  test('requires the choice of a scope', async () => {
    await pressControls('Confirm');

    expect(
      await screen.findByText('Choose which complaints are rejected'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['All 2', { status: 'rejected' }],
    ['Only this one', { status: 'submitted', primaryComplaintId: null }],
  ])('with "%s" changes its duplicate to %j', async (scope, expectedFields) => {
    await pressControls(scope, 'Confirm');

    await waitForStoredComplaints([{ status: 'rejected' }, expectedFields]);
  });
});

test('the transfer form warns that the group is transferred too', async () => {
  await writeGroup(server);
  await openFirstComplaint();

  await pressControls('More actions', 'Transfer');

  expect(
    await screen.findByText(/^The 2 linked complaints move with it/),
  ).toBeOnTheScreen();
});

test(
  'linking and resolving 80 reports takes at most 10 taps, and alerts every owner',
  async () => {
    const owners = await server.seedCitizens(80);
    await writeComplaints(
      server,
      owners.map(({ id }, index) => ({ userId: id, isPublic: index % 2 > 0 })),
    );
    await launchApp('officer-roads');
    tapCounter.count = 0;

    await pressControls(/Complaint 1\b/, 'Select all', 'Link 79 as duplicates');
    await pressControls('Mark resolved', 'Share with the 79 linked complaints');
    await fillFields({ 'Resolution note (optional)': NOTE });
    await pressControls('Confirm');

    const alerts = server.firestore
      .collection('notifications')
      .where('isSilent', '==', false);
    await waitFor(
      async () =>
        expect(
          (await alerts.get()).docs.map(alert => alert.get('userId')).sort(),
        ).toEqual(owners.map(({ id }) => id).sort()),
      { timeout: FLOOD_TIMEOUT_MS, interval: 500 },
    );
    expect(await readComplaints(server)).toMatchObject(
      Array(80).fill({ status: 'resolved', resolutionNote: NOTE }),
    );
    expect(tapCounter.count).toBeLessThanOrEqual(10);
  },
  FLOOD_TIMEOUT_MS,
);
