import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

/** Beyond this delay, an assigned complaint is also in the supervisors' summary. */
export const MAX_UNSUPERVISED_DELAY_WORKING_DAYS = 3;

/**
 * `overdueSummaries/{id}`, the complaints that one inbox item counts. It is a document of its
 * own, so that the inbox does not download every id. A TTL policy deletes it after `expiresAt`.
 */
export const overdueSummarySchema = z.object({
  id: z.string(),
  userId: z.string(),
  scope: z.enum(['assigned', 'supervised']),
  /** Longest overdue first. The primary represents its duplicates. */
  complaintIds: z.array(z.string()),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
});

export type OverdueSummary = z.infer<typeof overdueSummarySchema>;
