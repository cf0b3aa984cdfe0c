import { useEffect } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOptionalUser } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import { startHistoryPrefetch } from '../stores/historyPrefetch';
import { useStores } from '../stores/StoresContext';

export function useHistoryPrefetch(): void {
  const { firebase } = useDependencies();
  const { cacheStore, reportError } = useStores();
  const userId = useOptionalUser()?.id;
  const isOnline = useIsOnline();
  useEffect(
    () =>
      userId && isOnline
        ? startHistoryPrefetch({ cacheStore, firebase, reportError }, userId)
        : undefined,
    [userId, isOnline, cacheStore, firebase, reportError],
  );
}
