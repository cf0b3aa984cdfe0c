import { useCallback, useRef } from 'react';
import {
  createCachedListSchema,
  runLocalQuery,
  selectFirstPage,
  type CachedListContent,
} from '../services/sources/cachedLists';
import type { ListItem, ListSource } from '../services/sources/listSource';
import {
  subscribeToPages,
  type PagesSubscription,
} from '../services/sources/subscribeToPages';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

export interface PagedListState<Item> extends RemoteValue<
  CachedListContent<Item>
> {
  loadNextPage(): void;
}

/** Serves every list: the persisted first page, then live pages from the server. */
export function usePagedList<Item extends ListItem>(
  source: ListSource<Item>,
): PagedListState<Item> {
  const subscriptionRef = useRef<PagesSubscription | null>(null);
  // A new subscription with this key, as after a reconnection, keeps the loaded pages.
  const resumableCacheKey = useRef<string | null>(null);
  const { cacheKey, origin, localQuery } = source;
  const content = useRemoteValue<CachedListContent<Item>>({
    cacheKey,
    origin,
    getSchema: onParseError => createCachedListSchema(source, onParseError),
    deriveCachedValue:
      localQuery &&
      ((values, onParseError) =>
        runLocalQuery(source, localQuery, values, onParseError)),
    subscribe(onContent, onError, onParseError) {
      subscriptionRef.current = subscribeToPages(
        source.firstCursor,
        onContent,
        onError,
        onParseError,
        resumableCacheKey.current === cacheKey
          ? subscriptionRef.current?.getPageCount()
          : 1,
      );
      resumableCacheKey.current = cacheKey;
      return subscriptionRef.current.unsubscribe;
    },
    selectPersistedValue: selectFirstPage,
  });
  const loadNextPage = useCallback(
    () => subscriptionRef.current?.loadNextPage(),
    [],
  );

  function refreshFirstPage(): void {
    resumableCacheKey.current = null;
    content.refresh();
  }

  return { ...content, refresh: refreshFirstPage, loadNextPage };
}

/** Presents data that is loaded whole as a list with one page. */
export function getSinglePageList<Value, Item>(
  remoteValue: RemoteValue<Value>,
  selectItems: (value: Value) => Item[],
): PagedListState<Item> {
  const { value } = remoteValue;
  return {
    ...remoteValue,
    value:
      value === undefined
        ? undefined
        : { items: selectItems(value), hasMore: false },
    loadNextPage() {},
  };
}
