import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import type { Language } from '../language';
import { attachmentSchema } from '../media/attachment';
import { revisionSchema } from '../revision';
import type { User } from '../users/user';
import { noticePeriodSchema } from './serviceNotice';

export const ANNOUNCEMENT_TYPES = ['news', 'service'] as const;
export const announcementTypeSchema = z.enum(ANNOUNCEMENT_TYPES);
export type AnnouncementType = z.infer<typeof announcementTypeSchema>;

/** `announcements/{id}`. It is public, so only the audit log names its author. */
export const announcementSchema = z.object({
  id: z.string(),
  /** Null for the whole governorate. */
  departmentId: z.string().nullable(),
  type: announcementTypeSchema.catch('news'),
  titleAr: z.string(),
  bodyAr: z.string(),
  /** `titleEn` and `bodyEn` are both null or both present. */
  titleEn: z.string().nullable(),
  bodyEn: z.string().nullable(),
  /** The image, if there is one. */
  attachments: z.array(attachmentSchema),
  /** Empty for news, and for a service notice to the whole governorate. */
  districtIds: z.array(z.string()).default([]),
  /** Only a service notice can have one. `startsAt` and `endsAt` are its instants. */
  period: noticePeriodSchema.nullable().default(null),
  startsAt: dateTimeSchema.nullable().default(null),
  endsAt: dateTimeSchema.nullable().default(null),
  publishedAt: dateTimeSchema,
  /** Equals `publishedAt` until an edit. */
  updatedAt: dateTimeSchema,
  ...revisionSchema.shape,
});

export type Announcement = z.infer<typeof announcementSchema>;

interface LocalisedAnnouncementText {
  title: string;
  body: string;
  /** The language of `title` and `body`, which can differ from the reader's. */
  language: Language;
}

/** Returns the text in the reader's `language` where it exists, and otherwise in Arabic. */
export function getAnnouncementText(
  {
    titleAr,
    bodyAr,
    titleEn,
    bodyEn,
  }: Pick<Announcement, 'titleAr' | 'bodyAr' | 'titleEn' | 'bodyEn'>,
  language: Language,
): LocalisedAnnouncementText {
  return language === 'en' && titleEn && bodyEn
    ? { title: titleEn, body: bodyEn, language: 'en' }
    : { title: titleAr, body: bodyAr, language: 'ar' };
}

export function isAnnouncementEdited({
  publishedAt,
  updatedAt,
}: Pick<Announcement, 'publishedAt' | 'updatedAt'>): boolean {
  return updatedAt > publishedAt;
}

export function canManageAnnouncement(
  user: Pick<User, 'role' | 'departmentId'>,
  { departmentId }: Pick<Announcement, 'departmentId'>,
): boolean {
  return (
    user.role === 'admin' ||
    (user.role === 'officer' &&
      departmentId !== null &&
      departmentId === user.departmentId)
  );
}
