import { HOUR_MS } from '../dateTime';
import type { Appointment } from './appointment';

const CANCELLATION_NOTICE_MS = 2 * HOUR_MS;
const REMINDER_LEAD_TIME_MS = 24 * HOUR_MS;

/** Booked and not yet ended, so an unmarked past appointment is not active. */
export function isAppointmentActive(
  { status, end }: Pick<Appointment, 'status' | 'end'>,
  now: Date,
): boolean {
  return status === 'booked' && now < end;
}

/** Returns the last instant at which the owner can cancel or reschedule. */
export function getCancellationDeadline({
  start,
}: Pick<Appointment, 'start'>): Date {
  return new Date(start.getTime() - CANCELLATION_NOTICE_MS);
}

export function canCancelOrReschedule(
  appointment: Pick<Appointment, 'status' | 'start'>,
  now: Date,
): boolean {
  return (
    appointment.status === 'booked' &&
    now <= getCancellationDeadline(appointment)
  );
}

/** `today` is the office's local date. */
export function canMarkAttendance(
  { status, localDate }: Pick<Appointment, 'status' | 'localDate'>,
  today: string,
): boolean {
  return status !== 'cancelled' && localDate <= today;
}

/** An appointment that is booked after this instant has no reminder. */
export function getReminderTime({ start }: Pick<Appointment, 'start'>): Date {
  return new Date(start.getTime() - REMINDER_LEAD_TIME_MS);
}

/** The id of the inbox item and of the phone's alert. Rescheduling changes it. */
export function getReminderNotificationId({
  id,
  start,
}: Pick<Appointment, 'id' | 'start'>): string {
  return `reminder-${id}-${start.getTime()}`;
}
