import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import type { markThreadReadContract } from '../../../domain/threads/contracts';
import { isThreadUnread, threadSchema } from '../../../domain/threads/thread';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { requireThreadAccess } from './threadAccess';
import { getThreadReference } from './threadReferences';

/** Clears the caller's unread state, in the thread and in its inbox row. */
export async function markThreadRead(
  context: CallerContext,
  { threadId }: CallableInput<typeof markThreadReadContract>,
): Promise<void> {
  const { firestore, caller } = context;
  const threadReference = getThreadReference(context, threadId);
  await firestore.runTransaction(async transaction => {
    const thread = parseDocument(
      threadSchema,
      await transaction.get(threadReference),
    );
    requireThreadAccess(caller, thread);
    if (!isThreadUnread(thread, caller.id)) {
      return;
    }

    const notificationSnapshot = await transaction.get(
      firestore.doc(`notifications/${thread.notificationIds[caller.id]}`),
    );
    if (notificationSnapshot.exists) {
      transaction.update(notificationSnapshot.ref, { read: true });
    }
    transaction.update(threadReference, {
      unreadUserIds: FieldValue.arrayRemove(caller.id),
    });
  });
}
