import { and, collection, or, orderBy, query, where } from 'firebase/firestore';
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

/** Earliest first. It is not paged, so that the search and the totals cover the whole day, also offline. */
export function createReceptionDaySource(
  { firestore }: FirebaseClients,
  departmentId: string,
  localDate: string,
): ValueSource<ReceptionBooking[]> {
  return createQuerySource(
    `receptionDay/${departmentId}/${localDate}`,
    receptionBookingSchema,
    query(
      collection(firestore, 'appointments'),
      ...getEqualityConstraints({ departmentId, localDate }),
      orderBy('start'),
    ),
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

  function applyChanges(
    changedBookings: ReceptionBooking[],
  ): ReceptionBooking[] {
    const bookingsById = new Map(
      [...cachedBookings, ...changedBookings].map(booking => [
        booking.id,
        booking,
      ]),
    );
    return [...bookingsById.values()]
      .filter(booking => booking.localDate === localDate)
      .sort(compareByTime('start'));
  }

  return (onBookings, ...errorHandlers) =>
    subscribeToQuery(
      changeQuery,
      receptionBookingSchema,
      changedBookings => onBookings(applyChanges(changedBookings)),
      ...errorHandlers,
    );
}
