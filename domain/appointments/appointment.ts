import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { bilingualTextSchema, type Language } from '../language';
import { visitDetailsSchema } from './visitDetails';

const APPOINTMENT_STATUSES = [
  'booked',
  'cancelled',
  'attended',
  'no_show',
] as const;
export const appointmentStatusSchema = z.enum(APPOINTMENT_STATUSES);
export type AppointmentStatus = z.infer<typeof appointmentStatusSchema>;

/** An Umm al-Qura date as text with Latin digits, by language. */
export const hijriDateSchema = z.object({ ar: z.string(), en: z.string() });
export type HijriDate = z.infer<typeof hijriDateSchema>;

/** `appointments/{id}`. It holds everything that its screens show, so that they work offline. */
export const appointmentSchema = z.object({
  id: z.string(),
  /** Null if staff booked without a number, and after account deletion, which also clears `displayName`. */
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
  /** Present if staff typed `displayName`, which then never follows the account's name. */
  isBookedByStaff: z.boolean().optional(),
  departmentId: z.string(),
  serviceId: z.string(),
  /** The service's names at the time of booking. */
  serviceName: z.object({ nameAr: z.string(), nameEn: z.string() }),
  /** A copy of the service's, which `copyVisitDetails` updates until the start. */
  visitDetails: visitDetailsSchema.optional(),
  slotId: z.string(),
  start: dateTimeSchema,
  end: dateTimeSchema,
  /** `start` in the governorate's time zone, as `YYYY-MM-DD` and `HH:mm`. */
  localDate: z.string(),
  localTime: z.string(),
  hijriDate: hijriDateSchema,
  /** The dates that it was rescheduled from, by which a desk's query for changes finds it. */
  previousLocalDates: z.array(z.string()).optional(),
  code: z.string(),
  status: appointmentStatusSchema,
  /** Null unless the office cancelled the appointment. */
  cancellationReason: z.string().nullable(),
  /** `cancellationReason` in each language, where it has a translation. */
  cancellationReasonByLanguage: bilingualTextSchema.optional(),
  /** When the server writes the inbox reminder. Null when none is pending. */
  reminderDueAt: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type Appointment = z.infer<typeof appointmentSchema>;

/** Returns null unless the office cancelled the appointment. */
export function getLocalisedCancellationReason(
  appointment: Pick<
    Appointment,
    'cancellationReason' | 'cancellationReasonByLanguage'
  >,
  language: Language,
): string | null {
  return (
    appointment.cancellationReasonByLanguage?.[language] ??
    appointment.cancellationReason
  );
}
