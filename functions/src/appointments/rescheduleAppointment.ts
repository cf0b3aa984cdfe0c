import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import type {
  BookingResult,
  rescheduleAppointmentContract,
} from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { BOOKING_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { readDocuments } from '../database/prefetch';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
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
import { commitBooking } from './bookingWrites';
import { getSlotReferences, reserveSlot } from './reserveSlot';
import { parseSlotId } from './slotId';

type Input = CallableInput<typeof rescheduleAppointmentContract>;

/** Keeps the appointment's code unless `isCodeReserved` on `localDate`. */
function moveBookingCode(
  context: CallerContext,
  batch: WriteBatch,
  appointment: Appointment,
  localDate: string,
  isCodeReserved: boolean,
): string {
  if (localDate === appointment.localDate) {
    return appointment.code;
  }
  const code = isCodeReserved ? generateBookingCode() : appointment.code;
  batch.delete(getBookingCodeReference(context, appointment));
  reserveBookingCode(context, batch, { ...appointment, localDate, code });
  return code;
}

export function listRescheduleReads(
  context: CallerIdContext,
  { appointmentId, slotId }: Input,
): DocumentReference[] {
  return [
    ...getSlotReferences(context, slotId),
    getUsageReference(context, BOOKING_QUOTA),
    getAppointmentReference(context, appointmentId),
  ];
}

async function moveAppointment(
  context: CallerContext,
  batch: WriteBatch,
  { appointmentId, slotId }: Input,
): Promise<BookingResult> {
  const [
    settingsSnapshot,
    serviceSnapshot,
    slotSnapshot,
    usageSnapshot,
    appointmentSnapshot,
  ] = await readDocuments(
    context,
    listRescheduleReads(context, { appointmentId, slotId }),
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
  consumeRateLimit(context, batch, BOOKING_QUOTA, usageSnapshot);
  const localDate = formatLocalDate(parseSlotId(slotId).start, timeZone);
  const [{ slot }, codeReservation] = await Promise.all([
    reserveSlot(context, batch, {
      serviceSnapshot,
      slotSnapshot,
      timeZone,
    }),
    getBookingCodeReference(context, { ...appointment, localDate }).get(),
  ]);
  const code = moveBookingCode(
    context,
    batch,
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
  releaseSlot(context, batch, appointment);
  updateAppointment(context, batch, appointmentSnapshot, changes);
  return { appointmentId, code };
}

export function rescheduleAppointment(
  context: CallerContext,
  input: Input,
): Promise<BookingResult> {
  return commitBooking(context, input.slotId, batch =>
    moveAppointment(context, batch, input),
  );
}
