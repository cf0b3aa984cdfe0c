import {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../../domain/notifications/contracts';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { defineCallable } from '../runtime/callable';
import { defineDocumentTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import { deliverNotification } from './deliverNotification';
import { registerPushToken, removePushToken } from './pushTokens';

export const notificationFeature: ServerFeature = {
  callables: [
    defineCallable(registerPushTokenContract, registerPushToken),
    defineCallable(removePushTokenContract, removePushToken),
  ],
  triggers: {
    sendNotificationPush: defineDocumentTrigger(
      'notifications/{notificationId}',
      inboxNotificationSchema,
      deliverNotification,
    ),
  },
};
