import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { createMultilineTextSchema } from '../text/textSchema';
import { ROLES } from '../users/user';
import { MESSAGE_TEXT_LENGTH } from './message';

export const messageTextSchema = z.object({
  text: createMultilineTextSchema(MESSAGE_TEXT_LENGTH),
});

/** The input fields of every callable that writes a message. */
export const messageInputSchema = messageTextSchema.extend({
  requestId: requestIdSchema,
});

export type MessageInput = z.output<typeof messageInputSchema>;

export const markThreadReadContract = {
  name: 'markThreadRead',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: z.object({
    threadId: documentIdSchema,
    /** The time of the newest message that was shown. A later one keeps the thread unread. */
    seenUntilMs: z.number().optional(),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const setUserBlockedContract = {
  name: 'setUserBlocked',
  allowedRoles: ['citizen'],
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ threadId: documentIdSchema, isBlocked: z.boolean() }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** Needs no thread, which a block that a number's new account inherited does not have. */
export const unblockUserContract = {
  name: 'unblockUser',
  allowedRoles: ['citizen'],
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ blockedUserId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
