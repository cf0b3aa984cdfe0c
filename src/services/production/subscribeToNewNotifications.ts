import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import {
  inboxNotificationSchema,
  type InboxNotification,
} from '../../../domain/notifications/notification';
import type { FirebaseClients } from '../../platform/AppDependencies';
import type { Unsubscribe } from '../../platform/device';
import { subscribeToQuery } from '../sources/subscribeToQuery';

export const NOTIFICATION_QUERY_LIMIT = 10;

/** Emits each notification that arrives after the first server snapshot, once. It does not use the phone's clock. */
export function subscribeToNewNotifications(
  { firestore }: FirebaseClients,
  userId: string,
  onNotification: (notification: InboxNotification) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const knownIds = new Set<string>();
  // A deletion moves an older notification into the limited result, so an unknown id is not always new.
  let cutoffTime: Date | null = null;

  function handleNotifications(notifications: InboxNotification[]): void {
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
    cutoffTime ??=
      notifications[NOTIFICATION_QUERY_LIMIT - 1]?.createdAt ?? new Date(0);
  }

  return subscribeToQuery(
    query(
      collection(firestore, 'notifications'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(NOTIFICATION_QUERY_LIMIT),
    ),
    inboxNotificationSchema,
    handleNotifications,
    onError,
  );
}
