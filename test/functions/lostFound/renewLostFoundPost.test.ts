import { addDays } from 'date-fns/addDays';
import { expireLostFoundPosts } from '../../../functions/src/lostFound/expireLostFoundPosts';
import { hidePost, seedExpiredPost, seedPost } from '../../fixtures/lostFound';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
let postId;

beforeEach(async () => {
  ({ postId } = await seedExpiredPost(server));
});

function renewPost(uid = 'citizen-a') {
  return server.callFunction(uid, 'renewLostFoundPost', { postId });
}

test.each([
  [59, { status: 'open', isExpired: false }],
  [61, { status: 'resolved', isExpired: true }],
])('%i days after its renewal, the post has %j', async (dayCount, expected) => {
  await renewPost();

  await expireLostFoundPosts(
    server.createContext(null, { now: addDays(new Date(), dayCount) }),
  );

  expect(await server.readCollection('publicPosts')).toMatchObject([expected]);
});

test("refuses another user's post", async () => {
  await expect(renewPost('citizen-b')).rejects.toMatchObject(
    buildRefusal('permission-denied'),
  );
});

test('refuses a hidden post', async () => {
  await hidePost(server, postId);

  await expect(renewPost()).rejects.toMatchObject(
    buildRefusal('post-not-renewable'),
  );
});

test('refuses a post that its owner resolved', async () => {
  await renewPost();
  await server.callFunction('citizen-a', 'resolveLostFoundPost', { postId });

  await expect(renewPost()).rejects.toMatchObject(
    buildRefusal('post-not-renewable'),
  );
});

test('refuses when the post quota is exhausted', async () => {
  for (let postCount = 0; postCount < 5; postCount += 1) {
    await seedPost(server);
  }

  await expect(renewPost()).rejects.toMatchObject(
    buildRefusal('post-quota-exceeded'),
  );
});
