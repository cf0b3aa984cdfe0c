import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { listLocalDates } from '../localDate';

const BOOKING_WINDOW_DAYS = 30;

/** `slots/{id}`. Its first booking creates it. */
export const slotSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  localDate: z.string(),
  start: dateTimeSchema,
  end: dateTimeSchema,
  booked: z.number(),
});

export type Slot = z.infer<typeof slotSchema>;
export type SlotInterval = Pick<Slot, 'start' | 'end'>;
export type BookedInterval = Pick<Slot, 'start' | 'end' | 'booked'>;

/** Returns `today` and the local dates after it that can be booked. */
export function listBookableDates(today: string): string[] {
  return listLocalDates(today, BOOKING_WINDOW_DAYS);
}

/**
 * True when the bookings reach `capacity` at any instant of `slot`. Bookings made
 * before a change of `slotMinutes` can overlap it in part.
 */
export function isSlotFull(
  slot: SlotInterval,
  bookedIntervals: BookedInterval[],
  capacity: number,
): boolean {
  const overlappingIntervals = bookedIntervals.filter(
    ({ start, end }) =>
      start.getTime() < slot.end.getTime() &&
      slot.start.getTime() < end.getTime(),
  );
  // The number of simultaneous bookings rises only where an interval starts.
  return overlappingIntervals.some(
    ({ start: instant }) =>
      overlappingIntervals
        .filter(({ start, end }) => start <= instant && instant < end)
        .reduce((bookedCount, { booked }) => bookedCount + booked, 0) >=
      capacity,
  );
}
