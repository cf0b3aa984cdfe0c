import type { CallableInput } from '../../../domain/callableContract';
import type {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../../domain/notifications/contracts';
import type { CallerContext } from '../runtime/context';

/** Also takes the token from an account that signed out on this phone while offline. */
export async function registerPushToken(
  { firestore, caller }: CallerContext,
  { token }: CallableInput<typeof registerPushTokenContract>,
): Promise<void> {
  const users = firestore.collection('users');
  await firestore.runTransaction(async transaction => {
    const [callerSnapshot, { docs }] = await Promise.all([
      transaction.get(users.doc(caller.id)),
      transaction.get(users.where('pushToken', '==', token)),
    ]);
    // The account can be deleted after this call was authorised.
    if (callerSnapshot.get('deleted')) {
      return;
    }
    for (const previousHolder of docs.filter(
      snapshot => snapshot.id !== caller.id,
    )) {
      transaction.update(previousHolder.ref, { pushToken: null });
    }
    transaction.update(callerSnapshot.ref, { pushToken: token });
  });
}

/** Keeps a different token, which belongs to the user's other phone. */
export async function removePushToken(
  { firestore, caller }: CallerContext,
  { token }: CallableInput<typeof removePushTokenContract>,
): Promise<void> {
  if (caller.pushToken === token) {
    await firestore.doc(`users/${caller.id}`).update({ pushToken: null });
  }
}
