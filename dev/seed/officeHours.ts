import { DAY_MS, HOUR_MS } from '../../domain/dateTime';
import { addDaysToLocalDate, getWeekdayIndex } from '../../domain/localDate';
import type { User } from '../../domain/users/user';
import type {
  CallerContext,
  ServerContext,
} from '../../functions/src/runtime/context';
import { DEMO_SETTINGS } from './governorate';

/** The demo's time zone has one offset all year, and each office day lies within one UTC day. */
const OPENING_TIME = '07:30+04:00';
const OFFICE_DAY_MS = 7 * HOUR_MS;
const OFFICE_SHARE_OF_WEEK =
  (DEMO_SETTINGS.workingDays.length * OFFICE_DAY_MS) / (7 * DAY_MS);

/**
 * Returns an instant within office hours, about `ageMs` before `now`. A week of age is
 * scaled to a week's office hours, so a greater `ageMs` always gives an earlier instant.
 */
export function getOfficeInstant(now: Date, ageMs = 0): Date {
  let remainingMs = ageMs * OFFICE_SHARE_OF_WEEK;
  let localDate = now.toISOString().slice(0, 10);
  for (;;) {
    if (DEMO_SETTINGS.workingDays.includes(getWeekdayIndex(localDate))) {
      const startMs = Date.parse(`${localDate}T${OPENING_TIME}`);
      const elapsedMs = Math.min(now.getTime() - startMs, OFFICE_DAY_MS);
      if (remainingMs <= elapsedMs) {
        return new Date(startMs + elapsedMs - remainingMs);
      }
      remainingMs -= Math.max(elapsedMs, 0);
    }
    localDate = addDaysToLocalDate(localDate, -1);
  }
}

/** Returns the context of a call at `getOfficeInstant(context.now, ageMs)`. */
export function createOfficeContext(
  context: ServerContext,
  caller: User,
  ageMs = 0,
): CallerContext {
  return { ...context, caller, now: getOfficeInstant(context.now, ageMs) };
}
