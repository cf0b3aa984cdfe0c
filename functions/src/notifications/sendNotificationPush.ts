import { HOUR_MS } from '../../../domain/dateTime';
import {
  buildPushMessage,
  isAlertEnabled,
  type InboxNotification,
} from '../../../domain/notifications/notification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';

/** A later alert would be outdated, and the inbox has the notification. */
const PUSH_RETRY_PERIOD_MS = HOUR_MS;

/** Rejects after a failure within `PUSH_RETRY_PERIOD_MS` of the notification, so that its trigger is retried. */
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
  } catch (error) {
    const ageMs = context.now.getTime() - notification.createdAt.getTime();
    if (ageMs < PUSH_RETRY_PERIOD_MS) {
      throw error;
    }
    context.logger.logError(error, { notificationId: notification.id });
  }
}
