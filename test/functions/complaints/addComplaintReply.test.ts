import {
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function sendReply(uid, complaintId, requestId = 'first') {
  return server.callFunction(uid, 'addComplaintReply', {
    requestId,
    complaintId,
    text: 'Any news?',
  });
}

async function countReplies(complaintId) {
  const events = await server.readCollection(
    `complaints/${complaintId}/events`,
  );
  return events.filter(event => event.kind === 'reply').length;
}

test.each(['submitted', 'resolved', 'rejected', 'withdrawn'])(
  'a %s complaint takes a reply',
  async status => {
    const { complaintId } = await seedComplaintWithStatus(server, status);

    await sendReply('citizen-a', complaintId);

    expect(await countReplies(complaintId)).toBe(1);
  },
);

test.each([
  ['citizen-a', 'closed', 'complaint-closed'],
  ['citizen-b', 'submitted', 'permission-denied'],
  ['officer-water', 'submitted', 'permission-denied'],
])(
  'a reply of %s to a %s complaint is refused with %s',
  async (uid, status, reason) => {
    const { complaintId } = await seedComplaintWithStatus(server, status);

    await expect(sendReply(uid, complaintId)).rejects.toMatchObject(
      buildRefusal(reason),
    );
  },
);

describe('after a reply of the owner', () => {
  let complaintId;

  beforeEach(async () => {
    ({ complaintId } = await seedComplaint(server));
    await sendReply('citizen-a', complaintId);
  });

  test('a replayed requestId adds no reply', async () => {
    await sendReply('citizen-a', complaintId);

    expect(await countReplies(complaintId)).toBe(1);
  });

  test.each([
    ['citizen-a', true],
    ['officer-roads', false],
  ])(
    'a reply of %s leaves hasUnansweredReply=%s',
    async (uid, hasUnansweredReply) => {
      await sendReply(uid, complaintId, 'second');

      expect(await server.readCollection('complaints')).toMatchObject([
        { hasUnansweredReply },
      ]);
    },
  );

  test.each([
    ['citizen-a', ['officer-roads', 'supervisor-roads']],
    ['officer-roads', ['citizen-a', 'officer-roads', 'supervisor-roads']],
  ])(
    'a reply of %s leaves one notification for each of %j',
    async (uid, expected) => {
      await sendReply(uid, complaintId, 'second');

      expect(await listRecipientIds(server, 'complaint_replied')).toEqual(
        expected,
      );
    },
  );
});
