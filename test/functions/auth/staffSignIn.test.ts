import { createSignInCalls, START_TIME } from '../../fixtures/signInCodes';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const { receiveCode, enterCode, signIn } = createSignInCalls(server);
const OFFICER_CLIENT = { phone: '+96892000011', installationId: 'first' };

test('a staff sign-in on a new installation is audited', async () => {
  await signIn(OFFICER_CLIENT);

  expect(await server.readCollection('auditLog')).toMatchObject([
    {
      action: 'signed_in',
      actorId: 'officer-roads',
      targetType: 'user',
      targetId: 'officer-roads',
      details: { role: 'officer', departmentId: 'roads' },
    },
  ]);
});

test('a staff sign-in on a new installation notifies each admin', async () => {
  await server.firestore.doc('users/citizen-b').update({ role: 'admin' });

  await signIn(OFFICER_CLIENT);

  const notifications = await server.readCollection('notifications');
  expect(
    notifications
      .map(({ userId, kind, targetId }) => [userId, kind, targetId])
      .sort(),
  ).toEqual([
    ['admin', 'staff_signed_in', 'officer-roads'],
    ['citizen-b', 'staff_signed_in', 'officer-roads'],
  ]);
});

test.each([
  ['first', 'first', 1],
  ['first', 'second', 2],
  [undefined, undefined, 2],
])(
  'sign-ins with installationId=%s and then %s give %i entries',
  async (firstId, secondId, expectedCount) => {
    await signIn({ ...OFFICER_CLIENT, installationId: firstId });

    await signIn({ ...OFFICER_CLIENT, installationId: secondId, second: 60 });

    expect(await server.readCollection('auditLog')).toHaveLength(expectedCount);
  },
);

test.each(['sessionsRevokedAtMs', 'staffRoleRevokedAtMs'])(
  'a known installation is reported again after %s',
  async field => {
    await signIn(OFFICER_CLIENT);
    await server.firestore
      .doc('users/officer-roads')
      .update({ [field]: START_TIME.getTime() + 1 });

    await signIn({ ...OFFICER_CLIENT, second: 60 });

    expect(await server.readCollection('auditLog')).toHaveLength(2);
  },
);

test('concurrent replays give one entry', async () => {
  const code = await receiveCode(OFFICER_CLIENT);

  await Promise.all([
    enterCode(code, OFFICER_CLIENT),
    enterCode(code, OFFICER_CLIENT),
  ]);

  expect(await server.readCollection('auditLog')).toHaveLength(1);
});

test("a citizen's sign-in is not reported", async () => {
  await signIn({ phone: '+96892000001', installationId: 'first' });

  expect(await server.readCollection('auditLog')).toEqual([]);
  expect(await server.readCollection('notifications')).toEqual([]);
});
