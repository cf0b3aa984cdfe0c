import * as z from 'zod';
import { createFakeCrashReporter } from '../../dev/fakes/fakeCrashReporter';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { dateTimeSchema } from '../../domain/dateTime';
import {
  createCacheStore,
  MAX_ENTRIES_PER_GROUP,
} from '../../src/stores/cacheStore';

let storage;

async function openCache() {
  const cache = createCacheStore({
    storage,
    crashReporter: createFakeCrashReporter(),
  }).getState();
  await cache.restoreEntries();
  return cache;
}

function exceedGroupCapacity(cache, group) {
  for (let index = 0; index <= MAX_ENTRIES_PER_GROUP; index += 1) {
    cache.writeValue('user-a', `${group}/${index}`, index);
  }
}

beforeEach(() => {
  storage = createFakeStorage();
});

test('restores a date after a restart', async () => {
  const date = new Date('2027-03-10T08:00:00Z');
  (await openCache()).writeValue('user-a', 'date', date);

  expect(
    (await openCache()).readValue('user-a', 'date', dateTimeSchema),
  ).toEqual(date);
});

test("does not return another user's value", async () => {
  const cache = await openCache();
  cache.writeValue('user-a', 'count', 1);

  expect(cache.readValue('user-b', 'count', z.number())).toBeUndefined();
});

test('ignores and reports a value that does not match its schema', async () => {
  const cache = await openCache();
  cache.writeValue('user-a', 'count', 'one');
  const onParseError = jest.fn();

  const value = cache.readValue('user-a', 'count', z.number(), onParseError);

  expect(value).toBeUndefined();
  expect(onParseError.mock.calls).toMatchObject([
    [{ code: 'cache/count/root' }],
  ]);
});

test('bounds the stored entries of a group', async () => {
  exceedGroupCapacity(await openCache(), 'details');

  expect(await storage.getAllKeys()).toHaveLength(MAX_ENTRIES_PER_GROUP);
});

test('keeps the entries of other groups when one group is full', async () => {
  const cache = await openCache();
  cache.writeValue('user-a', 'count', 1);

  exceedGroupCapacity(cache, 'details');

  expect(cache.readValue('user-a', 'count', z.number())).toBe(1);
});

test("removes only one user's entries from storage", async () => {
  const cache = await openCache();
  cache.writeValue('user-a', 'count', 1);
  cache.writeValue('user-b', 'count', 2);

  cache.removeScope('user-a');

  expect(await storage.getAllKeys()).toEqual(['jiwar/v1/cache/user-b/count']);
});
