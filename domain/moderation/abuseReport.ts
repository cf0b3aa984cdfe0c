import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

export const ABUSE_CATEGORIES = [
  'offensive',
  'personal_data',
  'fraud',
  'spam',
  'other',
] as const;

/** `abuseReports/{id}`, one for each reporter and target. */
export const abuseReportSchema = z.object({
  id: z.string(),
  /** Null after the reporter deletes their account. */
  reporterId: z.string().nullable(),
  /** The author of the reported content. Null after they delete their account. */
  authorId: z.string().nullable(),
  targetType: z.enum(['complaint', 'lostFoundPost', 'message']),
  targetId: z.string(),
  /** A title, or the text of the one reported message, because admins cannot read the thread. */
  excerpt: z.string().nullable(),
  category: z.enum(ABUSE_CATEGORIES).catch('other'),
  status: z.enum(['open', 'reviewed']),
  createdAt: dateTimeSchema,
});

export type AbuseReport = z.infer<typeof abuseReportSchema>;
