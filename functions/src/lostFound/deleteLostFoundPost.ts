import type { CallableInput } from '../../../domain/callableContract';
import type { deleteLostFoundPostContract } from '../../../domain/lostFound/contracts';
import { deleteAttachmentObjects } from '../media/attachments';
import type { CallerContext } from '../runtime/context';
import {
  closePostThreads,
  deletePost,
  getPostReference,
  requireOwnPost,
} from './postDocuments';

/** Closes the post's threads instead of deleting them, so that an enquirer can still read and report the messages. */
export async function deleteLostFoundPost(
  context: CallerContext,
  { postId }: CallableInput<typeof deleteLostFoundPostContract>,
): Promise<void> {
  const attachments = await context.firestore.runTransaction(
    async transaction => {
      const postSnapshot = await transaction.get(
        getPostReference(context, postId),
      );
      // A retry after a lost response must succeed.
      if (!postSnapshot.exists) {
        return [];
      }
      const post = requireOwnPost(context, postSnapshot);
      await closePostThreads(context, transaction, postId);
      deletePost(context, transaction, postId);
      return post.attachments;
    },
  );
  await deleteAttachmentObjects(context, attachments);
}
