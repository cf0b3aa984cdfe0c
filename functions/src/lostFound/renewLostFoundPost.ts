import type { CallableInput } from '../../../domain/callableContract';
import type { renewLostFoundPostContract } from '../../../domain/lostFound/contracts';
import { isPostRenewable } from '../../../domain/lostFound/lostFoundPost';
import { POST_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { getPostReference, requireOwnPost, updatePost } from './postDocuments';

/** Counts as a new post: it consumes the quota, sorts first in the list and starts a new lifetime. */
export async function renewLostFoundPost(
  context: CallerContext,
  { postId }: CallableInput<typeof renewLostFoundPostContract>,
): Promise<void> {
  const { firestore, now } = context;
  await firestore.runTransaction(async transaction => {
    const [postSnapshot, usageSnapshot] = await transaction.getAll(
      getPostReference(context, postId),
      getUsageReference(context, POST_QUOTA),
    );
    const post = requireOwnPost(context, postSnapshot);
    // A retry after a lost response must succeed.
    if (post.status === 'open') {
      return;
    }
    if (!isPostRenewable(post)) {
      throw new RefusalError(
        'post-not-renewable',
        `postId=${postId} has isExpired=${post.isExpired} and hidden=${post.hidden}`,
      );
    }
    consumeRateLimit(context, transaction, POST_QUOTA, usageSnapshot);
    updatePost(context, transaction, post, {
      status: 'open',
      isExpired: false,
      createdAt: now,
      updatedAt: now,
    });
  });
}
