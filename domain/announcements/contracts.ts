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
import { ROLES } from '../users/user';
import { announcementTypeSchema } from './announcement';
import {
  ANNOUNCEMENT_BODY_LENGTH,
  ANNOUNCEMENT_TITLE_LENGTH,
  MAX_ANNOUNCEMENT_PHOTO_COUNT,
  MAX_FOLLOWED_DISTRICT_COUNT,
  MAX_NOTICE_DISTRICT_COUNT,
} from './announcementLimits';
import { isPeriodOrdered, noticePeriodSchema } from './serviceNotice';

const districtIdSetSchema = z
  .array(documentIdSchema)
  .transform((districtIds): string[] => [...new Set(districtIds)].sort());

export const noticeDistrictIdsSchema = districtIdSetSchema.refine(
  districtIds => districtIds.length <= MAX_NOTICE_DISTRICT_COUNT,
  { params: { reason: 'too-many-notice-districts' } },
);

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
  /** News ignores these two. An update keeps the stored value of an absent one. */
  districtIds: noticeDistrictIdsSchema.nullish(),
  period: noticePeriodSchema
    .refine(isPeriodOrdered, { params: { reason: 'notice-period-reversed' } })
    .nullish(),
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
    shouldNotifyAgain: z.boolean().nullish(),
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

export const countDistrictFollowersContract = {
  name: 'countDistrictFollowers',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({ districtIds: noticeDistrictIdsSchema }),
  resultSchema: z.object({ followerCount: z.number() }),
} satisfies AuthenticatedCallableContract;

export const setFollowedDistrictsContract = {
  name: 'setFollowedDistricts',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: z.object({
    districtIds: districtIdSetSchema.refine(
      districtIds => districtIds.length <= MAX_FOLLOWED_DISTRICT_COUNT,
      { params: { reason: 'too-many-followed-districts' } },
    ),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
