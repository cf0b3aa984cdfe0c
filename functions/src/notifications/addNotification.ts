import { DAY_MS, MINUTE_MS } from '../../../domain/dateTime';
import {
  TARGET_TYPE_BY_KIND,
  type InboxNotification,
  type NotificationKind,
  type NotificationParameters,
} from '../../../domain/notifications/notification';
import { formatNotificationText } from '../../../domain/notifications/notificationText';
import type { User } from '../../../domain/users/user';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

export const NOTIFICATION_LIFETIME_MS = 180 * DAY_MS;

const OUTCOME_SMS_DELAY_MS = 30 * MINUTE_MS;

/** Returns null unless the notification is for an owner and reports a resolution or rejection. */
function computeSmsDueAt(
  kind: NotificationKind,
  { status }: NotificationParameters,
  now: Date,
): Date | null {
  return kind === 'complaint_status_changed' &&
    (status === 'resolved' || status === 'rejected')
    ? new Date(now.getTime() + OUTCOME_SMS_DELAY_MS)
    : null;
}

export interface NewNotification {
  kind: NotificationKind;
  targetId: string;
  targetTitle?: InboxNotification['targetTitle'];
  parameters?: NotificationParameters;
  /** With a fixed id, a second write of the same notification fails its commit. */
  id?: string;
  isSilent?: boolean;
  read?: boolean;
}

/** Adds a notification to the commit of its cause. A null `recipient`, a deleted account, gets none. */
export function addNotification(
  { firestore, now }: ServerContext,
  writer: AtomicWriter,
  recipient: User | null,
  newNotification: NewNotification,
): void {
  if (!recipient) {
    return;
  }
  const notifications = firestore.collection('notifications');
  const { kind, parameters = {}, targetTitle = null } = newNotification;
  const notification: InboxNotification = {
    id: notifications.doc().id,
    isSilent: false,
    read: false,
    ...newNotification,
    ...formatNotificationText(kind, parameters, recipient.language),
    parameters,
    targetTitle,
    userId: recipient.id,
    targetType: TARGET_TYPE_BY_KIND[kind],
    smsDueAt: computeSmsDueAt(kind, parameters, now),
    createdAt: now,
    expiresAt: new Date(now.getTime() + NOTIFICATION_LIFETIME_MS),
  };
  writer.create(notifications.doc(notification.id), notification);
}
