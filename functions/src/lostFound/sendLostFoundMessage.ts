import type { CallableInput } from '../../../domain/callableContract';
import type { sendLostFoundMessageContract } from '../../../domain/lostFound/contracts';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { threadSchema } from '../../../domain/threads/thread';
import { parseDocument } from '../database/documents';
import { getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { addMessage } from '../threads/addMessage';
import { requireRecipient } from '../threads/requireRecipient';
import {
  requireLostFoundThreadAccess,
  requireOpenThread,
} from '../threads/threadAccess';
import {
  getMessageReference,
  getThreadReference,
} from '../threads/threadReferences';

/** A thread continues after its post is resolved, because the item may not be handed over yet. */
export async function sendLostFoundMessage(
  context: CallerContext,
  {
    threadId,
    requestId,
    text,
  }: CallableInput<typeof sendLostFoundMessageContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const [threadSnapshot, messageSnapshot, usageSnapshot] =
      await transaction.getAll(
        getThreadReference(context, threadId),
        getMessageReference(context, threadId, requestId),
        getUsageReference(context, MESSAGE_QUOTA),
      );
    // Return before validating, so that a replayed requestId is never refused.
    if (messageSnapshot.exists) {
      return;
    }

    const thread = parseDocument(threadSchema, threadSnapshot);
    requireLostFoundThreadAccess(context.caller, thread);
    requireOpenThread(thread);
    const recipient = await requireRecipient(context, thread);
    await addMessage(context, transaction, {
      thread,
      recipient,
      usageSnapshot,
      requestId,
      text,
    });
  });
}
