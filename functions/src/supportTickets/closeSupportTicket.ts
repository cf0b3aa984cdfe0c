import type { CallableInput } from '../../../domain/callableContract';
import type { closeSupportTicketContract } from '../../../domain/supportTickets/contracts';
import { addNotification } from '../notifications/addNotification';
import type { CallerContext } from '../runtime/context';
import { getThreadReference } from '../threads/threadReferences';
import { findActiveUser } from '../users/findActiveUser';
import { getTicketReference, requireTicketAccess } from './ticketDocuments';

export async function closeSupportTicket(
  context: CallerContext,
  { ticketId }: CallableInput<typeof closeSupportTicketContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const ticketReference = getTicketReference(context, ticketId);
  await firestore.runTransaction(async transaction => {
    const ticket = requireTicketAccess(
      context,
      await transaction.get(ticketReference),
    );
    if (ticket.status === 'closed') {
      return;
    }

    transaction.update(ticketReference, { status: 'closed', updatedAt: now });
    transaction.update(getThreadReference(context, ticket.threadId), {
      isClosed: true,
    });
    if (ticket.userId !== caller.id) {
      const owner = await findActiveUser(context, ticket.userId);
      addNotification(context, transaction, owner, {
        kind: 'support_ticket_closed',
        targetId: ticketId,
        targetTitle: ticket.subject,
      });
    }
  });
}
