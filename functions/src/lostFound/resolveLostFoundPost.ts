import type { CallableInput } from '../../../domain/callableContract';
import type { resolveLostFoundPostContract } from '../../../domain/lostFound/contracts';
import type { CallerContext } from '../runtime/context';
import { getPostReference, requireOwnPost, updatePost } from './postDocuments';

export async function resolveLostFoundPost(
  context: CallerContext,
  { postId }: CallableInput<typeof resolveLostFoundPostContract>,
): Promise<void> {
  const postReference = getPostReference(context, postId);
  await context.firestore.runTransaction(async transaction => {
    const post = requireOwnPost(context, await transaction.get(postReference));
    if (post.status === 'open') {
      updatePost(context, transaction, post, {
        status: 'resolved',
        updatedAt: context.now,
      });
    }
  });
}
