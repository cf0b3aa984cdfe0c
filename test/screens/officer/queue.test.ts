import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import {
  buildRefNo,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { seedComplaint } from '../../fixtures/complaints';
import {
  refreshList,
  reportListLayout,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const SEARCH_LABEL = 'Search by reference number';
const YESTERDAY = subDays(new Date(), 1);

describe('with 300 open complaints', () => {
  const SEQUENCE_NUMBERS = Array.from({ length: 300 }, (_, index) => index + 1);
  const OVERRIDES_BY_NUMBER: Record<number, object> = {
    40: { supportCount: 3, hasUnansweredReply: true },
    120: { supportCount: 3, status: 'received', dueAt: YESTERDAY },
    200: { status: 'in_progress', categoryId: 'roads-sign' },
    210: { status: 'in_progress', dueAt: subDays(YESTERDAY, 1) },
    220: { categoryId: 'roads-sign' },
    250: { supportCount: 9 },
  };
  const PRIORITY_ORDER = [...new Set([250, 40, 120, ...SEQUENCE_NUMBERS])];

  beforeEach(async () => {
    await writeComplaints(server, [
      ...SEQUENCE_NUMBERS.map(sequenceNumber => ({
        isPublic: false,
        ...OVERRIDES_BY_NUMBER[sequenceNumber],
      })),
      { status: 'resolved', supportCount: 50, dueAt: YESTERDAY },
      { departmentId: 'water', categoryId: 'water-leak', supportCount: 50 },
    ]);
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

  test('the counts cover the whole queue', async () => {
    await screen.findByText('300');

    expect(screen.getByRole('button', { name: '300' })).toHaveTextContent(
      /Open$/,
    );
    expect(screen.getByRole('button', { name: '297' })).toHaveTextContent(
      /New$/,
    );
    expect(screen.getByRole('button', { name: '2' })).toHaveTextContent(
      /Overdue$/,
    );
  });

  test('the counts include a complaint that arrives beyond the loaded pages', async () => {
    await screen.findByText('300');

    await seedComplaint(server);

    expect(await screen.findByText('301')).toBeOnTheScreen();
  });

  test('cards mark overdue complaints and unanswered replies', async () => {
    expect(await findControl('Complaint 120')).toHaveTextContent(/Overdue/);
    expect(await findControl('Complaint 40')).toHaveTextContent(
      /Reply awaiting an answer/,
    );
    expect(await findControl('Complaint 250')).not.toHaveTextContent(
      /Overdue|Reply/,
    );
  });

  test('the newest sort starts with the latest complaint', async () => {
    await pressControls('Newest first');

    await waitForComplaints(SEQUENCE_NUMBERS.slice(-10).reverse());
  });

  test('the status and category filters combine', async () => {
    await pressControls('In progress', 'Category', 'Signs and markings');

    await waitForComplaints([200]);
  });

  test('the overdue filter lists open complaints by due date', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Overdue' }));

    await waitForComplaints([210, 120]);
  });

  test('the search finds a reference typed with Arabic digits', async () => {
    await fillFields({ [SEARCH_LABEL]: `c ${new Date().getFullYear()} ٢٧٧` });

    await waitForComplaints([277]);
  });
});

test('the search reads a sequence number that starts like a year as one of this year', async () => {
  await writeComplaints(server, [{}, { refNo: buildRefNo(20451) }]);
  await launchApp('officer-roads');

  await fillFields({ [SEARCH_LABEL]: '20451' });

  await waitForComplaints([2]);
});

test("the search does not find another department's complaint", async () => {
  await writeComplaint(server);
  await launchApp('officer-water');

  await fillFields({ [SEARCH_LABEL]: buildRefNo(1) });

  expect(await screen.findByText(/^There is no complaint/)).toBeOnTheScreen();
});

test('the filters are kept during a search', async () => {
  await writeComplaints(server, [{}, { status: 'rejected' }]);
  await launchApp('officer-roads');
  await pressControls('Rejected');
  await waitForComplaints([2]);
  await fillFields({ [SEARCH_LABEL]: '1' });
  await waitForComplaints([1]);

  await pressControls('Clear search');

  await waitForComplaints([2]);
});

test('a refresh adds a complaint that became overdue while the list was open', async () => {
  await launchApp('officer-roads');
  await pressControls('Overdue');
  await screen.findByText('Nothing here');
  await writeComplaint(server, { dueAt: new Date() });

  await refreshList('Nothing here');

  await waitForComplaints([1]);
});
