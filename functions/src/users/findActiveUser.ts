import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { userSchema, type User } from '../../../domain/users/user';
import { parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** Returns null for an absent or deleted account. */
export function parseActiveUser(snapshot: DocumentSnapshot): User | null {
  return snapshot.get('deleted')
    ? null
    : parseOptionalDocument(userSchema, snapshot);
}

/** Resolves to null when `userId` is null, unknown or deleted. */
export async function findActiveUser(
  { firestore }: Pick<ServerContext, 'firestore'>,
  userId: string | null,
): Promise<User | null> {
  return userId === null
    ? null
    : parseActiveUser(await firestore.doc(`users/${userId}`).get());
}
