import type {
  NotificationTarget,
  PushMessage,
} from '../../domain/notifications/notification';
import type { LocalNotifications } from '../../src/platform/notifications';
import { createEmitter } from './createEmitter';

export interface FakeLocalNotifications extends LocalNotifications {
  /** The alerts on display. Cancelled and replaced alerts are removed. */
  shownAlerts: PushMessage[];
  scheduledAlerts: { message: PushMessage; triggerAt: Date }[];
  pressAlert(target: NotificationTarget): void;
  setInitialTarget(target: NotificationTarget | null): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const presses = createEmitter<NotificationTarget>();
  let initialTarget: NotificationTarget | null = null;

  function removeAlert(notificationId: string): void {
    fake.shownAlerts = fake.shownAlerts.filter(
      message => message.notificationId !== notificationId,
    );
    fake.scheduledAlerts = fake.scheduledAlerts.filter(
      ({ message }) => message.notificationId !== notificationId,
    );
  }

  const fake: FakeLocalNotifications = {
    shownAlerts: [],
    scheduledAlerts: [],
    async setChannelName() {},
    async showAlert(message) {
      removeAlert(message.notificationId);
      fake.shownAlerts.push(message);
    },
    async scheduleAlert(message, triggerAt) {
      removeAlert(message.notificationId);
      fake.scheduledAlerts.push({ message, triggerAt });
    },
    listScheduledAlertIds: async () =>
      fake.scheduledAlerts.map(({ message }) => message.notificationId),
    cancelAlert: async notificationId => removeAlert(notificationId),
    async dismissAlerts(targetId) {
      fake.shownAlerts = fake.shownAlerts.filter(
        message => targetId !== undefined && message.targetId !== targetId,
      );
    },
    async cancelAllAlerts() {
      fake.shownAlerts = [];
      fake.scheduledAlerts = [];
    },
    getInitialTarget: async () => initialTarget,
    onAlertPress: presses.subscribe,
    pressAlert: presses.emit,
    setInitialTarget(target) {
      initialTarget = target;
    },
  };
  return fake;
}
