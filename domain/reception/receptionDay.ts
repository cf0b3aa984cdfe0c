import type * as z from 'zod';
import { appointmentSchema } from '../appointments/appointment';
import { normaliseBookingCode } from '../appointments/bookingCode';
import { includesSearchText } from '../text/searchText';

/** The fields that the desk uses. The phone stores whole days, so it omits the others. */
export const receptionBookingSchema = appointmentSchema.pick({
  id: true,
  userId: true,
  displayName: true,
  serviceId: true,
  serviceName: true,
  slotId: true,
  start: true,
  end: true,
  localDate: true,
  localTime: true,
  code: true,
  status: true,
  cancellationReason: true,
  cancellationReasonByLanguage: true,
  updatedAt: true,
});

export type ReceptionBooking = z.infer<typeof receptionBookingSchema>;

export const SECTION_BY_STATUS = {
  booked: 'expected',
  attended: 'done',
  no_show: 'done',
  cancelled: 'cancelled',
} as const;

const SECTION_NAMES = ['expected', 'done', 'cancelled'] as const;

export function canMarkNoShow(
  { start }: Pick<ReceptionBooking, 'start'>,
  now: Date,
): boolean {
  return now >= start;
}

/** `searchText` is part of a booking code or of a name. Blank text matches every booking. */
export function searchBookings(
  bookings: ReceptionBooking[],
  searchText: string,
): ReceptionBooking[] {
  const code = normaliseBookingCode(searchText);
  return bookings.filter(booking =>
    code === null
      ? includesSearchText(booking.displayName ?? '', searchText)
      : booking.code.includes(code),
  );
}

/** Keeps the order of `bookings` inside each section. */
export function sortBySection(
  bookings: ReceptionBooking[],
): ReceptionBooking[] {
  return SECTION_NAMES.flatMap(section =>
    bookings.filter(({ status }) => SECTION_BY_STATUS[status] === section),
  );
}
