import { addHours } from 'date-fns';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import {
  linkComplaints,
  readComplaints,
  runGroupTriggers,
  writeGroup,
} from '../../fixtures/duplicates';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const FLOOD = { categoryId: 'roads-flooding' };
const ASSIGNED_AND_URGENT = { isUrgent: true, assigneeId: 'supervisor-roads' };

async function readStaffEvents(complaintId) {
  const events = await server.readCollection(
    `complaints/${complaintId}/staffEvents`,
  );
  return events.sort((first, second) => first.kind.localeCompare(second.kind));
}

describe('linking an urgent, assigned complaint to a non-urgent primary', () => {
  const now = new Date();

  beforeEach(async () => {
    server.dependencies.getCurrentTime = () => now;
    await writeComplaints(server, [
      FLOOD,
      { ...FLOOD, ...ASSIGNED_AND_URGENT },
    ]);
    await linkComplaints(server, 1, [2]);
  });

  test("records both changes in the primary's staff history", async () => {
    expect(await readStaffEvents('complaint-1')).toMatchObject([
      { kind: 'assigned', assigneeId: 'supervisor-roads' },
      { kind: 'urgency_set', authorId: 'officer-roads' },
    ]);
  });

  test('records that the duplicate lost its assignee', async () => {
    expect(await readStaffEvents('complaint-2')).toMatchObject([
      { kind: 'linked' },
      { kind: 'unassigned', assigneeId: 'supervisor-roads' },
    ]);
  });

  test("gives the primary the category's target in hours", async () => {
    const [primary] = await readComplaints(server);

    expect(primary.dueAt.toDate()).toEqual(addHours(now, 6));
  });

  test('notifies the assignee', async () => {
    expect(
      await listRecipientIds(server, 'complaint_assigned_to_officer'),
    ).toEqual(['supervisor-roads']);
  });
});

test('the successor of a withdrawn primary inherits its urgency and assignee, with events', async () => {
  await writeGroup(server, [{}, {}], ASSIGNED_AND_URGENT);
  await changeStatusAs(server, 'citizen-a', {
    complaintId: 'complaint-1',
    fromStatus: 'submitted',
    toStatus: 'withdrawn',
  });

  await runGroupTriggers(server);

  expect(await readStaffEvents('complaint-2')).toMatchObject([
    { kind: 'assigned', assigneeId: 'supervisor-roads', isAutomatic: true },
    { kind: 'urgency_set', isAutomatic: true },
  ]);
});
