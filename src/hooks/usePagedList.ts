import { useCallback, useRef } from 'react';
import * as z from 'zod';
import { createCachedItemsSchema } from '../services/sources/cachedValues';
import {
  LIST_PAGE_SIZE,
  type ListItem,
  type ListSource,
} from '../services/sources/listSource';
import {
  subscribeToPages,
  type ListContent,
  type PagesSubscription,
} from '../services/sources/subscribeToPages';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

export interface PagedListState<Item> extends RemoteValue<ListContent<Item>> {
  loadNextPage(): void;
}

/** Serves every list: the persisted first page, then live pages from the server. */
export function usePagedList<Item extends ListItem>(
  source: ListSource<Item>,
): PagedListState<Item> {
  const subscriptionRef = useRef<PagesSubscription | null>(null);
  const content = useRemoteValue<ListContent<Item>>({
    cacheKey: source.cacheKey,
    getSchema: onParseError =>
      z.object({
        items: createCachedItemsSchema(
          source.cacheKey,
          source.itemSchema,
          onParseError,
        ),
        hasMore: z.boolean(),
      }),
    subscribe(onContent, onError, onParseError) {
      subscriptionRef.current = subscribeToPages(
        source.firstCursor,
        onContent,
        onError,
        onParseError,
      );
      return subscriptionRef.current.unsubscribe;
    },
    selectPersistedValue: ({ items }) => ({
      items: items.slice(0, LIST_PAGE_SIZE),
      hasMore: false,
    }),
  });
  const loadNextPage = useCallback(
    () => subscriptionRef.current?.loadNextPage(),
    [],
  );
  return { ...content, loadNextPage };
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
