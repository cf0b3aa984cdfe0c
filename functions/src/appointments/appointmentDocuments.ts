import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import {
  getReminderNotificationId,
  getReminderTime,
} from '../../../domain/appointments/appointmentRules';
import type { ServerContext } from '../runtime/context';
import { incrementBookedCount } from './bookingCounts';
import type { ScheduledSlot } from './computeSlots';
import { formatHijriDate } from './formatHijriDate';

type SlotFields = Pick<
  Appointment,
  | 'slotId'
  | 'start'
  | 'end'
  | 'localDate'
  | 'localTime'
  | 'hijriDate'
  | 'reminderDueAt'
>;

export function getAppointmentReference(
  { firestore }: ServerContext,
  appointmentId: string,
): DocumentReference {
  return firestore.doc(`appointments/${appointmentId}`);
}

/** Returns the fields of an appointment that depend on its slot. */
export function buildSlotFields(slot: ScheduledSlot, now: Date): SlotFields {
  const reminderTime = getReminderTime(slot);
  return {
    slotId: slot.id,
    start: slot.start,
    end: slot.end,
    localDate: slot.localDate,
    localTime: slot.localTime,
    hijriDate: formatHijriDate(slot.localDate),
    reminderDueAt: reminderTime >= now ? reminderTime : null,
  };
}

export function updateAppointment(
  context: ServerContext,
  transaction: Transaction,
  appointmentId: string,
  changes: Partial<Appointment>,
): void {
  transaction.update(getAppointmentReference(context, appointmentId), {
    ...changes,
    updatedAt: context.now,
  });
}

/** Decrements the slot's count and deletes the inbox reminder that names its time. */
export function releaseSlot(
  context: ServerContext,
  transaction: Transaction,
  appointment: Appointment,
): void {
  incrementBookedCount(context, transaction, appointment, -1);
  transaction.delete(
    context.firestore.doc(
      `notifications/${getReminderNotificationId(appointment)}`,
    ),
  );
}

/** `transaction` must have read `appointment` with the status `booked`. */
export function writeCancellation(
  context: ServerContext,
  transaction: Transaction,
  appointment: Appointment,
  cancellationReason: string | null = null,
): void {
  releaseSlot(context, transaction, appointment);
  updateAppointment(context, transaction, appointment.id, {
    status: 'cancelled',
    cancellationReason,
    reminderDueAt: null,
  });
}
