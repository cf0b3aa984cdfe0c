import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import {
  addSupportTicketReplyContract,
  closeSupportTicketContract,
  createSupportTicketContract,
  updateSupportTicketContract,
} from '../../domain/supportTickets/contracts';
import {
  supportTicketSchema,
  type SupportTicket,
  type SupportTicketStatus,
} from '../../domain/supportTickets/supportTicket';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

export const createSupportTicket = createCallableClient(
  createSupportTicketContract,
);
export const updateSupportTicket = createCallableClient(
  updateSupportTicketContract,
);
export const addSupportTicketReply = createCallableClient(
  addSupportTicketReplyContract,
);
export const closeSupportTicket = createCallableClient(
  closeSupportTicketContract,
);

export function createOwnTicketListSource(
  { firestore }: FirebaseClients,
  userId: string,
): ListSource<SupportTicket> {
  return createListSource(
    'ownTickets',
    supportTicketSchema,
    query(
      collection(firestore, 'supportTickets'),
      where('userId', '==', userId),
      orderBy('updatedAt', 'desc'),
    ),
  );
}

/** Open tickets come longest waiting first, and the others newest first. */
export function createTicketQueueSource(
  { firestore }: FirebaseClients,
  status: SupportTicketStatus,
): ListSource<SupportTicket> {
  const direction = status === 'open' ? 'asc' : 'desc';
  return {
    ...createListSource(
      `ticketQueue/${status}`,
      supportTicketSchema,
      query(
        collection(firestore, 'supportTickets'),
        where('status', '==', status),
        orderBy('updatedAt', direction),
      ),
    ),
    localQuery: {
      isMatch: ticket => ticket.status === status,
      compareItems: compareByTime('updatedAt', direction),
    },
  };
}

export function createTicketSource(
  { firestore }: FirebaseClients,
  ticketId: string,
): ValueSource<SupportTicket | null> {
  return createDocumentSource(
    doc(firestore, 'supportTickets', ticketId),
    supportTicketSchema,
  );
}
