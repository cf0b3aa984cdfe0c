import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { listAttachmentUrls } from '../../../domain/media/attachment';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import {
  BOOKING_TIME,
  readBookedCount,
  SLOT_DATE,
} from '../../fixtures/appointments';
import { changeStatusAs } from '../../fixtures/complaints';
import { findPathsContaining } from '../../fixtures/databaseScan';
import { setUpTestServer } from '../../fixtures/testServer';
import {
  PERSONAL_TEXT,
  PERSONAL_URLS,
  seedAccountActivity,
} from './seedAccountActivity';

const server = setUpTestServer();

/** The privacy policy states that the uid stays in these documents. */
const UID_RETAINING_PATH = /^(users|auditLog|moderationCases|threads)\/[^/]+$/;
let complaintId;
let threadId;
let expectedDeletedUrls;

function runTrigger(id, overrides = {}) {
  return eraseAccountData(
    server.createContext(null, { now: BOOKING_TIME, ...overrides }),
    { id },
  );
}

async function deleteAndErase(uid) {
  await server.callFunction(uid, 'deleteAccount');
  await runTrigger(uid);
}

async function findIdentifyingPaths(uid) {
  const { phone, displayName, role } = getTestUser(uid);
  const pathsWithName = await findPathsContaining(server, displayName);
  const pathsWithUid = await findPathsContaining(
    server,
    `Id":"${uid}"`,
    `/${uid}`,
  );
  return [
    ...(await findPathsContaining(server, phone.replace('+968', ''))),
    // The privacy policy states that the audit log keeps an acting staff member's name.
    ...pathsWithName.filter(
      path => role === 'citizen' || !path.startsWith('auditLog/'),
    ),
    ...pathsWithUid.filter(path => !UID_RETAINING_PATH.test(path)),
  ];
}

beforeEach(async () => {
  ({ complaintId, threadId } = await seedAccountActivity(server));
  const evidenceUrls = (await server.readCollection('moderationCases'))
    .filter(({ authorId }) => authorId === 'citizen-a')
    .flatMap(({ photos }) => listAttachmentUrls(photos));
  expectedDeletedUrls = new Set([...PERSONAL_URLS, ...evidenceUrls]);
});

test.each(['citizen-a', 'officer-roads', 'admin'])(
  'no document identifies %s after the deletion',
  async uid => {
    await server.firestore
      .doc('users/officer-water')
      .update({ role: 'admin', departmentId: null });

    await deleteAndErase(uid);

    expect(await findIdentifyingPaths(uid)).toEqual([]);
  },
);

test.each(['video', 'ticket'])(
  'a run that fails at the %s object completes on retry',
  async objectName => {
    await server.callFunction('citizen-a', 'deleteAccount');
    const mediaStorage = {
      deleteObject: url =>
        url.endsWith(objectName)
          ? Promise.reject(new Error('storage is unavailable'))
          : server.dependencies.mediaStorage.deleteObject(url),
    };
    await expect(runTrigger('citizen-a', { mediaStorage })).rejects.toThrow(
      'storage is unavailable',
    );

    await runTrigger('citizen-a');

    expect(await findIdentifyingPaths('citizen-a')).toEqual([]);
    expect(new Set(server.deletedUrls)).toEqual(expectedDeletedUrls);
  },
);

test("erases the user's own complaint although it is malformed", async () => {
  await server.firestore
    .doc(`complaints/${complaintId}`)
    .update({ statusHistory: 'malformed' });

  await deleteAndErase('citizen-a');

  expect(await findIdentifyingPaths('citizen-a')).toEqual([]);
});

test('a document that cannot be erased blocks no other, and the error names it', async () => {
  const path = 'complaints/0';
  await server.firestore
    .doc(path)
    .set({ userId: 'citizen-a', attachments: 'malformed' });

  await expect(deleteAndErase('citizen-a')).rejects.toThrow(`path=${path}`);

  expect(await findIdentifyingPaths('citizen-a')).toEqual([
    'accountDeletions/citizen-a',
    path,
  ]);
});

describe('after a citizen is deleted', () => {
  beforeEach(() => deleteAndErase('citizen-a'));

  test('their personal text, its derived copies and their media are deleted', async () => {
    expect(await findPathsContaining(server, PERSONAL_TEXT)).toEqual([]);
    expect(new Set(server.deletedUrls)).toEqual(expectedDeletedUrls);
  });

  test('their auth user is deleted', async () => {
    await expect(server.auth.getUser('citizen-a')).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('their complaint keeps its photo and can change status', async () => {
    await changeStatusAs(server, 'officer-roads', {
      complaintId,
      fromStatus: 'received',
      toStatus: 'in_progress',
    });

    expect(
      await server.readDocument(`complaints/${complaintId}`),
    ).toMatchObject({
      status: 'in_progress',
      attachments: [{ kind: 'photo' }],
    });
  });

  test('only their future appointment is cancelled', async () => {
    const appointments = await server.readCollection('appointments');

    expect(
      appointments.map(({ localDate, status }) => [localDate, status]).sort(),
    ).toEqual([
      ['2027-03-03', 'booked'],
      [SLOT_DATE, 'cancelled'],
    ]);
  });

  test('a second run leaves each count decremented once', async () => {
    await runTrigger('citizen-a');

    const complaints = [
      ...(await server.readCollection('complaints')),
      ...(await server.readCollection('publicComplaints')),
    ];
    // Three complaints and two projections: the hidden complaint has none.
    expect(complaints.map(complaint => complaint.supportCount)).toEqual([
      0, 0, 0, 0, 0,
    ]);
    expect(await readBookedCount(server)).toBe(0);
  });

  test("a thread keeps the other person's messages and shows a deleted user", async () => {
    expect(await server.readDocument(`threads/${threadId}`)).toMatchObject({
      participantNames: { 'citizen-a': null },
    });
    expect(
      await server.readCollection(`threads/${threadId}/messages`),
    ).toMatchObject([{ senderId: 'citizen-b' }]);
  });
});

test('concurrent runs for one account all succeed', async () => {
  await server.callFunction('citizen-b', 'deleteAccount');
  // Without a record to save restrictions from, the runs reach the auth user together.
  await server.firestore.doc('accountDeletions/citizen-b').delete();

  await Promise.all(Array.from({ length: 5 }, () => runTrigger('citizen-b')));

  const { users } = await server.auth.getUsers([{ uid: 'citizen-b' }]);
  expect(users).toEqual([]);
});

test("the audit log keeps a deleted officer's name with their actions", async () => {
  await deleteAndErase('officer-roads');

  expect(await server.readCollection('auditLog')).toContainEqual(
    expect.objectContaining({
      targetType: 'announcement',
      actorName: getTestUser('officer-roads').displayName,
    }),
  );
});
