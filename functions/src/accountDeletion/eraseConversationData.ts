import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteEachDocument } from '../database/bulkWrites';
import { processEachDocument } from '../database/processQueryInPages';
import { deleteAttachmentObjects } from '../media/attachments';
import type { ServerContext } from '../runtime/context';

async function deleteWithMedia(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  await deleteAttachmentObjects(context, snapshot.get('attachments'));
  await snapshot.ref.delete();
}

/** A ticket's thread is the user's alone. A post's thread stays readable for the other person. */
async function eraseThread(
  thread: QueryDocumentSnapshot,
  userId: string,
): Promise<void> {
  if (thread.get('contextType') === 'ticket') {
    await deleteEachDocument(thread.ref.collection('messages'));
    await thread.ref.delete();
  } else {
    const contextTitle =
      thread.get('ownerId') === userId ? null : thread.get('contextTitle');
    await thread.ref.update({
      [`participantNames.${userId}`]: null,
      contextTitle,
      isClosed: true,
    });
  }
}

/** Deletes the user's posts, tickets, messages and blocks. */
export async function eraseConversationData(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { firestore } = context;
  for (const collectionId of ['lostFoundPosts', 'supportTickets']) {
    await processEachDocument(
      firestore.collection(collectionId).where('userId', '==', userId),
      snapshot => deleteWithMedia(context, snapshot),
    );
  }
  await processEachDocument(
    firestore
      .collection('threads')
      .where('participantIds', 'array-contains', userId),
    snapshot => eraseThread(snapshot, userId),
  );
  await deleteEachDocument(
    firestore.collectionGroup('messages').where('senderId', '==', userId),
  );
  await deleteEachDocument(
    firestore.collection('userBlocks').where('userId', '==', userId),
  );
  await deleteEachDocument(
    firestore.collection('userBlocks').where('blockedUserId', '==', userId),
  );
}
