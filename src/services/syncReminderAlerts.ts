import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Appointment } from '../../domain/appointments/appointment';
import {
  getReminderNotificationId,
  getReminderTime,
} from '../../domain/appointments/appointmentRules';
import { getNotificationParameters } from '../../domain/appointments/getNotificationParameters';
import type { Language } from '../../domain/language';
import { formatNotificationText } from '../../domain/notifications/notificationText';
import type { LocalNotifications } from '../platform/notifications';

/** Makes the phone's scheduled alerts equal to the reminders of `appointments`. Reminders are its only scheduled alerts. */
export async function syncReminderAlerts(
  localNotifications: LocalNotifications,
  appointments: Appointment[],
  language: Language,
  clockOffsetMs: number,
): Promise<void> {
  const expectedIds = appointments.map(getReminderNotificationId);
  for (const scheduledId of await localNotifications.listScheduledAlertIds()) {
    if (!expectedIds.includes(scheduledId)) {
      await localNotifications.cancelAlert(scheduledId);
    }
  }
  for (const appointment of appointments) {
    // The system fires an alert by the device's clock.
    const triggerAt = subMilliseconds(
      getReminderTime(appointment),
      clockOffsetMs,
    );
    const { id, userId } = appointment;
    if (userId !== null && triggerAt > new Date()) {
      const text = formatNotificationText(
        'appointment_reminder',
        getNotificationParameters(appointment),
        language,
      );
      await localNotifications.scheduleAlert(
        {
          ...text,
          notificationId: getReminderNotificationId(appointment),
          userId,
          targetType: 'appointment',
          targetId: id,
        },
        triggerAt,
      );
    }
  }
}
