import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import {
  and,
  collection,
  endAt,
  or,
  orderBy,
  query,
  startAt,
  where,
} from 'firebase/firestore';
import {
  auditEntrySchema,
  type AuditEntry,
} from '../../domain/audit/auditEntry';
import { userSchema, type User } from '../../domain/users/user';
import type { FirebaseClients } from '../platform/AppDependencies';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import { createListSource, type ListSource } from './sources/listSource';
import { createQuerySource, type ValueSource } from './sources/valueSource';

/** A null value means that the filter is off. */
export interface AuditFilters {
  action: AuditEntry['action'] | null;
  targetType: AuditEntry['targetType'] | null;
  /** Matches what the person did, and what was done to their account. */
  personId: string | null;
  /** This and the next are inclusive dates on the device's calendar, which the list also shows. */
  fromDate: string | null;
  toDate: string | null;
}

export const EMPTY_AUDIT_FILTERS: AuditFilters = {
  action: null,
  targetType: null,
  personId: null,
  fromDate: null,
  toDate: null,
};

export function createAuditListSource(
  { firestore }: FirebaseClients,
  { action, targetType, personId, fromDate, toDate }: AuditFilters,
): ListSource<AuditEntry> {
  const values = [action, targetType, personId, fromDate, toDate];
  return createListSource(
    values.some(Boolean) ? `auditLog/${values.join()}` : 'auditLog',
    auditEntrySchema,
    query(
      collection(firestore, 'auditLog'),
      and(
        ...getEqualityConstraints({ action, targetType }),
        ...(personId
          ? [
              or(
                where('actorId', '==', personId),
                where('targetId', '==', personId),
              ),
            ]
          : []),
      ),
      orderBy('createdAt', 'desc'),
      // Cursors and not range filters, because index merging is documented only for equality filters.
      ...(toDate ? [startAt(endOfDay(parseISO(toDate)))] : []),
      ...(fromDate ? [endAt(parseISO(fromDate))] : []),
    ),
  );
}

export function createAuditActorsSource(
  { firestore }: FirebaseClients,
  group: 'current' | 'former',
): ValueSource<Pick<User, 'id' | 'displayName'>[]> {
  return createQuerySource(
    `auditActors/${group}`,
    userSchema.pick({ id: true, displayName: true }),
    query(
      collection(firestore, 'users'),
      group === 'current'
        ? where('role', 'in', ['officer', 'admin'])
        : where('staffRoleRevokedAtMs', '>', 0),
    ),
  );
}
