import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { assignAs, readAssigneeId } from '../../fixtures/assignments';
import {
  changeStatusAs,
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

const OFFICER = 'officer-roads';
const COLLEAGUE = 'supervisor-roads';

describe('a submitted complaint', () => {
  let complaintId;

  beforeEach(async () => {
    ({ complaintId } = await seedComplaint(server, { isPublic: true }));
  });

  test.each([
    [OFFICER, []],
    [COLLEAGUE, [COLLEAGUE]],
  ])('assigned to %s notifies %j', async (assigneeId, expected) => {
    await assignAs(server, OFFICER, complaintId, assigneeId);

    expect(await readAssigneeId(server, complaintId)).toBe(assigneeId);
    expect(
      await listRecipientIds(server, 'complaint_assigned_to_officer'),
    ).toEqual(expected);
  });

  test('is unassigned by assigneeId=null', async () => {
    await assignAs(server, OFFICER, complaintId, COLLEAGUE);

    await assignAs(server, OFFICER, complaintId, null);

    expect(await readAssigneeId(server, complaintId)).toBeNull();
  });

  test.each(['officer-water', 'admin', 'citizen-b', 'absent'])(
    'refuses assigneeId=%s',
    async assigneeId => {
      const result = assignAs(server, OFFICER, complaintId, assigneeId);

      await expect(result).rejects.toMatchObject(
        buildRefusal('invalid-assignee'),
      );
    },
  );

  test.each([
    ['a suspended colleague', COLLEAGUE, { suspended: true }],
    [
      'a colleague who owns it',
      'citizen-a',
      { role: 'officer', departmentId: 'roads' },
    ],
  ])('refuses %s', async (_, assigneeId, fields) => {
    await server.firestore.doc(`users/${assigneeId}`).update(fields);

    const result = assignAs(server, OFFICER, complaintId, assigneeId);

    await expect(result).rejects.toMatchObject(
      buildRefusal('invalid-assignee'),
    );
  });

  test('refuses a caller of another department', async () => {
    const result = assignAs(server, 'officer-water', complaintId, OFFICER);

    await expect(result).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });

  test('is taken by one of two concurrent officers', async () => {
    const calls = [OFFICER, COLLEAGUE].map(uid =>
      assignAs(server, uid, complaintId, uid, { requiresUnassigned: true }),
    );

    expect(await countOutcomes(calls)).toEqual({
      fulfilled: 1,
      'already-assigned': 1,
    });
  });

  test('is unassigned by a transfer', async () => {
    await assignAs(server, OFFICER, complaintId, COLLEAGUE);

    await server.callFunction(OFFICER, 'transferComplaint', {
      complaintId,
      departmentId: 'water',
      categoryId: 'water-leak',
      text: 'A pipe caused it.',
    });

    expect(await readAssigneeId(server, complaintId)).toBeNull();
  });

  test('has no staff name in a document that its owner reads', async () => {
    await assignAs(server, OFFICER, complaintId, COLLEAGUE);
    await changeStatusAs(server, COLLEAGUE, {
      complaintId,
      fromStatus: 'submitted',
      toStatus: 'received',
    });

    const documents = await Promise.all(
      [
        'complaints',
        'publicComplaints',
        'notifications',
        `complaints/${complaintId}/events`,
      ].map(path => server.readCollection(path)),
    );

    const names = [OFFICER, COLLEAGUE].map(uid => getTestUser(uid).displayName);
    expect(
      names.filter(name => JSON.stringify(documents).includes(name)),
    ).toEqual([]);
  });
});

describe.each([
  ['changeComplaintStatus', 'received', 'in_progress'],
  ['advanceComplaintStatus', 'submitted', 'resolved'],
])('%s from %s to %s', (name, fromStatus, toStatus) => {
  test.each([
    [null, OFFICER],
    [COLLEAGUE, COLLEAGUE],
  ])('changes assigneeId=%s to %s', async (assigneeId, expected) => {
    const { complaintId } = await seedComplaintWithStatus(server, fromStatus);
    await assignAs(server, OFFICER, complaintId, assigneeId);

    await server.callFunction(OFFICER, name, {
      complaintId,
      fromStatus,
      toStatus,
    });

    expect(await readAssigneeId(server, complaintId)).toBe(expected);
  });
});

test('receiving sets no assignee', async () => {
  const { complaintId } = await seedComplaintWithStatus(server, 'received');

  expect(await readAssigneeId(server, complaintId)).toBeNull();
});

test('a rejected complaint cannot be assigned', async () => {
  const { complaintId } = await seedComplaintWithStatus(server, 'rejected');

  const result = assignAs(server, OFFICER, complaintId, OFFICER);

  await expect(result).rejects.toMatchObject(
    buildRefusal('complaint-not-open'),
  );
});
