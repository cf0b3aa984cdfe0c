import { addHours } from 'date-fns';
import { PRIVACY_POLICY } from '../../../domain/legal/privacyPolicy';
import { COMPLAINT_QUOTA } from '../../../domain/quotas';
import { completeAccountDeletions } from '../../../functions/src/accountDeletion/completeAccountDeletions';
import { commitAccountDeletion } from '../../../functions/src/accountDeletion/deleteAccount';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { findOrCreateUser } from '../../../functions/src/users/accounts';
import { buildSubmission, seedComplaint } from '../../fixtures/complaints';
import { findPathsContaining } from '../../fixtures/databaseScan';
import {
  buildMessageInput,
  seedPostWithThread,
} from '../../fixtures/lostFound';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const PHONE = '+96892000001';

function createContextAfter(dayCount) {
  return server.createContext(null, {
    now: addHours(new Date(), 24 * dayCount),
  });
}

function signInAgain({ dayCount = 0 } = {}) {
  return findOrCreateUser(createContextAfter(dayCount), PHONE, 'ar');
}

function suspendUser(userId = 'citizen-a') {
  return server.callFunction('admin', 'setUserSuspended', {
    userId,
    suspended: true,
    moderationReason: 'Repeated spam.',
  });
}

/** citizen-b blocks citizen-a. Resolves to the id of citizen-b's post. */
async function seedBlock() {
  const { postId, threadId } = await seedPostWithThread(server, {
    owner: 'citizen-b',
    enquirer: 'citizen-a',
  });
  await server.callFunction('citizen-b', 'setUserBlocked', {
    threadId,
    isBlocked: true,
  });
  return postId;
}

function deleteAccount(uid = 'citizen-a') {
  return server.callFunction(uid, 'deleteAccount');
}

async function deleteAndErase(uid = 'citizen-a') {
  await deleteAccount(uid);
  await eraseAccountData(server.createContext(), { id: uid });
}

/** Creates the number's next account, and deletes it after `dayCount` days. */
async function deleteNextAccount({ dayCount }) {
  const { id } = await signInAgain();
  const context = createContextAfter(dayCount);
  await commitAccountDeletion(context, id);
  await eraseAccountData(context, { id });
}

describe.each([
  ['before', deleteAccount],
  ['after', deleteAndErase],
])('a new account that signs in %s the erasure', (_, runDeletion) => {
  async function callAsNewAccount(name, request) {
    await runDeletion();
    return server.callFunction((await signInAgain()).id, name, request);
  }

  test('inherits the suspension', async () => {
    await suspendUser();

    await expect(
      callAsNewAccount('submitComplaint', buildSubmission()),
    ).rejects.toMatchObject(buildRefusal('account-suspended'));
  });

  test('cannot message the user who blocked the number', async () => {
    const postId = await seedBlock();

    await expect(
      callAsNewAccount('startLostFoundThread', buildMessageInput({ postId })),
    ).rejects.toMatchObject(buildRefusal('recipient-unavailable'));
  });

  test("inherits the day's exhausted quota", async () => {
    await Promise.all(
      Array.from({ length: COMPLAINT_QUOTA.maxCount }, () =>
        seedComplaint(server),
      ),
    );

    await expect(
      callAsNewAccount('submitComplaint', buildSubmission()),
    ).rejects.toMatchObject(buildRefusal('complaint-quota-exceeded'));
  });
});

test('an account without restrictions leaves no record of its number', async () => {
  await deleteAndErase();

  expect(await server.readCollection('phoneRestrictions')).toEqual([]);
});

test('a record that holds only quotas expires with them', async () => {
  const now = new Date();
  await seedComplaint(server, { now });

  await deleteAndErase();

  const [{ expiresAt }] = await server.readCollection('phoneRestrictions');
  expect(expiresAt.toDate()).toEqual(addHours(now, 24));
});

test('an inherited block expires with the record', async () => {
  await seedBlock();
  await deleteAndErase();
  const [{ expiresAt }] = await server.readCollection('phoneRestrictions');

  await signInAgain();

  expect(await server.readCollection('userBlocks')).toMatchObject([
    { expiresAt },
  ]);
});

test.each([
  [89, 1],
  [90, 0],
])(
  'despite a second deletion, a sign-in %i days after the first inherits %i blocks',
  async (dayCount, blockCount) => {
    await seedBlock();
    await deleteAndErase();
    // A new suspension makes the record outlast the block.
    await suspendUser((await signInAgain()).id);
    await deleteNextAccount({ dayCount: 80 });

    await signInAgain({ dayCount });

    expect(await server.readCollection('userBlocks')).toHaveLength(blockCount);
  },
);

test("the blocker's own deletion removes them from the record", async () => {
  await seedBlock();
  await deleteAndErase();

  await deleteAndErase('citizen-b');

  const records = await server.readCollection('phoneRestrictions');
  expect(JSON.stringify(records)).not.toContain('citizen-b');
});

describe('after a suspended account is deleted', () => {
  async function readSuspendedAfterJob(userId, dayCount) {
    await completeAccountDeletions(createContextAfter(dayCount));
    return (await server.readDocument(`users/${userId}`)).suspended;
  }

  beforeEach(async () => {
    await suspendUser();
    await deleteAndErase();
  });

  test('the record holds neither the number nor the uid', async () => {
    const paths = await findPathsContaining(server, '92000001', 'citizen-a');

    expect(paths.map(path => path.split('/')[0])).toEqual([
      'auditLog',
      'users',
    ]);
  });

  test.each([
    [89, true],
    [90, false],
  ])(
    'a sign-in after %i days has suspended=%s',
    async (dayCount, suspended) => {
      expect(await signInAgain({ dayCount })).toMatchObject({ suspended });
    },
  );

  test.each([
    [89, true],
    [90, false],
  ])(
    'despite a second deletion, a sign-in after %i days has suspended=%s',
    async (dayCount, suspended) => {
      await deleteNextAccount({ dayCount: 80 });

      expect(await signInAgain({ dayCount })).toMatchObject({ suspended });
    },
  );

  test.each([
    [88, true],
    [89, false],
  ])(
    'the daily job after %i days leaves the new account with suspended=%s',
    async (dayCount, suspended) => {
      const { id } = await signInAgain();

      expect(await readSuspendedAfterJob(id, dayCount)).toBe(suspended);
    },
  );

  test("an admin's suspension of the new account does not expire", async () => {
    const { id } = await signInAgain();

    await suspendUser(id);

    expect(await readSuspendedAfterJob(id, 90)).toBe(true);
  });
});

test.each([
  ['en', /at most 90 days.*until an administrator has reviewed it/],
  ['ar', /لا تتجاوز 90 يومًا.*إلى أن يراجعه مسؤول النظام/],
])(
  'the privacy policy in %s states the restrictions and the evidence',
  (language, pattern) => {
    expect(JSON.stringify(PRIVACY_POLICY[language])).toMatch(pattern);
  },
);
