import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

export const ABUSE_CATEGORIES = [
  'offensive',
  'personal_data',
  'fraud',
  'spam',
  'other',
] as const;

/** `abuseReports/{id}`, one for each reporter and target. The target's case holds the content. */
export const abuseReportSchema = z.object({
  id: z.string(),
  /** Null after the reporter deletes their account. */
  reporterId: z.string().nullable(),
  targetType: z.enum(['complaint', 'lostFoundPost', 'message']),
  targetId: z.string(),
  category: z.enum(ABUSE_CATEGORIES).catch('other'),
  createdAt: dateTimeSchema,
});

export type AbuseReport = z.infer<typeof abuseReportSchema>;
