import * as z from 'zod';
import type { ParseErrorHandler } from '../parseError';
import { createCachedItemsSchema, parseCachedValue } from './cachedValues';
import { listCopies, type CollectionValue } from './documentCopies';
import {
  LIST_PAGE_SIZE,
  type ListItem,
  type ListSource,
  type LocalQuery,
} from './listSource';
import type { ListContent } from './subscribeToPages';

/** How much of the server's list a cached list holds. Any item can be absent from a partial one. */
const coverageSchema = z
  .enum(['complete', 'firstPage', 'partial'])
  .default('firstPage');

export interface CachedListContent<Item> extends ListContent<Item> {
  /** Undefined for the server's value. */
  coverage?: z.infer<typeof coverageSchema>;
}

export function createCachedListSchema<Item extends ListItem>(
  { cacheKey, itemSchema }: ListSource<Item>,
  onParseError: ParseErrorHandler,
): z.ZodType<CachedListContent<Item>> {
  return z.object({
    items: createCachedItemsSchema(cacheKey, itemSchema, onParseError),
    hasMore: z.boolean(),
    coverage: coverageSchema,
  });
}

export function selectFirstPage<Item>({
  items,
  hasMore,
}: ListContent<Item>): CachedListContent<Item> {
  return {
    items: items.slice(0, LIST_PAGE_SIZE),
    hasMore: false,
    coverage:
      hasMore || items.length > LIST_PAGE_SIZE ? 'firstPage' : 'complete',
  };
}

/**
 * Answers `source` from the cached lists of its collection, which are newest first. It starts from its
 * own list or from a complete unfiltered one, and ignores older lists, which can hold a removed document.
 */
export function runLocalQuery<Item extends ListItem>(
  source: ListSource<Item>,
  {
    isMatch,
    compareItems,
    unfilteredCacheKey,
    prefetchedCacheKey,
  }: LocalQuery<Item>,
  values: CollectionValue[],
  onParseError: ParseErrorHandler,
): CachedListContent<Item> | undefined {
  const { cacheKey, itemSchema } = source;
  const listSchema = createCachedListSchema(source, onParseError);
  const lists = values.filter(({ origin }) => origin.documentId === null);
  const newerItems: Item[] = [];

  /** The list that holds an invalid copy reports it. */
  function parseCopies(list: CollectionValue): Item[] {
    return listCopies(list).flatMap(
      copy => itemSchema.safeParse(copy).data ?? [],
    );
  }

  /** Of the copies of one document, the last takes precedence. */
  function selectMatches(items: Item[]): Item[] {
    const itemsById = new Map(items.map(item => [item.id, item]));
    return [...itemsById.values()].filter(isMatch).sort(compareItems);
  }

  function findBaseline(
    list: CollectionValue,
  ): CachedListContent<Item> | undefined {
    if (list.cacheKey !== cacheKey && list.cacheKey !== unfilteredCacheKey) {
      return undefined;
    }
    const content = parseCachedValue(
      list.cacheKey,
      listSchema,
      list.value,
      onParseError,
    );
    return list.cacheKey === cacheKey || content?.coverage === 'complete'
      ? content
      : undefined;
  }

  for (const list of lists) {
    const baseline = findBaseline(list);
    if (baseline) {
      const prefetchedItems = lists
        .filter(other => other.cacheKey === prefetchedCacheKey)
        .flatMap(parseCopies);
      const items = selectMatches([
        ...prefetchedItems,
        ...baseline.items,
        ...newerItems,
      ]);
      const isFirstPageEmptied =
        baseline.coverage === 'firstPage' &&
        baseline.items.length > 0 &&
        items.length === 0;
      return {
        items: items.slice(0, Math.max(LIST_PAGE_SIZE, prefetchedItems.length)),
        hasMore: false,
        coverage: isFirstPageEmptied ? 'partial' : baseline.coverage,
      };
    }
    newerItems.unshift(...parseCopies(list));
  }
  return lists.length === 0
    ? undefined
    : { items: selectMatches(newerItems), hasMore: false, coverage: 'partial' };
}
