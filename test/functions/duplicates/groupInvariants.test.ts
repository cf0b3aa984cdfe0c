import fc from 'fast-check';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { listTransitions } from '../../../domain/complaints/transitions';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import {
  readComplaints,
  readTimeline,
  runGroupTriggers,
} from '../../fixtures/duplicates';
import { setUpCallables } from '../callables/setUpCallables';

const { server, getCallOutcome } = setUpCallables();

const COMPLAINT_COUNT = 7;
const TEST_TIMEOUT_MS = 180_000;
const ACTOR_BY_ROLE = { citizen: 'owner', officer: 'officer' };
const DESTINATION_BY_DEPARTMENT_ID = {
  roads: { departmentId: 'water', categoryId: 'water-leak' },
  water: { departmentId: 'roads', categoryId: 'roads-pothole' },
};

const indexArbitrary = fc.nat(COMPLAINT_COUNT - 1);

function createCommandArbitrary(...names) {
  return fc.record({
    name: fc.constantFrom(...names),
    index: indexArbitrary,
    otherIndexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 3 }),
    prefersPrimary: fc.boolean(),
    isSharedWithGroup: fc.boolean(),
    // Otherwise the next command meets pending updates.
    areTriggersRun: fc.boolean(),
  });
}

const commandsArbitrary = fc
  .tuple(
    fc.array(createCommandArbitrary('link'), { minLength: 2, maxLength: 3 }),
    fc.array(
      createCommandArbitrary(
        'link',
        'unlink',
        'transfer',
        'receive',
        'start',
        'resolve',
        'reject',
        'withdraw',
        'reopen',
        'close',
      ),
      { minLength: 6, maxLength: 14 },
    ),
  )
  .map(commandLists => commandLists.flat());

/** Returns `[uid, callableName, fields]`. */
function buildCall(name, complaint, otherIds) {
  const { id, departmentId, userId } = complaint;
  const officerId = `officer-${departmentId}`;
  return {
    link: [
      officerId,
      'linkDuplicateComplaints',
      { primaryComplaintId: id, complaintIds: otherIds },
    ],
    unlink: [officerId, 'unlinkDuplicateComplaint', {}],
    transfer: [
      officerId,
      'transferComplaint',
      DESTINATION_BY_DEPARTMENT_ID[departmentId],
    ],
    receive: [officerId, 'changeComplaintStatus', { toStatus: 'received' }],
    start: [officerId, 'advanceComplaintStatus', { toStatus: 'in_progress' }],
    resolve: [officerId, 'advanceComplaintStatus', { toStatus: 'resolved' }],
    reject: [officerId, 'changeComplaintStatus', { toStatus: 'rejected' }],
    withdraw: [userId, 'changeComplaintStatus', { toStatus: 'withdrawn' }],
    reopen: [userId, 'changeComplaintStatus', { toStatus: 'in_progress' }],
    close: [userId, 'changeComplaintStatus', { toStatus: 'closed' }],
  }[name];
}

/** A refusal is a valid outcome. A server error rejects. */
async function runCommand(command) {
  const complaints = await readComplaints(server);
  const primaries = complaints.filter(({ duplicateCount }) => duplicateCount);
  const targets =
    command.prefersPrimary && primaries.length > 0 ? primaries : complaints;
  const complaint = targets[command.index % targets.length];
  const otherIds = command.otherIndexes
    .map(index => complaints[index].id)
    .filter(id => id !== complaint.id);
  const [uid, name, fields] = buildCall(command.name, complaint, otherIds);
  await getCallOutcome(uid, name, {
    complaintId: complaint.id,
    fromStatus: complaint.status,
    text: 'The reason.',
    isSharedWithGroup: command.isSharedWithGroup,
    ...fields,
  });
  if (command.areTriggersRun) {
    await runGroupTriggers(server);
  }
}

function isInQueue(complaint) {
  return (
    isOpenComplaintStatus(complaint.status) && !complaint.primaryComplaintId
  );
}

/** Returns the ids of the open complaints that no queue shows, directly or through their primary. */
function listUnqueuedIds(complaints) {
  const queue = complaints.filter(isInQueue);
  return complaints
    .filter(({ status }) => isOpenComplaintStatus(status))
    .filter(
      ({ id, primaryComplaintId, departmentId }) =>
        !queue.some(
          row =>
            row.id === (primaryComplaintId ?? id) &&
            row.departmentId === departmentId,
        ),
    )
    .map(({ id }) => id);
}

/** Returns the ids of the complaints that have a wrong `duplicateCount`, or both a primary and duplicates. */
function listInconsistentIds(complaints) {
  return complaints
    .filter(({ id, primaryComplaintId, duplicateCount }) => {
      const { length } = complaints.filter(
        complaint => complaint.primaryComplaintId === id,
      );
      return length !== duplicateCount || (primaryComplaintId && length > 0);
    })
    .map(({ id }) => id);
}

async function expectLegalTimeline(complaint) {
  let status = 'submitted';
  for (const event of await readTimeline(server, complaint.id)) {
    if (event.kind === 'status_change') {
      expect(
        listTransitions(status, ACTOR_BY_ROLE[event.authorRole]),
      ).toContainEqual(
        expect.objectContaining({
          fromStatus: event.fromStatus,
          toStatus: event.toStatus,
        }),
      );
      status = event.toStatus;
    }
  }
  expect(status).toBe(complaint.status);
}

test(
  'random links, transitions, transfers and withdrawals leave every open complaint in a queue, with a legal timeline',
  async () => {
    const property = fc.asyncProperty(commandsArbitrary, async commands => {
      const { firestore } = server;
      await firestore.recursiveDelete(firestore.collection('complaints'));
      await writeComplaints(server, Array(COMPLAINT_COUNT).fill({}));

      for (const command of commands) {
        await runCommand(command);
      }
      await runGroupTriggers(server);

      const complaints = await readComplaints(server);
      expect(listUnqueuedIds(complaints)).toEqual([]);
      expect(listInconsistentIds(complaints)).toEqual([]);
      await Promise.all(complaints.map(expectLegalTimeline));
    });

    await fc.assert(property, { seed: 17, numRuns: 25 });
  },
  TEST_TIMEOUT_MS,
);
