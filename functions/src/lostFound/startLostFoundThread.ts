import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { startLostFoundThreadContract } from '../../../domain/lostFound/contracts';
import {
  lostFoundPostSchema,
  type LostFoundPost,
} from '../../../domain/lostFound/lostFoundPost';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { threadSchema, type Thread } from '../../../domain/threads/thread';
import {
  deriveDocumentId,
  parseDocument,
  parseOptionalDocument,
} from '../database/documents';
import { getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { addMessage } from '../threads/addMessage';
import { buildThread } from '../threads/buildThread';
import { requireRecipient } from '../threads/requireRecipient';
import { requireOpenThread } from '../threads/threadAccess';
import {
  getMessageReference,
  getThreadReference,
} from '../threads/threadReferences';
import { getPostReference, requireOpenPost } from './postDocuments';

type Input = CallableInput<typeof startLostFoundThreadContract>;
type Result = CallableResult<typeof startLostFoundThreadContract>;

/** Refuses unless `post` is another user's open, visible post. */
function buildPostThread(
  { caller, now }: CallerContext,
  threadId: string,
  post: LostFoundPost,
): Thread {
  if (post.userId === caller.id) {
    throw new RefusalError(
      'own-post',
      `uid=${caller.id} owns postId=${post.id}`,
    );
  }
  if (post.hidden) {
    throw new RefusalError('not-found', `postId=${post.id} is not visible`);
  }
  requireOpenPost(post);
  return buildThread(
    {
      id: threadId,
      contextType: 'lostfound',
      contextId: post.id,
      contextTitle: post.title,
      ownerId: post.userId,
      participantIds: [post.userId, caller.id],
    },
    now,
  );
}

export async function startLostFoundThread(
  context: CallerContext,
  { postId, requestId, text }: Input,
): Promise<Result> {
  const threadId = deriveDocumentId(
    'lostFoundThread',
    postId,
    context.caller.id,
  );
  await context.firestore.runTransaction(async transaction => {
    const [postSnapshot, threadSnapshot, messageSnapshot, usageSnapshot] =
      await transaction.getAll(
        getPostReference(context, postId),
        getThreadReference(context, threadId),
        getMessageReference(context, threadId, requestId),
        getUsageReference(context, MESSAGE_QUOTA),
      );
    // Return before validating, so that a replayed requestId is never refused.
    if (messageSnapshot.exists) {
      return;
    }

    const thread =
      parseOptionalDocument(threadSchema, threadSnapshot) ??
      buildPostThread(
        context,
        threadId,
        parseDocument(lostFoundPostSchema, postSnapshot),
      );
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
  return { threadId };
}
