import {
  limit,
  query,
  queryEqual,
  startAfter,
  type Query,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import { findDocumentOrigin, type DocumentOrigin } from './documentOrigin';
import { subscribeToQuery } from './subscribeToQuery';
import type { Subscribe } from './valueSource';

export const LIST_PAGE_SIZE = 20;

export interface ListItem {
  id: string;
}

export interface PageCursor<Item> {
  pageQuery: Query;
  subscribe: Subscribe<ListPage<Item>>;
}

export interface ListPage<Item> {
  items: Item[];
  nextCursor: PageCursor<Item> | null;
}

/** A query's filter and order as functions, so that cached documents can answer it. */
export interface LocalQuery<Item> {
  isMatch(item: Item): boolean;
  compareItems(first: Item, second: Item): number;
  /** The key of a list that contains every item of this one. */
  unfilteredCacheKey?: string;
  /** A list that is always subscribed, and that continues this one beyond its first page. */
  prefetchedCacheKey?: string;
}

/** Describes a list for `usePagedList`. Sources with the same `cacheKey` are the same source. */
export interface ListSource<Item extends ListItem> {
  cacheKey: string;
  itemSchema: ZodType<Item>;
  firstCursor: PageCursor<Item>;
  origin?: DocumentOrigin;
  localQuery?: LocalQuery<Item>;
}

export function compareByTime<Field extends string>(
  field: Field,
  direction: 'asc' | 'desc' = 'asc',
): LocalQuery<Record<Field, Date>>['compareItems'] {
  const sign = direction === 'asc' ? 1 : -1;
  return (first, second) =>
    sign * (first[field].getTime() - second[field].getTime());
}

export function isSameCursor<Item>(
  first: PageCursor<Item>,
  second: PageCursor<Item>,
): boolean {
  return queryEqual(first.pageQuery, second.pageQuery);
}

/** A live, cursor-paginated query. `isIncluded` applies a condition that Firestore cannot. */
export function createListSource<Item extends ListItem>(
  cacheKey: string,
  itemSchema: ZodType<Item>,
  orderedQuery: Query,
  isIncluded: (item: Item) => boolean = () => true,
): ListSource<Item> {
  const firstPageQuery = query(orderedQuery, limit(LIST_PAGE_SIZE));

  function createCursor(pageQuery: Query): PageCursor<Item> {
    return {
      pageQuery,
      subscribe: (onPage, onError, onParseError) =>
        subscribeToQuery(
          pageQuery,
          itemSchema,
          (items, { docs }) => {
            const isFullPage = docs.length === LIST_PAGE_SIZE;
            const nextCursor = isFullPage
              ? createCursor(
                  query(firstPageQuery, startAfter(docs[docs.length - 1])),
                )
              : null;
            onPage({ items: items.filter(isIncluded), nextCursor });
          },
          onError,
          onParseError,
        ),
    };
  }

  return {
    cacheKey,
    itemSchema,
    origin: findDocumentOrigin(itemSchema),
    firstCursor: createCursor(firstPageQuery),
  };
}
