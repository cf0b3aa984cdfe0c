import { FieldValue } from 'firebase-admin/firestore';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { addBlockedUserNames } from '../../../functions/src/migrations/addBlockedUserNames';
import { seedPostWithThread } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const ENQUIRER_NAME = getTestUser('citizen-b').displayName;

async function seedBlock(uid) {
  const { threadId } = await seedPostWithThread(server);
  await server.callFunction(uid, 'setUserBlocked', {
    threadId,
    isBlocked: true,
  });
}

test('a block does not reveal the name of an owner who has not replied', async () => {
  await seedBlock('citizen-b');

  expect(await server.readCollection('userBlocks')).toMatchObject([
    { blockedUserName: null, postTitle: 'Brown leather wallet' },
  ]);
});

test.each([
  ['citizen-a', 'citizen-b', 0],
  ['citizen-b', 'citizen-a', 1],
  ['citizen-b', 'citizen-b', 1],
])(
  'after %s unblocks %s, citizen-a has %i blocks',
  async (uid, blockedUserId, expectedCount) => {
    await seedBlock('citizen-a');

    await server.callFunction(uid, 'unblockUser', { blockedUserId });

    expect(await server.readCollection('userBlocks')).toHaveLength(
      expectedCount,
    );
  },
);

test("the migration takes an older block's name from its thread", async () => {
  await seedBlock('citizen-a');
  const [reference] = await server.firestore
    .collection('userBlocks')
    .listDocuments();
  await reference.update({
    blockedUserName: FieldValue.delete(),
    postTitle: FieldValue.delete(),
  });

  const fields = await addBlockedUserNames.computeFields(await reference.get());

  expect(fields).toEqual({
    blockedUserName: ENQUIRER_NAME,
    postTitle: 'Brown leather wallet',
  });
});
