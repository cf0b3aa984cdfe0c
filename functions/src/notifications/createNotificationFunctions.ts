import {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../../domain/notifications/contracts';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { createCallable } from '../runtime/createCallable';
import { createDocumentTrigger } from '../runtime/createDocumentTrigger';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { registerPushToken, removePushToken } from './pushTokens';
import { sendNotificationPush } from './sendNotificationPush';

export function createNotificationFunctions(dependencies: ServerDependencies) {
  return {
    registerPushToken: createCallable(
      dependencies,
      registerPushTokenContract,
      registerPushToken,
    ),
    removePushToken: createCallable(
      dependencies,
      removePushTokenContract,
      removePushToken,
    ),
    sendNotificationPush: createDocumentTrigger(
      dependencies,
      'notifications/{notificationId}',
      inboxNotificationSchema,
      sendNotificationPush,
    ),
  };
}
