import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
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
import { commitOptimisticBatch } from '../database/optimisticWrites';
import { readDocument, readDocuments, type Read } from '../database/prefetch';
import { verifyAttachments } from '../media/attachments';
import { addNotification } from '../notifications/addNotification';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { addMessage } from '../threads/addMessage';
import { buildThread } from '../threads/buildThread';
import { buildAdminsQuery, listAdmins } from '../users/listStaff';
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

function deriveTicketId(
  { firestore, caller }: CallerIdContext,
  requestId: string,
): string {
  return getIdempotentReference(
    firestore.collection('supportTickets'),
    caller.id,
    requestId,
  ).id;
}

function listCreationReferences(
  context: CallerIdContext,
  ticketId: string,
): DocumentReference[] {
  return [
    getTicketReference(context, ticketId),
    getUsageReference(context, TICKET_QUOTA),
    getUsageReference(context, MESSAGE_QUOTA),
  ];
}

export function listTicketCreationReads(
  context: CallerIdContext,
  { requestId }: Input,
): Read[] {
  return [
    ...listCreationReferences(context, deriveTicketId(context, requestId)),
    buildAdminsQuery(context),
  ];
}

async function writeTicket(
  context: CallerContext,
  batch: WriteBatch,
  ticket: SupportTicket,
  firstMessage: MessageInput,
  admins: User[],
): Promise<void> {
  const [ticketSnapshot, ticketUsageSnapshot, messageUsageSnapshot] =
    await readDocuments(context, listCreationReferences(context, ticket.id));
  // A concurrent call with the same requestId can commit first.
  if (ticketSnapshot.exists) {
    return;
  }

  consumeRateLimit(context, batch, TICKET_QUOTA, ticketUsageSnapshot);
  batch.create(ticketSnapshot.ref, ticket);
  await addMessage(context, batch, {
    ...firstMessage,
    thread: buildTicketThread(ticket),
    recipient: null,
    usageSnapshot: messageUsageSnapshot,
  });
  for (const admin of admins) {
    addNotification(context, batch, admin, {
      kind: 'support_ticket_opened',
      targetId: ticket.id,
      targetTitle: ticket.subject,
    });
  }
}

export async function createSupportTicket(
  context: CallerContext,
  { requestId, subject, text, attachments }: Input,
): Promise<Result> {
  const { firestore, caller, now } = context;
  const ticketId = deriveTicketId(context, requestId);
  const [ticketSnapshot, admins] = await Promise.all([
    readDocument(context, getTicketReference(context, ticketId)),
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
  await commitOptimisticBatch(firestore, batch =>
    writeTicket(context, batch, ticket, { requestId, text }, admins),
  );
  return { ticketId };
}
