import { useMemo } from 'react';
import type { Appointment } from '../../domain/appointments/appointment';
import { isAppointmentActive } from '../../domain/appointments/appointmentRules';
import { MINUTE_MS } from '../../domain/dateTime';
import { useDependencies } from '../platform/DependenciesContext';
import { createUpcomingAppointmentsSource } from '../services/appointmentService';
import { useCurrentTime } from './useCurrentTime';
import { useIncrementalList } from './useIncrementalList';
import type { RemoteValue } from './useRemoteValue';
import { useClockOffsetMs } from './useServerTime';
import { useOptionalUser } from './useSession';

/** The signed-in user's bookings, earliest first. It changes only with the data, so an element can have ended. */
export function useBookedAppointments(): RemoteValue<Appointment[]> {
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  return useIncrementalList(
    user && createUpcomingAppointmentsSource(firebase, user.id),
  );
}

/** The signed-in user's active appointments, earliest first. */
export function useUpcomingAppointments(): RemoteValue<Appointment[]> {
  const nowMs = useCurrentTime(MINUTE_MS).getTime() + useClockOffsetMs();
  const appointments = useBookedAppointments();
  const value = useMemo(
    () =>
      appointments.value?.filter(appointment =>
        isAppointmentActive(appointment, new Date(nowMs)),
      ),
    [appointments.value, nowMs],
  );
  return { ...appointments, value };
}
