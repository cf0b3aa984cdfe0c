import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { User } from '../../../domain/users/user';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { addNotification, type NewNotification } from './addNotification';

/** Reads outside the caller's transaction, which would lock the query's range. */
export async function listUnreadNotifications(
  { firestore }: ServerContext,
  targetId: string,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await firestore
    .collection('notifications')
    .where('targetId', '==', targetId)
    .where('read', '==', false)
    .select('userId', 'kind')
    .get();
  return docs;
}

/**
 * Raises no alert while `recipient` has one of `unreadSnapshots`, and replaces those of the same
 * kind. The replacement has a new id, so a concurrent read mark cannot cover an unseen message.
 */
export function addFollowUpNotification(
  context: ServerContext,
  writer: AtomicWriter,
  recipient: User,
  notification: NewNotification,
  unreadSnapshots: QueryDocumentSnapshot[],
): void {
  const ownSnapshots = unreadSnapshots.filter(
    snapshot => snapshot.get('userId') === recipient.id,
  );
  for (const snapshot of ownSnapshots) {
    if (snapshot.get('kind') === notification.kind) {
      writer.delete(snapshot.ref);
    }
  }
  addNotification(context, writer, recipient, {
    ...notification,
    isSilent: ownSnapshots.length > 0,
  });
}
