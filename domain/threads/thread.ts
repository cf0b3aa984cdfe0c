import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

/** `threads/{id}`. It holds no message text, so deleting a message leaves no copy. */
export const threadSchema = z.object({
  id: z.string(),
  contextType: z.enum(['lostfound', 'ticket']),
  /** The id of the post or ticket. */
  contextId: z.string(),
  /** The post's title or the ticket's subject. Null after its owner deletes their account. */
  contextTitle: z.string().nullable(),
  /** The owner of the post or ticket. */
  ownerId: z.string(),
  /** A post's owner and enquirer, or only a ticket's owner: admins have access by role. */
  participantIds: z.array(z.string()),
  /**
   * Display names by uid, as of each participant's last message. A post's owner is absent
   * until they reply. Null for a deleted account.
   */
  participantNames: z.record(z.string(), z.string().nullable()),
  unreadUserIds: z.array(z.string()),
  /** By uid, the thread's latest notification, which the next one replaces. */
  notificationIds: z.record(z.string(), z.string()),
  /** True once the post is deleted or the ticket is closed. The messages stay readable. */
  isClosed: z.boolean(),
  lastMessageAt: dateTimeSchema,
  createdAt: dateTimeSchema,
});

export type Thread = z.infer<typeof threadSchema>;

/** Returns null if `userId` is the only participant. */
export function getOtherParticipantId(
  { participantIds }: Thread,
  userId: string,
): string | null {
  return participantIds.find(participantId => participantId !== userId) ?? null;
}

/** Returns undefined until the other participant writes. Returns null for a deleted account, and if `userId` is the only participant. */
export function getOtherParticipantName(
  thread: Thread,
  userId: string,
): string | null | undefined {
  const participantId = getOtherParticipantId(thread, userId);
  return participantId === null ? null : thread.participantNames[participantId];
}

export function isThreadUnread(
  { unreadUserIds }: Thread,
  userId: string,
): boolean {
  return unreadUserIds.includes(userId);
}

export function isThreadOwnerDeleted({
  participantNames,
  ownerId,
}: Thread): boolean {
  return participantNames[ownerId] === null;
}
