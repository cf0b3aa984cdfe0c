import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import type { addSupportTicketReplyContract } from '../../../domain/supportTickets/contracts';
import type { SupportTicket } from '../../../domain/supportTickets/supportTicket';
import { threadSchema } from '../../../domain/threads/thread';
import { parseDocument } from '../database/documents';
import {
  addFollowUpNotification,
  listUnreadNotifications,
} from '../notifications/followUps';
import { getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { addMessage } from '../threads/addMessage';
import {
  getMessageReference,
  getThreadReference,
} from '../threads/threadReferences';
import { findActiveUser } from '../users/findActiveUser';
import { listAdmins } from '../users/listStaff';
import { getTicketReference, requireTicketAccess } from './ticketDocuments';

/** A follow-up on an open ticket raises no alert for an admin whose last notification about it is unread. */
async function notifyAdmins(
  context: CallerContext,
  transaction: Transaction,
  { id, status, subject }: SupportTicket,
): Promise<void> {
  const [admins, unreadSnapshots] = await Promise.all([
    listAdmins(context),
    status === 'open' ? listUnreadNotifications(context, id) : [],
  ]);
  for (const admin of admins) {
    addFollowUpNotification(
      context,
      transaction,
      admin,
      { kind: 'support_ticket_replied', targetId: id, targetTitle: subject },
      unreadSnapshots,
    );
  }
}

export async function addSupportTicketReply(
  context: CallerContext,
  {
    ticketId,
    requestId,
    text,
  }: CallableInput<typeof addSupportTicketReplyContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  await firestore.runTransaction(async transaction => {
    const [ticketSnapshot, threadSnapshot, messageSnapshot, usageSnapshot] =
      await transaction.getAll(
        getTicketReference(context, ticketId),
        getThreadReference(context, ticketId),
        getMessageReference(context, ticketId, requestId),
        getUsageReference(context, MESSAGE_QUOTA),
      );
    // Return before validating, so that a replayed requestId is never refused.
    if (messageSnapshot.exists) {
      return;
    }

    const ticket = requireTicketAccess(context, ticketSnapshot);
    if (ticket.status === 'closed') {
      throw new RefusalError('ticket-closed', `ticketId=${ticketId} is closed`);
    }
    const isOwner = ticket.userId === caller.id;
    await addMessage(context, transaction, {
      thread: parseDocument(threadSchema, threadSnapshot),
      recipient: isOwner ? null : await findActiveUser(context, ticket.userId),
      usageSnapshot,
      requestId,
      text,
    });
    transaction.update(ticketSnapshot.ref, {
      status: isOwner ? 'open' : 'answered',
      updatedAt: now,
    });

    if (isOwner) {
      await notifyAdmins(context, transaction, ticket);
    }
  });
}
