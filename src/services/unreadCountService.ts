import { limit, query } from 'firebase/firestore';
import * as z from 'zod';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import {
  NEWEST_UNREAD_COUNT,
  queryNewestUnread,
  subscribeToReadMarks,
} from './notificationService';
import { fetchCount } from './sources/fetchQuery';
import { subscribeToQuery } from './sources/subscribeToQuery';
import { createRequestSource, type ValueSource } from './sources/valueSource';

export const MAX_UNREAD_BADGE_COUNT = 99;

/**
 * The size of the live `queryNewestUnread` result. While that is truncated, an aggregation
 * replaces it, which is repeated when the result changes or this device marks an item read.
 */
export function createUnreadCountSource(
  firebase: FirebaseClients,
  userId: string,
): ValueSource<number> {
  const newestUnread = queryNewestUnread(firebase, userId);
  const aggregation = createRequestSource('unreadCount', z.number(), () =>
    fetchCount(query(newestUnread, limit(MAX_UNREAD_BADGE_COUNT + 1))),
  );
  return {
    ...aggregation,
    subscribe(onCount, ...errorHandlers) {
      let isTruncated = false;
      let cancelRequest: Unsubscribe | undefined;

      function emitCount(count: number): void {
        cancelRequest?.();
        isTruncated = count >= NEWEST_UNREAD_COUNT;
        onCount(count);
      }

      function requestCount(): void {
        cancelRequest?.();
        cancelRequest = aggregation.subscribe(emitCount, ...errorHandlers);
      }

      function handleNewestUnread({ length }: unknown[]): void {
        // It stays set, because a local read mark shortens the result until the server refills it.
        isTruncated ||= length === NEWEST_UNREAD_COUNT;
        if (isTruncated && length > 0) {
          requestCount();
        } else {
          emitCount(length);
        }
      }

      const unsubscribeFromQuery = subscribeToQuery(
        newestUnread,
        z.unknown(),
        handleNewestUnread,
        ...errorHandlers,
      );
      const unsubscribeFromMarks = subscribeToReadMarks(
        () => isTruncated && requestCount(),
      );
      return () => {
        cancelRequest?.();
        unsubscribeFromQuery();
        unsubscribeFromMarks();
      };
    },
  };
}
