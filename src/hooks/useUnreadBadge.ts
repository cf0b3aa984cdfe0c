import { createContext, useContext } from 'react';
import { MAX_UNREAD_BADGE_COUNT } from '../services/unreadCountService';

export const UnreadCountContext = createContext(0);

/** Returns the number of unread notifications as text, or null when there is none. */
export function useUnreadBadge(): string | null {
  const unreadCount = useContext(UnreadCountContext);
  if (unreadCount === 0) {
    return null;
  }
  return unreadCount > MAX_UNREAD_BADGE_COUNT
    ? `${MAX_UNREAD_BADGE_COUNT}+`
    : String(unreadCount);
}
