import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import type { Attachment } from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import type { updateSupportTicketContract } from '../../../domain/supportTickets/contracts';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { deleteAttachmentObjects } from '../media/attachments';
import { reconcileAttachments } from '../media/reconcileAttachments';
import type { CallerContext } from '../runtime/context';
import {
  getMessageReference,
  getThreadReference,
} from '../threads/threadReferences';
import { requireTicketAccess } from './ticketDocuments';

type Input = CallableInput<typeof updateSupportTicketContract>;

/** Resolves to the attachments that the update removes. */
async function writeTicketUpdate(
  context: CallerContext,
  transaction: Transaction,
  input: Input,
): Promise<Attachment[]> {
  const { requestId, subject, text } = input;
  const ticketReference = getIdempotentReference(
    context.firestore.collection('supportTickets'),
    context.caller.id,
    requestId,
  );
  const ticket = requireTicketAccess(
    context,
    await transaction.get(ticketReference),
  );
  // Only a reply or a closure changes `updatedAt`, and each refers to the stored text.
  if (ticket.updatedAt > ticket.createdAt) {
    throw new RefusalError(
      'ticket-not-editable',
      `ticketId=${ticket.id} has a reply or is closed`,
    );
  }
  const { attachments, removedAttachments } = await reconcileAttachments(
    context,
    ticket.attachments,
    input.attachments,
    { ownerType: 'ticket', ownerId: ticket.id },
  );
  transaction.update(ticketReference, { subject, attachments });
  transaction.update(getThreadReference(context, ticket.threadId), {
    contextTitle: subject,
  });
  transaction.update(getMessageReference(context, ticket.threadId, requestId), {
    text,
  });
  return removedAttachments;
}

export async function updateSupportTicket(
  context: CallerContext,
  input: Input,
): Promise<void> {
  const removedAttachments = await context.firestore.runTransaction(
    transaction => writeTicketUpdate(context, transaction, input),
  );
  await deleteAttachmentObjects(context, removedAttachments);
}
