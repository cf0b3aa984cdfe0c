import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { findOrCreateUser } from '../../../functions/src/users/accounts';
import { buildSubmission } from '../../fixtures/complaints';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const PHONE = '+96892000001';
const EMPTY_ACCOUNT = {
  id: expect.not.stringMatching('citizen-a'),
  phone: PHONE,
  displayName: '',
  deleted: false,
};

function findAccountForPhone() {
  return findOrCreateUser(server.createContext(), PHONE, 'ar');
}

test('a live token is refused before the trigger runs', async () => {
  await server.callFunction('citizen-a', 'deleteAccount');

  await expect(
    server.callFunction('citizen-a', 'submitComplaint', buildSubmission()),
  ).rejects.toMatchObject(buildRefusal('unauthenticated'));
});

test('the last admin cannot delete their account', async () => {
  await expect(
    server.callFunction('admin', 'deleteAccount'),
  ).rejects.toMatchObject(buildRefusal('last-admin'));
});

test('the same number starts an empty account before the trigger runs', async () => {
  await server.callFunction('citizen-a', 'deleteAccount');

  expect(await findAccountForPhone()).toMatchObject(EMPTY_ACCOUNT);
});

test('a delayed trigger keeps the new account of the same number', async () => {
  await server.callFunction('citizen-a', 'deleteAccount');
  const { id } = await findAccountForPhone();

  await eraseAccountData(server.createContext(), { id: 'citizen-a' });

  expect((await findAccountForPhone()).id).toBe(id);
});
