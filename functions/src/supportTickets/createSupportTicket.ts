import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { MESSAGE_QUOTA, TICKET_QUOTA } from '../../../domain/quotas';
import type { createSupportTicketContract } from '../../../domain/supportTickets/contracts';
import type { SupportTicket } from '../../../domain/supportTickets/supportTicket';
import type { MessageInput } from '../../../domain/threads/contracts';
import type { Thread } from '../../../domain/threads/thread';
import type { User } from '../../../domain/users/user';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { verifyAttachments } from '../media/attachments';
import { addNotification } from '../notifications/addNotification';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { addMessage } from '../threads/addMessage';
import { buildThread } from '../threads/buildThread';
import { listAdmins } from '../users/listStaff';
import { getTicketReference } from './ticketDocuments';

type Input = CallableInput<typeof createSupportTicketContract>;
type Result = CallableResult<typeof createSupportTicketContract>;

export function buildTicketThread(ticket: SupportTicket): Thread {
  return buildThread(
    {
      id: ticket.threadId,
      contextType: 'ticket',
      contextId: ticket.id,
      contextTitle: ticket.subject,
      ownerId: ticket.userId,
      participantIds: [ticket.userId],
    },
    ticket.createdAt,
  );
}

async function commitTicket(
  context: CallerContext,
  ticket: SupportTicket,
  firstMessage: MessageInput,
  admins: User[],
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const [ticketSnapshot, ticketUsageSnapshot, messageUsageSnapshot] =
      await transaction.getAll(
        getTicketReference(context, ticket.id),
        getUsageReference(context, TICKET_QUOTA),
        getUsageReference(context, MESSAGE_QUOTA),
      );
    // A concurrent call with the same requestId can commit first.
    if (ticketSnapshot.exists) {
      return;
    }

    consumeRateLimit(context, transaction, TICKET_QUOTA, ticketUsageSnapshot);
    transaction.create(ticketSnapshot.ref, ticket);
    await addMessage(context, transaction, {
      ...firstMessage,
      thread: buildTicketThread(ticket),
      recipient: null,
      usageSnapshot: messageUsageSnapshot,
    });
    for (const admin of admins) {
      addNotification(context, transaction, admin, {
        kind: 'support_ticket_opened',
        targetId: ticket.id,
        targetTitle: ticket.subject,
      });
    }
  });
}

export async function createSupportTicket(
  context: CallerContext,
  { requestId, subject, text, attachments }: Input,
): Promise<Result> {
  const { firestore, caller, now } = context;
  const { id: ticketId } = getIdempotentReference(
    firestore.collection('supportTickets'),
    caller.id,
    requestId,
  );
  const [ticketSnapshot, admins] = await Promise.all([
    getTicketReference(context, ticketId).get(),
    listAdmins(context),
  ]);
  // Return before verifying the screenshot, so that a replayed requestId is never refused.
  if (ticketSnapshot.exists) {
    return { ticketId };
  }

  const ticket: SupportTicket = {
    id: ticketId,
    userId: caller.id,
    displayName: caller.displayName,
    subject,
    attachments: await verifyAttachments(context, attachments, {
      ownerType: 'ticket',
      ownerId: ticketId,
    }),
    status: 'open',
    threadId: ticketId,
    createdAt: now,
    updatedAt: now,
  };
  await commitTicket(context, ticket, { requestId, text }, admins);
  return { ticketId };
}
