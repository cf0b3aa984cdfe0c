import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { attachmentSchema } from '../media/attachment';
import { createOpenEnumSchema } from '../openEnum';
import { abuseReportSchema } from './abuseReport';

export const CASE_ACTION_KINDS = [
  'hidden',
  'restored',
  'photo_hidden',
  'photo_restored',
  'suspended',
  'unsuspended',
  'dismissed',
] as const;

export const caseActionSchema = z.object({
  kind: createOpenEnumSchema(CASE_ACTION_KINDS),
  actorId: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: dateTimeSchema,
});

export type CaseAction = z.infer<typeof caseActionSchema>;

const contentVersionSchema = z.object({
  /** Null for a message. */
  title: z.string().nullable(),
  /** Null for a complaint or post that was reported in version 0.1.0, which stored only the title. */
  text: z.string().nullable(),
  /** Ids in the case's `photos`. */
  photoIds: z.array(z.string()),
  reportedAt: dateTimeSchema,
});

export type ContentVersion = z.infer<typeof contentVersionSchema>;

/** `moderationCases/{id}`, where `id` is that of the reported complaint, post or message. It names no reporter. */
export const moderationCaseSchema = z.object({
  id: z.string(),
  targetType: abuseReportSchema.shape.targetType,
  /** Null after the author deletes their account. */
  authorId: z.string().nullable(),
  status: z.enum(['open', 'closed']),
  /** Each distinct content that was reported, oldest first. Empty in a closed case without an author. */
  versions: z.array(contentVersionSchema),
  /** Copies that the case owns, so that they outlast an edit or a deletion. */
  photos: z.array(attachmentSchema),
  reportCountByCategory: z.record(z.string(), z.number()),
  /** Oldest first. */
  actions: z.array(caseActionSchema),
  createdAt: dateTimeSchema,
  /** The first report since the last closure. It orders the queue. */
  openedAt: dateTimeSchema,
  closedAt: dateTimeSchema.nullable(),
});

export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export function countReports({
  reportCountByCategory,
}: ModerationCase): number {
  return Object.values(reportCountByCategory).reduce(
    (total, count) => total + count,
    0,
  );
}
