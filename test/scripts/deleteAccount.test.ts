import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { eraseAccountData } from '../../functions/src/accountDeletion/eraseAccountData';
import { findOrCreateUser } from '../../functions/src/users/accounts';
import { setUpTestServer } from '../fixtures/testServer';

const server = setUpTestServer();

/** The child process inherits the emulators' addresses. */
function runCommand(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      join(__dirname, '../../scripts/deleteAccount.ts'),
      `--project=${server.auth.app.options.projectId}`,
      ...commandArguments,
    ],
    { env: process.env },
  );
}

test('without --confirm, it names the account and changes nothing', async () => {
  const { stdout } = await runCommand('--phone=+968 9200 0001');

  expect(stdout).toContain('uid=citizen-a role=citizen');
  expect(await server.readCollection('accountDeletions')).toEqual([]);
});

test('deletes the account, requests its erasure and adds an audit entry', async () => {
  await runCommand('--phone=+96892000001', '--confirm');

  expect(await server.readDocument('users/citizen-a')).toMatchObject({
    deleted: true,
    phone: '',
    displayName: '',
  });
  expect(await server.readDocument('accountDeletions/citizen-a')).toBeDefined();
  expect(await server.readCollection('auditLog')).toMatchObject([
    { actorId: null, action: 'deleted', targetId: 'citizen-a' },
  ]);
});

test('a suspension follows the number, as after a deletion in the app', async () => {
  await server.firestore.doc('users/citizen-a').update({ suspended: true });
  await runCommand('--phone=+96892000001', '--confirm');
  await eraseAccountData(server.createContext(), { id: 'citizen-a' });

  const user = await findOrCreateUser(
    server.createContext(),
    '+96892000001',
    'ar',
  );

  expect(user.suspended).toBe(true);
});

test.each([
  ['92000001', 'Usage:'],
  ['+96892123456', 'has no account'],
  ['+96892000021', 'is the only admin'],
])('fails for phone=%s with "%s"', async (phone, message) => {
  await expect(
    runCommand(`--phone=${phone}`, '--confirm'),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
