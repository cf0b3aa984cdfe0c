import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema } from '../identifiers';
import { hasLetterOrDigit } from '../text/normalisation';
import { createOptionalTextSchema, type LengthRange } from '../text/textSchema';
import { ABUSE_CATEGORIES } from './abuseReport';

export const MODERATION_REASON_LENGTH: LengthRange = { min: 1, max: 300 };

/** The case's report count as last displayed to the admin. If the case has more, it stays open. */
const seenReportCountSchema = z.int().nonnegative().nullish();

export const setComplaintHiddenContract = {
  name: 'setComplaintHidden',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    complaintId: documentIdSchema,
    hidden: z.boolean(),
    moderationReason: createOptionalTextSchema(MODERATION_REASON_LENGTH.max),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const setComplaintPhotoHiddenContract = {
  name: 'setComplaintPhotoHidden',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    complaintId: documentIdSchema,
    attachmentId: documentIdSchema,
    hidden: z.boolean(),
    seenReportCount: seenReportCountSchema,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['complaint', 'lostFoundPost']),
    id: documentIdSchema,
  }),
  z.object({
    type: z.literal('message'),
    id: documentIdSchema,
    threadId: documentIdSchema,
  }),
]);

export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportAbuseContract = {
  name: 'reportAbuse',
  allowedRoles: ['citizen'],
  inputSchema: z.object({
    target: reportTargetSchema,
    category: z.enum(ABUSE_CATEGORIES),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const dismissAbuseReportsContract = {
  name: 'dismissAbuseReports',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    targetId: documentIdSchema,
    seenReportCount: seenReportCountSchema,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const setUserSuspendedContract = {
  name: 'setUserSuspended',
  allowedRoles: ['admin'],
  inputSchema: z
    .object({
      userId: documentIdSchema,
      suspended: z.boolean(),
      moderationReason: createOptionalTextSchema(MODERATION_REASON_LENGTH.max),
      /** Ignored unless that case exists and `userId` is its author. */
      caseId: documentIdSchema.nullish(),
      seenReportCount: seenReportCountSchema,
    })
    .refine(
      ({ suspended, moderationReason }) =>
        !suspended || hasLetterOrDigit(moderationReason ?? ''),
      {
        path: ['moderationReason'],
        params: { reason: 'moderation-reason-required' },
      },
    ),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
