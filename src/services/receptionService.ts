import {
  and,
  collection,
  or,
  orderBy,
  query,
  where,
  type QuerySnapshot,
} from 'firebase/firestore';
import { MINUTE_MS } from '../../domain/dateTime';
import {
  bookAppointmentForCitizenContract,
  cancelAppointmentAsStaffContract,
} from '../../domain/reception/contracts';
import {
  receptionBookingSchema,
  type ReceptionBooking,
} from '../../domain/reception/receptionDay';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import { compareByTime } from './sources/listSource';
import { subscribeToQuery } from './sources/subscribeToQuery';
import {
  createQuerySource,
  type Subscribe,
  type ValueSource,
} from './sources/valueSource';

/** `updatedAt` is the start of the function that wrote it, which can commit up to 9 minutes later. */
const MAX_COMMIT_DELAY_MS = 10 * MINUTE_MS;

export const bookAppointmentForCitizen = createCallableClient(
  bookAppointmentForCitizenContract,
);
export const cancelAppointmentAsStaff = createCallableClient(
  cancelAppointmentAsStaffContract,
);

/**
 * Earliest first. It is not paged, so that the search and the totals cover the whole day, also
 * offline. A restore reverts bookings without advancing `updatedAt`, so it changes the cache key.
 */
export function createReceptionDaySource(
  { firestore }: FirebaseClients,
  departmentId: string,
  localDate: string,
  restoredAtMs = 0,
): ValueSource<ReceptionBooking[]> {
  return createQuerySource(
    `receptionDay/${departmentId}/${localDate}/${restoredAtMs}`,
    receptionBookingSchema,
    query(
      collection(firestore, 'appointments'),
      ...getEqualityConstraints({ departmentId, localDate }),
      orderBy('start'),
    ),
  );
}

/** Firestore orders the bookings of one `start` by id. */
function compareBookings(
  first: ReceptionBooking,
  second: ReceptionBooking,
): number {
  return (
    compareByTime('start')(first, second) || (first.id < second.id ? -1 : 1)
  );
}

/** Emits the same days as `createReceptionDaySource`, but reads only the changes since the non-empty `cachedBookings`. */
export function createIncrementalDaySubscription(
  { firestore }: FirebaseClients,
  departmentId: string,
  localDate: string,
  cachedBookings: ReceptionBooking[],
): Subscribe<ReceptionBooking[]> {
  const latestUpdateMs = Math.max(
    ...cachedBookings.map(({ updatedAt }) => updatedAt.getTime()),
  );
  const changeQuery = query(
    collection(firestore, 'appointments'),
    and(
      where('departmentId', '==', departmentId),
      or(
        where('localDate', '==', localDate),
        where('previousLocalDates', 'array-contains', localDate),
      ),
      where('updatedAt', '>', new Date(latestUpdateMs - MAX_COMMIT_DELAY_MS)),
    ),
    orderBy('updatedAt'),
  );

  /** `snapshot` also has the invalid documents, whose cached versions are outdated. */
  function applyChanges(
    changedBookings: ReceptionBooking[],
    snapshot: QuerySnapshot,
  ): ReceptionBooking[] {
    const changedIds = new Set(snapshot.docs.map(({ id }) => id));
    return [
      ...cachedBookings.filter(({ id }) => !changedIds.has(id)),
      ...changedBookings.filter(booking => booking.localDate === localDate),
    ].sort(compareBookings);
  }

  return (onBookings, ...errorHandlers) =>
    subscribeToQuery(
      changeQuery,
      receptionBookingSchema,
      (changedBookings, snapshot) =>
        onBookings(applyChanges(changedBookings, snapshot)),
      ...errorHandlers,
    );
}
