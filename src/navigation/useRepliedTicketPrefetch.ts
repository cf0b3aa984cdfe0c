import { useStore } from 'zustand';
import { supportTicketSchema } from '../../domain/supportTickets/supportTicket';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useOptionalUser } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import {
  createUnreadNotificationsSource,
  type UnreadNotification,
} from '../services/notificationService';
import {
  findNewestCopy,
  type CollectionValue,
} from '../services/sources/documentCopies';
import { createTicketSource } from '../services/supportTicketService';
import { useStores } from '../stores/StoresContext';

function isUncachedReply(
  { kind, targetId, createdAt }: UnreadNotification,
  cachedTickets: CollectionValue[],
): boolean {
  if (kind !== 'support_ticket_replied' || !targetId || !createdAt) {
    return false;
  }
  const { data: ticket } = supportTicketSchema
    .nullable()
    .safeParse(findNewestCopy(cachedTickets, targetId));
  // A null ticket is known to be deleted.
  return ticket ? ticket.updatedAt < createdAt : ticket === undefined;
}

/** Caches the ticket of each unread reply, one at a time, because no tab loads tickets. `useHistoryPrefetch` adds their messages. */
export function useRepliedTicketPrefetch(): void {
  const { firebase } = useDependencies();
  const { cacheStore } = useStores();
  const user = useOptionalUser();
  const { value: notifications = [] } = useRemoteValue(
    user && createUnreadNotificationsSource(firebase, user.id),
  );
  const ticketId = useStore(
    cacheStore,
    ({ listEntries }) =>
      user &&
      notifications.find(notification =>
        isUncachedReply(notification, listEntries(user.id, 'supportTickets')),
      )?.targetId,
  );
  useRemoteValue(ticketId ? createTicketSource(firebase, ticketId) : null);
}
