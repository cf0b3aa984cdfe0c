import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { POST_LIFETIME_MS } from '../../../domain/lostFound/lostFoundLimits';
import { processEachDocument } from '../database/processQueryInPages';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';

async function expirePost(
  context: ServerContext,
  postSnapshot: QueryDocumentSnapshot,
): Promise<void> {
  const owner = await findActiveUser(context, postSnapshot.get('userId'));
  await context.firestore.runTransaction(async transaction => {
    // The owner or a concurrent run can resolve or delete the post after the query.
    const currentSnapshot = await transaction.get(postSnapshot.ref);
    if (currentSnapshot.get('status') !== 'open') {
      return;
    }
    transaction.update(postSnapshot.ref, {
      status: 'resolved',
      isExpired: true,
      updatedAt: context.now,
    });
    addNotification(context, transaction, owner, {
      kind: 'lost_found_post_expired',
      targetId: postSnapshot.id,
      targetTitle: currentSnapshot.get('title'),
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
