import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useIsInBackground } from '../hooks/useIsInBackground';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useOptionalUser } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import {
  createUnreadNotificationsSource,
  markTargetReadContinuously,
  NEWEST_UNREAD_COUNT,
} from '../services/notificationService';
import { useStores } from '../stores/StoresContext';
import { getRouteTarget, type AppRoute } from './getRouteTarget';
import { useOfflineViews } from './useOfflineViews';

function useTopRoute(): AppRoute | undefined {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const routes = navigation.getState()?.routes ?? [];
    return routes[routes.length - 1] as AppRoute | undefined;
  });
}

/** Marks the notifications about the visible screen read, however it was opened, and those that arrive while it is visible. */
export function useMarkVisibleTargetRead(): void {
  const { firebase, localNotifications } = useDependencies();
  const { reportError } = useStores();
  const userId = useOptionalUser()?.id;
  const isOnline = useIsOnline();
  const isInBackground = useIsInBackground();
  const route = useTopRoute();
  const target = route && !isInBackground ? getRouteTarget(route) : null;
  const { targetType, targetId } = target ?? {};
  const unreadNotifications =
    useRemoteValue(
      userId ? createUnreadNotificationsSource(firebase, userId) : null,
    ).value ?? [];
  // The badge's listener is open anyway, so a target with nothing unread costs no read.
  const canHaveUnread =
    unreadNotifications.length >= NEWEST_UNREAD_COUNT ||
    unreadNotifications.some(
      notification => notification.targetId === targetId,
    );
  const isActive = canHaveUnread && isOnline;

  useOfflineViews(target);
  useEffect(() => {
    if (!targetId) {
      return undefined;
    }
    const dismissAlerts = (): void => {
      localNotifications.dismissAlerts(targetId).catch(reportError);
    };
    dismissAlerts();
    // An alert can also arrive while the screen is visible.
    return dismissAlerts;
  }, [targetId, localNotifications, reportError]);
  useEffect(
    () =>
      isActive && userId && targetType && targetId
        ? markTargetReadContinuously(
            firebase,
            userId,
            { targetType, targetId },
            reportError,
          )
        : undefined,
    [isActive, firebase, userId, targetType, targetId, reportError],
  );
}
