import { collection, orderBy, query, where } from 'firebase/firestore';
import * as z from 'zod';
import {
  auditEntrySchema,
  type AuditEntry,
} from '../../domain/audit/auditEntry';
import { setStaffRoleContract } from '../../domain/users/contracts';
import { userSchema, type User } from '../../domain/users/user';
import type { FirebaseClients } from '../platform/AppDependencies';
import { fetchQueueCount } from './complaintQueueService';
import { createCallableClient } from './createCallableClient';
import { buildQueueQuery } from './queueQuery';
import { queryOpenAbuseReports } from './moderationService';
import { fetchCount } from './sources/fetchQuery';
import { createListSource, type ListSource } from './sources/listSource';
import { createRequestSource, type ValueSource } from './sources/valueSource';

const queueSizesSchema = z.object({
  openComplaints: z.number(),
  openReports: z.number(),
  openTickets: z.number(),
});

export type AccountGroup = 'officer' | 'admin' | 'suspended';

export const setStaffRole = createCallableClient(setStaffRoleContract);

export function createQueueSizesSource(
  firebase: FirebaseClients,
): ValueSource<z.infer<typeof queueSizesSchema>> {
  return createRequestSource('queueSizes', queueSizesSchema, async () => {
    const [openComplaints, openReports, openTickets] = await Promise.all([
      fetchQueueCount(firebase, buildQueueQuery({})),
      fetchCount(queryOpenAbuseReports(firebase)),
      fetchCount(
        query(
          collection(firebase.firestore, 'supportTickets'),
          where('status', '==', 'open'),
        ),
      ),
    ]);
    return { openComplaints, openReports, openTickets };
  });
}

/** Emits those of `departmentIds` that have no officer. */
export function createUnstaffedDepartmentsSource(
  { firestore }: FirebaseClients,
  departmentIds: string[],
): ValueSource<string[]> {
  return createRequestSource(
    `unstaffedDepartments/${departmentIds.join()}`,
    z.array(z.string()),
    async () => {
      const officerCounts = await Promise.all(
        departmentIds.map(id =>
          fetchCount(
            query(
              collection(firestore, 'users'),
              where('departmentId', '==', id),
            ),
          ),
        ),
      );
      return departmentIds.filter((_, index) => officerCounts[index] === 0);
    },
  );
}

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
