import { limit, query, startAfter, type Query } from 'firebase/firestore';
import type { ZodType } from 'zod';
import { subscribeToQuery } from './subscribeToQuery';
import type { Subscribe } from './valueSource';

export const LIST_PAGE_SIZE = 20;

export interface ListItem {
  id: string;
}

export interface PageCursor<Item> {
  /** Changes when the start of the page moves. */
  key: string;
  subscribe: Subscribe<ListPage<Item>>;
}

export interface ListPage<Item> {
  items: Item[];
  nextCursor: PageCursor<Item> | null;
}

/** Describes a list for `usePagedList`. Sources with the same `cacheKey` are the same source. */
export interface ListSource<Item extends ListItem> {
  cacheKey: string;
  itemSchema: ZodType<Item>;
  firstCursor: PageCursor<Item>;
}

/** A live, cursor-paginated query. `isIncluded` applies a condition that Firestore cannot. */
export function createListSource<Item extends ListItem>(
  cacheKey: string,
  itemSchema: ZodType<Item>,
  orderedQuery: Query,
  isIncluded: (item: Item) => boolean = () => true,
): ListSource<Item> {
  function createCursor(key: string, pageQuery: Query): PageCursor<Item> {
    return {
      key,
      subscribe: (onPage, onError) =>
        subscribeToQuery(
          query(pageQuery, limit(LIST_PAGE_SIZE)),
          itemSchema,
          (items, snapshot) => {
            const lastIndex = LIST_PAGE_SIZE - 1;
            const nextCursor =
              items.length === LIST_PAGE_SIZE
                ? createCursor(
                    JSON.stringify(items[lastIndex]),
                    query(orderedQuery, startAfter(snapshot.docs[lastIndex])),
                  )
                : null;
            onPage({ items: items.filter(isIncluded), nextCursor });
          },
          onError,
        ),
    };
  }

  return {
    cacheKey,
    itemSchema,
    firstCursor: createCursor('first', orderedQuery),
  };
}
