import { Transaction } from 'firebase-admin/firestore';
import { addComplaintReply } from '../../../functions/src/complaints/addComplaintReply';
import { seedComplaint } from '../../fixtures/complaints';
import { runBeforeNextCommit } from '../../fixtures/interleaving';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

const MESSAGE = { requestId: 'first', text: 'A crew is on its way.' };

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['addComplaintReply', MESSAGE],
  ['changeComplaintStatus', { fromStatus: 'submitted', toStatus: 'received' }],
  ['advanceComplaintStatus', { fromStatus: 'submitted', toStatus: 'resolved' }],
])('%s, after it has read the complaint,', (name, request) => {
  async function callDuring(uid, concurrentName, concurrentRequest) {
    const { complaintId } = await seedComplaint(server, { isPublic: true });
    runBeforeNextCommit(() =>
      server.callFunction(uid, concurrentName, {
        ...concurrentRequest,
        complaintId,
      }),
    );
    await server.callFunction('officer-roads', name, {
      ...request,
      complaintId,
    });
  }

  test('is refused after a transfer', async () => {
    const result = callDuring('admin', 'transferComplaint', {
      departmentId: 'water',
      categoryId: 'water-leak',
      text: 'A leaking pipe caused it.',
    });

    await expect(result).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });

  test('does not publish a complaint that became private', async () => {
    await callDuring('citizen-a', 'makeComplaintPrivate', {});

    expect(await server.readCollection('publicComplaints')).toEqual([]);
  });

  test("keeps a new supporter in the projection's count", async () => {
    await callDuring('citizen-b', 'setComplaintSupport', {
      hasComplaintSupport: true,
    });

    expect(await server.readCollection('publicComplaints')).toMatchObject([
      { supportCount: 1 },
    ]);
  });

  test('locks the complaint when it retries after a new supporter', async () => {
    const lockingRead = jest.spyOn(Transaction.prototype, 'get');

    await callDuring('citizen-b', 'setComplaintSupport', {
      hasComplaintSupport: true,
    });

    const [{ id }] = await server.readCollection('complaints');
    expect(lockingRead.mock.calls).toMatchObject([
      [{ path: `complaints/${id}` }],
    ]);
  });
});

test('a reply that changes no field does not publish a complaint that became private', async () => {
  const { complaintId } = await seedComplaint(server, { isPublic: true });
  // Both replies have one `context.now`, so the second leaves `updatedAt` unchanged.
  const context = server.createContext('officer-roads');
  await addComplaintReply(context, { ...MESSAGE, complaintId });
  runBeforeNextCommit(() =>
    server.callFunction('citizen-a', 'makeComplaintPrivate', { complaintId }),
  );

  await addComplaintReply(context, {
    ...MESSAGE,
    requestId: 'second',
    complaintId,
  });

  expect(await server.readCollection('publicComplaints')).toEqual([]);
});

test('concurrent replies and supports of one complaint all succeed', async () => {
  const { complaintId } = await seedComplaint(server, { isPublic: true });
  const citizens = await server.seedCitizens(5);

  const counts = await countOutcomes(
    citizens.flatMap(({ id }) => [
      server.callFunction(id, 'setComplaintSupport', {
        complaintId,
        hasComplaintSupport: true,
      }),
      server.callFunction('officer-roads', 'addComplaintReply', {
        ...MESSAGE,
        requestId: id,
        complaintId,
      }),
    ]),
  );

  expect(counts).toEqual({ fulfilled: 10 });
});
