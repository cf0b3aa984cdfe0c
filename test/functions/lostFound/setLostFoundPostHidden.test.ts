import { hidePost, seedPost } from '../../fixtures/lostFound';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

test('hiding notifies the owner of the reason', async () => {
  const { postId } = await seedPost(server);

  await hidePost(server, postId);

  expect(await server.readCollection('notifications')).toMatchObject([
    {
      userId: 'citizen-a',
      kind: 'lost_found_post_hidden',
      targetId: postId,
      parameters: { reason: 'The photo shows an identity card.' },
    },
  ]);
});

test('hiding twice writes one audit entry', async () => {
  const { postId } = await seedPost(server);
  await hidePost(server, postId);

  await hidePost(server, postId);

  expect(await server.readCollection('auditLog')).toMatchObject([
    { actorId: 'admin', action: 'hidden', targetId: postId },
  ]);
});

test('restoring removes the reason from the public document', async () => {
  const { postId } = await seedPost(server);
  await hidePost(server, postId);

  await server.callFunction('admin', 'setLostFoundPostHidden', {
    postId,
    hidden: false,
    moderationReason: 'Corrected.',
  });

  expect(await server.readCollection('lostFoundPosts')).toMatchObject([
    { hidden: false, moderationReason: null },
  ]);
});

test.each([undefined, '\uFE0F'])(
  'refuses to hide with moderationReason=%j',
  async moderationReason => {
    const { postId } = await seedPost(server);

    await expect(
      server.callFunction('admin', 'setLostFoundPostHidden', {
        postId,
        hidden: true,
        moderationReason,
      }),
    ).rejects.toMatchObject(
      buildRefusal('invalid-input', { field: 'moderationReason' }),
    );
  },
);

test.each(['citizen-a', 'officer-roads'])('refuses %s', async uid => {
  const { postId } = await seedPost(server);

  await expect(
    server.callFunction(uid, 'setLostFoundPostHidden', {
      postId,
      hidden: false,
    }),
  ).rejects.toMatchObject(buildRefusal('permission-denied'));
});
