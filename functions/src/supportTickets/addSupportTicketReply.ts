import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import type { addSupportTicketReplyContract } from '../../../domain/supportTickets/contracts';
import type { SupportTicket } from '../../../domain/supportTickets/supportTicket';
import { threadSchema } from '../../../domain/threads/thread';
import { parseDocument } from '../database/documents';
import {
  commitOptimisticBatch,
  requireUnchanged,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import {
  addFollowUpNotification,
  listUnreadNotifications,
} from '../notifications/followUps';
import { getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { addMessage } from '../threads/addMessage';
import {
  getMessageReference,
  getThreadReference,
} from '../threads/threadReferences';
import { findActiveUser } from '../users/findActiveUser';
import { listAdmins } from '../users/listStaff';
import { getTicketReference, requireTicketAccess } from './ticketDocuments';

type Input = CallableInput<typeof addSupportTicketReplyContract>;

/** A follow-up on an open ticket raises no alert for an admin whose last notification about it is unread. */
async function notifyAdmins(
  context: CallerContext,
  batch: WriteBatch,
  { id, status, subject }: SupportTicket,
): Promise<void> {
  const [admins, unreadSnapshots] = await Promise.all([
    listAdmins(context),
    status === 'open' ? listUnreadNotifications(context, id) : [],
  ]);
  for (const admin of admins) {
    addFollowUpNotification(
      context,
      batch,
      admin,
      { kind: 'support_ticket_replied', targetId: id, targetTitle: subject },
      unreadSnapshots,
    );
  }
}

export function listTicketReplyReads(
  context: CallerIdContext,
  { ticketId, requestId }: Input,
): DocumentReference[] {
  return [
    getTicketReference(context, ticketId),
    getThreadReference(context, ticketId),
    getMessageReference(context, ticketId, requestId),
    getUsageReference(context, MESSAGE_QUOTA),
  ];
}

async function writeTicketReply(
  context: CallerContext,
  batch: WriteBatch,
  input: Input,
): Promise<void> {
  const { caller, now } = context;
  const { ticketId, requestId, text } = input;
  const [ticketSnapshot, threadSnapshot, messageSnapshot, usageSnapshot] =
    await readDocuments(context, listTicketReplyReads(context, input));
  // Return before validating, so that a replayed requestId is never refused.
  if (messageSnapshot.exists) {
    return;
  }

  const ticket = requireTicketAccess(context, ticketSnapshot);
  if (ticket.status === 'closed') {
    throw new RefusalError('ticket-closed', `ticketId=${ticketId} is closed`);
  }
  const isOwner = ticket.userId === caller.id;
  writeIfUnchanged(batch, ticketSnapshot, {
    status: isOwner ? 'open' : 'answered',
    updatedAt: now,
  });
  requireUnchanged(batch, threadSnapshot);
  await addMessage(context, batch, {
    thread: parseDocument(threadSchema, threadSnapshot),
    recipient: isOwner ? null : await findActiveUser(context, ticket.userId),
    usageSnapshot,
    requestId,
    text,
  });
  if (isOwner) {
    await notifyAdmins(context, batch, ticket);
  }
}

export function addSupportTicketReply(
  context: CallerContext,
  input: Input,
): Promise<void> {
  return commitOptimisticBatch(context.firestore, batch =>
    writeTicketReply(context, batch, input),
  );
}
