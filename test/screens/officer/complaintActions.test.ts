import { screen, waitFor } from '@testing-library/react-native';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import {
  buildStoredPhoto,
  OWNER_NAME,
  writeComplaint,
} from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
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

test('the detail offers only the actions that its current status permits', async () => {
  const expectedLabelsByStatus: Record<ComplaintStatus, string[]> = {
    submitted: ['Mark received', 'Reject', 'Reply', 'Transfer'],
    withdrawn: ['Reply'],
    received: ['Start work', 'Reject', 'Reply', 'Transfer'],
    rejected: ['Reply'],
    in_progress: ['Mark resolved', 'Reply', 'Transfer'],
    resolved: ['Reply'],
    closed: [],
  };
  await writeComplaint(server);
  await openComplaint(await launchApp('officer-roads'));

  for (const [status, expectedLabels] of Object.entries(
    expectedLabelsByStatus,
  )) {
    await server.firestore.doc('complaints/complaint-1').update({ status });

    await waitFor(() =>
      expect({
        status,
        labels: ACTION_LABELS.filter(label => screen.queryByLabelText(label)),
      }).toEqual({ status, labels: expectedLabels }),
    );
  }
});

describe('when a colleague changes the status first', () => {
  beforeEach(async () => {
    await writeComplaint(server);
    await openComplaint(await launchApp('officer-roads'));
    await pressControls('Reject');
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

  expect(await screen.findByTestId('timeline')).toHaveTextContent(
    /Roads.* · .*A crew comes on Monday/,
  );
  expect(screen.queryByText(/خالد/)).toBeNull();
});

test("a transferred complaint moves to the other department's queue", async () => {
  await writeComplaint(server, { status: 'received', supportCount: 2 });
  await launchApp('officer-roads');

  await pressControls(
    'Complaint 1',
    'Transfer',
    'Water and Wastewater',
    'Water leak',
  );
  await fillFields({ Reason: 'A burst pipe caused it.' });
  await pressControls('Confirm');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  await launchApp('officer-water');
  expect(await findControl('Complaint 1')).toHaveTextContent(
    /Water leak.*Received.*2 supporters/,
  );
});

test('the proof of fix appears on the public detail, and the reply does not', async () => {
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
    'Resolution note (optional)': 'The lane was resurfaced.',
    'Reply (optional)': 'Thank you, Salim.',
  });
  await pressControls('Gallery');
  await screen.findByText('Uploaded');
  await pressControls('Confirm');
  await screen.findByText('Proof of fix');

  await launchApp();
  await pressControls('Complaints', 'Complaint 1');

  expect(await screen.findByText('The lane was resurfaced.')).toBeOnTheScreen();
  expect(await findControl('Before')).toBeOnTheScreen();
  expect(await findControl('After')).toBeOnTheScreen();
  expect(screen.queryByText(/Salim/)).toBeNull();
});
