import { and, collection, or, orderBy, query, where } from 'firebase/firestore';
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
import type { IncrementalSource } from './sources/incrementalSource';
import { compareByTime } from './sources/listSource';
import { createQuerySource } from './sources/valueSource';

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
): IncrementalSource<ReceptionBooking> {
  const appointments = collection(firestore, 'appointments');
  return {
    ...createQuerySource(
      `receptionDay/${departmentId}/${localDate}`,
      receptionBookingSchema,
      query(
        appointments,
        ...getEqualityConstraints({ departmentId, localDate }),
        orderBy('start'),
      ),
    ),
    itemSchema: receptionBookingSchema,
    queryChanges: updatedAfter =>
      query(
        appointments,
        and(
          where('departmentId', '==', departmentId),
          or(
            where('localDate', '==', localDate),
            where('previousLocalDates', 'array-contains', localDate),
          ),
          where('updatedAt', '>', updatedAfter),
        ),
        orderBy('updatedAt'),
      ),
    localQuery: {
      isMatch: booking => booking.localDate === localDate,
      compareItems: compareByTime('start'),
    },
  };
}
