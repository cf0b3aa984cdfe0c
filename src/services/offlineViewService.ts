import { limit, query } from 'firebase/firestore';
import * as z from 'zod';
import { dateTimeSchema } from '../../domain/dateTime';
import type { NotificationTarget } from '../../domain/notifications/notification';
import {
  selectSeenNotifications,
  type OfflineView,
} from '../../domain/notifications/offlineView';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createComplaintEventListSource } from './complaintService';
import {
  fetchUnreadNotifications,
  markNotificationRead,
} from './notificationService';
import type { ParseErrorHandler } from './parseError';
import { fetchItems } from './sources/fetchQuery';
import type { ListItem, ListSource } from './sources/listSource';
import { createMessageListSource, markThreadRead } from './threadService';

export const datedItemSchema = z.object({ createdAt: dateTimeSchema });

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
  const messageSource = findMessageSource(firebase, view);
  const [notifications, messages] = await Promise.all([
    fetchUnreadNotifications(firebase, userId, view, onParseError),
    messageSource &&
      fetchItems(
        query(messageSource.firstCursor.pageQuery, limit(1)),
        datedItemSchema,
        onParseError,
      ),
  ]);
  const newestMessageAtMs = messages?.[0]?.createdAt.getTime() ?? 0;
  await Promise.all(
    selectSeenNotifications(view, notifications, newestMessageAtMs).map(
      ({ id }) => markNotificationRead(firebase, id),
    ),
  );
  if (hasThread(view) && newestMessageAtMs <= view.newestMessageAtMs) {
    await markThreadRead(firebase, { threadId: view.targetId });
  }
}
