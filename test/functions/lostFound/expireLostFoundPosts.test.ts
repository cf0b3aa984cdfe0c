import { Query } from 'firebase-admin/firestore';
import { getPostDisplayStatus } from '../../../domain/lostFound/lostFoundPost';
import { expireLostFoundPosts } from '../../../functions/src/lostFound/expireLostFoundPosts';
import { runAfterNextCall } from '../../fixtures/interleaving';
import { seedPost } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const CREATED_AT = new Date('2027-03-01T08:00:00Z');
const EXPIRY_TIME = '2027-04-30T08:00:00.000Z';

function runJob(time) {
  return expireLostFoundPosts(
    server.createContext(null, { now: new Date(time) }),
  );
}

async function readDisplayStatus(postId) {
  return getPostDisplayStatus(
    await server.readDocument(`lostFoundPosts/${postId}`),
  );
}

test.each([
  ['2027-04-30T07:59:59.999Z', 'open'],
  [EXPIRY_TIME, 'expired'],
])('a run at %s leaves the post %s', async (time, expectedStatus) => {
  const { postId } = await seedPost(server, { now: CREATED_AT });

  await runJob(time);

  expect(await readDisplayStatus(postId)).toBe(expectedStatus);
});

test('two runs notify the owner once', async () => {
  const { postId } = await seedPost(server, { now: CREATED_AT });
  await runJob(EXPIRY_TIME);

  await runJob(EXPIRY_TIME);

  expect(await server.readCollection('notifications')).toMatchObject([
    { userId: 'citizen-a', kind: 'lost_found_post_expired', targetId: postId },
  ]);
});

test('a post that its owner resolved does not expire', async () => {
  const { postId } = await seedPost(server, { now: CREATED_AT });
  await server.callFunction('citizen-a', 'resolveLostFoundPost', { postId });

  await runJob(EXPIRY_TIME);

  expect(await readDisplayStatus(postId)).toBe('resolved');
});

test('a post that is renewed between two overlapping runs stays open', async () => {
  const { postId } = await seedPost(server, { now: CREATED_AT });
  server.dependencies.getCurrentTime = () => new Date(EXPIRY_TIME);
  runAfterNextCall(Query.prototype, 'get', async () => {
    await runJob(EXPIRY_TIME);
    await server.callFunction('citizen-a', 'renewLostFoundPost', { postId });
  });

  await runJob(EXPIRY_TIME);

  expect(await readDisplayStatus(postId)).toBe('open');
});
