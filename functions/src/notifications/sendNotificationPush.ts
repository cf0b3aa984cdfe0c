import * as logger from 'firebase-functions/logger';
import {
  buildPushMessage,
  isAlertEnabled,
  type InboxNotification,
} from '../../../domain/notifications/notification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';

export async function sendNotificationPush(
  context: ServerContext,
  notification: InboxNotification,
): Promise<void> {
  const recipient = notification.isSilent
    ? null
    : await findActiveUser(context, notification.userId);
  const message = buildPushMessage(notification);
  if (
    !recipient?.pushToken ||
    !isAlertEnabled(message, recipient.notificationPreferences)
  ) {
    return;
  }
  try {
    await context.pushSender.sendPush(recipient.pushToken, message);
  } catch {
    // Not retried: the inbox has the notification, and a retry could alert twice.
    logger.warn('push was not sent', { notificationId: notification.id });
  }
}
