import { addMonths } from 'date-fns/addMonths';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { deleteEachDocument } from '../../../functions/src/database/processQueryInPages';
import { migrateDocument } from '../../../functions/src/migrations/migrateDocument';
import { removeOwnerlessModerationReasons } from '../../../functions/src/migrations/removeOwnerlessModerationReasons';
import { cancelAppointmentAsStaff } from '../../../functions/src/reception/cancelAppointmentAsStaff';
import { applyRetention } from '../../../functions/src/retention/applyRetention';
import {
  BOOKING_TIME,
  seedAppointment,
  seedSchedule,
} from '../../fixtures/appointments';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { findPathsContaining } from '../../fixtures/databaseScan';
import {
  reportComplaint,
  seedReportedPost,
  suspendUser,
} from '../../fixtures/moderation';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const REASON = 'Zahra insulted a neighbour';
const IN_FIVE_YEARS = addMonths(new Date(), 60);

async function cancelAppointment() {
  await seedSchedule(server);
  await seedAppointment(server);
  const [{ id, slotId }] = await server.readCollection('appointments');
  await cancelAppointmentAsStaff(
    server.createContext('officer-roads', { now: BOOKING_TIME }),
    { appointmentId: id, slotId, reason: REASON },
  );
}

async function hideComplaint() {
  await writeComplaint(server, { status: 'closed' });
  await reportComplaint(server, 'complaint-1');
  await server.callFunction('admin', 'setComplaintHidden', {
    complaintId: 'complaint-1',
    hidden: true,
    moderationReason: REASON,
  });
}

async function hideAndRestorePost() {
  const postId = await seedReportedPost(server);
  for (const hidden of [true, false]) {
    await server.callFunction('admin', 'setLostFoundPostHidden', {
      postId,
      hidden,
      moderationReason: REASON,
    });
  }
}

async function suspendAndUnsuspendUser() {
  const caseId = await seedReportedPost(server);
  await suspendUser(server, 'citizen-a', { caseId, moderationReason: REASON });
  await suspendUser(server, 'citizen-a', { caseId, suspended: false });
}

async function deleteAccount(uid) {
  await server.callFunction(uid, 'deleteAccount');
  await eraseAccountData(server.createContext(), { id: uid });
}

async function applyRetentionAfterFiveYears(retentionMonths) {
  await server.callFunction('admin', 'updateSettings', { retentionMonths });
  await applyRetention(server.createContext(null, { now: IN_FIVE_YEARS }));
}

/** The emulator applies no TTL policy. */
async function applyTtlPolicies() {
  for (const collectionId of ['notifications', 'queuedSms']) {
    await deleteEachDocument(
      server.firestore
        .collection(collectionId)
        .where('expiresAt', '<', IN_FIVE_YEARS),
    );
  }
}

describe.each([
  ['cancelling an appointment', cancelAppointment],
  ['hiding a complaint', hideComplaint],
  ['hiding a post', hideAndRestorePost],
  ['a suspension', suspendAndUnsuspendUser],
])('the reason for %s', (_, storeReason) => {
  let storedPaths;

  beforeEach(async () => {
    await storeReason();
    storedPaths = await findPathsContaining(server, REASON);
    expect(storedPaths).toContainEqual(expect.stringMatching(/^auditLog/));
  });

  test('is erased with the account that it concerns', async () => {
    await deleteAccount('citizen-a');

    expect(await findPathsContaining(server, REASON)).toEqual([]);
  });

  test('outlasts another account', async () => {
    await deleteAccount('citizen-b');

    expect(await findPathsContaining(server, REASON)).toEqual(storedPaths);
  });

  test('is erased after the retention period', async () => {
    await applyTtlPolicies();

    await applyRetentionAfterFiveYears(6);

    expect(await findPathsContaining(server, REASON)).toEqual([]);
  });

  test('is kept during the retention period', async () => {
    await applyRetentionAfterFiveYears(120);

    expect(await findPathsContaining(server, REASON)).toEqual(storedPaths);
  });
});

test.each([
  [null, 'app', null],
  ['citizen-a', 'app', REASON],
  [null, 'staff', REASON],
  [null, 'open311', REASON],
])(
  'the migration leaves a complaint of userId=%s and channel=%s with moderationReason=%s',
  async (userId, channel, expectedReason) => {
    await writeComplaint(server, { userId, channel, moderationReason: REASON });

    await migrateDocument(
      removeOwnerlessModerationReasons,
      server.firestore.doc('complaints/complaint-1'),
    );

    expect(await server.readCollection('complaints')).toMatchObject([
      { moderationReason: expectedReason },
    ]);
  },
);
