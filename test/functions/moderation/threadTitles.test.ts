import { readDatabase } from '../../fixtures/databaseScan';
import {
  hidePost,
  seedPostWithThread,
  sendMessage,
} from '../../fixtures/lostFound';
import { editPost } from '../../fixtures/moderation';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const TITLE = 'An offensive title';
let postId;
let threadId;

function blockOwner() {
  return server.callFunction('citizen-b', 'setUserBlocked', {
    threadId,
    isBlocked: true,
  });
}

function restorePost() {
  return server.callFunction('admin', 'setLostFoundPostHidden', {
    postId,
    hidden: false,
  });
}

async function readThreadTitle() {
  return (await server.readDocument(`threads/${threadId}`)).contextTitle;
}

beforeEach(async () => {
  ({ postId, threadId } = await seedPostWithThread(server, { title: TITLE }));
});

test("a hidden post's title stays only in the post, its owner's notification and the audit log", async () => {
  await sendMessage(server, 'citizen-a', threadId);
  await blockOwner();

  await hidePost(server, postId);

  const matchingPaths = Object.entries(await readDatabase(server))
    .filter(([, data]) => JSON.stringify(data).includes(TITLE))
    .map(([path, data]) => data.kind ?? path.split('/')[0]);
  expect(matchingPaths.sort()).toEqual([
    'auditLog',
    'lostFoundPosts',
    'lost_found_post_hidden',
  ]);
});

test('editing a hidden post does not return its title to the thread', async () => {
  await hidePost(server, postId);

  await editPost(server, postId, { title: 'Another insult' });

  expect(await readThreadTitle()).toBeNull();
});

test('restoring a post returns its current title to the thread', async () => {
  await hidePost(server, postId);
  await editPost(server, postId, { title: 'Black backpack' });

  await restorePost();

  expect(await readThreadTitle()).toBe('Black backpack');
});

test("a blocked owner's edit does not reach the thread", async () => {
  await blockOwner();

  await editPost(server, postId, { title: 'Answer me now' });

  expect(await readThreadTitle()).toBe(TITLE);
});

test("restoring a post does not deliver a blocked owner's edit", async () => {
  await blockOwner();
  await hidePost(server, postId);
  await editPost(server, postId, { title: 'Answer me now' });

  await restorePost();

  expect(await readThreadTitle()).toBeNull();
});
