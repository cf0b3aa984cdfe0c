import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isAlertEnabled } from '../../domain/notifications/notification';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { registerPushToken } from '../services/notificationService';
import { useStores } from '../stores/StoresContext';
import { useIsOnline } from './useIsOnline';
import { useOptionalUser } from './useSession';

/** Registers this phone for the signed-in user, and shows their pushes as system alerts. */
export function usePushAlerts(): void {
  const { t } = useLocale();
  const { firebase, localNotifications, pushService } = useDependencies();
  const { sessionStore, reportError } = useStores();
  const { id: userId, sessionsRevokedAtMs } = useOptionalUser() ?? {};
  const token = useStore(sessionStore, state => state.devicePushToken);
  const isOnline = useIsOnline();

  useEffect(() => {
    localNotifications.setChannelName(t('inbox.title')).catch(reportError);
  }, [localNotifications, reportError, t]);

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    // The server repeats a push whose outcome is unknown.
    const alertedIds = new Set<string>();
    const subscriptions = [
      pushService.onToken(devicePushToken =>
        sessionStore.setState({ devicePushToken }),
      ),
      pushService.onMessage(message => {
        const { user } = sessionStore.getState();
        if (
          user?.id === message.userId &&
          isAlertEnabled(message, user.notificationPreferences) &&
          !alertedIds.has(message.notificationId)
        ) {
          alertedIds.add(message.notificationId);
          localNotifications.showAlert(message).catch(reportError);
        }
      }),
    ];
    pushService.register().catch(reportError);
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [userId, pushService, localNotifications, sessionStore, reportError]);

  // The profile's token is not a dependency: two phones would overwrite each other in an infinite loop.
  // A revocation removes that token, so the phone that stays signed in registers again.
  useEffect(() => {
    if (
      userId &&
      token &&
      isOnline &&
      sessionStore.getState().user?.pushToken !== token
    ) {
      registerPushToken(firebase, { token }).catch(reportError);
    }
  }, [
    userId,
    sessionsRevokedAtMs,
    token,
    isOnline,
    firebase,
    sessionStore,
    reportError,
  ]);
}
