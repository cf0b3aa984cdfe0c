import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

test.each([
  [false, ['complaint-1', 'complaint-2']],
  [true, ['complaint-2']],
])(
  'with shouldMakeComplaintsPrivate=%s, %j stay public',
  async (shouldMakeComplaintsPrivate, expectedIds) => {
    await writeComplaints(server, [{}, { userId: 'citizen-b' }]);
    await server.callFunction('citizen-a', 'deleteAccount', {
      shouldMakeComplaintsPrivate,
    });

    await eraseAccountData(server.createContext(), { id: 'citizen-a' });

    const publicComplaints = await server.readCollection('publicComplaints');
    expect(publicComplaints.map(({ id }) => id)).toEqual(expectedIds);
  },
);

test("erases the draftId, which links a complaint's id to the uid", async () => {
  await writeComplaints(server, [{ draftId: 'first' }]);
  await server.callFunction('citizen-a', 'deleteAccount');

  await eraseAccountData(server.createContext(), { id: 'citizen-a' });

  expect(await server.readCollection('complaints')).toMatchObject([
    { draftId: null },
  ]);
});
