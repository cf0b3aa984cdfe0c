import { writeComplaints } from '../../fixtures/complaintDocuments';
import {
  linkComplaints,
  listNumbers,
  readComplaints,
  runGroupTriggers,
  writeGroup,
} from '../../fixtures/duplicates';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

const LINKED = { primaryComplaintId: 'complaint-1' };

describe('linkDuplicateComplaints', () => {
  test('links each complaint once and counts it on the primary', async () => {
    await writeComplaints(server, [{}, {}, {}]);

    await linkComplaints(server, 1, [2, 3, 3]);

    expect(await readComplaints(server)).toMatchObject([
      { primaryComplaintId: null, duplicateCount: 2 },
      LINKED,
      LINKED,
    ]);
  });

  test('does not count a complaint that is already in the group', async () => {
    await writeComplaints(server, [{ duplicateCount: 1 }, LINKED, {}]);

    await linkComplaints(server, 1, [2, 3]);

    expect((await readComplaints(server))[0].duplicateCount).toBe(2);
  });

  test('moves urgency, escalation and the assignee to the primary', async () => {
    await writeComplaints(server, [
      {},
      { isUrgent: true },
      { escalatedAt: new Date(), assigneeId: 'supervisor-roads' },
    ]);

    await linkComplaints(server, 1, [2, 3]);

    expect(await readComplaints(server)).toMatchObject([
      {
        isUrgent: true,
        escalatedAt: expect.anything(),
        assigneeId: 'supervisor-roads',
      },
      { assigneeId: null },
      { assigneeId: null },
    ]);
  });

  test("records the link in the staff history, and not in the owner's timeline", async () => {
    await writeComplaints(server, [{}, {}]);

    await linkComplaints(server, 1, [2]);

    expect(
      await server.readCollection('complaints/complaint-2/staffEvents'),
    ).toMatchObject([{ kind: 'linked', authorId: 'officer-roads' }]);
    expect(
      await server.readCollection('complaints/complaint-2/events'),
    ).toEqual([]);
  });

  test("advances a new duplicate to the primary's status", async () => {
    await writeComplaints(server, [{ status: 'in_progress' }, {}]);

    await linkComplaints(server, 1, [2]);
    await runGroupTriggers(server);

    expect((await readComplaints(server))[1].status).toBe('in_progress');
  });

  test('moves the duplicates of a linked primary to the new primary', async () => {
    await writeComplaints(server, [{ duplicateCount: 1 }, LINKED, {}]);

    await linkComplaints(server, 3, [1]);

    expect(await readComplaints(server)).toMatchObject([
      { primaryComplaintId: 'complaint-3', duplicateCount: 0 },
      { primaryComplaintId: 'complaint-3' },
      { primaryComplaintId: null, duplicateCount: 2 },
    ]);
  });

  test('links 100 complaints that have 100 duplicates', async () => {
    await writeComplaints(server, [
      { duplicateCount: 100 },
      ...Array(100).fill({}),
      ...Array(100).fill(LINKED),
    ]);

    await linkComplaints(server, 101, listNumbers(1, 100));

    expect((await readComplaints(server))[100].duplicateCount).toBe(200);
  });

  test.each([
    ['a duplicate as the primary', 2, [3], 'complaint-already-linked'],
    ['a cycle', 2, [1], 'complaint-already-linked'],
    ["another group's duplicate", 3, [2], 'complaint-already-linked'],
    ['a link to itself', 3, [3], 'invalid-input'],
    ['101 complaints', 3, listNumbers(10, 110), 'invalid-input'],
    ['a resolved duplicate', 1, [3, 4], 'complaint-not-open'],
    ['a resolved primary', 4, [3], 'complaint-not-open'],
    ["another department's complaint", 1, [5], 'permission-denied'],
    ["another department's primary", 5, [3], 'permission-denied'],
    ["the officer's own complaint", 1, [6], 'permission-denied'],
    ['a group of more than 100 as a duplicate', 1, [7], 'groups-too-large'],
    ['an unknown complaint', 1, [9], 'not-found'],
  ])('refuses %s', async (_, primaryNumber, duplicateNumbers, reason) => {
    await writeComplaints(server, [
      { duplicateCount: 1 },
      LINKED,
      {},
      { status: 'resolved' },
      { departmentId: 'water' },
      { userId: 'officer-roads' },
      { duplicateCount: 101 },
    ]);

    const result = linkComplaints(server, primaryNumber, duplicateNumbers);

    await expect(result).rejects.toMatchObject(buildRefusal(reason));
  });

  test('refuses to merge a group that has a pending update', async () => {
    await writeComplaints(server, [
      { duplicateCount: 1, groupUpdateCount: 1 },
      LINKED,
      {},
    ]);

    const result = linkComplaints(server, 3, [1]);

    await expect(result).rejects.toMatchObject(
      buildRefusal('group-update-pending'),
    );
  });

  test('refuses one of two concurrent links in opposite directions', async () => {
    await writeComplaints(server, [{}, {}]);

    const outcomes = await countOutcomes([
      linkComplaints(server, 1, [2]),
      linkComplaints(server, 2, [1], 'supervisor-roads'),
    ]);

    expect(outcomes).toEqual({ fulfilled: 1, 'complaint-already-linked': 1 });
  });
});

test('assignComplaint refuses a duplicate', async () => {
  await writeGroup(server);

  const result = server.callFunction('officer-roads', 'assignComplaint', {
    complaintId: 'complaint-2',
    assigneeId: 'officer-roads',
  });

  await expect(result).rejects.toMatchObject(
    buildRefusal('complaint-already-linked'),
  );
});

describe('unlinkDuplicateComplaint', () => {
  const request = { complaintId: 'complaint-2' };

  beforeEach(() => writeGroup(server));

  test('returns one complaint to the queue', async () => {
    await server.callFunction(
      'officer-roads',
      'unlinkDuplicateComplaint',
      request,
    );

    expect(await readComplaints(server)).toMatchObject([
      { duplicateCount: 1 },
      { primaryComplaintId: null },
      LINKED,
    ]);
  });

  test('refuses an officer of another department', async () => {
    const result = server.callFunction(
      'officer-water',
      'unlinkDuplicateComplaint',
      request,
    );

    await expect(result).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });
});
