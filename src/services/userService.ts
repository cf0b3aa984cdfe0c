import { doc, runTransaction, updateDoc } from 'firebase/firestore';
import {
  deleteAccountContract,
  revokeSessionsContract,
} from '../../domain/users/contracts';
import {
  userSchema,
  type ProfileChanges,
  type User,
} from '../../domain/users/user';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { awaitResponse } from './errors';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

export const deleteAccount = createCallableClient(deleteAccountContract);
export const revokeSessions = createCallableClient(revokeSessionsContract);

export function createUserSource(
  { firestore }: FirebaseClients,
  userId: string,
): ValueSource<User | null> {
  return createDocumentSource(doc(firestore, 'users', userId), userSchema);
}

/** Emits null once the account is deleted or its staff role is revoked. */
export function createStaffMemberSource(
  { firestore }: FirebaseClients,
  userId: string,
): ValueSource<User | null> {
  return createDocumentSource(
    doc(firestore, 'users', userId),
    userSchema.transform(user =>
      user.deleted || user.role === 'citizen' ? null : user,
    ),
  );
}

export function updateProfile(
  { firestore }: FirebaseClients,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  return awaitResponse(updateDoc(doc(firestore, 'users', userId), changes));
}

/** A pending `updateDoc` commits on reconnection, after the form has reported its failure. A transaction does not. */
export function updateDisplayName(
  { firestore }: FirebaseClients,
  userId: string,
  changes: Pick<User, 'displayName'>,
): Promise<void> {
  return awaitResponse(
    runTransaction(
      firestore,
      async transaction => {
        transaction.update(doc(firestore, 'users', userId), changes);
      },
      { maxAttempts: 1 },
    ),
  );
}
