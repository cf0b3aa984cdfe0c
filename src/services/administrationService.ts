import { collection, orderBy, query, where } from 'firebase/firestore';
import {
  auditEntrySchema,
  type AuditEntry,
} from '../../domain/audit/auditEntry';
import { setStaffRoleContract } from '../../domain/users/contracts';
import { userSchema, type User } from '../../domain/users/user';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createListSource, type ListSource } from './sources/listSource';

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

export function createAuditListSource({
  firestore,
}: FirebaseClients): ListSource<AuditEntry> {
  return createListSource(
    'auditLog',
    auditEntrySchema,
    query(collection(firestore, 'auditLog'), orderBy('createdAt', 'desc')),
  );
}
