import type { CallableInput } from '../../../domain/callableContract';
import type { setLostFoundPostHiddenContract } from '../../../domain/lostFound/contracts';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { isModerationChange } from '../../../domain/moderation/moderationState';
import { addAuditEntry } from '../audit/addAuditEntry';
import { parseDocument } from '../database/documents';
import { addNotification } from '../notifications/addNotification';
import type { CallerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { getPostReference, updatePost } from './postDocuments';

export async function setLostFoundPostHidden(
  context: CallerContext,
  {
    postId,
    hidden,
    moderationReason,
  }: CallableInput<typeof setLostFoundPostHiddenContract>,
): Promise<void> {
  const postReference = getPostReference(context, postId);
  await context.firestore.runTransaction(async transaction => {
    const post = parseDocument(
      lostFoundPostSchema,
      await transaction.get(postReference),
    );
    if (!isModerationChange(post, { hidden, moderationReason })) {
      return;
    }

    if (hidden) {
      const owner = await findActiveUser(context, post.userId);
      addNotification(context, transaction, owner, {
        kind: 'lost_found_post_hidden',
        targetId: postId,
        targetTitle: post.title,
        parameters: moderationReason ? { reason: moderationReason } : {},
      });
    }
    updatePost(context, transaction, post, {
      hidden,
      moderationReason: hidden ? moderationReason : null,
      updatedAt: context.now,
    });
    addAuditEntry(context, transaction, {
      action: hidden ? 'hidden' : 'restored',
      targetType: 'lostFoundPost',
      targetId: postId,
      details: {
        moderationReason: hidden ? moderationReason : post.moderationReason,
      },
    });
  });
}
