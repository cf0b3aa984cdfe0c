import {
  buildPushMessage,
  type InboxNotification,
  type PushMessage,
} from '../../../domain/notifications/notification';
import type { FirebaseClients } from '../../platform/AppDependencies';
import type { CrashReporter, Unsubscribe } from '../../platform/device';
import type { PushService } from '../../platform/notifications';
import { subscribeToAuthUid } from '../authService';
import { createErrorReporter } from '../createErrorReporter';
import { subscribeToNewNotifications } from './subscribeToNewNotifications';

/** A `PushService` without a vendor: it delivers new inbox notifications while the app runs, and has no token. */
export function createInboxPushService(
  firebase: FirebaseClients,
  crashReporter: CrashReporter,
): PushService {
  const reportError = createErrorReporter(crashReporter);
  const messageListeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  let subscription: { userId: string; unsubscribe: Unsubscribe } | null = null;

  function emitMessage(notification: InboxNotification): void {
    if (!notification.isSilent) {
      messageListeners.forEach(listener =>
        listener(buildPushMessage(notification)),
      );
    }
  }

  function stopSubscription(): void {
    subscription?.unsubscribe();
    subscription = null;
  }

  /** The next `register` or sign-in subscribes again. */
  function handleError(error: unknown): void {
    stopSubscription();
    reportError(error);
  }

  function updateSubscription(userId: string | null): void {
    if (userId === subscription?.userId) {
      return;
    }
    stopSubscription();
    if (userId) {
      subscription = {
        userId,
        unsubscribe: subscribeToNewNotifications(
          firebase,
          userId,
          emitMessage,
          handleError,
          reportError,
        ),
      };
    }
  }

  return {
    async register(): Promise<void> {
      updateSubscription(firebase.auth.currentUser?.uid ?? null);
      if (!isRegistered) {
        isRegistered = true;
        subscribeToAuthUid(firebase, updateSubscription);
      }
    },

    onToken(): Unsubscribe {
      return () => {};
    },

    onMessage(listener): Unsubscribe {
      messageListeners.add(listener);
      return () => {
        messageListeners.delete(listener);
      };
    },
  };
}
