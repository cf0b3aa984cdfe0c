import { useEffect } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useOptionalUser } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import { createUnreadNotificationsSource } from '../services/notificationService';
import { createRecentTicketsSource } from '../services/supportTicketService';
import { startHistoryPrefetch } from '../stores/historyPrefetch';
import { useStores } from '../stores/StoresContext';

export function useHistoryPrefetch(): void {
  const { firebase } = useDependencies();
  const { cacheStore, reportError } = useStores();
  const userId = useOptionalUser()?.id;
  const isOnline = useIsOnline();
  const hasUnreadTicketReply = useRemoteValue(
    userId ? createUnreadNotificationsSource(firebase, userId) : null,
  ).value?.some(({ kind }) => kind === 'support_ticket_replied');
  // Only a cached ticket is prefetched, and no tab loads tickets.
  useRemoteValue(
    userId && hasUnreadTicketReply
      ? createRecentTicketsSource(firebase, userId)
      : null,
  );
  useEffect(
    () =>
      userId && isOnline
        ? startHistoryPrefetch({ cacheStore, firebase, reportError }, userId)
        : undefined,
    [userId, isOnline, cacheStore, firebase, reportError],
  );
}
