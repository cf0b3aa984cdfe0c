import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {
  requestCodeContract,
  verifyCodeContract,
} from '../../domain/auth/contracts';
import type { User } from '../../domain/users/user';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import { createCallableClient } from './createCallableClient';
import { awaitResponse } from './errors';

export const requestCode = createCallableClient(requestCodeContract);
export const verifyCode = createCallableClient(verifyCodeContract);

export async function signInWithToken(
  { auth }: FirebaseClients,
  token: string,
): Promise<void> {
  await awaitResponse(signInWithCustomToken(auth, token));
}

export function endAuthSession({ auth }: FirebaseClients): Promise<void> {
  return signOut(auth);
}

export function subscribeToAuthUid(
  { auth }: FirebaseClients,
  onUid: (uid: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, authUser => onUid(authUser?.uid ?? null));
}

/** The rules require the token's claims and `users/{uid}` to name the same role and department. */
export async function refreshOutdatedClaims(
  { auth }: FirebaseClients,
  user: User,
): Promise<void> {
  const authUser = auth.currentUser;
  if (!authUser || user.role === 'citizen') {
    return;
  }
  const { claims } = await awaitResponse(authUser.getIdTokenResult());
  if (
    claims.role !== user.role ||
    (claims.departmentId ?? null) !== user.departmentId
  ) {
    await awaitResponse(authUser.getIdToken(true));
  }
}
