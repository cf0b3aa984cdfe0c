import * as z from 'zod';
import { dateTimeSchema } from '../../domain/dateTime';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import { createComplaintEventListSource } from '../services/complaintService';
import { createInternalNoteListSource } from '../services/officerToolService';
import type { ParseErrorHandler } from '../services/parseError';
import { selectFirstPage } from '../services/sources/cachedLists';
import { listCopies } from '../services/sources/documentCopies';
import { fetchItems } from '../services/sources/fetchQuery';
import {
  compareByTime,
  LIST_PAGE_SIZE,
  type ListItem,
  type ListSource,
} from '../services/sources/listSource';
import { createMessageListSource } from '../services/threadService';
import type { CacheStore } from './cacheStore';

/** For each collection, the most recently changed documents. */
const MAX_PREFETCHED_HISTORY_COUNT = 40;
/** An open screen's own listener updates its history within this time, which saves the fetch. */
const PREFETCH_DELAY_MS = 1000;

type HistorySource = ListSource<ListItem & { createdAt: Date }>;

/** A complaint's timeline or internal notes, or a thread's messages. */
interface History {
  source: HistorySource;
  changedAt: Date;
}

interface HistoryPrefetchDependencies {
  cacheStore: CacheStore;
  firebase: FirebaseClients;
  reportError(error: unknown): void;
}

const ownedCopySchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  assigneeId: z.string().nullish(),
  updatedAt: dateTimeSchema,
});
const annotatedCopySchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  assigneeId: z.string(),
  lastInternalNoteAt: dateTimeSchema,
});
const threadCopySchema = z.object({
  id: z.string(),
  lastMessageAt: dateTimeSchema,
});
const cachedHistorySchema = z.object({
  items: z.array(z.object({ createdAt: dateTimeSchema })),
});

/** Returns 0 unless the history under `cacheKey` is cached and has an item. */
export function getNewestCachedItemMs(
  cacheStore: CacheStore,
  userId: string,
  cacheKey: string,
  onParseError: ParseErrorHandler,
): number {
  const history = cacheStore
    .getState()
    .readValue(userId, cacheKey, cachedHistorySchema, onParseError);
  return history?.items[0]?.createdAt.getTime() ?? 0;
}

/**
 * Caches the history of each cached complaint, ticket and thread that `userId` owns, is assigned
 * or takes part in, so that it opens offline. A history is fetched only after it has changed.
 */
export function startHistoryPrefetch(
  { cacheStore, firebase, reportError }: HistoryPrefetchDependencies,
  userId: string,
): Unsubscribe {
  const requestedAtMsByCacheKey = new Map<string, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function listCachedCopies<Copy>(
    collectionId: string,
    schema: z.ZodType<Copy>,
  ): Copy[] {
    const copies = cacheStore
      .getState()
      .listEntries(userId, collectionId)
      .flatMap(listCopies);
    return [...new Map(copies.map(copy => [copy.id, copy])).values()].flatMap(
      copy => schema.safeParse(copy).data ?? [],
    );
  }

  function listOwnHistories(
    collectionId: string,
    createSource: (clients: FirebaseClients, id: string) => HistorySource,
  ): History[] {
    return listCachedCopies(collectionId, ownedCopySchema)
      .filter(copy => copy.userId === userId || copy.assigneeId === userId)
      .map(({ id, updatedAt }) => ({
        source: createSource(firebase, id),
        changedAt: updatedAt,
      }));
  }

  function listHistories(): History[] {
    return [
      listOwnHistories('complaints', createComplaintEventListSource),
      listCachedCopies('complaints', annotatedCopySchema)
        // The rules deny an owner the internal notes.
        .filter(copy => copy.assigneeId === userId && copy.userId !== userId)
        .map(({ id, lastInternalNoteAt }) => ({
          source: createInternalNoteListSource(firebase, id),
          changedAt: lastInternalNoteAt,
        })),
      listOwnHistories('supportTickets', createMessageListSource),
      listCachedCopies('threads', threadCopySchema).map(thread => ({
        source: createMessageListSource(firebase, thread.id),
        changedAt: thread.lastMessageAt,
      })),
    ].flatMap((histories: History[]) =>
      histories
        .sort(compareByTime('changedAt', 'desc'))
        .slice(0, MAX_PREFETCHED_HISTORY_COUNT),
    );
  }

  function isNewerThanCache({ cacheKey }: HistorySource, time: Date): boolean {
    return (
      time.getTime() >
      getNewestCachedItemMs(cacheStore, userId, cacheKey, reportError)
    );
  }

  async function fetchHistory(source: HistorySource): Promise<void> {
    const { cacheKey, firstCursor, itemSchema } = source;
    const items = await fetchItems(
      firstCursor.pageQuery,
      itemSchema,
      reportError,
    );
    // A screen's listener can have cached a newer page meanwhile.
    if (
      !isStopped &&
      items[0] &&
      isNewerThanCache(source, items[0].createdAt)
    ) {
      const hasMore = items.length === LIST_PAGE_SIZE;
      cacheStore
        .getState()
        .writeValue(userId, cacheKey, selectFirstPage({ items, hasMore }));
    }
  }

  function fetchChangedHistories(): void {
    timer = undefined;
    for (const { source, changedAt } of listHistories()) {
      if (
        requestedAtMsByCacheKey.get(source.cacheKey) !== changedAt.getTime() &&
        isNewerThanCache(source, changedAt)
      ) {
        requestedAtMsByCacheKey.set(source.cacheKey, changedAt.getTime());
        fetchHistory(source).catch(reportError);
      }
    }
  }

  function scheduleFetch(): void {
    timer ??= setTimeout(fetchChangedHistories, PREFETCH_DELAY_MS);
  }

  scheduleFetch();
  const unsubscribe = cacheStore.subscribe(scheduleFetch);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
