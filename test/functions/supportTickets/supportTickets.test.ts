import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { runBeforeNextCommit } from '../../fixtures/interleaving';
import { buildPhotoInput } from '../../fixtures/media';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { seedQuotaUsage } from '../../fixtures/seedQuotaUsage';
import {
  buildTicketInput,
  seedTicket,
  sendTicketReply,
} from '../../fixtures/supportTickets';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

function createTicket(uid, overrides = {}) {
  return server.callFunction(
    uid,
    'createSupportTicket',
    buildTicketInput(overrides),
  );
}

function closeTicket(uid, ticketId) {
  return server.callFunction(uid, 'closeSupportTicket', { ticketId });
}

async function readStatus(ticketId) {
  return (await server.readDocument(`supportTickets/${ticketId}`)).status;
}

function readMessages(ticketId) {
  return server.readCollection(`threads/${ticketId}/messages`);
}

describe('createSupportTicket', () => {
  test.each(['citizen-a', 'officer-roads'])(
    '%s opens a ticket with a screenshot',
    async uid => {
      const screenshot = buildPhotoInput();

      await createTicket(uid, { attachments: [screenshot] });

      expect(await server.readCollection('supportTickets')).toMatchObject([
        {
          userId: uid,
          status: 'open',
          attachments: [{ url: screenshot.url, ownerType: 'ticket' }],
        },
      ]);
    },
  );

  test('notifies the admins', async () => {
    await createTicket('citizen-a');

    expect(await listRecipientIds(server, 'support_ticket_opened')).toEqual([
      'admin',
    ]);
  });

  test('a replayed requestId keeps only the first message', async () => {
    await createTicket('citizen-a', { requestId: 'request', text: 'First' });

    const { ticketId } = await createTicket('citizen-a', {
      requestId: 'request',
    });

    expect(await readMessages(ticketId)).toMatchObject([
      { senderId: 'citizen-a', text: 'First' },
    ]);
  });

  test('refuses an admin', async () => {
    await expect(createTicket('admin')).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });

  test('accepts the appeal of a suspended user', async () => {
    await server.firestore.doc('users/citizen-a').update({ suspended: true });

    await createTicket('citizen-a');

    expect(await server.readCollection('supportTickets')).toMatchObject([
      { userId: 'citizen-a', status: 'open' },
    ]);
  });

  test('accepts 5 of 7 concurrent tickets', async () => {
    const calls = Array.from({ length: 7 }, (_, index) =>
      createTicket('citizen-a', { requestId: `request-${index}` }),
    );

    expect(await countOutcomes(calls)).toEqual({
      fulfilled: 5,
      'ticket-quota-exceeded': 2,
    });
  });

  test('refuses the 6th ticket in 24 hours', async () => {
    for (let index = 0; index < 5; index += 1) {
      await seedTicket(server);
    }

    await expect(seedTicket(server)).rejects.toMatchObject(
      buildRefusal('ticket-quota-exceeded'),
    );
  });
});

describe('addSupportTicketReply', () => {
  test.each([
    [['admin'], 'answered'],
    [['admin', 'citizen-a'], 'open'],
  ])('replies by %j set status=%s', async (senderIds, expectedStatus) => {
    const { ticketId } = await seedTicket(server);

    for (const senderId of senderIds) {
      await sendTicketReply(server, senderId, ticketId);
    }

    expect(await readStatus(ticketId)).toBe(expectedStatus);
  });

  test('consecutive replies notify the other side once', async () => {
    const { ticketId } = await seedTicket(server);

    for (const senderId of ['admin', 'admin', 'citizen-a', 'citizen-a']) {
      await sendTicketReply(server, senderId, ticketId);
    }

    expect(await listRecipientIds(server, 'support_ticket_replied')).toEqual([
      'admin',
      'citizen-a',
    ]);
  });

  test("the thread does not store the admin's name", async () => {
    const { ticketId } = await seedTicket(server);

    await sendTicketReply(server, 'admin', ticketId);

    const { participantNames } = await server.readDocument(
      `threads/${ticketId}`,
    );
    expect(Object.keys(participantNames)).toEqual(['citizen-a']);
  });

  test('a replayed requestId adds no message although the ticket is closed', async () => {
    const { ticketId } = await seedTicket(server);
    await sendTicketReply(server, 'admin', ticketId, { requestId: 'request' });
    await closeTicket('citizen-a', ticketId);

    await sendTicketReply(server, 'admin', ticketId, { requestId: 'request' });

    expect(await readMessages(ticketId)).toHaveLength(2);
  });

  test.each(['citizen-b', 'officer-roads'])('refuses %s', async uid => {
    const { ticketId } = await seedTicket(server);

    await expect(sendTicketReply(server, uid, ticketId)).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });

  test('refuses a ticket that is closed before its commit', async () => {
    const { ticketId } = await seedTicket(server);
    runBeforeNextCommit(() => closeTicket('admin', ticketId));

    await expect(
      sendTicketReply(server, 'citizen-a', ticketId),
    ).rejects.toMatchObject(buildRefusal('ticket-closed'));
  });

  test('refuses a closed ticket', async () => {
    const { ticketId } = await seedTicket(server);
    await closeTicket('admin', ticketId);

    await expect(
      sendTicketReply(server, 'citizen-a', ticketId),
    ).rejects.toMatchObject(buildRefusal('ticket-closed'));
  });
});

describe('closeSupportTicket', () => {
  test.each(['citizen-a', 'admin'])('%s closes the ticket', async uid => {
    const { ticketId } = await seedTicket(server);

    await closeTicket(uid, ticketId);

    expect(await readStatus(ticketId)).toBe('closed');
  });

  test('two calls by an admin notify the owner once', async () => {
    const { ticketId } = await seedTicket(server);
    await closeTicket('admin', ticketId);

    await closeTicket('admin', ticketId);

    expect(await listRecipientIds(server, 'support_ticket_closed')).toEqual([
      'citizen-a',
    ]);
  });

  test('refuses another citizen', async () => {
    const { ticketId } = await seedTicket(server);

    await expect(closeTicket('citizen-b', ticketId)).rejects.toMatchObject(
      buildRefusal('permission-denied'),
    );
  });
});

describe('after 200 messages in 24 hours', () => {
  async function sendReplyBeyondQuota(uid) {
    const { ticketId } = await seedTicket(server);
    await seedQuotaUsage(server.createContext(uid), MESSAGE_QUOTA, 200);
    await sendTicketReply(server, uid, ticketId);
    return ticketId;
  }

  test("accepts an admin's reply", async () => {
    expect(await readStatus(await sendReplyBeyondQuota('admin'))).toBe(
      'answered',
    );
  });

  test("refuses the owner's reply", async () => {
    await expect(sendReplyBeyondQuota('citizen-a')).rejects.toMatchObject(
      buildRefusal('message-quota-exceeded'),
    );
  });
});
