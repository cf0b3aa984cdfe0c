import {
  changeStatus,
  readSettledComplaints,
  readSettledTimeline,
  transferComplaint,
  UPDATE_TEXT,
  writeGroup,
} from '../../fixtures/duplicates';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const OFFICER = 'officer-roads';
const LINKED = { primaryComplaintId: 'complaint-1' };
const SHARED = { isSharedWithGroup: true };

describe('a withdrawal', () => {
  test('of the primary promotes the oldest of 130 duplicates', async () => {
    await writeGroup(server, Array(130).fill({}), { assigneeId: OFFICER });

    await changeStatus(server, 'citizen-a', 1, 'submitted', 'withdrawn');

    expect(await readSettledComplaints(server)).toMatchObject([
      { status: 'withdrawn', duplicateCount: 0 },
      { primaryComplaintId: null, duplicateCount: 129, assigneeId: OFFICER },
      ...Array(129).fill({
        status: 'submitted',
        primaryComplaintId: 'complaint-2',
      }),
    ]);
  });

  test('of a duplicate unlinks only that complaint', async () => {
    await writeGroup(server);

    await changeStatus(server, 'citizen-b', 2, 'submitted', 'withdrawn');

    expect(await readSettledComplaints(server)).toMatchObject([
      { status: 'submitted', duplicateCount: 1 },
      { primaryComplaintId: null },
      { status: 'submitted', ...LINKED },
    ]);
  });
});

describe('rejecting the primary', () => {
  beforeEach(() => writeGroup(server, [{}, { status: 'in_progress' }]));

  test('for all unlinks a duplicate that is in progress', async () => {
    await changeStatus(server, OFFICER, 1, 'submitted', 'rejected', SHARED);

    expect(await readSettledComplaints(server)).toMatchObject([
      { duplicateCount: 1 },
      { status: 'rejected', ...LINKED },
      { status: 'in_progress', primaryComplaintId: null },
    ]);
  });

  test('for all gives each owner the reason', async () => {
    await changeStatus(server, OFFICER, 1, 'submitted', 'rejected', SHARED);

    expect(await readSettledTimeline(server, 2)).toMatchObject([
      { text: UPDATE_TEXT },
    ]);
  });

  test('alone promotes the oldest duplicate', async () => {
    await changeStatus(server, OFFICER, 1, 'submitted', 'rejected');

    expect(await readSettledComplaints(server)).toMatchObject([
      { duplicateCount: 0 },
      { status: 'submitted', primaryComplaintId: null, duplicateCount: 1 },
      { primaryComplaintId: 'complaint-2' },
    ]);
  });
});

describe('a transfer', () => {
  beforeEach(() => writeGroup(server, [{}]));

  test('of the primary moves its duplicates', async () => {
    await transferComplaint(server, 1);

    expect((await readSettledComplaints(server))[1]).toMatchObject({
      departmentId: 'water',
      categoryId: 'water-leak',
      ...LINKED,
    });
  });

  test('of the primary does not share the reason', async () => {
    await transferComplaint(server, 1);

    expect(await readSettledTimeline(server, 2)).toMatchObject([
      { kind: 'transfer', toDepartmentId: 'water', text: null },
    ]);
  });

  test('of a duplicate unlinks it', async () => {
    await transferComplaint(server, 2);

    expect(await readSettledComplaints(server)).toMatchObject([
      { departmentId: 'roads', duplicateCount: 0 },
      { departmentId: 'water', primaryComplaintId: null },
    ]);
  });
});

describe('in a resolved group', () => {
  const RESOLVED = { status: 'resolved', resolvedAt: new Date() };

  beforeEach(() => writeGroup(server, [RESOLVED, RESOLVED], RESOLVED));

  test('reopening a duplicate unlinks it', async () => {
    await changeStatus(server, 'citizen-b', 2, 'resolved', 'in_progress');

    expect(await readSettledComplaints(server)).toMatchObject([
      { status: 'resolved', duplicateCount: 1 },
      { status: 'in_progress', primaryComplaintId: null },
      { status: 'resolved', ...LINKED },
    ]);
  });

  test('reopening the primary leaves the others resolved', async () => {
    await changeStatus(
      server,
      'citizen-a',
      1,
      'resolved',
      'in_progress',
      SHARED,
    );

    expect(await readSettledComplaints(server)).toMatchObject([
      { status: 'in_progress', duplicateCount: 0 },
      { status: 'resolved', duplicateCount: 1 },
      { status: 'resolved', primaryComplaintId: 'complaint-2' },
    ]);
  });

  test('rating and closing the primary changes no duplicate', async () => {
    await changeStatus(server, 'citizen-a', 1, 'resolved', 'closed', {
      rating: 5,
    });

    expect((await readSettledComplaints(server))[1]).toMatchObject({
      status: 'resolved',
      rating: null,
    });
  });
});
