import { collection, orderBy, query } from 'firebase/firestore';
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
import { createQuerySource, type ValueSource } from './sources/valueSource';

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
