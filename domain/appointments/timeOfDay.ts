import * as z from 'zod';

const MINUTES_PER_DAY = 24 * 60;

/** A wall-clock time as `HH:mm`. Such strings sort chronologically. */
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export function getMinuteOfDay(localTime: string): number {
  const [hours, minutes] = localTime.split(':').map(Number);
  return hours * 60 + minutes;
}

/** An `endTime` of `00:00` is the midnight that ends the day. */
export function getEndMinute(endTime: string): number {
  return getMinuteOfDay(endTime) || MINUTES_PER_DAY;
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
