import type { Transaction } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import type {
  BookingResult,
  rescheduleAppointmentContract,
} from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { BOOKING_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { runOptimisticTransaction } from '../database/runOptimisticTransaction';
import { runSerially } from '../database/runSerially';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { requirePublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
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
import { getSlotReferences, reserveSlot } from './reserveSlot';
import { parseSlotId } from './slotId';

type Input = CallableInput<typeof rescheduleAppointmentContract>;

/** Keeps the appointment's code unless `isCodeReserved` on `localDate`. */
function moveBookingCode(
  context: CallerContext,
  transaction: Transaction,
  appointment: Appointment,
  localDate: string,
  isCodeReserved: boolean,
): string {
  if (localDate === appointment.localDate) {
    return appointment.code;
  }
  const code = isCodeReserved ? generateBookingCode() : appointment.code;
  transaction.delete(getBookingCodeReference(context, appointment));
  reserveBookingCode(context, transaction, { ...appointment, localDate, code });
  return code;
}

async function moveAppointment(
  context: CallerContext,
  transaction: Transaction,
  { appointmentId, slotId }: Input,
): Promise<BookingResult> {
  const [
    settingsSnapshot,
    serviceSnapshot,
    slotSnapshot,
    usageSnapshot,
    appointmentSnapshot,
  ] = await context.firestore.getAll(
    ...getSlotReferences(context, slotId),
    getUsageReference(context, BOOKING_QUOTA),
    getAppointmentReference(context, appointmentId),
  );
  const { timeZone } = requirePublicSettings(settingsSnapshot);
  const appointment = requireOwnAppointment(context, appointmentSnapshot);
  // Return before validating, so that a repeated call is never refused.
  if (appointment.status === 'booked' && appointment.slotId === slotId) {
    return { appointmentId, code: appointment.code };
  }
  requireChangeableAppointment(appointment, context.now);
  const { serviceId } = appointment;
  if (serviceSnapshot.id !== serviceId) {
    throw new RefusalError(
      'slot-unavailable',
      `slotId=${slotId} does not belong to serviceId=${serviceId}`,
      { field: 'slotId' },
    );
  }
  consumeRateLimit(context, transaction, BOOKING_QUOTA, usageSnapshot);
  const localDate = formatLocalDate(parseSlotId(slotId).start, timeZone);
  const [{ slot }, codeReservation] = await Promise.all([
    reserveSlot(context, transaction, {
      serviceSnapshot,
      slotSnapshot,
      timeZone,
    }),
    getBookingCodeReference(context, { ...appointment, localDate }).get(),
  ]);
  const code = moveBookingCode(
    context,
    transaction,
    appointment,
    localDate,
    codeReservation.exists,
  );
  const { previousLocalDates = [] } = appointment;
  const changes = {
    ...buildSlotFields(slot, context.now),
    code,
    previousLocalDates: [
      ...new Set([...previousLocalDates, appointment.localDate]),
    ],
  };
  releaseSlot(context, transaction, appointment);
  updateAppointment(context, transaction, appointmentSnapshot, changes);
  return { appointmentId, code };
}

export function rescheduleAppointment(
  context: CallerContext,
  input: Input,
): Promise<BookingResult> {
  return runSerially(input.slotId, () =>
    runOptimisticTransaction(context.firestore, transaction =>
      moveAppointment(context, transaction, input),
    ),
  );
}
