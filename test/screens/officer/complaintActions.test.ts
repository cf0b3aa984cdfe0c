import { screen, waitFor } from '@testing-library/react-native';
import {
  buildStoredPhoto,
  OWNER_NAME,
  writeComplaint,
} from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import {
  openComplaint,
  openPublicComplaint,
} from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  findField,
  getActiveScope,
  pressControls,
  tapCounter,
  waitForTextContent,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, stopApp } = setUpTestApp();

const ACTION_LABELS = [
  'Mark received',
  'Start work',
  'Mark resolved',
  'Reject',
  'Withdraw complaint',
  'Rate and close',
  'Reopen complaint',
  'Reply',
  'Transfer',
];
const NOTE_LABEL = 'Resolution note (optional)';
const REJECTION_REASON = 'The road is private.';

test("the detail shows the evidence and the owner's name", async () => {
  await writeComplaint(server, {
    addressNote: 'Behind the bakery',
    attachments: [buildStoredPhoto('photo-1')],
  });

  await openComplaint(await launchApp('officer-roads'));

  expect(screen.getByText(OWNER_NAME)).toBeOnTheScreen();
  expect(screen.getByText('Behind the bakery')).toBeOnTheScreen();
  expect(await findControl('Photo 1')).toBeOnTheScreen();
});

test('resolving a new complaint with a note takes 3 taps from the queue', async () => {
  await writeComplaint(server);
  await launchApp('officer-roads');
  tapCounter.count = 0;

  await pressControls('Complaint 1', 'Mark resolved');
  const { autoFocus } = (await findField(NOTE_LABEL)).props;
  await fillFields({ [NOTE_LABEL]: 'The lane was resurfaced.' });
  await pressControls('Confirm');

  await screen.findByText('Proof of fix');
  expect({ tapCount: tapCounter.count, autoFocus }).toEqual({
    tapCount: 3,
    autoFocus: true,
  });
  expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
    status: 'resolved',
    resolutionNote: 'The lane was resurfaced.',
  });
});

test.each([
  ['Mark received', 'submitted', 'received'],
  ['Start work', 'received', 'in_progress'],
])('"%s" takes one tap', async (label, status, expectedStatus) => {
  await writeComplaint(server, { status });
  await openComplaint(await launchApp('officer-roads'));

  await pressControls(label);

  await waitFor(async () =>
    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      status: expectedStatus,
    }),
  );
});

test("the detail quotes only the owner's replies since the last answer", async () => {
  await writeComplaint(server);
  for (const [uid, text] of [
    ['citizen-a', 'Any news?'],
    ['officer-roads', 'On Monday.'],
    ['citizen-a', 'At what time?'],
  ]) {
    await server.callFunction(uid, 'addComplaintReply', {
      requestId: text,
      complaintId: 'complaint-1',
      text,
    });
  }

  await openComplaint(await launchApp('officer-roads'));

  await waitForTextContent('unanswered-reply', /^At what time/);
});

test.each([
  [
    'action bar',
    [],
    {
      submitted: ['Mark received', 'Mark resolved', 'Reply'],
      withdrawn: ['Reply'],
      received: ['Start work', 'Mark resolved', 'Reply'],
      rejected: ['Reply'],
      in_progress: ['Mark resolved', 'Reply'],
      resolved: ['Reply'],
      closed: [],
    },
  ],
  [
    'menu',
    ['More actions'],
    {
      submitted: ['Reject', 'Transfer'],
      rejected: [],
      received: ['Reject', 'Transfer'],
      in_progress: ['Transfer'],
      resolved: [],
    },
  ],
])(
  'the %s offers only the actions that the current status permits',
  async (_, controlNames, expectedLabelsByStatus) => {
    await writeComplaint(server, { isCallAllowed: true });
    await openComplaint(await launchApp('officer-roads'));
    await pressControls(...controlNames);

    for (const [status, expectedLabels] of Object.entries(
      expectedLabelsByStatus,
    )) {
      await server.firestore.doc('complaints/complaint-1').update({ status });

      await waitFor(() =>
        expect({
          status,
          labels: ACTION_LABELS.filter(label =>
            getActiveScope().queryByLabelText(label),
          ),
        }).toEqual({ status, labels: expectedLabels }),
      );
    }
  },
);

describe('when a colleague changes the status first', () => {
  beforeEach(async () => {
    await writeComplaint(server);
    await openComplaint(await launchApp('officer-roads'));
    await pressControls('More actions', 'Reject');
    await fillFields({ 'Reason for rejection': REJECTION_REASON });
    await changeStatusAs(server, 'officer-roads', {
      complaintId: 'complaint-1',
      fromStatus: 'submitted',
      toStatus: 'received',
    });
    await screen.findByLabelText('Start work', { includeHiddenElements: true });
    await pressControls('Confirm');
    await screen.findByText(/^Someone has just changed this complaint/);
  });

  test('the change is refused and the typed text is kept', async () => {
    expect(await findField('Reason for rejection')).toHaveDisplayValue(
      REJECTION_REASON,
    );
    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      status: 'received',
    });
  });

  test('a second confirmation applies a change that is still permitted', async () => {
    await pressControls('Confirm');

    await waitFor(() =>
      expect(screen.getByTestId('timeline')).toHaveTextContent(
        /Rejected.*The road is private/,
      ),
    );
  });
});

test("the owner sees the department as the author of an officer's reply", async () => {
  await writeComplaint(server);
  const officerDevice = await launchApp('officer-roads');
  await pressControls('Complaint 1', 'Reply');
  await fillFields({ 'Write a reply': 'A crew comes on Monday.' });
  await pressControls('Send');
  await screen.findByText('Reply sent');
  stopApp(officerDevice);

  await openComplaint(await launchApp('citizen-a'));

  await waitForTextContent('timeline', /Roads.* · .*A crew comes on Monday/);
  expect(screen.queryByText(/خالد/)).toBeNull();
});

describe('a transferred complaint', () => {
  beforeEach(async () => {
    await writeComplaint(server, { status: 'received', supportCount: 2 });
    await launchApp('officer-roads');
    await pressControls(
      'Complaint 1',
      'More actions',
      'Transfer',
      'Water and Wastewater',
      'Water leak',
    );
    await fillFields({ Reason: 'A burst pipe caused it.' });
    await pressControls('Confirm');
  });

  test("leaves the first department's queue", async () => {
    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  test("enters the other department's queue", async () => {
    await screen.findByText('Nothing here');

    await launchApp('officer-water');

    expect(await findControl(/Water leak/)).toHaveTextContent(
      /Complaint 1.*Received/,
    );
    expect(screen.getByLabelText('2 supporters')).toBeOnTheScreen();
  });
});

test('the proof of fix appears on the public detail', async () => {
  await writeComplaint(server, {
    status: 'in_progress',
    attachments: [buildStoredPhoto('photo-1')],
  });
  await launchApp('officer-roads');
  await pressControls('Complaint 1', 'Mark resolved');
  await screen.findByText(
    /everyone will see the resolution note and the photo/,
  );
  await fillFields({
    [NOTE_LABEL]: 'The lane was resurfaced.',
  });
  await pressControls('Gallery');
  await screen.findByText('Uploaded');
  await pressControls('Confirm');
  await screen.findByText('Proof of fix');

  await openPublicComplaint(await launchApp());

  expect(await screen.findByText('The lane was resurfaced.')).toBeOnTheScreen();
  expect(await findControl('Before')).toBeOnTheScreen();
  expect(await findControl('After')).toBeOnTheScreen();
  expect(screen.queryByText(/Salim/)).toBeNull();
});
