import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { POST_LIFETIME_MS } from '../../../domain/lostFound/lostFoundLimits';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { parseOptionalDocument } from '../database/documents';
import { processEachDocument } from '../database/processQueryInPages';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { updatePost } from './postDocuments';

async function expirePost(
  context: ServerContext,
  postSnapshot: QueryDocumentSnapshot,
): Promise<void> {
  const owner = await findActiveUser(context, postSnapshot.get('userId'));
  await context.firestore.runTransaction(async transaction => {
    // The owner or a concurrent run can resolve or delete the post after the query.
    const post = parseOptionalDocument(
      lostFoundPostSchema,
      await transaction.get(postSnapshot.ref),
    );
    if (post?.status !== 'open') {
      return;
    }
    updatePost(context, transaction, post, {
      status: 'resolved',
      isExpired: true,
      updatedAt: context.now,
    });
    addNotification(context, transaction, owner, {
      kind: 'lost_found_post_expired',
      targetId: postSnapshot.id,
      targetTitle: post.title,
    });
  });
}

export async function expireLostFoundPosts(
  context: ServerContext,
): Promise<void> {
  const { firestore, now } = context;
  await processEachDocument(
    firestore
      .collection('lostFoundPosts')
      .where('status', '==', 'open')
      .where('createdAt', '<=', new Date(now.getTime() - POST_LIFETIME_MS))
      .orderBy('createdAt'),
    snapshot => expirePost(context, snapshot),
  );
}
