import type { cancelAppointmentContract } from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import type { CallerContext } from '../runtime/context';
import {
  getAppointmentReference,
  writeCancellation,
} from './appointmentDocuments';
import {
  requireChangeableAppointment,
  requireOwnAppointment,
} from './appointmentGuards';

export function cancelAppointment(
  context: CallerContext,
  { appointmentId }: CallableInput<typeof cancelAppointmentContract>,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      getAppointmentReference(context, appointmentId),
    );
    const appointment = requireOwnAppointment(context, snapshot);
    // A repeated call succeeds, and decrements nothing.
    if (appointment.status === 'cancelled') {
      return;
    }
    requireChangeableAppointment(appointment, context.now);
    writeCancellation(context, transaction, snapshot);
  });
}
