import { TEST_ACCOUNTS } from '../../../dev/testAccounts';
import { seedPostWithThread, sendMessage } from '../../fixtures/lostFound';
import { setUpTestServer } from '../../fixtures/testServer';
import {
  PERSONAL_TEXT,
  seedAccountActivity,
} from '../accountDeletion/seedAccountActivity';

const server = setUpTestServer();

async function exportJson(uid) {
  return (await server.callFunction(uid, 'exportPersonalData')).json;
}

test("holds the user's documents of every feature", async () => {
  await seedAccountActivity(server);

  const data = JSON.parse(await exportJson('citizen-a'));

  expect(data).toMatchObject({
    profile: { phone: '+96892000001', createdAt: '2026-01-01T00:00:00.000Z' },
    complaints: [
      {
        addressNote: PERSONAL_TEXT,
        createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
        events: [{ toStatus: 'submitted' }, { text: 'It is getting deeper.' }],
      },
    ],
    complaintSupports: [{}, {}],
    appointments: [{ localDate: '2027-03-03' }, { localDate: '2027-03-10' }],
    lostFoundPosts: [{ title: PERSONAL_TEXT }],
    supportTickets: [{ subject: PERSONAL_TEXT }],
    abuseReports: [{ category: 'spam' }],
  });
});

test("no export holds another person's uid, name, number or text", async () => {
  await seedAccountActivity(server);

  const exports = await Promise.all(
    TEST_ACCOUNTS.map(({ uid }) => exportJson(uid)),
  );

  const leaks = TEST_ACCOUNTS.flatMap(({ uid }, index) =>
    TEST_ACCOUNTS.filter(other => other.uid !== uid)
      .flatMap(other => [`"${other.uid}"`, other.phone, other.displayName])
      .concat(uid === 'citizen-a' ? [] : [PERSONAL_TEXT, 'getting deeper'])
      .filter(text => exports[index].includes(text))
      .map(text => `${uid}: ${text}`),
  );
  expect(leaks).toEqual([]);
});

test("a thread holds only the user's own messages", async () => {
  const { threadId } = await seedPostWithThread(server);
  await sendMessage(server, 'citizen-a', threadId, { text: 'It is mine.' });

  const { threads } = JSON.parse(await exportJson('citizen-a'));

  expect(threads).toMatchObject([{ messages: [{ text: 'It is mine.' }] }]);
});
