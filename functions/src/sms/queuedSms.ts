import * as z from 'zod';
import { dateTimeSchema } from '../../../domain/dateTime';

/** `queuedSms/{id}`. Admins can read the failed ones. A TTL policy deletes it after `expiresAt`. */
export const queuedSmsSchema = z.object({
  id: z.string(),
  /** Shared by the messages of one cause, such as an office closure. */
  causeId: z.string().nullable(),
  /** `failed` means that the gateway never confirmed the message. */
  status: z.enum(['pending', 'sent', 'failed']),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
});

/** Only a pending message has these fields, so a settled one holds no personal data. */
export const pendingSmsSchema = queuedSmsSchema.extend({
  /** Null for a recipient without an account. */
  userId: z.string().nullable(),
  phone: z.string(),
  text: z.string(),
  /** The attempts that the gateway rejected, and so did not deliver. */
  rejectedAttemptCount: z.number(),
  /** The attempts without a known outcome, including one in progress. */
  unconfirmedAttemptCount: z.number(),
  /** Postpones an attempt that falls in the quiet hours. */
  isDaytimeOnly: z.boolean().default(false),
  /** Exempt from the daily budget. */
  isPriority: z.boolean().default(false),
  nextAttemptAt: dateTimeSchema,
  sendBefore: dateTimeSchema,
});

export type PendingSms = z.infer<typeof pendingSmsSchema>;
