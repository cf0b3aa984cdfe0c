import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isSessionActive, type Session } from '../../../domain/users/session';
import { userSchema, type User } from '../../../domain/users/user';
import { parseOptionalDocument } from '../database/documents';
import type { PublicContext, ServerContext } from '../runtime/context';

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

/** Also returns null if `session` is revoked. */
export function parseSessionUser(
  snapshot: DocumentSnapshot,
  session: Session,
): User | null {
  const user = parseActiveUser(snapshot);
  return user && isSessionActive(session, user) ? user : null;
}

/** The caller of a public callable. A deleted account and a revoked session count as a guest. */
export async function findSessionUser({
  firestore,
  session,
}: PublicContext): Promise<User | null> {
  return (
    session &&
    parseSessionUser(await firestore.doc(`users/${session.uid}`).get(), session)
  );
}
