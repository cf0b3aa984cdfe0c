import {
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();
const NOTE = 'The road was resurfaced.';

function advanceStatus(complaintId, overrides = {}, uid = 'officer-roads') {
  return server.callFunction(uid, 'advanceComplaintStatus', {
    complaintId,
    fromStatus: 'submitted',
    toStatus: 'resolved',
    resolutionNote: NOTE,
    ...overrides,
  });
}

async function readOldestFirst(path) {
  const { docs } = await server.firestore
    .collection(path)
    .orderBy('createdAt')
    .get();
  return docs;
}

describe('resolving a submitted complaint', () => {
  let complaintId;

  beforeEach(async () => {
    ({ complaintId } = await seedComplaint(server, { isPublic: true }));
    await advanceStatus(complaintId, { requestId: 'first' });
  });

  test('writes an ordered event for each transition, with the note on the last', async () => {
    const events = await readOldestFirst(`complaints/${complaintId}/events`);

    expect(events.map(event => event.data())).toMatchObject([
      { fromStatus: null, toStatus: 'submitted' },
      { fromStatus: 'submitted', toStatus: 'received', resolutionNote: null },
      { fromStatus: 'received', toStatus: 'in_progress', resolutionNote: null },
      { fromStatus: 'in_progress', toStatus: 'resolved', resolutionNote: NOTE },
    ]);
  });

  test('writes the three events in one commit', async () => {
    const [, ...events] = await readOldestFirst(
      `complaints/${complaintId}/events`,
    );

    const commitTimes = events.map(event => event.createTime.valueOf());
    expect(commitTimes).toEqual(Array(3).fill(commitTimes[0]));
  });

  test('gives the owner an inbox item for each transition, and alerts only for the last', async () => {
    const notifications = await readOldestFirst('notifications');

    expect(notifications.map(snapshot => snapshot.data())).toMatchObject([
      { parameters: { status: 'received' }, isSilent: true },
      { parameters: { status: 'in_progress' }, isSilent: true },
      { parameters: { status: 'resolved' }, isSilent: false },
    ]);
  });

  test.each(['complaints', 'publicComplaints'])(
    'stores the whole status history in %s',
    async collectionId => {
      expect(
        await server.readDocument(`${collectionId}/${complaintId}`),
      ).toMatchObject({
        status: 'resolved',
        resolutionNote: NOTE,
        statusHistory: ['submitted', 'received', 'in_progress', 'resolved'].map(
          status => ({ status }),
        ),
      });
    },
  );

  test('refuses a replay with an edited note', async () => {
    const call = advanceStatus(complaintId, {
      requestId: 'first',
      isEdited: true,
      resolutionNote: 'Another note.',
    });

    await expect(call).rejects.toMatchObject(
      buildRefusal('change-already-saved'),
    );
  });
});

test.each([
  ['submitted', 'submitted'],
  ['submitted', 'rejected'],
  ['submitted', 'closed'],
  ['in_progress', 'received'],
  ['resolved', 'in_progress'],
  ['rejected', 'resolved'],
])('refuses to advance from %s to %s', async (fromStatus, toStatus) => {
  const { complaintId } = await seedComplaintWithStatus(server, fromStatus);

  const call = advanceStatus(complaintId, { fromStatus, toStatus, text: NOTE });

  await expect(call).rejects.toMatchObject(buildRefusal('invalid-transition'));
});

test("refuses another department's officer", async () => {
  const { complaintId } = await seedComplaint(server);

  const call = advanceStatus(complaintId, {}, 'officer-water');

  await expect(call).rejects.toMatchObject(buildRefusal('permission-denied'));
});

test('accepts one of two concurrent calls', async () => {
  const { complaintId } = await seedComplaint(server);

  const outcomes = await countOutcomes([
    advanceStatus(complaintId),
    advanceStatus(complaintId, {}, 'supervisor-roads'),
  ]);

  expect(outcomes).toEqual({ fulfilled: 1, 'stale-status': 1 });
});

test('changeComplaintStatus refuses a skipped transition', async () => {
  const { complaintId } = await seedComplaint(server);

  const call = server.callFunction('officer-roads', 'changeComplaintStatus', {
    complaintId,
    fromStatus: 'submitted',
    toStatus: 'resolved',
  });

  await expect(call).rejects.toMatchObject(buildRefusal('invalid-transition'));
});
