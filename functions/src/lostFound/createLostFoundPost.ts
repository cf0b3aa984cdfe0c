import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { createLostFoundPostContract } from '../../../domain/lostFound/contracts';
import {
  POST_QUOTA_COUNT,
  POST_QUOTA_WINDOW_MS,
} from '../../../domain/lostFound/lostFoundLimits';
import type { LostFoundPost } from '../../../domain/lostFound/lostFoundPost';
import { deriveDocumentId } from '../database/documents';
import { verifyAttachments } from '../media/attachments';
import {
  buildNextUsage,
  getUsageReference,
  type RateLimit,
} from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { getPostReference, savePost } from './postDocuments';
import { validatePostContent } from './validatePostContent';

type Input = CallableInput<typeof createLostFoundPostContract>;
type Result = CallableResult<typeof createLostFoundPostContract>;

const POST_QUOTA: RateLimit = {
  name: 'lostFoundPosts',
  maxCount: POST_QUOTA_COUNT,
  windowMs: POST_QUOTA_WINDOW_MS,
  reason: 'post-quota-exceeded',
};

async function commitPost(
  context: CallerContext,
  post: LostFoundPost,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const [postSnapshot, usageSnapshot] = await transaction.getAll(
      getPostReference(context, post.id),
      getUsageReference(context, POST_QUOTA),
    );
    // A concurrent call with the same requestId can commit first.
    if (postSnapshot.exists) {
      return;
    }
    transaction.set(
      usageSnapshot.ref,
      buildNextUsage(POST_QUOTA, usageSnapshot, context.now),
    );
    savePost(context, transaction, post);
  });
}

export async function createLostFoundPost(
  context: CallerContext,
  { requestId, ...content }: Input,
): Promise<Result> {
  const { caller, now } = context;
  const postId = deriveDocumentId('lostFoundPost', caller.id, requestId);
  const [settings, postSnapshot] = await Promise.all([
    loadPublicSettings(context),
    getPostReference(context, postId).get(),
  ]);
  // Return before validating, so that a replayed requestId is never refused.
  if (postSnapshot.exists) {
    return { postId };
  }

  validatePostContent(content, settings, now);
  await commitPost(context, {
    ...content,
    id: postId,
    userId: caller.id,
    attachments: await verifyAttachments(context, content.attachments, {
      ownerType: 'lostfound',
      ownerId: postId,
    }),
    status: 'open',
    isExpired: false,
    hidden: false,
    moderationReason: null,
    createdAt: now,
    updatedAt: now,
  });
  return { postId };
}
