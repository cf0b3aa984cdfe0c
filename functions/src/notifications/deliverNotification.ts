import type { InboxNotification } from '../../../domain/notifications/notification';
import type { ServerContext } from '../runtime/context';
import { sendPrioritySms } from '../sms/sendQueuedSms';
import { queueUrgentSms } from '../urgency/queueUrgentSms';
import { sendNotificationPush } from './sendNotificationPush';

export async function deliverNotification(
  context: ServerContext,
  notification: InboxNotification,
): Promise<void> {
  // Precedes the push, because its failure retries the trigger, and a repeated push alerts twice.
  const isSmsQueued = await queueUrgentSms(context, notification);
  await sendNotificationPush(context, notification);
  if (isSmsQueued) {
    await sendPrioritySms(context);
  }
}
