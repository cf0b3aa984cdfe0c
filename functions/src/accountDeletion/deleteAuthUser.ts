import { FirebaseAuthError } from 'firebase-admin/auth';
import type { AccountContext } from '../users/accountContext';
import { savePhoneRestrictions } from './phoneRestrictions';

/** A concurrent run can delete the auth user first. */
function ignoreUserNotFound(error: unknown): void {
  if (
    !(error instanceof FirebaseAuthError) ||
    error.code !== 'auth/user-not-found'
  ) {
    throw error;
  }
}

/** Releases a deleted account's number, after saving its restrictions. Safe to run twice. */
export async function deleteAuthUser(
  context: AccountContext,
  uid: string,
): Promise<void> {
  const { auth } = context;
  const [authUser] = (await auth.getUsers([{ uid }])).users;
  if (!authUser) {
    return;
  }
  if (authUser.phoneNumber) {
    await savePhoneRestrictions(context, uid, authUser.phoneNumber);
  }
  // `deleteUsers` accepts an absent user, but production limits it to one request a second.
  await auth.deleteUser(uid).catch(ignoreUserNotFound);
}
