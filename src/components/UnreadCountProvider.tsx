import type { ReactNode } from 'react';
import { useIsInBackground } from '../hooks/useIsInBackground';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useOptionalUser } from '../hooks/useSession';
import { UnreadCountContext } from '../hooks/useUnreadBadge';
import { useDependencies } from '../platform/DependenciesContext';
import { createUnreadNotificationsSource } from '../services/notificationService';
import { createUnreadCountSource } from '../services/unreadCountService';

interface UnreadCountProviderProps {
  children: ReactNode;
}

/** Counts the unread notifications once for all badges, and again on foreground. */
export default function UnreadCountProvider({
  children,
}: UnreadCountProviderProps): ReactNode {
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const isInBackground = useIsInBackground();
  const { value: unreadCount = 0 } = useRemoteValue(
    user && createUnreadCountSource(firebase, user.id),
    !isInBackground,
  );
  // A lower bound while the count is pending or has failed, and for the cache of version 0.1.0.
  const { value: newestUnread = [] } = useRemoteValue(
    user && createUnreadNotificationsSource(firebase, user.id),
  );
  return (
    <UnreadCountContext value={Math.max(unreadCount, newestUnread.length)}>
      {children}
    </UnreadCountContext>
  );
}
