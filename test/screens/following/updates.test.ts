import { screen, waitFor } from '@testing-library/react-native';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import {
  findInCard,
  openComplaint,
  reportListLayout,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import { OVERDUE_FIELDS } from '../../fixtures/following';
import { pressControls, waitForTextContent } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

function addReplyAs(uid, text, complaintId = 'complaint-1') {
  return server.callFunction(uid, 'addComplaintReply', {
    requestId: text.replaceAll(' ', '-'),
    complaintId,
    text,
  });
}

describe('the detail', () => {
  beforeEach(() => writeComplaint(server));

  test('names the steps that the complaint has reached', async () => {
    await changeStatusAs(server, 'officer-roads', {
      complaintId: 'complaint-1',
      fromStatus: 'submitted',
      toStatus: 'received',
    });

    await openComplaint(await launchApp('citizen-a'));

    expect(
      screen.getByLabelText(/^Progress: Submitted \d+ \w+\. Received \d+ \w+$/),
    ).toBeOnTheScreen();
  });

  test("leads with the department's latest reply, even behind a page of the owner's", async () => {
    await addReplyAs('officer-roads', 'First answer');
    await addReplyAs('officer-roads', 'Second answer');
    for (let index = 0; index < 20; index += 1) {
      await addReplyAs('citizen-a', `Question ${index}`);
    }

    await openComplaint(await launchApp('citizen-a'));

    await waitForTextContent('latest-department-message', /Second answer/);
  });

  test('leads with the reason for a rejection', async () => {
    await openComplaint(await launchApp('citizen-a'));

    await changeStatusAs(server, 'officer-roads', {
      complaintId: 'complaint-1',
      fromStatus: 'submitted',
      toStatus: 'rejected',
      text: 'The road is private.',
    });

    await waitForTextContent(
      'latest-department-message',
      /Rejected.*The road is private/,
    );
  });

  test('replaces an earlier reply with the resolution', async () => {
    await addReplyAs('officer-roads', 'A crew comes on Monday');
    await openComplaint(await launchApp('citizen-a'));
    await screen.findByTestId('latest-department-message');

    await server.callFunction('officer-roads', 'advanceComplaintStatus', {
      complaintId: 'complaint-1',
      fromStatus: 'submitted',
      toStatus: 'resolved',
      resolutionNote: 'It is filled.',
    });

    expect(await screen.findByText('It is filled.')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByTestId('latest-department-message')).toBeNull(),
    );
  });
});

describe('My complaints', () => {
  async function openOwnComplaints() {
    await launchApp('citizen-a');
    await pressControls('Complaints');
  }

  test('marks only an open complaint past its date as overdue', async () => {
    await writeComplaints(server, [
      OVERDUE_FIELDS,
      { ...OVERDUE_FIELDS, status: 'resolved' },
      {},
    ]);

    await openOwnComplaints();

    await waitForComplaints([3, 2, 1]);
    expect(screen.getAllByText('Overdue')).toHaveLength(1);
    expect(await findInCard('Complaint 1', 'Overdue')).toBeOnTheScreen();
  });

  test("names a complaint's district", async () => {
    await seedDistricts(server);
    await writeComplaint(server, { districtId: 'muttrah' });

    await openOwnComplaints();

    expect(await findInCard('Complaint 1', 'Muttrah')).toBeOnTheScreen();
  });

  test('removes the unread mark of a complaint that was opened', async () => {
    await writeComplaint(server);
    await addReplyAs('officer-roads', 'An answer');
    await openOwnComplaints();
    await findInCard('Complaint 1', 'New update');
    await pressControls('Complaint 1');
    await waitFor(async () =>
      expect(await server.readCollection('notifications')).toMatchObject([
        { read: true },
      ]),
    );

    await pressControls('Go back');

    await waitForComplaints([1]);
    expect(screen.queryByText('New update')).toBeNull();
  });

  test("marks every unread complaint beyond the listener's limit", async () => {
    await writeComplaints(server, Array(13).fill({}));
    for (let number = 1; number <= 12; number += 1) {
      await addReplyAs('officer-roads', 'An answer', `complaint-${number}`);
    }

    await openOwnComplaints();
    await screen.findByText('Complaint 12');
    reportListLayout();

    await waitFor(() =>
      expect(screen.getAllByText('New update')).toHaveLength(12),
    );
  });
});

test('a resident turns the outcome SMS off', async () => {
  await launchApp('citizen-a');

  await pressControls('More', 'SMS if I miss a resolution or rejection');

  await waitFor(async () =>
    expect(await server.readDocument('users/citizen-a')).toMatchObject({
      notificationPreferences: { outcomeSms: false, complaints: true },
    }),
  );
});
