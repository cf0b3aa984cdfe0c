import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { photoInputSchema } from '../media/attachment';
import { editPreconditionSchema } from '../revision';
import {
  createMultilineTextSchema,
  createOptionalTextSchema,
  createSingleLineTextSchema,
} from '../text/textSchema';
import { announcementTypeSchema } from './announcement';
import {
  ANNOUNCEMENT_BODY_LENGTH,
  ANNOUNCEMENT_TITLE_LENGTH,
  MAX_ANNOUNCEMENT_PHOTO_COUNT,
} from './announcementLimits';

export const announcementTextSchema = z
  .object({
    titleAr: createSingleLineTextSchema(ANNOUNCEMENT_TITLE_LENGTH),
    bodyAr: createMultilineTextSchema(ANNOUNCEMENT_BODY_LENGTH),
    titleEn: createSingleLineTextSchema({
      ...ANNOUNCEMENT_TITLE_LENGTH,
      min: 0,
    })
      .nullish()
      .transform((title): string | null => title || null),
    bodyEn: createOptionalTextSchema(ANNOUNCEMENT_BODY_LENGTH.max),
  })
  .refine(({ titleEn, bodyEn }) => Boolean(titleEn) || !bodyEn, {
    path: ['titleEn'],
    params: { reason: 'english-text-incomplete' },
  })
  .refine(({ titleEn, bodyEn }) => Boolean(bodyEn) || !titleEn, {
    path: ['bodyEn'],
    params: { reason: 'english-text-incomplete' },
  });

const announcementContentSchema = announcementTextSchema.safeExtend({
  type: announcementTypeSchema,
  /** When absent: an officer's own department, or the whole governorate for an admin. */
  departmentId: documentIdSchema.nullish(),
  attachments: z.array(photoInputSchema).max(MAX_ANNOUNCEMENT_PHOTO_COUNT),
});

export const publishAnnouncementContract = {
  name: 'publishAnnouncement',
  allowedRoles: ['officer', 'admin'],
  inputSchema: announcementContentSchema.safeExtend({
    requestId: requestIdSchema,
  }),
  resultSchema: z.object({ announcementId: z.string() }),
} satisfies AuthenticatedCallableContract;

export const updateAnnouncementContract = {
  name: 'updateAnnouncement',
  allowedRoles: ['officer', 'admin'],
  inputSchema: announcementContentSchema.safeExtend({
    announcementId: documentIdSchema,
    ...editPreconditionSchema.shape,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteAnnouncementContract = {
  name: 'deleteAnnouncement',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({ announcementId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
