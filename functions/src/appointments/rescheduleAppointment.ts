import type { Transaction } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import type {
  BookingResult,
  rescheduleAppointmentContract,
} from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import {
  buildSlotFields,
  getAppointmentReference,
  releaseSlot,
  updateAppointment,
} from './appointmentDocuments';
import {
  requireChangeableAppointment,
  requireOwnAppointment,
} from './appointmentGuards';
import {
  generateBookingCode,
  getBookingCodeReference,
  reserveBookingCode,
} from './bookingCodes';
import { incrementBookedCount } from './bookingCounts';
import { requireBookableSlot } from './requireBookableSlot';
import { runSerially } from './runSerially';
import { parseSlotId } from './slotId';

type Input = CallableInput<typeof rescheduleAppointmentContract>;

/** Keeps the appointment's code if it is free on `localDate`. Reads and then writes. */
async function moveBookingCode(
  context: CallerContext,
  transaction: Transaction,
  appointment: Appointment,
  localDate: string,
): Promise<string> {
  if (localDate === appointment.localDate) {
    return appointment.code;
  }
  const reservation = await transaction.get(
    getBookingCodeReference(context, { ...appointment, localDate }),
  );
  const code = reservation.exists ? generateBookingCode() : appointment.code;
  transaction.delete(getBookingCodeReference(context, appointment));
  reserveBookingCode(context, transaction, { ...appointment, localDate, code });
  return code;
}

async function moveAppointment(
  context: CallerContext,
  transaction: Transaction,
  { appointmentId, slotId }: Input,
  timeZone: string,
): Promise<BookingResult> {
  const appointment = requireOwnAppointment(
    context,
    await transaction.get(getAppointmentReference(context, appointmentId)),
  );
  // Return before validating, so that a repeated call is never refused.
  if (appointment.status === 'booked' && appointment.slotId === slotId) {
    return { appointmentId, code: appointment.code };
  }
  requireChangeableAppointment(appointment, context.now);
  const { serviceId, departmentId } = appointment;
  if (parseSlotId(slotId).serviceId !== serviceId) {
    throw new RefusalError(
      'slot-unavailable',
      `slotId=${slotId} does not belong to serviceId=${serviceId}`,
      { field: 'slotId' },
    );
  }
  const { slot } = await requireBookableSlot(context, transaction, {
    slotId,
    departmentId,
    timeZone,
  });

  const code = await moveBookingCode(
    context,
    transaction,
    appointment,
    slot.localDate,
  );
  const changes = { ...buildSlotFields(slot, context.now), code };
  releaseSlot(context, transaction, appointment);
  incrementBookedCount(context, transaction, { ...appointment, ...changes }, 1);
  updateAppointment(context, transaction, appointmentId, changes);
  return { appointmentId, code };
}

export async function rescheduleAppointment(
  context: CallerContext,
  input: Input,
): Promise<BookingResult> {
  const { timeZone } = await loadPublicSettings(context);
  return runSerially(input.slotId, () =>
    retryOnWriteConflict(() =>
      context.firestore.runTransaction(
        transaction => moveAppointment(context, transaction, input, timeZone),
        { maxAttempts: 1 },
      ),
    ),
  );
}
