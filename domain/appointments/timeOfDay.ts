import * as z from 'zod';

/** A wall-clock time as `HH:mm`. Such strings sort chronologically. */
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export function getMinuteOfDay(localTime: string): number {
  const [hours, minutes] = localTime.split(':').map(Number);
  return hours * 60 + minutes;
}
