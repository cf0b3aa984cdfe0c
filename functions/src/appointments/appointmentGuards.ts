import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  appointmentSchema,
  type Appointment,
} from '../../../domain/appointments/appointment';
import {
  canCancelOrReschedule,
  getCancellationDeadline,
} from '../../../domain/appointments/appointmentRules';
import { RefusalError } from '../../../domain/refusal';
import { parseOptionalDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';

/** Another user's appointment is refused like an absent one. */
export function requireOwnAppointment(
  { caller }: CallerContext,
  snapshot: DocumentSnapshot,
): Appointment {
  const appointment = parseOptionalDocument(appointmentSchema, snapshot);
  if (appointment?.userId !== caller.id) {
    throw new RefusalError(
      'not-found',
      `uid=${caller.id} has no appointmentId=${snapshot.id}`,
    );
  }
  return appointment;
}

export function requireChangeableAppointment(
  appointment: Appointment,
  now: Date,
): void {
  if (appointment.status !== 'booked') {
    throw new RefusalError(
      'appointment-not-active',
      `appointmentId=${appointment.id} has status=${appointment.status}`,
    );
  }
  if (!canCancelOrReschedule(appointment, now)) {
    const deadline = getCancellationDeadline(appointment).toISOString();
    throw new RefusalError(
      'cancellation-deadline-exceeded',
      `appointmentId=${appointment.id} is past deadline=${deadline}`,
    );
  }
}
