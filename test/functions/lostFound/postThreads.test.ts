import {
  buildMessageInput,
  hidePost,
  seedPost,
  seedPostWithThread,
  sendMessage,
} from '../../fixtures/lostFound';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function startThread(uid, postId, overrides = {}) {
  return server.callFunction(
    uid,
    'startLostFoundThread',
    buildMessageInput({ postId, ...overrides }),
  );
}

function readMessages(threadId) {
  return server.readCollection(`threads/${threadId}/messages`);
}

describe('startLostFoundThread', () => {
  test('creates the thread with what the Messages list shows', async () => {
    const { postId } = await seedPost(server);

    await startThread('citizen-b', postId);

    expect(await server.readCollection('threads')).toMatchObject([
      {
        contextId: postId,
        contextTitle: 'Brown leather wallet',
        participantIds: ['citizen-a', 'citizen-b'],
        participantNames: {
          'citizen-b': 'Maryam Al Harthy',
        },
        unreadUserIds: ['citizen-a'],
      },
    ]);
  });

  test("omits the owner's name however often the enquirer writes", async () => {
    const { threadId } = await seedPostWithThread(server);

    await sendMessage(server, 'citizen-b', threadId);

    const thread = await server.readDocument(`threads/${threadId}`);
    expect(thread.participantNames).toEqual({
      'citizen-b': 'Maryam Al Harthy',
    });
  });

  test("adds the owner's name with their first reply", async () => {
    const { threadId } = await seedPostWithThread(server);

    await sendMessage(server, 'citizen-a', threadId);

    const thread = await server.readDocument(`threads/${threadId}`);
    expect(thread.participantNames).toEqual({
      'citizen-a': 'سالم البلوشي',
      'citizen-b': 'Maryam Al Harthy',
    });
  });

  test("adds a second message to the enquirer's existing thread", async () => {
    const { postId, threadId } = await seedPostWithThread(server);

    await startThread('citizen-b', postId);

    expect(await readMessages(threadId)).toHaveLength(2);
  });

  test('gives another enquirer a separate thread', async () => {
    const { postId } = await seedPostWithThread(server);
    const [enquirer] = await server.seedCitizens(1);

    await startThread(enquirer.id, postId);

    expect(await server.readCollection('threads')).toHaveLength(2);
  });

  test('a replayed requestId adds no message', async () => {
    const { postId } = await seedPost(server);
    await startThread('citizen-b', postId, { requestId: 'request' });

    const { threadId } = await startThread('citizen-b', postId, {
      requestId: 'request',
    });

    expect(await readMessages(threadId)).toHaveLength(1);
  });

  test("refuses the post's owner", async () => {
    const { postId } = await seedPost(server);

    await expect(startThread('citizen-a', postId)).rejects.toMatchObject(
      buildRefusal('own-post'),
    );
  });

  test('refuses a hidden post', async () => {
    const { postId } = await seedPost(server);
    await hidePost(server, postId);

    await expect(startThread('citizen-b', postId)).rejects.toMatchObject(
      buildRefusal('not-found'),
    );
  });

  test('refuses a resolved post', async () => {
    const { postId } = await seedPost(server);
    await server.callFunction('citizen-a', 'resolveLostFoundPost', { postId });

    await expect(startThread('citizen-b', postId)).rejects.toMatchObject(
      buildRefusal('post-not-open'),
    );
  });
});

describe('sendLostFoundMessage', () => {
  test('continues a thread after its post is resolved', async () => {
    const { postId, threadId } = await seedPostWithThread(server);
    await server.callFunction('citizen-a', 'resolveLostFoundPost', { postId });

    await sendMessage(server, 'citizen-a', threadId);

    expect(await readMessages(threadId)).toHaveLength(2);
  });

  test('a replayed requestId adds no message', async () => {
    const { threadId } = await seedPostWithThread(server);
    await sendMessage(server, 'citizen-a', threadId, { requestId: 'request' });

    await sendMessage(server, 'citizen-a', threadId, { requestId: 'request' });

    expect(await readMessages(threadId)).toHaveLength(2);
  });

  test.each(['citizen-0', 'admin'])(
    'refuses the non-participant %s',
    async uid => {
      const { threadId } = await seedPostWithThread(server);
      await server.seedCitizens(1);

      await expect(sendMessage(server, uid, threadId)).rejects.toMatchObject(
        buildRefusal('permission-denied'),
      );
    },
  );

  test('refuses after the post is deleted', async () => {
    const { postId, threadId } = await seedPostWithThread(server);
    await server.callFunction('citizen-a', 'deleteLostFoundPost', { postId });

    await expect(
      sendMessage(server, 'citizen-b', threadId),
    ).rejects.toMatchObject(buildRefusal('thread-closed'));
  });

  test('refuses a message to a deleted account', async () => {
    const { threadId } = await seedPostWithThread(server);
    await server.firestore.doc('users/citizen-b').set({ deleted: true });

    await expect(
      sendMessage(server, 'citizen-a', threadId),
    ).rejects.toMatchObject(buildRefusal('recipient-unavailable'));
  });
});
