import * as z from 'zod';
import { createFakeCrashReporter } from '../../dev/fakes/fakeCrashReporter';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { runLocalQuery } from '../../src/services/sources/cachedLists';
import { findNewestCopy } from '../../src/services/sources/documentCopies';
import { createCacheStore } from '../../src/stores/cacheStore';

const LIST_ORIGIN = { collectionId: 'complaints', documentId: null };
const DETAIL_ORIGIN = { collectionId: 'complaints', documentId: 'a' };
const FIRST_ITEM = { id: 'a', status: 'submitted' };
const SECOND_ITEM = { id: 'b', status: 'submitted' };

let storage;
let cache;

async function openCache() {
  const newCache = createCacheStore({
    storage,
    crashReporter: createFakeCrashReporter(),
  }).getState();
  await newCache.restoreEntries();
  return newCache;
}

function writeList(cacheKey, items, coverage = 'complete') {
  const list = { items, hasMore: false, coverage };
  cache.writeValue('user-a', cacheKey, list, LIST_ORIGIN);
}

function updateFirstItem(copy, scope = 'user-a') {
  cache.updateCopies(scope, 'complaints', new Map([['a', copy]]));
}

function findFirstItem() {
  return findNewestCopy(cache.listValues('user-a', 'complaints'), 'a');
}

function querySubmittedItems() {
  return runLocalQuery(
    {
      cacheKey: 'list/submitted',
      itemSchema: z.object({ id: z.string(), status: z.string() }),
    },
    {
      isMatch: ({ status }) => status === 'submitted',
      compareItems: (first, second) => first.id.localeCompare(second.id),
    },
    cache.listValues('user-a', 'complaints'),
  );
}

beforeEach(async () => {
  storage = createFakeStorage();
  cache = await openCache();
});

test('an equal copy writes nothing to storage', () => {
  writeList('list/all', [FIRST_ITEM]);
  const setItem = jest.spyOn(storage, 'setItem');

  updateFirstItem({ ...FIRST_ITEM });

  expect(setItem).not.toHaveBeenCalled();
});

test("a copy does not reach another user's entries", () => {
  writeList('list/all', [FIRST_ITEM]);

  updateFirstItem({ id: 'a', status: 'closed' }, 'user-b');

  expect(findFirstItem()).toEqual(FIRST_ITEM);
});

test('a restored document replaces its absent detail', () => {
  cache.writeValue('user-a', 'complaints/a', null, DETAIL_ORIGIN);

  updateFirstItem(FIRST_ITEM);

  expect(findFirstItem()).toEqual(FIRST_ITEM);
});

test('an outdated document that could not be read is evicted, and its list becomes partial', () => {
  writeList('list/submitted', [FIRST_ITEM, SECOND_ITEM]);
  cache.writeValue('user-a', 'complaints/a', FIRST_ITEM, DETAIL_ORIGIN);

  updateFirstItem(undefined);

  expect(findFirstItem()).toBeUndefined();
  expect(querySubmittedItems()).toMatchObject({
    items: [SECOND_ITEM],
    coverage: 'partial',
  });
});

test('a saved list omits an item that no longer matches', () => {
  writeList('list/submitted', [FIRST_ITEM, SECOND_ITEM]);

  updateFirstItem({ id: 'a', status: 'closed' });

  expect(querySubmittedItems().items).toEqual([SECOND_ITEM]);
});

test('a saved list gains a match from a newer list', () => {
  writeList('list/submitted', [SECOND_ITEM]);

  writeList('list/all', [FIRST_ITEM], 'firstPage');

  expect(querySubmittedItems().items).toEqual([FIRST_ITEM, SECOND_ITEM]);
});

test('a saved list gains nothing from an older list', () => {
  writeList('list/all', [FIRST_ITEM]);

  writeList('list/submitted', [SECOND_ITEM]);

  expect(querySubmittedItems().items).toEqual([SECOND_ITEM]);
});

test('a list that version 0.1.0 stored supplies its documents', async () => {
  await storage.setItem(
    'jiwar/v1/cache/user-a/ownComplaints/null',
    JSON.stringify({
      scope: 'user-a',
      cacheKey: 'ownComplaints/null',
      value: { items: [FIRST_ITEM], hasMore: false },
      savedAtMs: 1,
    }),
  );

  cache = await openCache();

  expect(findFirstItem()).toEqual(FIRST_ITEM);
});
