import { screen, waitFor, within } from '@testing-library/react-native';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { findInCard, openComplaint } from '../../fixtures/complaintScreens';
import { OVERDUE_FIELDS } from '../../fixtures/following';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
  waitForTextContent,
} from '../../fixtures/interactions';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, stopApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

const ACTION = 'Escalate to a supervisor';
const TEXT_LABEL = 'Message to the supervisor (optional)';
const TEXT = 'Three weeks without an answer.';
const ANSWER = 'A crew comes on Monday.';

test("an overdue complaint goes from the owner's escalation to the supervisor's answer", async () => {
  await writeComplaint(server, OVERDUE_FIELDS);
  const ownerDevice = await launchApp('citizen-a');
  await pressControls('Complaints');
  await findInCard('Complaint 1', 'Overdue');
  await pressControls('Complaint 1', ACTION);
  await fillFields({ [TEXT_LABEL]: TEXT });
  await pressControls('Escalate');
  await screen.findByText(/^You escalated this complaint on/);
  stopApp(ownerDevice);

  const supervisorDevice = await launchApp('supervisor-roads');
  await screen.findByLabelText('Escalated');
  await pressControls(/^Notifications/, /Complaint escalated/);
  await within(await screen.findByTestId('unanswered-reply')).findByText(TEXT);
  await pressControls('Reply');
  await fillFields({ 'Write a reply': ANSWER });
  await pressControls('Send');
  await screen.findByText('Reply sent');
  stopApp(supervisorDevice);

  await launchApp('citizen-a');
  await pressControls('Complaints');
  await findInCard('Complaint 1', 'New update');
  await pressControls('Complaint 1');

  await waitForTextContent('latest-department-message', ANSWER, {
    exact: false,
  });
  await waitForTextContent(
    'timeline',
    /Escalated to a supervisor.*Three weeks.*A crew comes on Monday/,
  );
  expect(screen.queryByText(ACTION)).toBeNull();
});

test('the queue marks the primary of an escalated duplicate', async () => {
  await writeComplaints(server, [
    { duplicateCount: 1 },
    {
      ...OVERDUE_FIELDS,
      userId: 'citizen-b',
      primaryComplaintId: 'complaint-1',
    },
  ]);
  await launchApp('officer-roads');

  await server.callFunction('citizen-b', 'escalateComplaint', {
    complaintId: 'complaint-2',
  });

  const row = await findControl(/Complaint 1/);
  expect(await within(row).findByLabelText('Escalated')).toBeOnTheScreen();
});

test('staff see an escalation without text as unanswered', async () => {
  await writeComplaint(server, OVERDUE_FIELDS);
  await server.callFunction('citizen-a', 'escalateComplaint', {
    complaintId: 'complaint-1',
  });

  await openComplaint(await launchApp('supervisor-roads'));

  await waitForTextContent('unanswered-reply', /Escalated to a supervisor/);
});

test('a complaint that is not overdue offers no escalation', async () => {
  await writeComplaint(server);

  await openComplaint(await launchApp('citizen-a'));

  expect(screen.queryByText(ACTION)).toBeNull();
});

describe('an admin, for a department without an active supervisor,', () => {
  async function openEscalation(suspendedIds) {
    for (const uid of suspendedIds) {
      await server.firestore.doc(`users/${uid}`).update({ suspended: true });
    }
    await writeComplaint(server, OVERDUE_FIELDS);
    await server.callFunction('citizen-a', 'escalateComplaint', {
      complaintId: 'complaint-1',
    });
    await openComplaint(await launchApp('admin'));
  }

  test('assigns the complaint to an officer', async () => {
    await openEscalation(['supervisor-roads']);

    await pressControls('Assign', getTestUser('officer-roads').displayName);

    await screen.findByText('Saved');
    expect(
      await listRecipientIds(server, 'complaint_assigned_to_officer'),
    ).toEqual(['officer-roads']);
  });

  test('is offered to add an officer to a department without one', async () => {
    await openEscalation(['supervisor-roads', 'officer-roads']);

    expect(await findControl('Add an officer')).toBeOnTheScreen();
  });
});

describe('with a typed message', () => {
  beforeEach(async () => {
    await writeComplaint(server, OVERDUE_FIELDS);
    await openComplaint(await launchApp('citizen-a'));
    await pressControls(ACTION);
    await fillFields({ [TEXT_LABEL]: TEXT });
  });

  test('a retry after a lost response notifies the supervisor once', async () => {
    dropNextResponse('escalateComplaint');
    await pressControls('Escalate');
    await screen.findByRole('alert');

    await pressControls('Escalate');

    await waitFor(() => expect(screen.queryByLabelText(TEXT_LABEL)).toBeNull());
    expect(await listRecipientIds(server, 'complaint_escalated')).toEqual([
      'supervisor-roads',
    ]);
  });

  test('a resolution disables the escalation and keeps the message', async () => {
    await server.firestore
      .doc('complaints/complaint-1')
      .update({ status: 'resolved' });

    await screen.findByText(/is not overdue/);
    expect(await findControl('Escalate')).toBeDisabled();
    expect(await findField(TEXT_LABEL)).toHaveDisplayValue(TEXT);
  });
});
