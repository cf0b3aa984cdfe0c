import { waitFor } from '@testing-library/react-native';
import { collection, orderBy, query } from 'firebase/firestore';
import * as z from 'zod';
import { fetchItems } from '../../src/services/sources/fetchQuery';
import { createListSource } from '../../src/services/sources/listSource';
import { subscribeToPages } from '../../src/services/sources/subscribeToPages';
import { setUpTestApp } from '../fixtures/testApp';

const { server, createDevice } = setUpTestApp();
const itemSchema = z.object({
  id: z.string(),
  rank: z.number(),
  title: z.string(),
});

function listRanks(startRank, endRank) {
  return Array.from(
    { length: endRank - startRank },
    (_, index) => startRank + index,
  );
}

async function openList(isIncluded) {
  const batch = server.firestore.batch();
  listRanks(0, 50).forEach(rank =>
    batch.set(server.firestore.doc(`announcements/item-${rank}`), {
      rank,
      title: '',
    }),
  );
  await batch.commit();
  const source = createListSource(
    'items',
    itemSchema,
    query(
      collection(createDevice().firebase.firestore, 'announcements'),
      orderBy('rank'),
    ),
    isIncluded,
  );
  const list = { items: [], hasMore: false, error: null, parseErrors: [] };
  const { loadNextPage } = subscribeToPages(
    source.firstCursor,
    content => Object.assign(list, content),
    error => Object.assign(list, { error }),
    error => list.parseErrors.push(error),
  );
  await waitFor(() => expect(list.items).not.toEqual([]));
  return Object.assign(list, { loadNextPage });
}

function waitForRanks(list, expectedRanks) {
  return waitFor(() =>
    expect(list.items.map(item => item.rank)).toEqual(expectedRanks),
  );
}

test('loads one page at first', async () => {
  expect(await openList()).toMatchObject({
    items: { length: 20 },
    hasMore: true,
  });
});

test('reports the end after the last page', async () => {
  const list = await openList();
  list.loadNextPage();
  await waitForRanks(list, listRanks(0, 40));

  list.loadNextPage();

  await waitFor(() =>
    expect(list).toMatchObject({ items: { length: 50 }, hasMore: false }),
  );
});

test('loses no item when an insertion moves the page boundary', async () => {
  const list = await openList();
  list.loadNextPage();
  await waitForRanks(list, listRanks(0, 40));

  await server.firestore
    .doc('announcements/inserted')
    .set({ rank: -1, title: '' });

  await waitForRanks(list, listRanks(-1, 39));
});

test('continues after a page whose last document is invalid', async () => {
  const list = await openList();
  await server.firestore.doc('announcements/item-19').update({ title: null });
  await waitForRanks(list, listRanks(0, 19));

  list.loadNextPage();

  await waitForRanks(list, [...listRanks(0, 19), ...listRanks(20, 40)]);
  expect(list.parseErrors).toMatchObject([{ code: 'announcements/title' }]);
});

test('fetchItems omits and reports an invalid document', async () => {
  await server.firestore.doc('services/invalid').set({ rank: 0 });
  await server.firestore.doc('services/valid').set({ rank: 1, title: '' });
  const services = collection(createDevice().firebase.firestore, 'services');
  const onParseError = jest.fn();

  const items = await fetchItems(services, itemSchema, onParseError);

  expect(items).toEqual([{ id: 'valid', rank: 1, title: '' }]);
  expect(onParseError.mock.calls).toMatchObject([[{ code: 'services/title' }]]);
});

test('replaces only the object of a changed item', async () => {
  const list = await openList();
  const previousItems = list.items;

  await server.firestore
    .doc('announcements/item-7')
    .update({ title: 'changed' });

  await waitFor(() =>
    expect(list.items.filter(item => !previousItems.includes(item))).toEqual([
      { id: 'item-7', rank: 7, title: 'changed' },
    ]),
  );
});

test('continues past pages that a filter empties', async () => {
  const list = await openList(item => item.rank === 45);

  expect(list.items).toMatchObject([{ rank: 45 }]);
});
