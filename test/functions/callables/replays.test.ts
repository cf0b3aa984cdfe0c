import { seedComplaint } from '../../fixtures/complaints';
import {
  buildTicketInput,
  seedTicket,
  sendTicketReply,
} from '../../fixtures/supportTickets';
import { setUpCallables } from './setUpCallables';
import { seedValidCalls } from './validCalls';

const { server, getCallOutcome } = setUpCallables();

/** Every export and phone lookup is audited, and the others start or end a session. */
const NON_IDEMPOTENT_CALLABLES = [
  'exportComplaints',
  'exportPersonalData',
  'getComplaintOwnerPhone',
  'requestCode',
  'verifyCode',
  'deleteAccount',
];
const APPEND_ONLY_COLLECTIONS = [
  'auditLog',
  'events',
  'internalNotes',
  'messages',
  'notifications',
];

async function listAppendedPaths() {
  const snapshots = await Promise.all(
    APPEND_ONLY_COLLECTIONS.map(name =>
      server.firestore.collectionGroup(name).select().get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

test('a repeated call succeeds and appends nothing', async () => {
  for (const [uid, name, request] of await seedValidCalls(server)) {
    await server.callFunction(uid, name, request);
    if (NON_IDEMPOTENT_CALLABLES.includes(name)) {
      continue;
    }
    const paths = await listAppendedPaths();

    const outcome = await getCallOutcome(uid, name, request);

    expect({ name, outcome, paths: await listAppendedPaths() }).toEqual({
      name,
      outcome: 'fulfilled',
      paths,
    });
  }
});

test.each([
  'changeComplaintStatus',
  'addComplaintReply',
  'addInternalNote',
  'reportAbuse',
])(
  'a replay of %s succeeds after the complaint was hidden and transferred',
  async replayedName => {
    const calls = await seedValidCalls(server);
    const transferIndex = calls.findIndex(
      ([, name]) => name === 'transferComplaint',
    );
    for (const call of calls.slice(0, transferIndex + 1)) {
      await server.callFunction(...call);
    }

    const outcome = await getCallOutcome(
      ...calls.find(([, name]) => name === replayedName),
    );

    expect(outcome).toBe('fulfilled');
  },
);

describe('a status change with a used requestId', () => {
  let request;

  beforeEach(async () => {
    const { complaintId } = await seedComplaint(server);
    request = {
      requestId: 'first',
      complaintId,
      fromStatus: 'submitted',
      toStatus: 'received',
      text: 'We are on it.',
    };
    await server.callFunction(
      'officer-roads',
      'changeComplaintStatus',
      request,
    );
  });

  test('succeeds when its edit is the version that was saved', async () => {
    expect(
      await getCallOutcome('officer-roads', 'changeComplaintStatus', {
        ...request,
        isEdited: true,
      }),
    ).toBe('fulfilled');
  });

  test('is not a replay for another caller', async () => {
    expect(
      await getCallOutcome('officer-water', 'changeComplaintStatus', request),
    ).toBe('permission-denied');
  });
});

describe('updateSupportTicket', () => {
  const edit = buildTicketInput({ text: 'The map stays grey.' });

  test('refuses a ticket that has a reply', async () => {
    const { ticketId } = await seedTicket(server, {
      requestId: edit.requestId,
    });
    await sendTicketReply(server, 'admin', ticketId);

    expect(await getCallOutcome('citizen-a', 'updateSupportTicket', edit)).toBe(
      'ticket-not-editable',
    );
  });

  test("does not find another user's ticket", async () => {
    await seedTicket(server, { requestId: edit.requestId });

    expect(await getCallOutcome('citizen-b', 'updateSupportTicket', edit)).toBe(
      'not-found',
    );
  });
});
