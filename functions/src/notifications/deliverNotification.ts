import type { InboxNotification } from '../../../domain/notifications/notification';
import type { ServerContext } from '../runtime/context';
import { sendPrioritySms } from '../sms/sendQueuedSms';
import { queueUrgentSms } from '../urgency/queueUrgentSms';
import { sendNotificationPush } from './sendNotificationPush';

export async function deliverNotification(
  context: ServerContext,
  notification: InboxNotification,
): Promise<void> {
  // Precedes the push, so that a retry after its failure repeats no push.
  const isSmsQueued = await queueUrgentSms(context, notification);
  try {
    await sendNotificationPush(context, notification);
  } finally {
    if (isSmsQueued) {
      await sendPrioritySms(context);
    }
  }
}
