import {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../../domain/notifications/contracts';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { defineCallable } from '../runtime/callable';
import { defineDocumentTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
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
      sendNotificationPush,
    ),
  },
};
