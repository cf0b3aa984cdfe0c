import type { NotificationTarget } from '../../domain/notifications/notification';
import {
  isChangeShown,
  type OfflineView,
} from '../../domain/notifications/offlineView';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createComplaintEventListSource } from './complaintService';
import {
  fetchUnreadNotifications,
  markNotificationRead,
} from './notificationService';
import type { ParseErrorHandler } from './parseError';
import type { ListItem, ListSource } from './sources/listSource';
import { createMessageListSource, markThreadRead } from './threadService';

/** A ticket and its thread have the same id. */
function hasThread({ targetType }: NotificationTarget): boolean {
  return targetType === 'thread' || targetType === 'supportTicket';
}

/** Returns the source of a thread's messages or a complaint's timeline, newest first. */
export function findMessageSource(
  firebase: FirebaseClients,
  target: NotificationTarget,
): ListSource<ListItem> | null {
  if (hasThread(target)) {
    return createMessageListSource(firebase, target.targetId);
  }
  return target.targetType === 'complaint'
    ? createComplaintEventListSource(firebase, target.targetId)
    : null;
}

/** Marks read what `view` showed, in the inbox and in the target's thread. */
export async function markOfflineViewRead(
  firebase: FirebaseClients,
  userId: string,
  view: OfflineView,
  onParseError: ParseErrorHandler,
): Promise<void> {
  const notifications = await fetchUnreadNotifications(
    firebase,
    userId,
    view,
    onParseError,
  );
  await Promise.all(
    notifications
      .filter(notification => isChangeShown(view, notification))
      .map(({ id }) => markNotificationRead(firebase, id)),
  );
  if (hasThread(view)) {
    await markThreadRead(firebase, {
      threadId: view.targetId,
      seenUntilMs: view.newestMessageAtMs,
    });
  }
}
