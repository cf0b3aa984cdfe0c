import { useEffect, useRef } from 'react';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { syncReminderAlerts } from '../services/syncReminderAlerts';
import { useStores } from '../stores/StoresContext';
import { useClockOffsetMs } from './useServerTime';
import { useOptionalUser } from './useSession';
import { useBookedAppointments } from './useUpcomingAppointments';

/** Schedules the reminders on the phone, so that they fire while the app is closed. */
export function useReminderAlerts(): void {
  const { language } = useLocale();
  const { localNotifications } = useDependencies();
  const { reportError } = useStores();
  const user = useOptionalUser();
  const appointments = useBookedAppointments().value;
  const clockOffsetMs = useClockOffsetMs();
  const isEnabled = user?.notificationPreferences.appointments;
  // Each sync starts after the previous one, which could otherwise restore an alert after a cancellation or a sign-out.
  const latestSync = useRef(Promise.resolve());

  useEffect(() => {
    const remindedAppointments = isEnabled ? appointments : [];
    if (remindedAppointments) {
      latestSync.current = latestSync.current
        .then(() =>
          syncReminderAlerts(
            localNotifications,
            remindedAppointments,
            language,
            clockOffsetMs,
          ),
        )
        .catch(reportError);
    }
  }, [
    appointments,
    clockOffsetMs,
    isEnabled,
    language,
    localNotifications,
    reportError,
  ]);
}
