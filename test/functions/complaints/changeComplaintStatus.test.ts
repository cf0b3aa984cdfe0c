import { closeResolvedComplaints } from '../../../functions/src/complaints/closeResolvedComplaints';
import {
  changeStatusAs,
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

const STATUSES = [
  'submitted',
  'received',
  'in_progress',
  'resolved',
  'rejected',
  'closed',
  'withdrawn',
];
const CHANGED_AT = new Date('2027-03-01T08:00:00Z');
const AUTO_CLOSE_TIME = new Date('2027-03-15T08:00:00Z');
const RECEIVE = { fromStatus: 'submitted', toStatus: 'received' };
const RESOLVE = { fromStatus: 'in_progress', toStatus: 'resolved' };

function readComplaint(complaintId) {
  return server.readDocument(`complaints/${complaintId}`);
}

describe('the lifecycle', () => {
  /** Independent of `COMPLAINT_TRANSITIONS`, so that a change to that table fails here. */
  const ALLOWED_TRANSITIONS = [
    'officer-roads: submitted > received',
    'officer-roads: submitted > rejected',
    'officer-roads: received > in_progress',
    'officer-roads: received > rejected',
    'officer-roads: in_progress > resolved',
    'citizen-a: submitted > withdrawn',
    'citizen-a: resolved > closed',
    'citizen-a: resolved > in_progress',
  ];
  const REFUSAL_BY_UID = {
    'citizen-a': 'invalid-transition',
    'officer-roads': 'invalid-transition',
    'citizen-b': 'permission-denied',
    'officer-water': 'permission-denied',
    admin: 'permission-denied',
  };

  /** Acts on a copy of `complaint`. Resolves to its new status or the refusal reason. */
  async function attemptTransition(uid, complaint, toStatus) {
    const { id: complaintId } = await server.firestore
      .collection('complaints')
      .add(complaint);
    try {
      await server.callFunction(uid, 'changeComplaintStatus', {
        complaintId,
        fromStatus: complaint.status,
        toStatus,
        text: 'The reason.',
      });
    } catch (error) {
      return error.details?.reason;
    }
    return (await readComplaint(complaintId)).status;
  }

  test.each(STATUSES)(
    'from %s, each actor reaches only the allowed statuses',
    async status => {
      const { complaintId } = await seedComplaintWithStatus(server, status);
      const complaint = await readComplaint(complaintId);
      const attempts = Object.keys(REFUSAL_BY_UID).flatMap(uid =>
        STATUSES.map(toStatus => ({
          uid,
          toStatus,
          key: `${uid}: ${status} > ${toStatus}`,
        })),
      );

      const outcomes = await Promise.all(
        attempts.map(async ({ uid, toStatus, key }) => [
          key,
          await attemptTransition(uid, complaint, toStatus),
        ]),
      );

      expect(outcomes).toEqual(
        attempts.map(({ uid, toStatus, key }) => [
          key,
          ALLOWED_TRANSITIONS.includes(key) ? toStatus : REFUSAL_BY_UID[uid],
        ]),
      );
    },
  );

  test.each(STATUSES.filter(status => status !== 'resolved'))(
    'auto-close leaves a %s complaint unchanged',
    async status => {
      const { complaintId } = await seedComplaintWithStatus(server, status, {
        now: CHANGED_AT,
      });
      const complaint = await readComplaint(complaintId);

      await closeResolvedComplaints(
        server.createContext(null, { now: AUTO_CLOSE_TIME }),
      );

      expect(await readComplaint(complaintId)).toEqual(complaint);
    },
  );
});

test('a transition writes the complaint, projection, event and notification in one commit', async () => {
  const { complaintId } = await seedComplaint(server, { isPublic: true });

  await changeStatusAs(server, 'officer-roads', { ...RECEIVE, complaintId });

  const commitTimes = await Promise.all(
    [
      ['complaints', 'status'],
      ['publicComplaints', 'status'],
      [`complaints/${complaintId}/events`, 'toStatus'],
      ['notifications', 'parameters.status'],
    ].map(async ([path, field]) => {
      const { docs } = await server.firestore
        .collection(path)
        .where(field, '==', 'received')
        .get();
      return docs[0].updateTime.valueOf();
    }),
  );
  expect(new Set(commitTimes).size).toBe(1);
});

test('of two concurrent transitions, the second is stale', async () => {
  const { complaintId } = await seedComplaint(server);

  const counts = await countOutcomes(
    ['received', 'rejected'].map(toStatus =>
      changeStatusAs(server, 'officer-roads', {
        ...RECEIVE,
        complaintId,
        toStatus,
        text: 'Checked.',
      }),
    ),
  );

  expect(counts).toEqual({ fulfilled: 1, 'stale-status': 1 });
});

test.each([
  ['officer-roads', 'submitted', 'rejected', undefined],
  ['officer-roads', 'received', 'rejected', '\u200F\u200B'],
  ['officer-roads', 'received', 'rejected', '\uFE0F'],
  ['citizen-a', 'resolved', 'in_progress', '   '],
])(
  '%s needs a reason to change %s to %s',
  async (uid, fromStatus, toStatus, text) => {
    const { complaintId } = await seedComplaintWithStatus(server, fromStatus);

    await expect(
      changeStatusAs(server, uid, { complaintId, fromStatus, toStatus, text }),
    ).rejects.toMatchObject(buildRefusal('reply-required'));
  },
);

test('an officer cannot set the rating', async () => {
  const { complaintId } = await seedComplaintWithStatus(server, 'in_progress');

  await changeStatusAs(server, 'officer-roads', {
    ...RESOLVE,
    complaintId,
    rating: 5,
  });

  expect((await readComplaint(complaintId)).rating).toBeNull();
});

test.each([
  ['2027-03-09T19:59:59Z', true],
  ['2027-03-09T20:00:00Z', false],
])(
  'with a target of 5 working days in local time, a resolution at %s has isResolvedOnTime=%s',
  async (resolvedAt, isResolvedOnTime) => {
    // Tuesday 2 March, 01:00 in Muscat.
    const now = new Date('2027-03-01T21:00:00Z');
    const { complaintId } = await seedComplaintWithStatus(
      server,
      'in_progress',
      { now },
    );

    await changeStatusAs(
      server,
      'officer-roads',
      { ...RESOLVE, complaintId },
      new Date(resolvedAt),
    );

    expect(await readComplaint(complaintId)).toMatchObject({
      dueLocalDate: '2027-03-09',
      isResolvedOnTime,
    });
  },
);
