import { startOfHour } from 'date-fns/startOfHour';
import {
  collection,
  doc,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import {
  appointmentSchema,
  type Appointment,
} from '../../domain/appointments/appointment';
import { isAppointmentActive } from '../../domain/appointments/appointmentRules';
import {
  bookAppointmentContract,
  cancelAppointmentContract,
  getOfficeTodayContract,
  listAvailableSlotsContract,
  markAttendanceContract,
  rescheduleAppointmentContract,
} from '../../domain/appointments/contracts';
import type { OfficeToday } from '../../domain/appointments/officeToday';
import type { CallableResult } from '../../domain/callableContract';
import type { FirebaseClients } from '../platform/AppDependencies';
import { getServerTime } from '../utils/serverClock';
import { createCallableClient } from './createCallableClient';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import type { IncrementalSource } from './sources/incrementalSource';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import {
  createDocumentSource,
  createRequestSource,
  createTimeDependentSource,
  type ValueSource,
} from './sources/valueSource';

export type SlotAvailability = CallableResult<
  typeof listAvailableSlotsContract
>;

export const bookAppointment = createCallableClient(bookAppointmentContract);
export const cancelAppointment = createCallableClient(
  cancelAppointmentContract,
);
export const rescheduleAppointment = createCallableClient(
  rescheduleAppointmentContract,
);
export const markAttendance = createCallableClient(markAttendanceContract);
const listAvailableSlots = createCallableClient(listAvailableSlotsContract);
const getOfficeToday = createCallableClient(getOfficeTodayContract);

function queryAppointments(
  { firestore }: FirebaseClients,
  filters: Record<string, string>,
): Query {
  return query(
    collection(firestore, 'appointments'),
    ...getEqualityConstraints(filters),
  );
}

/** Not persisted, because outdated availability would offer slots that are full. */
export function createAvailabilitySource(
  firebase: FirebaseClients,
  serviceId: string,
): ValueSource<SlotAvailability> {
  return {
    ...createRequestSource(
      `availability/${serviceId}`,
      listAvailableSlotsContract.resultSchema,
      () => listAvailableSlots(firebase, { serviceId }),
    ),
    isPersisted: false,
  };
}

export function createOfficeTodaySource(
  firebase: FirebaseClients,
): ValueSource<OfficeToday> {
  return createRequestSource(
    'officeToday',
    getOfficeTodayContract.resultSchema,
    () => getOfficeToday(firebase, null),
  );
}

export function createAppointmentSource(
  { firestore }: FirebaseClients,
  appointmentId: string,
): ValueSource<Appointment | null> {
  return createDocumentSource(
    doc(firestore, 'appointments', appointmentId),
    appointmentSchema,
  );
}

/** Earliest first. An element can have ended: the bound is rounded, so that Home, the list and the reminders share one listener. */
export function createUpcomingAppointmentsSource(
  firebase: FirebaseClients,
  userId: string,
): IncrementalSource<Appointment> {
  const getCutoffTime = (): Date => startOfHour(getServerTime());
  return {
    ...createTimeDependentSource(
      'upcomingAppointments',
      appointmentSchema,
      () =>
        query(
          queryAppointments(firebase, { userId, status: 'booked' }),
          where('end', '>', getCutoffTime()),
          orderBy('end'),
        ),
    ),
    itemSchema: appointmentSchema,
    queryChanges: updatedAfter =>
      query(
        queryAppointments(firebase, { userId }),
        where('updatedAt', '>', updatedAfter),
        orderBy('updatedAt'),
      ),
    localQuery: {
      isMatch: appointment => isAppointmentActive(appointment, getCutoffTime()),
      compareItems: compareByTime('end'),
    },
  };
}

export function createPastAppointmentListSource(
  firebase: FirebaseClients,
  userId: string,
): ListSource<Appointment> {
  const isPast = (appointment: Appointment): boolean =>
    !isAppointmentActive(appointment, getServerTime());
  return {
    ...createListSource(
      'pastAppointments',
      appointmentSchema,
      query(queryAppointments(firebase, { userId }), orderBy('start', 'desc')),
      isPast,
    ),
    localQuery: {
      isMatch: isPast,
      compareItems: compareByTime('start', 'desc'),
    },
  };
}
