import { MAX_BULK_TARGET_COUNT } from '../../../domain/complaints/bulkActions';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const TEXT = 'A crew is on its way.';
const ASSIGNMENT = { name: 'assign', assigneeId: 'supervisor-roads' };

function buildTargets(targetCount) {
  return Array.from({ length: targetCount }, (_, index) => ({
    complaintId: `complaint-${index + 1}`,
    fromStatus: 'submitted',
  }));
}

function applyAction(action, targetCount, overrides = {}) {
  return server.callFunction('officer-roads', 'applyBulkAction', {
    requestId: 'first',
    action,
    targets: buildTargets(targetCount),
    ...overrides,
  });
}

async function listAlertedIds() {
  const notifications = await server.readCollection('notifications');
  return notifications
    .filter(({ isSilent }) => !isSilent)
    .map(({ targetId }) => targetId)
    .sort();
}

test.each([
  [{ name: 'receive' }, { status: 'received' }],
  [ASSIGNMENT, { assigneeId: 'supervisor-roads' }],
  [{ name: 'reply', text: TEXT }, { hasUnansweredReply: false }],
  [
    { name: 'resolve', text: TEXT },
    { status: 'resolved', resolutionNote: TEXT },
  ],
])('applies %j to every target', async (action, expectedFields) => {
  await writeComplaints(server, Array(2).fill({ hasUnansweredReply: true }));

  await applyAction(action, 2);

  expect(await server.readCollection('complaints')).toMatchObject([
    expectedFields,
    expectedFields,
  ]);
});

test('lists each refused target and applies the others', async () => {
  await writeComplaints(server, [
    { status: 'withdrawn' },
    { departmentId: 'water' },
    { userId: 'officer-roads' },
    {},
  ]);

  const { refusals } = await applyAction({ name: 'receive' }, 5);

  expect(refusals).toEqual([
    { complaintId: 'complaint-1', ...buildRefusal('stale-status') },
    { complaintId: 'complaint-2', ...buildRefusal('permission-denied') },
    { complaintId: 'complaint-3', ...buildRefusal('permission-denied') },
    { complaintId: 'complaint-5', ...buildRefusal('not-found') },
  ]);
  expect(await listAlertedIds()).toEqual(['complaint-4']);
});

test('logs and lists an invalid document, and applies the others', async () => {
  await writeComplaints(server, [{ isPublic: false, dueAt: 'never' }, {}]);

  const { refusals } = await applyAction({ name: 'receive' }, 2);

  expect(refusals).toEqual([
    { complaintId: 'complaint-1', ...buildRefusal('server-error') },
  ]);
  expect(server.logEntries).toContainEqual(
    expect.objectContaining({ complaintId: 'complaint-1' }),
  );
});

test.each(['reply', 'resolve'])(
  'a replayed %s succeeds and alerts no owner twice',
  async name => {
    await writeComplaints(server, [{}, {}]);
    await applyAction({ name, text: TEXT }, 2);

    const { refusals } = await applyAction({ name, text: TEXT }, 2);

    expect(refusals).toEqual([]);
    expect(await listAlertedIds()).toEqual(['complaint-1', 'complaint-2']);
  },
);

test('alerts the assignee only for the first complaint that changes', async () => {
  await writeComplaints(server, [
    { assigneeId: 'supervisor-roads' },
    { status: 'closed' },
    {},
    {},
  ]);

  await applyAction(ASSIGNMENT, 4);

  expect(await listAlertedIds()).toEqual(['complaint-3']);
});

test('a later request with the same requestId writes inbox items without an alert', async () => {
  await writeComplaints(server, [{}, {}, {}]);
  await applyAction(ASSIGNMENT, 1);

  await applyAction(ASSIGNMENT, 3);

  expect(await listAlertedIds()).toEqual(['complaint-1']);
  expect(await server.readCollection('notifications')).toMatchObject(
    Array(3).fill({ userId: 'supervisor-roads' }),
  );
});

test('an assignment that resumes after a lost response alerts the assignee once', async () => {
  await writeComplaints(server, [{}, {}]);
  await applyAction(ASSIGNMENT, 1);

  await applyAction(ASSIGNMENT, 1);
  await applyAction(ASSIGNMENT, 1, {
    targets: [{ complaintId: 'complaint-2', fromStatus: 'submitted' }],
  });

  expect(await listAlertedIds()).toEqual(['complaint-1']);
});

test('an assignment with another requestId alerts the assignee again', async () => {
  await writeComplaints(server, [{}, {}]);
  await applyAction(ASSIGNMENT, 1);

  await applyAction(ASSIGNMENT, 2, { requestId: 'second' });

  expect(await listAlertedIds()).toEqual(['complaint-1', 'complaint-2']);
});

test('a retry that overlaps its first attempt notifies the assignee of each complaint once', async () => {
  await writeComplaints(server, Array(MAX_BULK_TARGET_COUNT).fill({}));

  const results = await Promise.all([
    applyAction(ASSIGNMENT, MAX_BULK_TARGET_COUNT),
    applyAction(ASSIGNMENT, MAX_BULK_TARGET_COUNT),
  ]);

  expect(results).toEqual([{ refusals: [] }, { refusals: [] }]);
  expect(await listAlertedIds()).toEqual(['complaint-1']);
  expect(await server.readCollection('notifications')).toHaveLength(
    MAX_BULK_TARGET_COUNT,
  );
});

test('two officers assign complaints to each other concurrently', async () => {
  await writeComplaints(server, Array(2 * MAX_BULK_TARGET_COUNT).fill({}));

  const results = await Promise.all([
    applyAction(ASSIGNMENT, MAX_BULK_TARGET_COUNT),
    server.callFunction('supervisor-roads', 'applyBulkAction', {
      requestId: 'first',
      action: { name: 'assign', assigneeId: 'officer-roads' },
      targets: buildTargets(2 * MAX_BULK_TARGET_COUNT).slice(
        MAX_BULK_TARGET_COUNT,
      ),
    }),
  ]);

  expect(results).toEqual([{ refusals: [] }, { refusals: [] }]);
  expect(await listAlertedIds()).toEqual(['complaint-1', 'complaint-11']);
});

test('refuses more targets than the limit', async () => {
  const call = applyAction({ name: 'receive' }, MAX_BULK_TARGET_COUNT + 1);

  await expect(call).rejects.toMatchObject(
    buildRefusal('invalid-input', { field: 'targets' }),
  );
});
