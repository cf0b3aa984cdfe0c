import { fireEvent, screen, within } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { seedComplaint } from '../../fixtures/complaints';
import {
  reportListLayout,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import { runComplaintTasks } from '../../fixtures/complaintTasks';
import { linkComplaints } from '../../fixtures/duplicates';
import { findControl, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const YESTERDAY = subDays(new Date(), 1);

function applyFilters(...names) {
  return pressControls(/^Filter and sort/, ...names, /^Show complaints/);
}

async function waitForViews(...labels) {
  for (const label of labels) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
}

describe('with 300 open complaints', () => {
  const SEQUENCE_NUMBERS = Array.from({ length: 300 }, (_, index) => index + 1);
  const SUPPORT_COUNT_BY_NUMBER = { 40: 3, 120: 3, 250: 9 };
  const PRIORITY_ORDER = [...new Set([250, 40, 120, ...SEQUENCE_NUMBERS])];

  beforeEach(async () => {
    await writeComplaints(
      server,
      SEQUENCE_NUMBERS.map(sequenceNumber => ({
        isPublic: false,
        supportCount: SUPPORT_COUNT_BY_NUMBER[sequenceNumber] ?? 0,
      })),
    );
    await launchApp('officer-roads');
    await screen.findByText('Complaint 250');
  });

  test('the pages are ordered by support count, then oldest', async () => {
    reportListLayout();
    await waitForComplaints(PRIORITY_ORDER.slice(0, 20));

    for (const rowCount of [40, 60]) {
      fireEvent.press(screen.getByLabelText('Show more'));
      await waitForComplaints(PRIORITY_ORDER.slice(0, rowCount));
    }
  });

  test('the counts include a complaint that arrives beyond the loaded pages', async () => {
    await waitForViews('Open (300)');

    await seedComplaint(server);

    await waitForViews('Open (301)', 'Unassigned (301)');
  });

  test('the map shows the first 250 and reports the truncation', async () => {
    await pressControls('Map');

    expect(await screen.findByText(/shows the first 250/)).toBeOnTheScreen();
    expect(await findControl('250 complaints')).toBeOnTheScreen();
  });
});

describe('with a complaint for each view', () => {
  beforeEach(async () => {
    await seedDistricts(server);
    await writeComplaints(server, [
      { districtId: 'seeb', supportCount: 4, duplicateCount: 1 },
      { districtId: 'seeb', assigneeId: 'officer-roads', status: 'received' },
      { assigneeId: 'supervisor-roads', isUrgent: true, dueAt: YESTERDAY },
      {
        status: 'in_progress',
        categoryId: 'roads-sign',
        dueAt: subDays(YESTERDAY, 1),
        escalatedAt: YESTERDAY,
        hasUnansweredReply: true,
      },
      { status: 'rejected', hasUnansweredReply: true },
      {
        status: 'resolved',
        assigneeId: 'officer-roads',
        isUrgent: true,
        dueAt: YESTERDAY,
        hasUnansweredReply: true,
      },
      {
        primaryComplaintId: 'complaint-1',
        isUrgent: true,
        dueAt: YESTERDAY,
        hasUnansweredReply: true,
      },
      { departmentId: 'water', categoryId: 'water-leak' },
    ]);
  });

  test('each view shows its count', async () => {
    await launchApp('officer-roads');

    await waitForViews(
      'Open (4)',
      'Mine (1)',
      'Unassigned (2)',
      'Urgent (1)',
      'Overdue (2)',
      'Awaiting an answer (4)',
    );
  });

  test.each([
    ['Open (4)', [1, 2, 3, 4]],
    ['Mine (1)', [2]],
    ['Unassigned (2)', [1, 4]],
    ['Urgent (1)', [3]],
    ['Overdue (2)', [4, 3]],
    ['Awaiting an answer (4)', [4, 5, 6, 7]],
  ])('the view %s lists complaints %j', async (label, expectedNumbers) => {
    await launchApp('officer-roads');

    await pressControls(label);

    await waitForComplaints(expectedNumbers);
  });

  test('each row has only its own marks', async () => {
    await launchApp('officer-roads');
    await screen.findByLabelText('Assigned to ناصر الهنائي');

    const labels = [1, 2, 3, 4].map(number =>
      within(screen.getByRole('button', { name: `Complaint ${number}` }))
        .getAllByLabelText(/./)
        .map(mark => mark.props['aria-label']),
    );

    expect(labels).toEqual([
      ['1 linked complaint', '4 supporters'],
      ['Assigned to خالد الرواحي'],
      ['Urgent', 'Assigned to ناصر الهنائي'],
      ['Escalated', 'Reply awaiting an answer'],
    ]);
  });

  test('a row shows its district, and its due date or that it is overdue', async () => {
    await launchApp('officer-roads');
    await screen.findAllByText('Seeb');

    expect(await findControl('Complaint 1')).toHaveTextContent(/SeebDue \d/);
    expect(await findControl('Complaint 3')).toHaveTextContent(/Overdue/);
  });

  test.each([
    [['Newest first'], [4, 3, 2, 1]],
    [['Earliest due first'], [4, 3, 1, 2]],
    [['In progress', 'Category', 'Signs and markings'], [4]],
    [['Assignee', 'ناصر الهنائي'], [3]],
    [['Resolved'], [6]],
  ])('the choices %j list complaints %j', async (names, expectedNumbers) => {
    await launchApp('officer-roads');

    await applyFilters(...names);

    await waitForComplaints(expectedNumbers);
  });

  test('the district filter applies to the list and to every count', async () => {
    await launchApp('officer-roads');

    await applyFilters('Wilayat', 'Seeb');

    await waitForComplaints([1, 2]);
    await waitForViews('Open (2)', 'Unassigned (1)', 'Overdue (0)');
  });

  test('a view other than Open offers no sort', async () => {
    await launchApp('officer-roads');

    await pressControls('Mine (1)', 'Filter and sort');

    expect(await findControl('Category')).toBeOnTheScreen();
    expect(screen.queryByText('Newest first')).toBeNull();
  });

  test('the empty state clears the filters', async () => {
    await launchApp('officer-roads');
    await applyFilters('Withdrawn');

    await pressControls('Clear filters');

    await waitForComplaints([1, 2, 3, 4]);
  });

  test('the counts refresh when the screen regains focus', async () => {
    await launchApp('officer-roads');
    await pressControls('Mine (1)', 'More');
    await server.firestore
      .doc('complaints/complaint-5')
      .update({ hasUnansweredReply: false });

    await pressControls('Complaints');

    await waitForViews('Awaiting an answer (3)');
  });

  test("a marker on the view's map opens its complaint", async () => {
    await launchApp('officer-roads');
    await pressControls('Urgent (1)', 'Map', 'Complaint 3');
    await findControl('Close');

    await pressControls('Complaint 3');

    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  });

  test('an admin lists every department and cannot select', async () => {
    await launchApp('admin');

    await pressControls('Complaints');

    await waitForComplaints([1, 2, 3, 4, 8]);
    expect(screen.queryByLabelText(/^(Select|Mine)/)).toBeNull();
  });

  test('an admin filters by department', async () => {
    await launchApp('admin');
    await pressControls('Complaints');

    await applyFilters('Department', /^Water/);

    await waitForComplaints([8]);
  });
});

test("an admin's list of every department names the assignee", async () => {
  await writeComplaint(server);
  await server.callFunction('officer-roads', 'assignComplaint', {
    complaintId: 'complaint-1',
    assigneeId: 'supervisor-roads',
  });
  await launchApp('admin');

  await pressControls('Complaints');

  expect(
    await screen.findByLabelText(/^Assigned to .?ناصر الهنائي/),
  ).toHaveTextContent('ن ه');
});

test('the link above the open complaints shows the urgent ones', async () => {
  await writeComplaints(server, [{}, { isUrgent: true }]);
  await launchApp('officer-roads');

  await pressControls('1 urgent');

  await waitForComplaints([2]);
});

test('the Overdue view adds a complaint that becomes overdue while it is open', async () => {
  await launchApp('officer-roads');
  await pressControls('Overdue (0)');
  await screen.findByText('No open complaint is past its due date.');

  await writeComplaint(server, { dueAt: new Date() });

  await waitForComplaints([1]);
});

async function openQueueWithOverdueDuplicate() {
  await writeComplaints(server, [{ dueAt: YESTERDAY }, {}, {}]);
  await linkComplaints(server, 2, [1]);
  await runComplaintTasks(server.createContext());
  await launchApp('officer-roads');
}

test('the Overdue view lists the primary of an overdue duplicate', async () => {
  await openQueueWithOverdueDuplicate();

  await pressControls('Overdue (1)');

  await waitForComplaints([2]);
});

test("a primary's details explain its duplicate's earlier due date", async () => {
  await openQueueWithOverdueDuplicate();

  await pressControls(/^Complaint 2/);

  expect(
    await screen.findByText(/^The due date is a linked complaint/),
  ).toBeOnTheScreen();
});
