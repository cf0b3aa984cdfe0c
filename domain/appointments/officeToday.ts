import * as z from 'zod';
import { DAY_MS } from '../dateTime';
import { addDaysToLocalDate } from '../localDate';
import { hijriDateSchema } from './appointment';

export const officeTodaySchema = z.object({
  localDate: z.string(),
  hijriDate: hijriDateSchema,
  /** The first instant of the next day, in ISO 8601. Absent from a value that release 0.1.0 cached. */
  nextDayStart: z.string().optional(),
});

export type OfficeToday = z.infer<typeof officeTodaySchema>;

/** Returns the office's date at `now`, from a response that can be days old. */
export function getOfficeDate(
  { localDate, nextDayStart }: OfficeToday,
  now: Date,
): string {
  if (nextDayStart === undefined || now < new Date(nextDayStart)) {
    return localDate;
  }
  const elapsedMs = now.getTime() - Date.parse(nextDayStart);
  return addDaysToLocalDate(localDate, 1 + Math.floor(elapsedMs / DAY_MS));
}
