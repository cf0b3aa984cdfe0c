import { REPORT_QUOTA } from '../../../domain/quotas';
import { seedComplaint } from '../../fixtures/complaints';
import {
  hidePost,
  seedPost,
  seedPostWithThread,
  sendMessage,
} from '../../fixtures/lostFound';
import { seedQuotaUsage } from '../../fixtures/seedQuotaUsage';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function reportTarget(target, uid = 'citizen-b') {
  return server.callFunction(uid, 'reportAbuse', { target, category: 'spam' });
}

function reportPost(id, uid) {
  return reportTarget({ type: 'lostFoundPost', id }, uid);
}

function dismissReports(targetId) {
  return server.callFunction('admin', 'dismissAbuseReports', { targetId });
}

async function seedMessageTarget() {
  const { threadId } = await seedPostWithThread(server);
  const [{ id }] = await server.readCollection(`threads/${threadId}/messages`);
  return { type: 'message', id, threadId };
}

test('reporting a complaint twice counts one report', async () => {
  const { complaintId: id } = await seedComplaint(server, { isPublic: true });
  await reportTarget({ type: 'complaint', id });

  await reportTarget({ type: 'complaint', id });

  expect(await server.readCollection('moderationCases')).toMatchObject([
    {
      id,
      authorId: 'citizen-a',
      status: 'open',
      reportCountByCategory: { spam: 1 },
    },
  ]);
});

test('a report of a message copies that message alone', async () => {
  const target = await seedMessageTarget();
  await sendMessage(server, 'citizen-b', target.threadId, {
    text: 'Another message.',
  });

  await reportTarget(target, 'citizen-a');

  expect(await server.readCollection('moderationCases')).toMatchObject([
    { versions: [{ text: 'I think I found it.' }] },
  ]);
});

test('a message cannot be reported from outside its thread', async () => {
  const target = await seedMessageTarget();
  const [citizen] = await server.seedCitizens(1);

  await expect(reportTarget(target, citizen.id)).rejects.toMatchObject(
    buildRefusal('not-found'),
  );
});

test('a private complaint cannot be reported', async () => {
  const { complaintId: id } = await seedComplaint(server);

  await expect(reportTarget({ type: 'complaint', id })).rejects.toMatchObject(
    buildRefusal('not-found'),
  );
});

test('a hidden post cannot be reported', async () => {
  const { postId } = await seedPost(server);
  await hidePost(server, postId);

  await expect(reportPost(postId)).rejects.toMatchObject(
    buildRefusal('not-found'),
  );
});

test('an author cannot report their own content', async () => {
  const { postId } = await seedPost(server);

  await expect(reportPost(postId, 'citizen-a')).rejects.toMatchObject(
    buildRefusal('own-content'),
  );
});

test('refuses the 21st report in a day', async () => {
  await seedQuotaUsage(server.createContext('citizen-b'), REPORT_QUOTA, 20);
  const { postId } = await seedPost(server);

  await expect(reportPost(postId)).rejects.toMatchObject(
    buildRefusal('report-quota-exceeded'),
  );
});

test('dismissing closes the case of that target only', async () => {
  const firstPost = await seedPost(server);
  const secondPost = await seedPost(server);
  await reportPost(firstPost.postId);
  await reportPost(secondPost.postId);

  await dismissReports(firstPost.postId);

  const cases = await server.readCollection('moderationCases');
  expect(cases.filter(({ status }) => status === 'open')).toMatchObject([
    { id: secondPost.postId },
  ]);
});
