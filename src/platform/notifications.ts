import type {
  NotificationTarget,
  PushMessage,
} from '../../domain/notifications/notification';
import type { Unsubscribe } from './device';

export interface PushService {
  /** Starts delivery for the signed-in user and emits the device's token. */
  register(): Promise<void>;
  onToken(listener: (token: string) => void): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** System alerts. An alert replaces any other with the same `notificationId`. */
export interface LocalNotifications {
  /** Creates or renames the Android channel. Call it before showing an alert. */
  setChannelName(name: string): Promise<void>;
  showAlert(message: PushMessage): Promise<void>;
  /** The alert also fires while the app is closed. */
  scheduleAlert(message: PushMessage, triggerAt: Date): Promise<void>;
  listScheduledAlertIds(): Promise<string[]>;
  cancelAlert(notificationId: string): Promise<void>;
  /** Removes the displayed alerts about `targetId`, or all of them. Scheduled alerts stay. */
  dismissAlerts(targetId?: string): Promise<void>;
  /** Removes displayed and scheduled alerts. */
  cancelAllAlerts(): Promise<void>;
  /** The target of the alert that started the process, or null. */
  getInitialTarget(): Promise<NotificationTarget | null>;
  onAlertPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
