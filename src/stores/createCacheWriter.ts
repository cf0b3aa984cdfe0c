import type { FirebaseClients } from '../platform/AppDependencies';
import {
  findNewestCopy,
  listCopies,
  type DocumentChanges,
} from '../services/sources/documentCopies';
import {
  fetchDocument,
  type DocumentOrigin,
} from '../services/sources/documentOrigin';
import type { ListItem } from '../services/sources/listSource';
import type { ValueSource } from '../services/sources/valueSource';
import type { CacheStore } from './cacheStore';

interface CacheWriterDependencies {
  cacheStore: CacheStore;
  firebase: FirebaseClients;
  reportError(error: unknown): void;
}

interface CacheWriter<Value> {
  writeValue(value: Value): void;
  removeDeniedValue(): void;
}

/** Applies the responses of one subscription to its own cache entry, and to the other copies of their documents. */
export function createCacheWriter<Value>(
  { cacheStore, firebase, reportError }: CacheWriterDependencies,
  scope: string,
  source: ValueSource<Value>,
): CacheWriter<Value> {
  const { cacheKey, origin, isPersisted = true, selectPersistedValue } = source;
  const cache = cacheStore.getState();
  let previousItems = origin
    ? cache
        .listEntries(scope, origin.collectionId)
        .filter(entry => entry.cacheKey === cacheKey)
        .flatMap(listCopies)
    : [];

  /** A query does not indicate whether a document left it by a change, a deletion or the page limit. */
  async function revalidateDocument(
    collectionId: string,
    removedItem: ListItem,
  ): Promise<void> {
    const documentId = removedItem.id;
    const copy = await fetchDocument(
      firebase,
      collectionId,
      documentId,
      reportError,
    ).catch((error: unknown) => {
      reportError(error);
      return undefined;
    });
    const cachedCopy = findNewestCopy(
      cache.listValues(scope, collectionId),
      documentId,
    );
    // After a failed read, a copy that another source has changed meanwhile stays.
    if (
      copy !== undefined ||
      JSON.stringify(cachedCopy) === JSON.stringify(removedItem)
    ) {
      cache.updateCopies(scope, collectionId, new Map([[documentId, copy]]));
    }
  }

  function propagateItems(
    { collectionId }: DocumentOrigin,
    items: ListItem[],
  ): void {
    // An unchanged item keeps its object between responses.
    const changes: DocumentChanges = new Map(
      items
        .filter(item => !previousItems.includes(item))
        .map(item => [item.id, item]),
    );
    cache.updateCopies(scope, collectionId, changes);

    const listedIds = new Set(items.map(({ id }) => id));
    const removedItems = previousItems.filter(({ id }) => !listedIds.has(id));
    previousItems = items;
    const copies = cache.listEntries(scope, collectionId).flatMap(listCopies);
    for (const item of removedItems) {
      if (copies.some(copy => copy.id === item.id)) {
        revalidateDocument(collectionId, item).catch(reportError);
      }
    }
  }

  function propagateValue(value: Value | null): void {
    if (!origin) {
      return;
    }
    const items = listCopies({ cacheKey, origin, value });
    if (origin.documentId !== null) {
      const changes = new Map([[origin.documentId, items[0] ?? null]]);
      cache.updateCopies(scope, origin.collectionId, changes);
    } else if (value !== null) {
      propagateItems(origin, items);
    }
  }

  return {
    writeValue(value) {
      if (isPersisted) {
        const persistedValue = selectPersistedValue?.(value) ?? value;
        cache.writeValue(scope, cacheKey, persistedValue, origin);
      }
      propagateValue(value);
    },

    removeDeniedValue() {
      cache.removeValue(scope, cacheKey);
      propagateValue(null);
    },
  };
}
