import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppDependencies } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import type { ParseErrorHandler } from '../services/parseError';
import {
  getCacheGroup,
  parseCachedValue,
} from '../services/sources/cachedValues';
import {
  applyDocumentChanges,
  type CollectionValue,
  type DocumentChanges,
} from '../services/sources/documentCopies';
import {
  documentOriginSchema,
  type DocumentOrigin,
} from '../services/sources/documentOrigin';
import { convertReleasedValue } from './convertReleasedValue';
import {
  listStorageKeys,
  loadPersistedValues,
  savePersistedValue,
  STORAGE_PREFIX,
} from './persistence';
import { findReleasedOrigin } from './releasedCacheOrigins';

const KEY_PREFIX = `${STORAGE_PREFIX}/cache/`;

/** The scope of the settings and catalogue, which every account uses. */
export const SHARED_CACHE_SCOPE = 'shared';
export const GUEST_CACHE_SCOPE = 'guest';

/**
 * A group is the first segment of a cache key. Bounding each group keeps browsing
 * public complaints from evicting the user's own lists.
 */
export const MAX_ENTRIES_PER_GROUP = 12;
/** These groups also hold the prefetched timelines, internal notes and messages. */
const MAX_ENTRIES_BY_GROUP: Partial<Record<string, number>> = {
  complaints: 100,
  internalNotes: 100,
  messages: 100,
};

const cacheEntrySchema = z
  .object({
    /** A uid, or one of the two scope constants. */
    scope: z.string(),
    cacheKey: z.string(),
    value: z.unknown(),
    origin: documentOriginSchema.optional(),
    savedAtMs: z.number(),
  })
  .transform(entry => ({
    ...entry,
    value: convertReleasedValue(entry.cacheKey, entry.value),
    origin: entry.origin ?? findReleasedOrigin(entry),
  }));

type CacheEntry = z.infer<typeof cacheEntrySchema>;
type CollectionEntry = CacheEntry & CollectionValue;

interface CacheState {
  /** Newest first. */
  entries: CacheEntry[];
  /** Increases whenever `updateCopies` changes an entry. */
  copyUpdateCount: number;
  restoreEntries(): Promise<void>;
  /** Returns undefined when there is no entry that matches `schema`. */
  readValue<Value>(
    scope: string,
    cacheKey: string,
    schema: z.ZodType<Value>,
    onParseError: ParseErrorHandler,
  ): Value | undefined;
  /** Returns the entries that hold documents of `collectionId`, newest first. */
  listEntries(scope: string, collectionId: string): CollectionEntry[];
  /** Returns those entries, and then the retained values. */
  listValues(scope: string, collectionId: string): CollectionValue[];
  /** Keeps a screen's whole value in memory, because an entry holds at most its first page. */
  retainValue(scope: string, value: CollectionValue): Unsubscribe;
  writeValue(
    scope: string,
    cacheKey: string,
    value: unknown,
    origin?: DocumentOrigin,
  ): void;
  /** Applies `changes` to every entry that holds one of their documents. */
  updateCopies(
    scope: string,
    collectionId: string,
    changes: DocumentChanges,
  ): void;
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
    const scopeByRetainedValue = new Map<CollectionValue, string>();

    function findEntry(
      scope: string,
      cacheKey: string,
    ): CacheEntry | undefined {
      return get().entries.find(
        entry => entry.scope === scope && entry.cacheKey === cacheKey,
      );
    }

    function persistEntry(entry: CacheEntry): void {
      savePersistedValue(storage, getStorageKey(entry), entry).catch(
        crashReporter.captureException,
      );
    }

    /** The entry keeps its position and `savedAtMs`, which are those of its own last response. */
    function replaceEntryValue(entry: CacheEntry, value: unknown): void {
      const newEntry = { ...entry, value };
      set({
        entries: get().entries.map(other =>
          other === entry ? newEntry : other,
        ),
      });
      persistEntry(newEntry);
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
      const storedKeys = await listStorageKeys(storage, KEY_PREFIX);
      const validKeys = new Set(get().entries.map(getStorageKey));
      await Promise.all(
        storedKeys
          .filter(key => !validKeys.has(key))
          .map(key => storage.removeItem(key)),
      );
    }

    return {
      entries: [],
      copyUpdateCount: 0,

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

      listEntries(scope, collectionId) {
        return get().entries.filter(
          (entry): entry is CollectionEntry =>
            entry.scope === scope &&
            entry.origin?.collectionId === collectionId,
        );
      },

      listValues(scope, collectionId) {
        const retainedValues = [...scopeByRetainedValue.keys()].filter(
          value =>
            scopeByRetainedValue.get(value) === scope &&
            value.origin.collectionId === collectionId,
        );
        return [
          ...get().listEntries(scope, collectionId),
          ...retainedValues.reverse(),
        ];
      },

      retainValue(scope, value) {
        scopeByRetainedValue.set(value, scope);
        return () => {
          scopeByRetainedValue.delete(value);
        };
      },

      writeValue(scope, cacheKey, value, origin) {
        const replacedEntry = findEntry(scope, cacheKey);
        const newEntry = {
          scope,
          cacheKey,
          value,
          origin,
          savedAtMs: Date.now(),
        };
        const entries = [
          newEntry,
          ...get().entries.filter(entry => entry !== replacedEntry),
        ];
        set({ entries });
        persistEntry(newEntry);
        removeEntries(
          entries
            .filter(entry => isSameGroup(entry, newEntry))
            .slice(
              MAX_ENTRIES_BY_GROUP[getCacheGroup(cacheKey)] ??
                MAX_ENTRIES_PER_GROUP,
            ),
        );
      },

      updateCopies(scope, collectionId, changes) {
        for (const entry of get().listEntries(scope, collectionId)) {
          const value = applyDocumentChanges(entry, changes);
          if (value === entry.value) {
            continue;
          }
          if (value === undefined) {
            removeEntries([entry]);
          } else {
            replaceEntryValue(entry, value);
          }
          set({ copyUpdateCount: get().copyUpdateCount + 1 });
        }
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
