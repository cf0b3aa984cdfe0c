import { FirebaseAuthError } from 'firebase-admin/auth';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Language } from '../../../domain/language';
import { userSchema, type User } from '../../../domain/users/user';
import { deleteAuthUser } from '../accountDeletion/deleteAuthUser';
import { inheritPhoneRestrictions } from '../accountDeletion/phoneRestrictions';
import { parseDocument, parseOptionalDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import type { AccountContext } from './accountContext';

/** A deleted account that still holds `phoneNumber` releases it, and counts as absent. */
async function findAccountSnapshot(
  context: AccountContext,
  phoneNumber: string,
): Promise<DocumentSnapshot | null> {
  const { users } = await context.auth.getUsers([{ phoneNumber }]);
  if (users.length === 0) {
    return null;
  }
  const [{ uid }] = users;
  const snapshot = await context.firestore.doc(`users/${uid}`).get();
  if (snapshot.get('deleted')) {
    await deleteAuthUser(context, uid);
    return null;
  }
  return snapshot;
}

export async function findAuthUid(
  context: AccountContext,
  phoneNumber: string,
): Promise<string | null> {
  return (await findAccountSnapshot(context, phoneNumber))?.id ?? null;
}

async function createAuthUid(
  { auth }: AccountContext,
  phoneNumber: string,
): Promise<string> {
  try {
    return (await auth.createUser({ phoneNumber })).uid;
  } catch (error) {
    // A concurrent call for the same number can create the auth user first.
    if (
      error instanceof FirebaseAuthError &&
      error.code === 'auth/phone-number-already-exists'
    ) {
      return (await auth.getUserByPhoneNumber(phoneNumber)).uid;
    }
    throw error;
  }
}

/** `phone` is in E.164 format. `language` applies only to a new account. */
export async function findOrCreateUser(
  context: AccountContext,
  phone: string,
  language: Language,
): Promise<User> {
  const { firestore, now } = context;
  const accountSnapshot = await findAccountSnapshot(context, phone);
  if (accountSnapshot?.exists) {
    return parseDocument(userSchema, accountSnapshot);
  }
  const uid = accountSnapshot?.id ?? (await createAuthUid(context, phone));
  return retryOnWriteConflict(async () => {
    const snapshot = await firestore.doc(`users/${uid}`).get();
    const existingUser = parseOptionalDocument(userSchema, snapshot);
    if (existingUser) {
      return existingUser;
    }
    const newUser = userSchema.parse({
      id: uid,
      displayName: '',
      phone,
      role: 'citizen',
      language,
      createdAt: now,
    });
    // Bypasses `guardCommits`, because `deleteUnusedAccounts` finds the auth user only by this document.
    const batch = snapshot.ref.firestore.batch();
    const user = await inheritPhoneRestrictions(context, batch, newUser);
    await batch.create(snapshot.ref, user).commit();
    return user;
  });
}

/** Claims go on the auth user, because claims inside a custom token would survive a demotion. */
export async function setRoleClaims(
  { auth }: AccountContext,
  { id, role, departmentId }: Pick<User, 'id' | 'role' | 'departmentId'>,
): Promise<void> {
  await auth.setCustomUserClaims(
    id,
    role === 'officer' ? { role, departmentId } : { role },
  );
}
