import { userSchema, type User } from '../../../domain/users/user';
import { parseDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** Resolves to null when `userId` is null, unknown or deleted. */
export async function findActiveUser(
  { firestore }: Pick<ServerContext, 'firestore'>,
  userId: string | null,
): Promise<User | null> {
  if (userId === null) {
    return null;
  }
  const snapshot = await firestore.doc(`users/${userId}`).get();
  return snapshot.exists && !snapshot.get('deleted')
    ? parseDocument(userSchema, snapshot)
    : null;
}
