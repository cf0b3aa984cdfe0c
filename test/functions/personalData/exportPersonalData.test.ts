import { TEST_ACCOUNTS } from '../../../dev/testAccounts';
import {
  DATA_EXPORT_PAGE_QUOTA,
  DATA_EXPORT_QUOTA,
} from '../../../domain/quotas';
import { PERSONAL_DATA_PAGE_SIZE } from '../../../functions/src/personalData/exportPersonalData';
import { EXPORT_RULES } from '../../../functions/src/personalData/exportRules';
import { seedPostWithThread, sendMessage } from '../../fixtures/lostFound';
import { seedQuotaUsage } from '../../fixtures/seedQuotaUsage';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';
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

test('an entry has at most one exported subcollection', () => {
  const parentKeys = Object.values(EXPORT_RULES).flatMap(
    rule => rule.parentKey ?? [],
  );

  expect(parentKeys).toEqual([...new Set(parentKeys)]);
});

describe('pages', () => {
  const IDS = Array.from(
    { length: PERSONAL_DATA_PAGE_SIZE + 10 },
    (_, index) => `id-${1000 + index}`,
  );
  const THREAD_CURSOR = {
    collectionId: 'threads',
    documentId: 'first',
    childDocumentId: null,
  };

  function exportPage(cursor) {
    return server.callFunction('citizen-a', 'exportPersonalData', { cursor });
  }

  async function exportTwoPages() {
    const { json, nextCursor } = await exportPage(null);
    return JSON.parse(json + (await exportPage(nextCursor)).json);
  }

  function writeDocuments(collectionPath, buildDocument) {
    const batch = server.firestore.batch();
    IDS.forEach(id =>
      batch.set(
        server.firestore.doc(`${collectionPath}/${id}`),
        buildDocument(id),
      ),
    );
    return batch.commit();
  }

  async function writeLongThread(participantId = 'citizen-a') {
    await server.firestore
      .doc('threads/first')
      .set({ participantIds: [participantId] });
    await writeDocuments('threads/first/messages', text => ({
      senderId: 'citizen-a',
      text,
    }));
  }

  test('a collection continues on the next page', async () => {
    await writeDocuments('lostFoundPosts', title => ({
      userId: 'citizen-a',
      title,
    }));

    const { lostFoundPosts } = await exportTwoPages();

    expect(lostFoundPosts.map(({ title }) => title).sort()).toEqual(IDS);
  });

  test('a collection with a subcollection continues on the next page', async () => {
    await writeDocuments('threads', id => ({
      id,
      participantIds: ['citizen-a'],
    }));

    const { threads } = await exportTwoPages();

    expect(threads).toEqual(IDS.map(id => ({ id, messages: [] })));
  });

  test('a subcollection continues on the next page', async () => {
    await writeLongThread();

    const { threads } = await exportTwoPages();

    expect(threads[0].messages.map(({ text }) => text).sort()).toEqual(IDS);
  });

  test("the file stays valid when the cursor's document is deleted", async () => {
    await writeLongThread();
    const firstPage = await exportPage(null);
    await server.firestore.doc('threads/first').delete();

    const lastPage = await exportPage(firstPage.nextCursor);

    expect(JSON.parse(firstPage.json + lastPage.json).threads).toHaveLength(1);
  });

  test("a cursor reads nothing under another person's document", async () => {
    await writeLongThread('citizen-b');

    expect((await exportPage(THREAD_CURSOR)).json).not.toContain(IDS[0]);
  });

  test.each([
    { collectionId: 'auditLog' },
    { documentId: 'first/messages/first' },
    { childDocumentId: '..' },
  ])('refuses a cursor with %j', async fields => {
    await expect(
      exportPage({ ...THREAD_CURSOR, ...fields }),
    ).rejects.toMatchObject(buildRefusal('invalid-input'));
  });

  test("the day's last export gets all its pages", async () => {
    await writeLongThread();
    await seedQuotaUsage(
      server.createContext('citizen-a'),
      DATA_EXPORT_QUOTA,
      DATA_EXPORT_QUOTA.maxCount - 1,
    );

    const { threads } = await exportTwoPages();

    expect(threads[0].messages).toHaveLength(IDS.length);
  });

  test('later pages have their own quota', async () => {
    await seedQuotaUsage(
      server.createContext('citizen-a'),
      DATA_EXPORT_PAGE_QUOTA,
      DATA_EXPORT_PAGE_QUOTA.maxCount,
    );

    await expect(exportPage(THREAD_CURSOR)).rejects.toMatchObject(
      buildRefusal('rate-limited'),
    );
  });
});
