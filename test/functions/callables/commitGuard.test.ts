import { buildSubmission, seedComplaint } from '../../fixtures/complaints';
import { readDatabase } from '../../fixtures/databaseScan';
import { runAfterNextCall } from '../../fixtures/interleaving';
import { countOutcomes } from '../../fixtures/testServer';
import { setUpCallables } from './setUpCallables';
import { seedValidCalls } from './validCalls';

const { server, getCallOutcome } = setUpCallables();

/** It deletes only the caller's own unused upload, which account deletion does too. */
const UNGUARDED_CALLABLE_NAMES = ['removeUpload'];
/** These have no commit to guard. */
const READ_ONLY_CALLABLE_NAMES = [
  'listColleagues',
  'getDepartmentStaffing',
  'countDistrictFollowers',
  'listTimeZones',
  'countExpiredRecords',
];

/** Changes the caller's document between the authorisation and the handler. */
function getOutcomeAfterChange(changes, uid, name, request) {
  const path = `users/${uid}`;
  runAfterNextCall(
    server.firestore,
    'getAll',
    () => server.firestore.doc(path).update(changes),
    snapshots => snapshots.some(({ ref }) => ref.path === path),
  );
  return getCallOutcome(uid, name, request);
}

async function readOtherDocuments(uid) {
  const documents = await readDatabase(server);
  delete documents[`users/${uid}`];
  return documents;
}

test('no callable commits for an account that was deleted during the call', async () => {
  const unguardedNames = [];

  for (const [uid, name, request] of await seedValidCalls(server)) {
    if (uid) {
      const changes = { deleted: true };
      const outcome = await getOutcomeAfterChange(changes, uid, name, request);
      if (outcome !== 'unauthenticated') {
        unguardedNames.push(name);
      }
      await server.firestore.doc(`users/${uid}`).update({ deleted: false });
    }
    // Later calls depend on this one.
    await server.callFunction(uid, name, request);
  }

  expect(unguardedNames.sort()).toEqual(
    [...READ_ONLY_CALLABLE_NAMES, ...UNGUARDED_CALLABLE_NAMES].sort(),
  );
});

test('the read-only callables write nothing', async () => {
  const calls = (await seedValidCalls(server)).filter(([, name]) =>
    READ_ONLY_CALLABLE_NAMES.includes(name),
  );
  const documents = await readDatabase(server);

  await Promise.all(calls.map(call => server.callFunction(...call)));

  expect(await readDatabase(server)).toEqual(documents);
});

test("every callable succeeds although the caller's name changed during the call", async () => {
  const outcomes = new Set();

  for (const [uid, name, request] of await seedValidCalls(server)) {
    outcomes.add(
      uid
        ? await getOutcomeAfterChange({ displayName: name }, uid, name, request)
        : await getCallOutcome(uid, name, request),
    );
  }

  expect([...outcomes]).toEqual(['fulfilled']);
});

describe.each([
  ['transaction', 'saveReplyTemplate', { text: 'A crew is on its way.' }],
  [
    'batch',
    'exportComplaints',
    { fromDate: '2027-01-01', toDate: '2027-01-31' },
  ],
])('a %s', (_, name, request) => {
  test.each([
    [{ role: 'citizen', departmentId: null }, 'permission-denied'],
    [{ departmentId: 'water' }, 'permission-denied'],
    [{ suspended: true }, 'account-suspended'],
    [{ sessionsRevokedAtMs: Number.MAX_SAFE_INTEGER }, 'unauthenticated'],
  ])('writes nothing after the change %j', async (changes, reason) => {
    const uid = 'officer-roads';
    const documents = await readOtherDocuments(uid);

    const outcome = await getOutcomeAfterChange(changes, uid, name, request);

    expect(outcome).toBe(reason);
    expect(await readOtherDocuments(uid)).toEqual(documents);
  });

  test("keeps the update time of the caller's document", async () => {
    const reference = server.firestore.doc('users/officer-roads');
    const { updateTime } = await reference.get();

    await server.callFunction('officer-roads', name, request);

    expect((await reference.get()).updateTime).toEqual(updateTime);
  });
});

test("one user's concurrent calls all succeed, also those that change the account", async () => {
  const { complaintId } = await seedComplaint(server);

  const counts = await countOutcomes(
    ['first', 'second', 'third'].flatMap(id => [
      server.callFunction(
        'citizen-a',
        'submitComplaint',
        buildSubmission({ draftId: id }),
      ),
      server.callFunction('citizen-a', 'registerPushToken', { token: id }),
      server.callFunction('citizen-a', 'makeComplaintPrivate', { complaintId }),
    ]),
  );

  expect(counts).toEqual({ fulfilled: 9 });
});
