import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import {
  appointmentSchema,
  type Appointment,
} from '../../../domain/appointments/appointment';
import {
  getReminderNotificationId,
  getReminderTime,
} from '../../../domain/appointments/appointmentRules';
import type { BilingualText } from '../../../domain/language';
import { parseDocument, type AtomicWriter } from '../database/documents';
import { writeIfUnchanged } from '../database/optimisticWrites';
import type { ServerContext } from '../runtime/context';
import { decrementBookedCount } from './bookingCounts';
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

/** Fails the commit if the appointment changed after `snapshot` was read. */
export function updateAppointment(
  { now }: ServerContext,
  writer: AtomicWriter,
  snapshot: DocumentSnapshot,
  changes: Partial<Appointment>,
): void {
  writeIfUnchanged(writer, snapshot, { ...changes, updatedAt: now });
}

/** Decrements the slot's count and deletes the inbox reminder that names its time. */
export function releaseSlot(
  context: ServerContext,
  writer: AtomicWriter,
  appointment: Appointment,
): void {
  decrementBookedCount(context, writer, appointment);
  writer.delete(
    context.firestore.doc(
      `notifications/${getReminderNotificationId(appointment)}`,
    ),
  );
}

/** `snapshot` must hold an appointment with the status `booked`. */
export function writeCancellation(
  context: ServerContext,
  writer: AtomicWriter,
  snapshot: DocumentSnapshot,
  cancellationReason: string | null = null,
  cancellationReasonByLanguage?: BilingualText,
): void {
  releaseSlot(context, writer, parseDocument(appointmentSchema, snapshot));
  updateAppointment(context, writer, snapshot, {
    status: 'cancelled',
    cancellationReason,
    ...(cancellationReasonByLanguage && { cancellationReasonByLanguage }),
    reminderDueAt: null,
  });
}
