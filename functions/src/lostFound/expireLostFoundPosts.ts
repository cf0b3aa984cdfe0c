import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { POST_LIFETIME_MS } from '../../../domain/lostFound/lostFoundLimits';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { parseOptionalDocument } from '../database/documents';
import { processEachDocument } from '../database/processQueryInPages';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { updatePost } from './postDocuments';

function computeExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - POST_LIFETIME_MS);
}

async function expirePost(
  context: ServerContext,
  postSnapshot: QueryDocumentSnapshot,
): Promise<void> {
  const owner = await findActiveUser(context, postSnapshot.get('userId'));
  await context.firestore.runTransaction(async transaction => {
    // The owner or a concurrent run can resolve, renew or delete the post after the query.
    const post = parseOptionalDocument(
      lostFoundPostSchema,
      await transaction.get(postSnapshot.ref),
    );
    if (
      post?.status !== 'open' ||
      post.createdAt > computeExpiryCutoff(context.now)
    ) {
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
      .where('createdAt', '<=', computeExpiryCutoff(now))
      .orderBy('createdAt'),
    snapshot => expirePost(context, snapshot),
  );
}
