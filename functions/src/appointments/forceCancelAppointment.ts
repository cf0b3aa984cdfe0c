import { appointmentSchema } from '../../../domain/appointments/appointment';
import { isAppointmentActive } from '../../../domain/appointments/appointmentRules';
import { parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import {
  getAppointmentReference,
  writeCancellation,
} from './appointmentDocuments';

/**
 * Cancels an active appointment and releases its slot, with no deadline and no
 * notification. Any other appointment is left unchanged, so a retry is safe.
 */
export function forceCancelAppointment(
  context: ServerContext,
  appointmentId: string,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      getAppointmentReference(context, appointmentId),
    );
    const appointment = parseOptionalDocument(appointmentSchema, snapshot);
    if (appointment && isAppointmentActive(appointment, context.now)) {
      writeCancellation(context, transaction, snapshot);
    }
  });
}
