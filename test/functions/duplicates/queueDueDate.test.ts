import { addDaysToLocalDate } from '../../../domain/localDate';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { runComplaintTasks } from '../../fixtures/complaintTasks';
import {
  linkComplaints,
  readComplaints,
  runGroupTriggers,
} from '../../fixtures/duplicates';
import { OVERDUE_FIELDS } from '../../fixtures/following';
import { runStatisticsJob } from '../../fixtures/statistics';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const REVISED_LOCAL_DATE = addDaysToLocalDate(
  new Date().toISOString().slice(0, 10),
  20,
);

async function runTriggers() {
  await runGroupTriggers(server);
  await runComplaintTasks(server.createContext());
}

/** Links the overdue `complaint-2` to `complaint-1`. `complaint-3` is in no group. */
async function linkOverdueComplaint() {
  await writeComplaints(server, [{}, OVERDUE_FIELDS, {}]);
  await linkComplaints(server, 1, [2]);
  await runTriggers();
}

function reviseDueDate(complaintId) {
  return server.callFunction('officer-roads', 'reviseComplaintDueDate', {
    complaintId,
    revisedDueLocalDate: REVISED_LOCAL_DATE,
    text: 'The asphalt arrives next month.',
  });
}

test("a primary is queued by its overdue duplicate's date and keeps its own", async () => {
  await linkOverdueComplaint();

  const [primary] = await readComplaints(server);
  expect(primary.queueDueDate.dueLocalDate).toBe(OVERDUE_FIELDS.dueLocalDate);
  expect(primary.dueAt.toMillis()).toBeGreaterThan(Date.now());
});

test('the statistics count a group with an overdue duplicate as overdue', async () => {
  await linkOverdueComplaint();

  await runStatisticsJob(server, new Date());

  const { total } = await server.readDocument('publicStatistics/roads_0');
  expect(total.counts).toMatchObject({ open: 2, overdue: 1 });
});

test("unlinking the overdue duplicate restores the primary's date", async () => {
  await linkOverdueComplaint();

  await server.callFunction('officer-roads', 'unlinkDuplicateComplaint', {
    complaintId: 'complaint-2',
  });
  await runTriggers();

  const [primary] = await readComplaints(server);
  expect(primary.queueDueDate.dueAt).toEqual(primary.dueAt);
});

test('merging a group moves its date to the new primary', async () => {
  await linkOverdueComplaint();

  await linkComplaints(server, 3, [1]);
  await runTriggers();

  const [formerPrimary, , primary] = await readComplaints(server);
  expect(primary.queueDueDate.dueLocalDate).toBe(OVERDUE_FIELDS.dueLocalDate);
  expect(formerPrimary.queueDueDate.dueAt).toEqual(formerPrimary.dueAt);
});

test("a revision of the primary's date moves the group's", async () => {
  await linkOverdueComplaint();

  await reviseDueDate('complaint-1');
  await runTriggers();

  const [primary] = await readComplaints(server);
  expect(primary.queueDueDate.dueLocalDate).toBe(REVISED_LOCAL_DATE);
});

test('a revision outside a group sets queueDueDate without a task', async () => {
  await writeComplaints(server, [OVERDUE_FIELDS]);

  await reviseDueDate('complaint-1');

  const [complaint] = await readComplaints(server);
  expect(complaint.queueDueDate.dueLocalDate).toBe(REVISED_LOCAL_DATE);
  expect(await server.readCollection('complaintTasks')).toEqual([]);
});
