import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Language } from '../../../domain/language';
import {
  userSchema,
  type RoleAssignment,
  type User,
} from '../../../domain/users/user';
import { deleteAuthUser } from '../accountDeletion/deleteAuthUser';
import { inheritPhoneRestrictions } from '../accountDeletion/phoneRestrictions';
import { parseDocument, parseOptionalDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import type { AccountContext } from './accountContext';

type CustomClaims = UserRecord['customClaims'];

/** A deleted account that still holds `phoneNumber` releases it, and counts as absent. */
async function findAccount(
  context: AccountContext,
  phoneNumber: string,
): Promise<{ snapshot: DocumentSnapshot; claims: CustomClaims } | null> {
  const { users } = await context.auth.getUsers([{ phoneNumber }]);
  if (users.length === 0) {
    return null;
  }
  const [{ uid, customClaims: claims }] = users;
  const snapshot = await context.firestore.doc(`users/${uid}`).get();
  if (snapshot.get('deleted')) {
    await deleteAuthUser(context, uid);
    return null;
  }
  return { snapshot, claims };
}

export async function findAuthUid(
  context: AccountContext,
  phoneNumber: string,
): Promise<string | null> {
  return (await findAccount(context, phoneNumber))?.snapshot.id ?? null;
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

/** Resolves to the stored user, which a concurrent call can have created. */
function createUserDocument(
  context: AccountContext,
  uid: string,
  phone: string,
  language: Language,
): Promise<User> {
  const { firestore, now } = context;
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

/** Like `findOrCreateUser`, and also resolves to the auth user's claims. */
export async function findOrCreateAccount(
  context: AccountContext,
  phone: string,
  language: Language,
): Promise<{ user: User; claims: CustomClaims }> {
  const { snapshot, claims } = (await findAccount(context, phone)) ?? {};
  if (snapshot?.exists) {
    return { user: parseDocument(userSchema, snapshot), claims };
  }
  const uid = snapshot?.id ?? (await createAuthUid(context, phone));
  return {
    user: await createUserDocument(context, uid, phone, language),
    claims,
  };
}

/** `phone` is in E.164 format. `language` applies only to a new account. */
export async function findOrCreateUser(
  context: AccountContext,
  phone: string,
  language: Language,
): Promise<User> {
  return (await findOrCreateAccount(context, phone, language)).user;
}

function buildRoleClaims({
  role,
  departmentId,
}: RoleAssignment): Partial<RoleAssignment> {
  return role === 'officer' ? { role, departmentId } : { role };
}

export function areClaimsCurrent(claims: CustomClaims, user: User): boolean {
  return isDeepStrictEqual(claims, buildRoleClaims(user));
}

/** Claims go on the auth user, because claims inside a custom token would survive a demotion. */
export async function setRoleClaims(
  { auth }: AccountContext,
  user: Pick<User, 'id' | 'role' | 'departmentId'>,
): Promise<void> {
  await auth.setCustomUserClaims(user.id, buildRoleClaims(user));
}
