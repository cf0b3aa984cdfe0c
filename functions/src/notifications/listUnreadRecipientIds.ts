import type { ServerContext } from '../runtime/context';

/**
 * Resolves to the users who have an unread notification about `targetId`, and so need none for a
 * follow-up message. It reads outside the caller's transaction, which would lock the query's range.
 */
export async function listUnreadRecipientIds(
  { firestore }: ServerContext,
  targetId: string,
): Promise<string[]> {
  const { docs } = await firestore
    .collection('notifications')
    .where('targetId', '==', targetId)
    .where('read', '==', false)
    .select('userId')
    .get();
  return docs.map(snapshot => snapshot.get('userId'));
}
