import { screen } from '@testing-library/react-native';
import { seedOfficeClosure } from '../fixtures/appointments';
import {
  changeStatusAs,
  seedComplaintWithStatus,
} from '../fixtures/complaints';
import { pressControls } from '../fixtures/interactions';
import { getMarchInstant, runStatisticsJob } from '../fixtures/statistics';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

/** The target is five working days, so a complaint of 1 March is due on 8 March. */
async function submitComplaint(status, day = 1, owner = 'citizen-a') {
  const { complaintId } = await seedComplaintWithStatus(server, status, {
    owner,
    now: getMarchInstant(day),
  });
  return complaintId;
}

function resolveComplaint(complaintId, day) {
  return changeStatusAs(
    server,
    'officer-roads',
    { complaintId, fromStatus: 'in_progress', toStatus: 'resolved' },
    getMarchInstant(day),
  );
}

async function seedWorkedMonth() {
  await seedOfficeClosure(server, {
    startDate: '2027-03-14',
    endDate: '2027-03-18',
  });
  // On time after 2 days, and late after 10.
  await resolveComplaint(await submitComplaint('in_progress'), 3);
  await resolveComplaint(await submitComplaint('in_progress'), 11);
  // On time after 12 days, because the holiday moves its date from 18 to 25 March.
  await resolveComplaint(await submitComplaint('in_progress', 11), 23);
  for (const status of ['submitted', 'submitted', 'rejected', 'withdrawn']) {
    await submitComplaint(status);
  }

  // Resolved on time, reopened, and resolved late after 20 days.
  const reopenedId = await submitComplaint('in_progress');
  await resolveComplaint(reopenedId, 3);
  await changeStatusAs(
    server,
    'citizen-a',
    {
      complaintId: reopenedId,
      fromStatus: 'resolved',
      toStatus: 'in_progress',
      text: 'The pothole is still there.',
    },
    getMarchInstant(4),
  );
  await resolveComplaint(reopenedId, 21);

  // A group of three, on time after 4 days.
  const primaryComplaintId = await submitComplaint('in_progress');
  await server.callFunction('officer-roads', 'linkDuplicateComplaints', {
    primaryComplaintId,
    complaintIds: [
      await submitComplaint('submitted', 2, 'citizen-b'),
      await submitComplaint('submitted', 2, 'citizen-b'),
    ],
  });
  await resolveComplaint(primaryComplaintId, 5);
}

test('a month with ignored, late, reopened, rejected and linked complaints and a holiday gives the expected figures', async () => {
  await seedWorkedMonth();
  await runStatisticsJob(server);
  await launchApp();

  await pressControls('More', 'Department statistics');

  await screen.findByText('March 2027 so far');
  await screen.findByText('Comparison');
  const descriptions = screen
    .getAllByRole('figure')
    .map(({ props }) => props['aria-label'].replace(/\p{Cf}/gu, ''));
  expect(descriptions).toEqual(
    expect.arrayContaining([
      'Received: 8 (+8)',
      'Resolved: 5 (+5)',
      'On time: 43% of 7 due',
      'Rejected: 13% of 8 received',
      'Reopened: 20% of 5 first resolved',
      'Days to resolve: 9.6 mean of 5 resolved',
      'Rating out of 5: Too few cases',
      'Open: 2',
      'Overdue: 2',
      'March 2027: 43% of 7 due',
      'Roads: 2',
    ]),
  );
});
