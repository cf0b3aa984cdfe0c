import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import type { LengthRange } from '../text/textSchema';

export const MESSAGE_TEXT_LENGTH: LengthRange = { min: 1, max: 2000 };

/** `threads/{threadId}/messages/{id}`. */
export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: z.string(),
  /** Lets the sender's app match a pending message, even if the callable's response is lost. */
  requestId: z.string(),
  text: z.string(),
  createdAt: dateTimeSchema,
});

export type Message = z.infer<typeof messageSchema>;
