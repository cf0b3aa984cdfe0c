import type { QuerySnapshot } from 'firebase/firestore';
import {
  inboxNotificationSchema,
  type InboxNotification,
} from '../../../domain/notifications/notification';
import type { FirebaseClients } from '../../platform/AppDependencies';
import type { Unsubscribe } from '../../platform/device';
import { NEWEST_UNREAD_COUNT, queryNewestUnread } from '../notificationService';
import type { ParseErrorHandler } from '../parseError';
import { subscribeToQuery } from '../sources/subscribeToQuery';

/** Emits each unread notification that arrives after the first server snapshot, once. It does not use the phone's clock. */
export function subscribeToNewNotifications(
  firebase: FirebaseClients,
  userId: string,
  onNotification: (notification: InboxNotification) => void,
  onError: (error: unknown) => void,
  onParseError: ParseErrorHandler,
): Unsubscribe {
  const knownIds = new Set<string>();
  // A deletion or a read mark moves an older notification into the limited result, so an unknown id is not always new.
  let cutoffTime: Date | null = null;

  function handleNotifications(
    notifications: InboxNotification[],
    snapshot: QuerySnapshot,
  ): void {
    for (const notification of [...notifications].reverse()) {
      if (
        cutoffTime &&
        notification.createdAt > cutoffTime &&
        !knownIds.has(notification.id)
      ) {
        onNotification(notification);
      }
      knownIds.add(notification.id);
    }
    const isFullPage = snapshot.size === NEWEST_UNREAD_COUNT;
    const oldestTime = notifications[notifications.length - 1]?.createdAt;
    cutoffTime ??= isFullPage && oldestTime ? oldestTime : new Date(0);
  }

  return subscribeToQuery(
    queryNewestUnread(firebase, userId),
    inboxNotificationSchema,
    handleNotifications,
    onError,
    onParseError,
  );
}
