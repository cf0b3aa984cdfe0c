import { erasePersonalData } from '../../../functions/src/personalData/erasePersonalData';
import { seedPostWithThread } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const TITLE = 'An offensive title';
let targetId;

function reviewReport() {
  return server.callFunction('admin', 'dismissAbuseReports', { targetId });
}

function eraseAuthor() {
  return erasePersonalData(server.createContext(), 'citizen-a');
}

beforeEach(async () => {
  ({ postId: targetId } = await seedPostWithThread(server, { title: TITLE }));
  await server.callFunction('citizen-b', 'reportAbuse', {
    target: { type: 'lostFoundPost', id: targetId },
    category: 'offensive',
  });
});

test.each([
  ['the erasure of its author', [TITLE], [eraseAuthor]],
  ['its review', [TITLE], [reviewReport]],
  ['the erasure and then the review', [], [eraseAuthor, reviewReport]],
  ['the review and then the erasure', [], [reviewReport, eraseAuthor]],
])('after %s, a case has the titles %j', async (_, expectedTitles, steps) => {
  for (const runStep of steps) {
    await runStep();
  }

  expect(await server.readCollection('moderationCases')).toMatchObject([
    { versions: expectedTitles.map(title => ({ title })) },
  ]);
});
