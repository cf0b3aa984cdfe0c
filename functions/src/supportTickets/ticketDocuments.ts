import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import {
  supportTicketSchema,
  type SupportTicket,
} from '../../../domain/supportTickets/supportTicket';
import { parseDocument } from '../database/documents';
import type { CallerContext, ServerContext } from '../runtime/context';

export function getTicketReference(
  { firestore }: ServerContext,
  ticketId: string,
): DocumentReference {
  return firestore.doc(`supportTickets/${ticketId}`);
}

/** Refuses unless the caller is the ticket's owner or an admin. */
export function requireTicketAccess(
  { caller }: CallerContext,
  snapshot: DocumentSnapshot,
): SupportTicket {
  const ticket = parseDocument(supportTicketSchema, snapshot);
  if (ticket.userId !== caller.id && caller.role !== 'admin') {
    throw new RefusalError(
      'permission-denied',
      `uid=${caller.id} does not own ticketId=${ticket.id}`,
    );
  }
  return ticket;
}
