import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { waitForComplaints } from '../../fixtures/complaintScreens';
import { findControl, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const { id: assigneeId, displayName } = getTestUser('officer-roads');

describe('a supervisor', () => {
  beforeEach(async () => {
    const dueAt = subDays(new Date(), 1);
    await writeComplaints(server, [
      { assigneeId },
      { assigneeId, dueAt },
      { assigneeId, dueAt, status: 'resolved' },
      { assigneeId, primaryComplaintId: 'complaint-1' },
      { assigneeId: 'supervisor-roads', dueAt },
      {},
    ]);
    await launchApp('supervisor-roads');
    await pressControls('More actions', 'Team workload');
  });

  test.each([
    [`${displayName}, Open: 2`, [1, 2]],
    [`${displayName}, Overdue: 1`, [2]],
    ['Department, Unassigned: 1', [6]],
  ])('opens the count "%s" as the list %j', async (label, expected) => {
    await pressControls(label);

    await waitForComplaints(expected);
  });

  test('sees new counts on returning from an assignment', async () => {
    await pressControls(
      'Department, Unassigned: 1',
      /Complaint 6/,
      'Assign',
      displayName,
    );
    await findControl('Reassign');

    await pressControls('Go back', 'Go back');

    expect(await findControl(`${displayName}, Open: 3`)).toBeOnTheScreen();
  });
});

test('an officer who is not a supervisor has no workload screen', async () => {
  await launchApp('officer-roads');

  await pressControls('More actions');

  await findControl('Reply templates');
  expect(screen.queryByText('Team workload')).not.toBeOnTheScreen();
});
