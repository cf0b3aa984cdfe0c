import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { photoInputSchema } from '../media/attachment';
import { createSingleLineTextSchema } from '../text/textSchema';
import { messageInputSchema, messageTextSchema } from '../threads/contracts';
import { ROLES } from '../users/user';
import {
  MAX_TICKET_SCREENSHOT_COUNT,
  TICKET_SUBJECT_LENGTH,
} from './supportTicket';

/** `text` becomes the first message of the ticket's thread. */
export const supportTicketTextSchema = z.object({
  subject: createSingleLineTextSchema(TICKET_SUBJECT_LENGTH),
  ...messageTextSchema.shape,
});

export const createSupportTicketContract = {
  name: 'createSupportTicket',
  allowedRoles: ['citizen', 'officer'],
  isAllowedWhenSuspended: true,
  inputSchema: supportTicketTextSchema.extend({
    requestId: requestIdSchema,
    attachments: z.array(photoInputSchema).max(MAX_TICKET_SCREENSHOT_COUNT),
  }),
  resultSchema: z.object({ ticketId: z.string() }),
} satisfies AuthenticatedCallableContract;

/** Applies an edit made after a lost response. `requestId` is the one that created the ticket. */
export const updateSupportTicketContract = {
  name: 'updateSupportTicket',
  allowedRoles: ['citizen', 'officer'],
  isAllowedWhenSuspended: true,
  inputSchema: createSupportTicketContract.inputSchema,
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const addSupportTicketReplyContract = {
  name: 'addSupportTicketReply',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: messageInputSchema.extend({ ticketId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const closeSupportTicketContract = {
  name: 'closeSupportTicket',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ ticketId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
