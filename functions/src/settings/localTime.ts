import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns `YYYY-MM-DD` in `timeZone`. */
export function formatLocalDate(instant: Date, timeZone: string): string {
  return lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd');
}

/** Returns `HH:mm` in `timeZone`. */
export function formatLocalTime(instant: Date, timeZone: string): string {
  return lightFormat(new TZDate(instant, timeZone), 'HH:mm');
}

export function getLocalYear(instant: Date, timeZone: string): number {
  return new TZDate(instant, timeZone).getFullYear();
}

/** Returns the first instant of `localDate` (`YYYY-MM-DD`) in `timeZone`. */
export function getLocalDayStart(localDate: string, timeZone: string): Date {
  return getLocalInstant(localDate, '00:00', timeZone);
}

/** Returns the instant of `localDate` (`YYYY-MM-DD`) at `localTime` (`HH:mm`) in `timeZone`. */
export function getLocalInstant(
  localDate: string,
  localTime: string,
  timeZone: string,
): Date {
  const [year, month, day] = localDate.split('-').map(Number);
  const [hours, minutes] = localTime.split(':').map(Number);
  return new Date(
    new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime(),
  );
}
