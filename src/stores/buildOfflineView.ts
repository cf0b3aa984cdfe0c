import type {
  NotificationTarget,
  NotificationTargetType,
} from '../../domain/notifications/notification';
import {
  viewedDocumentSchema,
  type OfflineView,
} from '../../domain/notifications/offlineView';
import type { FirebaseClients } from '../platform/AppDependencies';
import { findMessageSource } from '../services/offlineViewService';
import type { ParseErrorHandler } from '../services/parseError';
import { findNewestCopy } from '../services/sources/documentCopies';
import { getServerTime } from '../utils/serverClock';
import type { CacheStore } from './cacheStore';
import { getNewestCachedItemMs } from './historyPrefetch';

const COLLECTION_ID_BY_TARGET_TYPE: Partial<
  Record<NotificationTargetType, string>
> = {
  complaint: 'complaints',
  publicComplaint: 'publicComplaints',
  announcement: 'announcements',
  appointment: 'appointments',
  lostFoundPost: 'lostFoundPosts',
  supportTicket: 'supportTickets',
};

/** Describes the cached data that the screen of `target` shows. */
export function buildOfflineView(
  firebase: FirebaseClients,
  cacheStore: CacheStore,
  userId: string,
  target: NotificationTarget,
  onParseError: ParseErrorHandler,
): OfflineView {
  const { listValues } = cacheStore.getState();
  const collectionId = COLLECTION_ID_BY_TARGET_TYPE[target.targetType];
  const copy =
    collectionId &&
    findNewestCopy(listValues(userId, collectionId), target.targetId);
  const messageSource = findMessageSource(firebase, target);
  return {
    ...target,
    viewedAtMs: getServerTime().getTime(),
    document: viewedDocumentSchema.safeParse(copy).data ?? {},
    newestMessageAtMs: messageSource
      ? getNewestCachedItemMs(
          cacheStore,
          userId,
          messageSource.cacheKey,
          onParseError,
        )
      : 0,
  };
}
