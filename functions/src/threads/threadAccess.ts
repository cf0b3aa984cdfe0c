import { RefusalError } from '../../../domain/refusal';
import type { Thread } from '../../../domain/threads/thread';
import type { User } from '../../../domain/users/user';

/** Refuses unless `caller` is a participant, or an admin in a ticket's thread. */
export function requireThreadAccess(caller: User, thread: Thread): void {
  const isTicketAdmin =
    thread.contextType === 'ticket' && caller.role === 'admin';
  if (!isTicketAdmin && !thread.participantIds.includes(caller.id)) {
    throw new RefusalError(
      'permission-denied',
      `uid=${caller.id} is not a participant of threadId=${thread.id}`,
    );
  }
}

export function requireLostFoundThreadAccess(
  caller: User,
  thread: Thread,
): void {
  requireThreadAccess(caller, thread);
  if (thread.contextType !== 'lostfound') {
    throw new RefusalError(
      'permission-denied',
      `threadId=${thread.id} has contextType=${thread.contextType}`,
    );
  }
}

export function requireOpenThread(thread: Thread): void {
  if (thread.isClosed) {
    throw new RefusalError('thread-closed', `threadId=${thread.id} is closed`);
  }
}
