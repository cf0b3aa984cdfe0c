import type { CallableInput } from '../../../domain/callableContract';
import type { markThreadReadContract } from '../../../domain/threads/contracts';
import { isThreadUnread, threadSchema } from '../../../domain/threads/thread';
import { parseDocument } from '../database/documents';
import {
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import type { CallerContext } from '../runtime/context';
import { requireThreadAccess } from './threadAccess';
import { getThreadReference } from './threadReferences';

type Input = CallableInput<typeof markThreadReadContract>;

/** The app calls this while messages arrive, so it uses a precondition: a transaction's read lock would delay them. */
async function commitReadState(
  context: CallerContext,
  { threadId, seenUntilMs = Infinity }: Input,
): Promise<void> {
  const { firestore, caller } = context;
  const threadSnapshot = await getThreadReference(context, threadId).get();
  const thread = parseDocument(threadSchema, threadSnapshot);
  requireThreadAccess(caller, thread);
  if (
    !isThreadUnread(thread, caller.id) ||
    thread.lastMessageAt.getTime() > seenUntilMs
  ) {
    return;
  }

  const notificationSnapshot = await firestore
    .doc(`notifications/${thread.notificationIds[caller.id]}`)
    .get();
  const batch = firestore.batch();
  writeIfUnchanged(batch, threadSnapshot, {
    unreadUserIds: thread.unreadUserIds.filter(userId => userId !== caller.id),
  });
  if (notificationSnapshot.exists) {
    batch.update(notificationSnapshot.ref, { read: true });
  }
  await batch.commit();
}

/** Clears the caller's unread state, in the thread and in its inbox row. */
export function markThreadRead(
  context: CallerContext,
  input: Input,
): Promise<void> {
  return retryOnWriteConflict(() => commitReadState(context, input));
}
