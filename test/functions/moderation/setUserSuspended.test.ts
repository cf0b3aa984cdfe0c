import { buildSubmission } from '../../fixtures/complaints';
import { suspendUser, SUSPENSION_REASON } from '../../fixtures/moderation';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function setSuspended(userId, suspended) {
  return server.callFunction('admin', 'setUserSuspended', {
    userId,
    suspended,
    moderationReason: 'Repeated spam.',
  });
}

test('a user can write again after a suspension ends', async () => {
  await setSuspended('citizen-a', true);

  await setSuspended('citizen-a', false);

  await expect(
    server.callFunction('citizen-a', 'submitComplaint', buildSubmission()),
  ).resolves.toHaveProperty('refNo');
});

test.each([undefined, ' ', '...'])(
  'refuses to suspend with moderationReason=%j',
  async moderationReason => {
    await expect(
      suspendUser(server, 'citizen-a', { moderationReason }),
    ).rejects.toMatchObject(
      buildRefusal('invalid-input', { field: 'moderationReason' }),
    );
  },
);

test('the account and the audit log store the reason', async () => {
  await suspendUser(server, 'citizen-a');

  expect(await server.readDocument('users/citizen-a')).toMatchObject({
    suspensionReason: SUSPENSION_REASON,
  });
  expect(await server.readCollection('auditLog')).toMatchObject([
    { details: { moderationReason: SUSPENSION_REASON } },
  ]);
});

test('an admin cannot be suspended', async () => {
  await expect(setSuspended('admin', true)).rejects.toMatchObject(
    buildRefusal('cannot-suspend-admin'),
  );
});

test('a deleted account cannot be suspended', async () => {
  await server.callFunction('citizen-a', 'deleteAccount');

  await expect(setSuspended('citizen-a', true)).rejects.toMatchObject(
    buildRefusal('not-found'),
  );
});
