import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { setStaffRoleContract } from '../../domain/users/contracts';
import { userSchema, type User } from '../../domain/users/user';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { fetchItems } from './sources/fetchQuery';
import { createListSource, type ListSource } from './sources/listSource';
import { createQuerySource, type ValueSource } from './sources/valueSource';

export type AccountGroup = 'officer' | 'admin' | 'suspended';

export const setStaffRole = createCallableClient(setStaffRoleContract);

export function createAccountListSource(
  { firestore }: FirebaseClients,
  group: AccountGroup,
): ListSource<User> {
  const constraint =
    group === 'suspended'
      ? where('suspended', '==', true)
      : where('role', '==', group);
  return {
    ...createListSource(
      `accounts/${group}`,
      userSchema,
      query(collection(firestore, 'users'), constraint, orderBy('displayName')),
    ),
    localQuery: {
      isMatch: user =>
        group === 'suspended' ? user.suspended : user.role === group,
      // Firestore orders text by code point, not by locale.
      compareItems: (first, second) =>
        first.displayName < second.displayName ? -1 : 1,
    },
  };
}

/** At most two. `displayName` is empty until the first sign-in. */
export function createSignedInAdminsSource({
  firestore,
}: FirebaseClients): ValueSource<User[]> {
  const source = createQuerySource(
    'signedInAdmins',
    userSchema,
    query(
      collection(firestore, 'users'),
      where('role', '==', 'admin'),
      where('displayName', '>', ''),
      limit(2),
    ),
  );
  return { ...source, isPersisted: false };
}

/** `phone` is in E.164 format. */
export async function findAccountByPhone(
  { firestore }: FirebaseClients,
  phone: string,
): Promise<User | null> {
  const [account = null] = await fetchItems(
    query(collection(firestore, 'users'), where('phone', '==', phone)),
    userSchema,
    // An unreadable account must not count as an absent one.
    error => {
      throw error;
    },
  );
  return account;
}
