import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {
  notificationTargetSchema,
  type NotificationTarget,
  type PushMessage,
} from '../../../domain/notifications/notification';
import { colors } from '../../theme/colors';
import type { Unsubscribe } from '../device';
import type { LocalNotifications } from '../notifications';

const CHANNEL_ID = 'updates';

function buildNotification(message: PushMessage): Notification {
  return {
    id: message.notificationId,
    title: message.title,
    body: message.body,
    data: { targetType: message.targetType, targetId: message.targetId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.primaryText,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function parseTarget(
  notification: Notification | undefined,
): NotificationTarget | null {
  return notificationTargetSchema.safeParse(notification?.data).data ?? null;
}

/** Call this while the entry module loads: notifee needs its background handler before any component mounts. */
export function createLocalNotifications(): LocalNotifications {
  const pressListeners = new Set<(target: NotificationTarget) => void>();
  // With the scene life cycle, iOS reports the press that started the app only as an event,
  // which arrives before the first listener subscribes.
  let undeliveredTarget: NotificationTarget | null = null;

  function handleEvent({ type, detail }: Event): void {
    const target = parseTarget(detail.notification);
    if (type === EventType.PRESS && target) {
      undeliveredTarget = pressListeners.size === 0 ? target : null;
      pressListeners.forEach(listener => listener(target));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async setChannelName(name): Promise<void> {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    },

    async showAlert(message): Promise<void> {
      await notifee.displayNotification(buildNotification(message));
    },

    async scheduleAlert(message, triggerAt): Promise<void> {
      await notifee.createTriggerNotification(buildNotification(message), {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt.getTime(),
        // This inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    listScheduledAlertIds(): Promise<string[]> {
      return notifee.getTriggerNotificationIds();
    },

    cancelAlert(notificationId): Promise<void> {
      return notifee.cancelNotification(notificationId);
    },

    async dismissAlerts(targetId): Promise<void> {
      const alerts = await notifee.getDisplayedNotifications();
      await Promise.all(
        alerts.flatMap(({ id, notification }) =>
          id && (!targetId || notification.data?.targetId === targetId)
            ? notifee.cancelDisplayedNotification(id)
            : [],
        ),
      );
    },

    cancelAllAlerts(): Promise<void> {
      return notifee.cancelAllNotifications();
    },

    async getInitialTarget(): Promise<NotificationTarget | null> {
      const initialNotification = await notifee.getInitialNotification();
      const target =
        undeliveredTarget ?? parseTarget(initialNotification?.notification);
      undeliveredTarget = null;
      return target;
    },

    onAlertPress(listener): Unsubscribe {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
