import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import type { MessageInput } from '../../../domain/threads/contracts';
import type { Message } from '../../../domain/threads/message';
import { isThreadUnread, type Thread } from '../../../domain/threads/thread';
import type { User } from '../../../domain/users/user';
import { upsertFields } from '../database/changedFields';
import type { AtomicWriter } from '../database/documents';
import {
  addNotification,
  type NewNotification,
} from '../notifications/addNotification';
import { listUnreadNotifications } from '../notifications/followUps';
import { consumeRateLimit } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { getMessageReference, getThreadReference } from './threadReferences';

interface NewMessage extends MessageInput {
  /** New, or covered by a lock or a precondition of the same commit. */
  thread: Thread;
  /** The other participant. Null for a ticket owner's message, and for a deleted account. */
  recipient: User | null;
  /** The caller's usage of `MESSAGE_QUOTA`. Handlers include it in their first read, which saves a round trip. */
  usageSnapshot: DocumentSnapshot;
}

function buildMessageNotification(thread: Thread, id: string): NewNotification {
  return {
    id,
    kind:
      thread.contextType === 'lostfound'
        ? 'lost_found_message'
        : 'support_ticket_replied',
    // A ticket and its thread have the same id.
    targetId: thread.id,
    targetTitle: thread.contextTitle,
  };
}

/** The recipient can mark the notification read without opening the thread. */
async function hasUnreadNotification(
  context: CallerContext,
  thread: Thread,
  recipient: User,
): Promise<boolean> {
  return (
    isThreadUnread(thread, recipient.id) &&
    (await listUnreadNotifications(context, thread.id)).some(
      snapshot => snapshot.get('userId') === recipient.id,
    )
  );
}

/** Deletes the thread's previous notification, so that a conversation occupies one inbox row. */
async function replaceNotification(
  context: CallerContext,
  writer: AtomicWriter,
  thread: Thread,
  recipient: User,
): Promise<Thread['notificationIds']> {
  const isSilent = await hasUnreadNotification(context, thread, recipient);
  const notifications = context.firestore.collection('notifications');
  const previousId = thread.notificationIds[recipient.id];
  if (previousId) {
    writer.delete(notifications.doc(previousId));
  }
  const notificationId = notifications.doc().id;
  addNotification(context, writer, recipient, {
    ...buildMessageNotification(thread, notificationId),
    isSilent,
  });
  return { ...thread.notificationIds, [recipient.id]: notificationId };
}

/** Writes the caller's message and its thread. It alerts the recipient unless their last notification is unread. */
export async function addMessage(
  context: CallerContext,
  writer: AtomicWriter,
  { thread, recipient, usageSnapshot, requestId, text }: NewMessage,
): Promise<void> {
  const { caller, now } = context;
  // One admin can have to answer every ticket of the day.
  if (caller.role !== 'admin' || thread.contextType !== 'ticket') {
    consumeRateLimit(context, writer, MESSAGE_QUOTA, usageSnapshot);
  }

  const messageReference = getMessageReference(context, thread.id, requestId);
  const message: Message = {
    id: messageReference.id,
    threadId: thread.id,
    senderId: caller.id,
    requestId,
    text,
    createdAt: now,
  };
  writer.create(messageReference, message);

  const notificationIds = recipient
    ? await replaceNotification(context, writer, thread, recipient)
    : thread.notificationIds;
  const updatedThread: Thread = {
    ...thread,
    participantNames: {
      ...thread.participantNames,
      ...(thread.participantIds.includes(caller.id) && {
        [caller.id]: caller.displayName,
      }),
    },
    unreadUserIds: recipient ? [recipient.id] : [],
    notificationIds,
    lastMessageAt: now,
  };
  upsertFields(writer, getThreadReference(context, thread.id), updatedThread);
}
