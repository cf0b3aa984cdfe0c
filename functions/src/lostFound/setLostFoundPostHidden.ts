import type { CallableInput } from '../../../domain/callableContract';
import type { setLostFoundPostHiddenContract } from '../../../domain/lostFound/contracts';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { isModerationChange } from '../../../domain/moderation/moderationState';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describePostTarget } from '../audit/auditTargets';
import { parseDocument } from '../database/documents';
import { addCaseAction, findCase } from '../moderation/caseDocuments';
import { addNotification } from '../notifications/addNotification';
import type { CallerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { getPostReference, updatePost } from './postDocuments';
import { writeThreadTitles } from './writeThreadTitles';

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

    const moderationCase = await findCase(context, transaction, postId);
    await writeThreadTitles(context, transaction, { ...post, hidden });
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
    addCaseAction(context, transaction, moderationCase, {
      kind: hidden ? 'hidden' : 'restored',
      reason: hidden ? moderationReason : null,
    });
    addAuditEntry(context, transaction, {
      action: hidden ? 'hidden' : 'restored',
      ...describePostTarget(post),
      details: {
        moderationReason: hidden ? moderationReason : post.moderationReason,
      },
    });
  });
}
