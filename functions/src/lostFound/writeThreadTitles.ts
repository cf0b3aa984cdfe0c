import type {
  DocumentData,
  DocumentReference,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { LostFoundPost } from '../../../domain/lostFound/lostFoundPost';
import type { ServerContext } from '../runtime/context';
import { getUserBlockReference } from '../threads/threadReferences';
import { buildPostThreadsQuery } from './postDocuments';

type DatabaseContext = Pick<ServerContext, 'firestore'>;
type PostState = Pick<LostFoundPost, 'id' | 'userId' | 'title' | 'hidden'>;
type DocumentUpdate = [DocumentReference, DocumentData];

/** A thread's notifications and its enquirer's block also hold the title. */
async function listTitleUpdates(
  context: DatabaseContext,
  transaction: Transaction,
  post: PostState,
  thread: QueryDocumentSnapshot,
): Promise<DocumentUpdate[]> {
  const participantIds: string[] = thread.get('participantIds');
  const [enquirerId] = participantIds.filter(id => id !== post.userId);
  const notificationIds: string[] = post.hidden
    ? Object.values(thread.get('notificationIds'))
    : [];
  const [block, ...notifications] = await transaction.getAll(
    getUserBlockReference(context, enquirerId, post.userId),
    ...notificationIds.map(id => context.firestore.doc(`notifications/${id}`)),
  );
  if (!post.hidden) {
    return block.exists ? [] : [[thread.ref, { contextTitle: post.title }]];
  }
  const updates: DocumentUpdate[] = [[thread.ref, { contextTitle: null }]];
  for (const { ref } of notifications.filter(({ exists }) => exists)) {
    updates.push([ref, { targetTitle: null }]);
  }
  if (block.get('postTitle') === thread.get('contextTitle')) {
    updates.push([block.ref, { postTitle: null }]);
  }
  return updates;
}

/**
 * Removes the title of a hidden `post` from its threads. Copies a visible one's, except to an
 * enquirer who has blocked the owner. It reads, so it must precede the transaction's writes.
 */
export async function writeThreadTitles(
  context: DatabaseContext,
  transaction: Transaction,
  post: PostState,
): Promise<void> {
  const threads = await transaction.get(
    buildPostThreadsQuery(context, post.id),
  );
  const updatesByThread = await Promise.all(
    threads.docs.map(thread =>
      listTitleUpdates(context, transaction, post, thread),
    ),
  );
  for (const [reference, fields] of updatesByThread.flat()) {
    transaction.update(reference, fields);
  }
}
