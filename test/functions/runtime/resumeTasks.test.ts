import { addHours } from 'date-fns';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import { buildNoticePeriod } from '../../../dev/seed/seedServiceNotices';
import { jobs, triggers } from '../../../functions/src/features';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import { readComplaints, writeGroup } from '../../fixtures/duplicates';
import { addComplaintSupport } from '../../fixtures/following';
import { seedPost } from '../../fixtures/lostFound';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { seedFollower, seedNotice } from '../../fixtures/serviceNotices';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function runJobAfter(hourCount) {
  const now = addHours(new Date(), hourCount);
  return jobs.resumeTasks.runJob({
    ...server.createContext(null, { now }),
    getCurrentTime: () => now,
  });
}

async function withdrawPrimary() {
  await writeGroup(server);
  await server.callFunction('citizen-a', 'changeComplaintStatus', {
    complaintId: 'complaint-1',
    fromStatus: 'submitted',
    toStatus: 'withdrawn',
  });
}

test('covers every task collection', () => {
  const pathPatterns = Object.values(triggers)
    .filter(({ buildPendingQuery }) => buildPendingQuery)
    .map(({ pathPattern }) => pathPattern);

  expect(pathPatterns).toEqual(
    expect.arrayContaining([
      'accountDeletions/{taskId}',
      'bulkCancellations/{taskId}',
      'complaintTasks/{taskId}',
      'districtBackfills/{taskId}',
      'groupUpdates/{taskId}',
      'noticeCorrections/{taskId}',
      'noticeFanOuts/{taskId}',
    ]),
  );
});

test('returns the duplicates of a withdrawn primary to the queue', async () => {
  await withdrawPrimary();

  await runJobAfter(25);

  expect(await readComplaints(server)).toMatchObject([
    { duplicateCount: 0 },
    { primaryComplaintId: null, duplicateCount: 1 },
    { primaryComplaintId: 'complaint-2' },
  ]);
});

test('skips a task whose trigger can still be running', async () => {
  await withdrawPrimary();

  await runJobAfter(0);

  expect(await server.readCollection('groupUpdates')).toHaveLength(1);
});

test.each([
  ['is still active', 3, 1],
  ['has ended', 10, 0],
])(
  'the fan-out of a notice that %s after %i days notifies %i followers',
  async (_, dayCount, expectedCount) => {
    await seedDistricts(server);
    await seedFollower(server, 'citizen-a', ['bawshar']);
    await seedNotice(server, { period: buildNoticePeriod(-1, 5) });

    await runJobAfter(24 * dayCount);

    expect(await server.readCollection('noticeFanOuts')).toMatchObject([
      { isComplete: true, notifiedCount: expectedCount },
    ]);
  },
);

test('notifies the supporters of a resolved complaint', async () => {
  await writeComplaint(server, { status: 'in_progress' });
  await addComplaintSupport(server, 'citizen-b', 'complaint-1');
  await changeStatusAs(server, 'officer-roads', {
    complaintId: 'complaint-1',
    fromStatus: 'in_progress',
    toStatus: 'resolved',
  });

  await runJobAfter(25);

  expect(
    await listRecipientIds(server, 'supported_complaint_resolved'),
  ).toEqual(['citizen-b']);
});

test('completes the erasure of a deleted account', async () => {
  await seedPost(server, { owner: 'citizen-a' });
  await seedPost(server, { owner: 'citizen-b' });
  await server.callFunction('citizen-a', 'deleteAccount');

  await runJobAfter(25);

  expect(await server.readCollection('lostFoundPosts')).toMatchObject([
    { userId: 'citizen-b' },
  ]);
  expect(await server.readCollection('accountDeletions')).toEqual([]);
});

test('a failing task stays pending and blocks no other', async () => {
  await server.firestore
    .doc('complaints/first')
    .set({ userId: 'citizen-a', attachments: 'malformed' });
  await server.callFunction('citizen-a', 'deleteAccount');
  await server.callFunction('citizen-b', 'deleteAccount');

  await expect(runJobAfter(25)).rejects.toThrow('path=complaints/first');

  const { docs } = await server.firestore.collection('accountDeletions').get();
  expect(docs.map(snapshot => snapshot.id)).toEqual(['citizen-a']);
});
