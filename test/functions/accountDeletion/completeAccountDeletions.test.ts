import { addDays } from 'date-fns';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { jobs } from '../../../functions/src/features';
import { seedPost } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function runJobAfter(dayCount) {
  return jobs.completeAccountDeletions.runJob(
    server.createContext(null, { now: addDays(new Date(), dayCount) }),
  );
}

test('completes an erasure that the trigger never finished', async () => {
  await seedPost(server, { owner: 'citizen-a' });
  await seedPost(server, { owner: 'citizen-b' });
  await server.callFunction('citizen-a', 'deleteAccount');

  await runJobAfter(5);

  expect(await server.readCollection('lostFoundPosts')).toMatchObject([
    { userId: 'citizen-b' },
  ]);
  expect(await server.readCollection('accountDeletions')).toEqual([]);
});

test('erases a document that was written after the erasure', async () => {
  await server.callFunction('citizen-a', 'deleteAccount');
  await eraseAccountData(server.createContext(), { id: 'citizen-a' });
  await server.firestore
    .doc('notifications/first')
    .set({ userId: 'citizen-a' });

  await runJobAfter(1);

  expect(await server.readCollection('notifications')).toEqual([]);
});

test('a failing erasure stays pending and blocks no other', async () => {
  await server.firestore
    .doc('complaints/first')
    .set({ userId: 'citizen-a', attachments: 'malformed' });
  await server.callFunction('citizen-a', 'deleteAccount');
  await server.callFunction('citizen-b', 'deleteAccount');

  await expect(runJobAfter(1)).rejects.toThrow('path=complaints/first');

  const { docs } = await server.firestore.collection('accountDeletions').get();
  expect(docs.map(snapshot => snapshot.id)).toEqual(['citizen-a']);
});
