import {
  collectionGroup,
  getDocsFromServer,
  limit,
  query,
  where,
} from 'firebase/firestore';
import { basename, dirname } from 'node:path/posix';
import {
  ACCESS_BY_PATH,
  DOCUMENT_DATA,
  DOCUMENT_FILTERS,
  ALL_CALLERS,
} from './accessTable';
import {
  ALLOWED,
  DENIED,
  getOutcome,
  RULES_SOURCE,
  setUpRulesTest,
} from './setUpRulesTest';

const { server, getClient, listWithOffset } = setUpRulesTest();

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

async function seedDocumentWithParent(path) {
  const parentPath = path.split('/').slice(0, 2).join('/');
  for (const documentPath of new Set([parentPath, path])) {
    await server.firestore
      .doc(documentPath)
      .set(DOCUMENT_DATA, { merge: true });
  }
}

/** Uses one filter a query, because the index check requires an index for every combination that a test runs. */
async function attemptList(listWithFilter) {
  const outcomes = await Promise.all(DOCUMENT_FILTERS.map(listWithFilter));
  return outcomes.find(outcome => outcome !== DENIED) ?? DENIED;
}

async function attemptOperations(uid, path, changes = { read: true }) {
  const client = getClient(uid);
  return {
    uid,
    get: await client.getDocument(path),
    list: await attemptList(filter =>
      client.listDocuments(dirname(path), where(...filter), limit(20)),
    ),
    create: await client.setDocument(`${dirname(path)}/second`, DOCUMENT_DATA),
    update: await client.updateDocument(path, changes),
    delete: await client.deleteDocument(path),
  };
}

function buildExpectedOutcomes(uid, access) {
  const outcomes = OPERATIONS.map(operation => [
    operation,
    access[operation]?.includes(uid) ? ALLOWED : DENIED,
  ]);
  return { uid, ...Object.fromEntries(outcomes) };
}

test('the table has a row for every collection in firestore.rules', () => {
  const testedIds = Object.keys(ACCESS_BY_PATH).map(path =>
    basename(dirname(path)),
  );

  const untestedIds = [...RULES_SOURCE.matchAll(/match (\/\S+)/g)]
    .map(([, pattern]) => basename(dirname(pattern)))
    .filter(collectionId => !testedIds.includes(collectionId));

  expect(untestedIds).toEqual(['{database}']);
});

test.each(Object.entries(ACCESS_BY_PATH))(
  '%s allows only the operations in its row',
  async (path, access) => {
    await seedDocumentWithParent(path);

    const outcomes = await Promise.all(
      ALL_CALLERS.map(uid => attemptOperations(uid, path, access.changes)),
    );

    expect(outcomes).toEqual(
      ALL_CALLERS.map(uid => buildExpectedOutcomes(uid, access)),
    );
  },
);

test.each([
  ['citizen-a', 'complaints'],
  ['citizen-a', 'appointments'],
  ['citizen-a', 'complaintSupports'],
  ['citizen-a', 'notifications'],
  ['citizen-a', 'supportTickets'],
  ['citizen-a', 'userBlocks'],
  ['officer-roads', 'complaints'],
  ['officer-roads', 'appointments'],
  ['officer-roads', 'replyTemplates'],
  ['admin', 'threads'],
  ['guest', 'lostFoundPosts'],
])('%s cannot list %s without a filter', async (uid, path) => {
  expect(await getClient(uid).listDocuments(path, limit(20))).toBe(DENIED);
});

test.each(['events', 'internalNotes', 'messages'])(
  'an admin cannot query the collection group %s',
  async collectionId => {
    const group = collectionGroup(getClient('admin').firestore, collectionId);

    expect(await getOutcome(getDocsFromServer(query(group, limit(20))))).toBe(
      DENIED,
    );
  },
);

test.each(['publicComplaints', 'announcements', 'publicPosts'])(
  'a guest lists %s only with a limit of at most 300',
  async path => {
    const { listDocuments } = getClient('guest');
    const isVisible = where('hidden', '==', false);

    const outcomes = await Promise.all([
      listDocuments(path, isVisible, limit(300)),
      listDocuments(path, isVisible, limit(301)),
      listDocuments(path, isVisible),
    ]);

    expect(outcomes).toEqual([ALLOWED, DENIED, DENIED]);
  },
);

test.each(Object.entries(ACCESS_BY_PATH).filter(([, access]) => access.list))(
  'the collection of %s is listed only without an offset',
  async (path, access) => {
    await seedDocumentWithParent(path);

    const outcomes = await Promise.all(
      access.list.flatMap(uid =>
        [0, 1].map(offset =>
          attemptList(filter =>
            listWithOffset(uid, dirname(path), filter, offset),
          ),
        ),
      ),
    );

    expect(outcomes).toEqual(access.list.flatMap(() => [ALLOWED, DENIED]));
  },
);
