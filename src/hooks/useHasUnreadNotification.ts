import { createContext, useContext } from 'react';
import { useDependencies } from '../platform/DependenciesContext';
import {
  createUnreadTargetSource,
  NEWEST_UNREAD_COUNT,
  type UnreadNotification,
} from '../services/notificationService';
import { useRemoteValue } from './useRemoteValue';
import { useSignedInUser } from './useSession';

/** The value of `createUnreadNotificationsSource`, which a list provides once for all its cards. */
export const UnreadNotificationsContext = createContext<
  UnreadNotification[] | undefined
>(undefined);

/** Costs a read only when there are more unread notifications than the badge's query returns. */
export function useHasUnreadNotification(targetId: string): boolean {
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const unreadNotifications = useContext(UnreadNotificationsContext) ?? [];
  const isListed = unreadNotifications.some(
    notification => notification.targetId === targetId,
  );
  const isTruncated = unreadNotifications.length >= NEWEST_UNREAD_COUNT;
  const targetNotifications = useRemoteValue(
    isTruncated && !isListed
      ? createUnreadTargetSource(firebase, user.id, targetId)
      : null,
  ).value;
  return isListed || targetNotifications?.length === 1;
}
