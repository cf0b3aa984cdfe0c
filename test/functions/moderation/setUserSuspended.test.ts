import { buildSubmission } from '../../fixtures/complaints';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function setSuspended(userId, suspended) {
  return server.callFunction('admin', 'setUserSuspended', {
    userId,
    suspended,
  });
}

test('a user can write again after a suspension ends', async () => {
  await setSuspended('citizen-a', true);

  await setSuspended('citizen-a', false);

  await expect(
    server.callFunction('citizen-a', 'submitComplaint', buildSubmission()),
  ).resolves.toHaveProperty('refNo');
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
