import {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../../domain/notifications/contracts';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { defineCallable } from '../runtime/callable';
import { defineDocumentTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import { queueUrgentSms } from '../urgency/queueUrgentSms';
import { registerPushToken, removePushToken } from './pushTokens';
import { sendNotificationPush } from './sendNotificationPush';

export const notificationFeature: ServerFeature = {
  callables: [
    defineCallable(registerPushTokenContract, registerPushToken),
    defineCallable(removePushTokenContract, removePushToken),
  ],
  triggers: {
    sendNotificationPush: defineDocumentTrigger(
      'notifications/{notificationId}',
      inboxNotificationSchema,
      // The SMS is first, because its failure retries the trigger, and a repeated push alerts twice.
      async (context, notification) => {
        await queueUrgentSms(context, notification);
        await sendNotificationPush(context, notification);
      },
    ),
  },
};
