import type { AccountContext } from '../users/accountContext';
import { savePhoneRestrictions } from './phoneRestrictions';

/** Releases a deleted account's number, after saving its restrictions. Safe to run twice. */
export async function deleteAuthUser(
  context: AccountContext,
  uid: string,
): Promise<void> {
  const { auth } = context;
  const [authUser] = (await auth.getUsers([{ uid }])).users;
  if (authUser?.phoneNumber) {
    await savePhoneRestrictions(context, uid, authUser.phoneNumber);
  }
  // Unlike `deleteUser`, this accepts a user that a concurrent run has deleted.
  const { errors } = await auth.deleteUsers([uid]);
  if (errors.length > 0) {
    throw errors[0].error;
  }
}
