import type { Thread } from '../../../domain/threads/thread';

type NewThread = Pick<
  Thread,
  | 'id'
  | 'contextType'
  | 'contextId'
  | 'contextTitle'
  | 'ownerId'
  | 'participantIds'
>;

/** Returns a thread without messages. `addMessage` stores it with its first one. */
export function buildThread(newThread: NewThread, now: Date): Thread {
  return {
    ...newThread,
    participantNames: {},
    unreadUserIds: [],
    notificationIds: {},
    isClosed: false,
    lastMessageAt: now,
    createdAt: now,
  };
}
