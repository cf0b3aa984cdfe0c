import { setImmediate as waitForImmediate } from 'node:timers/promises';
import {
  prefetchReads,
  readDocument,
  readDocuments,
  readQuery,
} from '../../../functions/src/database/prefetch';
import { runAfterNextCall } from '../../fixtures/interleaving';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const getReference = () => server.firestore.doc('users/citizen-a');
const buildQuery = () =>
  server.firestore.collection('users').where('id', '==', 'citizen-a');

/** The prefetch holds `suspended=false`, and the database `suspended=true`. */
async function prefetchBeforeSuspension() {
  const query = buildQuery();
  const querySnapshot = await query.get();
  jest.spyOn(query, 'get').mockResolvedValue(querySnapshot);
  runAfterNextCall(server.firestore, 'getAll', () =>
    getReference().update({ suspended: true }),
  );
  return prefetchReads(server.createContext(), [getReference(), query]);
}

describe.each([
  ['readDocument', context => readDocument(context, getReference())],
  [
    'readDocuments',
    async context => (await readDocuments(context, [getReference()]))[0],
  ],
  [
    'readQuery',
    async context => (await readQuery(context, buildQuery())).docs[0],
  ],
])('%s', (_, readSnapshot) => {
  test('returns the prefetched snapshot', async () => {
    const context = await prefetchBeforeSuspension();

    expect((await readSnapshot(context)).get('suspended')).toBe(false);
  });

  test('reads again after the caller has waited', async () => {
    const context = await prefetchBeforeSuspension();

    await waitForImmediate();

    expect((await readSnapshot(context)).get('suspended')).toBe(true);
  });
});

test('readDocuments reads every document if one was not prefetched', async () => {
  const context = await prefetchBeforeSuspension();

  const [snapshot] = await readDocuments(context, [
    getReference(),
    server.firestore.doc('users/citizen-b'),
  ]);

  expect(snapshot.get('suspended')).toBe(true);
});
