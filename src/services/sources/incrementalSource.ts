import type { Query } from 'firebase/firestore';
import * as z from 'zod';
import { dateTimeSchema, MINUTE_MS } from '../../../domain/dateTime';
import { getServerTime } from '../../utils/serverClock';
import type { ListItem, LocalQuery } from './listSource';
import { subscribeToQuery } from './subscribeToQuery';
import type { Subscribe, ValueSource } from './valueSource';

/** `updatedAt` is the start of the function that wrote it, which can commit up to 9 minutes later. */
const MAX_COMMIT_DELAY_MS = 10 * MINUTE_MS;

export interface UpdatedItem extends ListItem {
  updatedAt: Date;
}

/** A list that is loaded whole. Its documents are never deleted, and each change sets `updatedAt`. */
export interface IncrementalSource<Item> extends ValueSource<Item[]> {
  itemSchema: z.ZodType<Item>;
  /** Also selects the documents that have left the list. */
  queryChanges(updatedAfter: Date): Query;
  localQuery: LocalQuery<Item>;
}

export interface IncrementalList<Item> {
  items: Item[];
  /** `items` include every change up to `syncedUntil`. Another `revision` invalidates that. */
  checkpoint?: { revision: string; syncedUntil: Date };
}

/** It never exceeds a received `updatedAt`, because the device's clock can be ahead. */
function getSyncedUntil(updateTimes: Date[]): Date {
  return new Date(
    Math.min(
      Math.max(...updateTimes.map(time => time.getTime())),
      getServerTime().getTime() - MAX_COMMIT_DELAY_MS,
    ),
  );
}

/** Returns undefined if the changes alone would not complete `cachedValue`, or would save no read. */
function parseResumableList<Item>(
  cachedValue: unknown,
  itemSchema: z.ZodType<Item>,
  revision: string,
): Required<IncrementalList<Item>> | undefined {
  return z
    .object({
      items: z.array(itemSchema).min(2),
      checkpoint: z.object({
        revision: z.literal(revision),
        syncedUntil: dateTimeSchema,
      }),
      // `applyDocumentChanges` sets it when it evicts an item.
      coverage: z.never().optional(),
    })
    .safeParse(cachedValue).data;
}

/** Emits the whole list. Where possible, it reads only the changes since `cachedValue`. */
export function createIncrementalSubscription<Item extends UpdatedItem>(
  { subscribe, itemSchema, queryChanges, localQuery }: IncrementalSource<Item>,
  revision: string,
  cachedValue: unknown,
): Subscribe<IncrementalList<Item>> {
  const cachedList = parseResumableList(cachedValue, itemSchema, revision);

  function buildList(
    items: Item[],
    receivedItems: Item[],
  ): IncrementalList<Item> {
    const syncedUntil = getSyncedUntil([
      cachedList?.checkpoint.syncedUntil ?? new Date(0),
      ...receivedItems.map(({ updatedAt }) => updatedAt),
    ]);
    return { items, checkpoint: { revision, syncedUntil } };
  }

  /** Firestore orders equal values by id. */
  function compareItems(first: Item, second: Item): number {
    return (
      localQuery.compareItems(first, second) || (first.id < second.id ? -1 : 1)
    );
  }

  if (!cachedList) {
    return (onList, ...errorHandlers) =>
      subscribe(items => onList(buildList(items, items)), ...errorHandlers);
  }
  return (onList, ...errorHandlers) =>
    subscribeToQuery(
      queryChanges(cachedList.checkpoint.syncedUntil),
      itemSchema,
      (changedItems, { docs }) => {
        // `docs` also has the invalid documents, whose cached versions are outdated.
        const changedIds = new Set(docs.map(({ id }) => id));
        const items = cachedList.items
          .filter(({ id }) => !changedIds.has(id))
          .concat(changedItems)
          .filter(localQuery.isMatch)
          .sort(compareItems);
        onList(buildList(items, changedItems));
      },
      ...errorHandlers,
    );
}
