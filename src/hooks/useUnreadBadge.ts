import { useDependencies } from '../platform/DependenciesContext';
import {
  createUnreadNotificationsSource,
  MAX_UNREAD_BADGE_COUNT,
} from '../services/notificationService';
import { useRemoteValue } from './useRemoteValue';
import { useSignedInUser } from './useSession';

/** Returns the number of unread notifications as text, or null when there is none. */
export function useUnreadBadge(): string | null {
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const unreadCount =
    useRemoteValue(createUnreadNotificationsSource(firebase, user.id)).value
      ?.length ?? 0;
  if (unreadCount === 0) {
    return null;
  }
  return unreadCount > MAX_UNREAD_BADGE_COUNT
    ? `${MAX_UNREAD_BADGE_COUNT}+`
    : String(unreadCount);
}
