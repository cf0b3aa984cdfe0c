import * as z from 'zod';
import { DAY_MS } from './dateTime';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export const localDateSchema = z.iso.date().regex(/^2\d{3}/);

export function addDaysToLocalDate(
  localDate: string,
  dayCount: number,
): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns `dayCount` consecutive dates, starting with `firstDate`. */
export function listLocalDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    addDaysToLocalDate(firstDate, dayIndex),
  );
}

/** 0 is Sunday. */
export function getWeekdayIndex(localDate: string): number {
  return new Date(localDate).getUTCDay();
}
