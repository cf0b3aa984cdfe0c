import { useEffect, useEffectEvent } from 'react';
import type { NotificationTarget } from '../../domain/notifications/notification';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useDependencies } from '../platform/DependenciesContext';
import { useStores } from '../stores/StoresContext';
import { parseDeepLink } from './parseDeepLink';

/** Opens the target of a pressed alert or a link, including the one that started the app. */
export function useIncomingTargets(): void {
  const { deepLinks, localNotifications } = useDependencies();
  const { launchStore, reportError } = useStores();
  const openTarget = useOpenTarget();
  const handleTarget = useEffectEvent(
    (target: NotificationTarget | null) => target && openTarget(target),
  );

  useEffect(() => {
    // This hook mounts again after a crash, which the initial target may have caused.
    if (launchStore.getState().hasReadInitialTarget) {
      return;
    }
    launchStore.setState({ hasReadInitialTarget: true });
    localNotifications
      .getInitialTarget()
      .then(target => handleTarget(target), reportError);
    deepLinks
      .getInitialUrl()
      .then(url => url && handleTarget(parseDeepLink(url)), reportError);
  }, [deepLinks, localNotifications, launchStore, reportError]);

  useEffect(() => {
    const subscriptions = [
      localNotifications.onAlertPress(target => handleTarget(target)),
      deepLinks.subscribe(url => handleTarget(parseDeepLink(url))),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [deepLinks, localNotifications]);
}
