import { screen, userEvent, within } from '@testing-library/react-native';
import { DAY_MS } from '../../../domain/dateTime';
import {
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import {
  fillFields,
  findControl,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import {
  buildAudioInput,
  buildPhotoInput,
  buildVideoInput,
} from '../../fixtures/media';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

async function openComplaint(status, overrides = {}) {
  const { complaintId } = await seedComplaintWithStatus(
    server,
    status,
    overrides,
  );
  await openLink(
    await launchApp('citizen-a'),
    `jiwar://complaints/${complaintId}`,
  );
  await screen.findByText('Timeline');
  return complaintId;
}

async function findInTimeline(text) {
  return within(await screen.findByTestId('timeline')).findByText(text);
}

test('My complaints renders the empty state', async () => {
  await launchApp('citizen-a');

  await pressControls('Complaints');

  expect(await screen.findByText('No complaints yet')).toBeOnTheScreen();
});

test('the status filter lists only matching complaints', async () => {
  await seedComplaint(server, { title: 'Broken kerb' });
  await seedComplaintWithStatus(server, 'received', {
    title: 'Faded crossing',
  });
  await launchApp('citizen-a');

  await pressControls('Complaints');
  await screen.findByText('Broken kerb');
  await userEvent.press(screen.getByRole('radio', { name: 'Received' }));

  expect(await screen.findByText('Faded crossing')).toBeOnTheScreen();
  expect(screen.queryByText('Broken kerb')).toBeNull();
});

test("the owner's reply appears in the timeline", async () => {
  await openComplaint('received');

  await fillFields({ 'Write a reply': 'It is getting deeper.' });
  await pressControls('Send');

  expect(await findInTimeline('It is getting deeper.')).toBeOnTheScreen();
});

test('the owner withdraws a submitted complaint', async () => {
  await openComplaint('submitted');

  await pressControls(
    'More actions',
    'Withdraw complaint',
    'Withdraw complaint',
  );

  expect(await findInTimeline('Withdrawn')).toBeOnTheScreen();
});

test('a rating closes a resolved complaint, which then takes no replies', async () => {
  await openComplaint('resolved');

  await pressControls('4 out of 5', 'Rate and close');

  expect(
    await screen.findByText('Thank you for your rating'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('4 out of 5')).toBeOnTheScreen();
  expect(await findInTimeline('Closed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});

test('a resolved complaint shows its reopening deadline', async () => {
  await openComplaint('resolved');

  expect(screen.getByText(/^You can reopen it until/)).toBeOnTheScreen();
});

test('the owner reopens a resolved complaint with a reason', async () => {
  await openComplaint('resolved');

  await pressControls('Reopen complaint');
  await fillFields({ Reason: 'The patch has sunk.' });
  await pressControls('Confirm');

  expect(await screen.findByText('Complaint reopened')).toBeOnTheScreen();
  expect(await findInTimeline('Reopened')).toBeOnTheScreen();
  expect(await findInTimeline('The patch has sunk.')).toBeOnTheScreen();
});

test('a complaint that was resolved 15 days ago cannot be reopened', async () => {
  await openComplaint('resolved', { now: new Date(Date.now() - 15 * DAY_MS) });

  expect(screen.getByText(/^The 14 days for reopening/)).toBeOnTheScreen();
  expect(screen.queryByText('Reopen complaint')).toBeNull();
});

test('"Submit again" files a rejected complaint without retyping', async () => {
  await openComplaint('rejected', {
    title: 'Broken kerb',
    addressNote: 'Gate 4',
    lat: 23.57,
  });

  await pressControls(
    'Submit again',
    'Next',
    'Next',
    'Next',
    'Next',
    'Next',
    'Submit',
  );

  await screen.findByText(/C-\d{4}-000002/);
  const expectedFields = {
    title: 'Broken kerb',
    addressNote: 'Gate 4',
    lat: 23.57,
  };
  expect(await server.readCollection('complaints')).toMatchObject([
    expectedFields,
    expectedFields,
  ]);
});

test('the owner makes a public complaint private', async () => {
  await openComplaint('closed', { isPublic: true });

  await pressControls('More actions', 'Make private', 'Confirm');

  expect(await screen.findByText('Private')).toBeOnTheScreen();
  expect(await server.readCollection('publicComplaints')).toEqual([]);
});

test('the owner sees why their complaint was hidden', async () => {
  const complaintId = await openComplaint('submitted', { isPublic: true });

  await server.callFunction('admin', 'setComplaintHidden', {
    complaintId,
    hidden: true,
    moderationReason: 'It shows a number plate.',
  });

  expect(
    await screen.findByText(/has hidden this.*It shows a number plate/),
  ).toBeOnTheScreen();
});

describe('attachments', () => {
  beforeEach(() =>
    openComplaint('submitted', {
      attachments: [
        buildPhotoInput({ url: 'mem://uploads/1/pothole' }),
        buildPhotoInput({ url: 'mem://uploads/2/pothole' }),
        buildVideoInput({ url: 'mem://uploads/3/video' }),
        buildAudioInput({ url: 'mem://uploads/4/recording' }),
      ],
    }),
  );

  test('a photo opens the gallery at its index', async () => {
    await pressControls('Photo 2');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('the video opens in the player', async () => {
    await pressControls('Play video');

    expect(await screen.findByLabelText('Video player')).toBeOnTheScreen();
  });

  test('the recording plays with its position', async () => {
    await pressControls('Play recording');
    await findControl('Pause recording');

    expect(await screen.findByText(/0:0[1-9] \/ 0:12/)).toBeOnTheScreen();
  });
});
