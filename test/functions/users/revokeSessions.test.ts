import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

function revokeSessionsAs(uid, userId, sessionStartedAtMs = 1) {
  return server.callFunction(
    uid,
    'revokeSessions',
    { userId },
    { token: { sessionStartedAtMs } },
  );
}

test.each([
  ['citizen-a', 'citizen-b', 'permission-denied'],
  ['officer-roads', 'citizen-b', 'permission-denied'],
  ['admin', 'absent', 'not-found'],
])('%s is refused for userId=%s with %s', async (uid, userId, reason) => {
  await expect(revokeSessionsAs(uid, userId)).rejects.toMatchObject(
    buildRefusal(reason),
  );
});

test.each(['citizen-a', 'admin'])(
  'a revocation by %s removes the push token',
  async uid => {
    await server.callFunction('citizen-a', 'registerPushToken', {
      token: 'first',
    });

    await revokeSessionsAs(uid, 'citizen-a');

    expect((await server.readDocument('users/citizen-a')).pushToken).toBeNull();
  },
);

test('of two sessions that revoke each other at once, one is refused', async () => {
  const counts = await countOutcomes(
    [1, 2].map(startedAtMs =>
      revokeSessionsAs('citizen-a', 'citizen-a', startedAtMs),
    ),
  );

  expect(counts).toEqual({ fulfilled: 1, unauthenticated: 1 });
});
