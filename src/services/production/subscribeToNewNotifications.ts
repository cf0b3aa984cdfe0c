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
import { createArrivalFilter } from './createArrivalFilter';

/** Emits each unread notification that arrives after the first server snapshot, once. It does not use the phone's clock. */
export function subscribeToNewNotifications(
  firebase: FirebaseClients,
  userId: string,
  onNotification: (notification: InboxNotification) => void,
  onError: (error: unknown) => void,
  onParseError: ParseErrorHandler,
): Unsubscribe {
  const selectArrivals = createArrivalFilter();

  function handleNotifications(
    notifications: InboxNotification[],
    snapshot: QuerySnapshot,
  ): void {
    const isFullPage = snapshot.size === NEWEST_UNREAD_COUNT;
    selectArrivals(notifications, isFullPage).forEach(notification =>
      onNotification(notification),
    );
  }

  return subscribeToQuery(
    queryNewestUnread(firebase, userId),
    inboxNotificationSchema,
    handleNotifications,
    onError,
    onParseError,
  );
}
