import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { coordinatesSchema } from '../geography/coordinates';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { localDateSchema } from '../localDate';
import { photoInputSchema } from '../media/attachment';
import { editPreconditionSchema } from '../revision';
import { hasLetterOrDigit } from '../text/normalisation';
import {
  createMultilineTextSchema,
  createOptionalTextSchema,
  createSingleLineTextSchema,
} from '../text/textSchema';
import { messageInputSchema } from '../threads/contracts';
import { ROLES } from '../users/user';
import { itemCategorySchema, type ItemCategory } from './itemCategory';
import {
  MAX_POST_PHOTO_COUNT,
  POST_DESCRIPTION_LENGTH,
  POST_MODERATION_REASON_MAX_LENGTH,
  POST_TITLE_LENGTH,
} from './lostFoundLimits';
import { postTypeSchema } from './lostFoundPost';

const postTextSchema = z.object({
  title: createSingleLineTextSchema(POST_TITLE_LENGTH),
  description: createMultilineTextSchema(POST_DESCRIPTION_LENGTH),
});

/** Accepts dates up to and including `currentLocalDate` (`YYYY-MM-DD`). */
export function createItemDateSchema(
  currentLocalDate: string,
): z.ZodType<string, string> {
  return localDateSchema.refine(itemDate => itemDate <= currentLocalDate, {
    params: { reason: 'future-item-date' },
  });
}

export const postContentSchema = postTextSchema.extend({
  type: postTypeSchema,
  category: itemCategorySchema
    .nullish()
    .transform((category): ItemCategory | null => category ?? null),
  itemDate: localDateSchema,
  ...coordinatesSchema.shape,
  attachments: z.array(photoInputSchema).max(MAX_POST_PHOTO_COUNT),
});

export const createLostFoundPostContract = {
  name: 'createLostFoundPost',
  allowedRoles: ['citizen'],
  inputSchema: postContentSchema.extend({ requestId: requestIdSchema }),
  resultSchema: z.object({ postId: z.string() }),
} satisfies AuthenticatedCallableContract;

export const updateLostFoundPostContract = {
  name: 'updateLostFoundPost',
  allowedRoles: ['citizen'],
  inputSchema: postContentSchema.extend({
    postId: documentIdSchema,
    ...editPreconditionSchema.shape,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const resolveLostFoundPostContract = {
  name: 'resolveLostFoundPost',
  allowedRoles: ['citizen'],
  inputSchema: z.object({ postId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const renewLostFoundPostContract = {
  name: 'renewLostFoundPost',
  allowedRoles: ['citizen'],
  inputSchema: z.object({ postId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteLostFoundPostContract = {
  name: 'deleteLostFoundPost',
  allowedRoles: ROLES,
  // The owner can stop publishing their post at any time.
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ postId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const setLostFoundPostHiddenContract = {
  name: 'setLostFoundPostHidden',
  allowedRoles: ['admin'],
  inputSchema: z
    .object({
      postId: documentIdSchema,
      hidden: z.boolean(),
      moderationReason: createOptionalTextSchema(
        POST_MODERATION_REASON_MAX_LENGTH,
      ),
    })
    .refine(
      ({ hidden, moderationReason }) =>
        !hidden || hasLetterOrDigit(moderationReason ?? ''),
      {
        path: ['moderationReason'],
        params: { reason: 'moderation-reason-required' },
      },
    ),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** Sends an enquirer's message to a post's owner, and creates their thread if it is absent. */
export const startLostFoundThreadContract = {
  name: 'startLostFoundThread',
  allowedRoles: ['citizen'],
  inputSchema: messageInputSchema.extend({ postId: documentIdSchema }),
  resultSchema: z.object({ threadId: z.string() }),
} satisfies AuthenticatedCallableContract;

export const sendLostFoundMessageContract = {
  name: 'sendLostFoundMessage',
  allowedRoles: ['citizen'],
  inputSchema: messageInputSchema.extend({ threadId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
