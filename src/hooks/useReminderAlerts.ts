import { useEffect, useRef } from 'react';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { syncReminderAlerts } from '../services/syncReminderAlerts';
import { useStores } from '../stores/StoresContext';
import { useOptionalUser } from './useSession';
import { useUpcomingAppointments } from './useUpcomingAppointments';

/** Schedules the reminders on the phone, so that they fire while the app is closed. */
export function useReminderAlerts(): void {
  const { language } = useLocale();
  const { localNotifications } = useDependencies();
  const { reportError } = useStores();
  const user = useOptionalUser();
  const appointments = useUpcomingAppointments().value;
  const userId = user?.id;
  const isEnabled = user?.notificationPreferences.appointments;
  // Each sync starts after the previous one, which could otherwise restore a cancelled alert.
  const latestSync = useRef(Promise.resolve());

  useEffect(() => {
    if (userId && appointments) {
      latestSync.current = latestSync.current
        .then(() =>
          syncReminderAlerts(
            localNotifications,
            userId,
            isEnabled ? appointments : [],
            language,
          ),
        )
        .catch(reportError);
    }
  }, [
    userId,
    appointments,
    isEnabled,
    language,
    localNotifications,
    reportError,
  ]);
}
