import type { CallableInput } from '../../../domain/callableContract';
import type {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../../domain/notifications/contracts';
import {
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import type { CallerContext } from '../runtime/context';

/** Also takes the token from an account that signed out on this phone while offline. */
export async function registerPushToken(
  { firestore, caller }: CallerContext,
  { token }: CallableInput<typeof registerPushTokenContract>,
): Promise<void> {
  const users = firestore.collection('users');
  await retryOnWriteConflict(async () => {
    const { docs } = await users.where('pushToken', '==', token).get();
    const batch = firestore.batch();
    for (const previousOwner of docs.filter(({ id }) => id !== caller.id)) {
      writeIfUnchanged(batch, previousOwner, { pushToken: null });
    }
    await batch.update(users.doc(caller.id), { pushToken: token }).commit();
  });
}

/** Keeps a different token, which belongs to the user's other phone. */
export async function removePushToken(
  { firestore, caller }: CallerContext,
  { token }: CallableInput<typeof removePushTokenContract>,
): Promise<void> {
  if (caller.pushToken === token) {
    await firestore
      .batch()
      .update(firestore.doc(`users/${caller.id}`), { pushToken: null })
      .commit();
  }
}
