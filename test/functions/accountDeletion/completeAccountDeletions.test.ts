import { addDays } from 'date-fns';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { jobs } from '../../../functions/src/features';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function runJobAfter(dayCount) {
  return jobs.completeAccountDeletions.runJob(
    server.createContext(null, { now: addDays(new Date(), dayCount) }),
  );
}

test('erases a document that was written after the erasure', async () => {
  await server.callFunction('citizen-a', 'deleteAccount');
  await eraseAccountData(server.createContext(), { id: 'citizen-a' });
  await server.firestore
    .doc('notifications/first')
    .set({ userId: 'citizen-a' });

  await runJobAfter(1);

  expect(await server.readCollection('notifications')).toEqual([]);
});
