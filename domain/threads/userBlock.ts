import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

/** `userBlocks/{id}`. It stops lost-and-found messages between two users, in both directions. */
export const userBlockSchema = z.object({
  id: z.string(),
  /** The blocker, who alone can read and remove the block. */
  userId: z.string(),
  blockedUserId: z.string(),
  /** The name that the thread showed at the time. Null for an owner who had not replied, and for an inherited block. */
  blockedUserName: z.string().nullable().default(null),
  /** The title of that thread's post. */
  postTitle: z.string().nullable().default(null),
  createdAt: dateTimeSchema,
  /** Set only for a block inherited from the number's deleted account. A TTL policy deletes it then. */
  expiresAt: dateTimeSchema.optional(),
});

export type UserBlock = z.infer<typeof userBlockSchema>;
