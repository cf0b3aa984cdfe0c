import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { attachmentSchema } from '../media/attachment';
import type { LengthRange } from '../text/textSchema';

export const TICKET_SUBJECT_LENGTH: LengthRange = { min: 5, max: 80 };
export const MAX_TICKET_SCREENSHOT_COUNT = 1;

export const SUPPORT_TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type SupportTicketStatus = (typeof SUPPORT_TICKET_STATUSES)[number];

/** `supportTickets/{id}`. */
export const supportTicketSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** The owner's name, copied so that the admin's queue needs no read of `users` per row. */
  displayName: z.string(),
  subject: z.string(),
  /** The screenshot, if there is one. */
  attachments: z.array(attachmentSchema),
  status: z.enum(SUPPORT_TICKET_STATUSES),
  /** Equal to `id`, so that the ticket and its thread can be read concurrently. */
  threadId: z.string(),
  createdAt: dateTimeSchema,
  /** The time of the last message or status change. */
  updatedAt: dateTimeSchema,
});

export type SupportTicket = z.infer<typeof supportTicketSchema>;
