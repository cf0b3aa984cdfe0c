import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppDependencies } from '../platform/AppDependencies';
import type { ParseErrorHandler } from '../services/parseError';
import {
  getCacheGroup,
  parseCachedValue,
} from '../services/sources/cachedValues';
import { loadPersistedValues, STORAGE_PREFIX } from './persistence';

const KEY_PREFIX = `${STORAGE_PREFIX}/cache/`;

/** The scope of the settings and catalogue, which every account uses. */
export const SHARED_CACHE_SCOPE = 'shared';
export const GUEST_CACHE_SCOPE = 'guest';

/**
 * A group is the first segment of a cache key. Bounding each group keeps browsing
 * public complaints from evicting the user's own lists.
 */
export const MAX_ENTRIES_PER_GROUP = 12;

const cacheEntrySchema = z.object({
  /** A uid, or one of the two scope constants. */
  scope: z.string(),
  cacheKey: z.string(),
  value: z.unknown(),
  savedAtMs: z.number(),
});

type CacheEntry = z.infer<typeof cacheEntrySchema>;

interface CacheState {
  /** Newest first. */
  entries: CacheEntry[];
  restoreEntries(): Promise<void>;
  /** Returns undefined when there is no entry that matches `schema`. */
  readValue<Value>(
    scope: string,
    cacheKey: string,
    schema: z.ZodType<Value>,
    onParseError: ParseErrorHandler,
  ): Value | undefined;
  writeValue(scope: string, cacheKey: string, value: unknown): void;
  removeValue(scope: string, cacheKey: string): void;
  removeScope(scope: string): void;
}

export type CacheStore = StoreApi<CacheState>;

function getStorageKey({ scope, cacheKey }: CacheEntry): string {
  return `${KEY_PREFIX}${scope}/${cacheKey}`;
}

function isSameGroup(first: CacheEntry, second: CacheEntry): boolean {
  return (
    first.scope === second.scope &&
    getCacheGroup(first.cacheKey) === getCacheGroup(second.cacheKey)
  );
}

/** The last server data of each screen, in memory for the first frame and in storage for a restart. */
export function createCacheStore({
  storage,
  crashReporter,
}: Pick<AppDependencies, 'storage' | 'crashReporter'>): CacheStore {
  return createStore<CacheState>((set, get) => {
    function findEntry(
      scope: string,
      cacheKey: string,
    ): CacheEntry | undefined {
      return get().entries.find(
        entry => entry.scope === scope && entry.cacheKey === cacheKey,
      );
    }

    function removeEntries(removedEntries: CacheEntry[]): void {
      set({
        entries: get().entries.filter(entry => !removedEntries.includes(entry)),
      });
      for (const entry of removedEntries) {
        storage
          .removeItem(getStorageKey(entry))
          .catch(crashReporter.captureException);
      }
    }

    /** A corrupt entry is not in `entries`, so `removeScope` would leave it on the device. */
    async function removeCorruptEntries(): Promise<void> {
      const storedKeys = await storage.getAllKeys();
      const validKeys = new Set(get().entries.map(getStorageKey));
      await Promise.all(
        storedKeys
          .filter(key => key.startsWith(KEY_PREFIX) && !validKeys.has(key))
          .map(key => storage.removeItem(key)),
      );
    }

    return {
      entries: [],

      async restoreEntries() {
        const entries = await loadPersistedValues(
          storage,
          KEY_PREFIX,
          cacheEntrySchema,
        );
        set({
          entries: entries.sort(
            (first, second) => second.savedAtMs - first.savedAtMs,
          ),
        });
        removeCorruptEntries().catch(crashReporter.captureException);
      },

      readValue(scope, cacheKey, schema, onParseError) {
        const entry = findEntry(scope, cacheKey);
        return (
          entry && parseCachedValue(cacheKey, schema, entry.value, onParseError)
        );
      },

      writeValue(scope, cacheKey, value) {
        const replacedEntry = findEntry(scope, cacheKey);
        const newEntry = { scope, cacheKey, value, savedAtMs: Date.now() };
        const entries = [
          newEntry,
          ...get().entries.filter(entry => entry !== replacedEntry),
        ];
        set({ entries });
        storage
          .setItem(getStorageKey(newEntry), JSON.stringify(newEntry))
          .catch(crashReporter.captureException);
        removeEntries(
          entries
            .filter(entry => isSameGroup(entry, newEntry))
            .slice(MAX_ENTRIES_PER_GROUP),
        );
      },

      removeValue(scope, cacheKey) {
        const entry = findEntry(scope, cacheKey);
        removeEntries(entry ? [entry] : []);
      },

      removeScope(scope) {
        removeEntries(get().entries.filter(entry => entry.scope === scope));
      },
    };
  });
}
