import { addDaysToLocalDate } from '../../../domain/localDate';
import type { PublicSettings } from '../../../domain/settings/settings';
import {
  formatLocalDate,
  formatLocalTime,
  getLocalInstant,
} from '../settings/localTime';

const QUIET_HOURS_START = '21:00';
const QUIET_HOURS_END = '08:00';

/** Returns the end of the governorate's night that contains `now`, or null in the daytime. */
export function findQuietHoursEnd(
  now: Date,
  settings: PublicSettings | null,
): Date | null {
  const timeZone = settings?.timeZone ?? 'UTC';
  const localTime = formatLocalTime(now, timeZone);
  if (localTime >= QUIET_HOURS_END && localTime < QUIET_HOURS_START) {
    return null;
  }
  const endLocalDate = addDaysToLocalDate(
    formatLocalDate(now, timeZone),
    localTime < QUIET_HOURS_END ? 0 : 1,
  );
  return getLocalInstant(endLocalDate, QUIET_HOURS_END, timeZone);
}
