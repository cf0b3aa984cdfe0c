import { MINUTE_MS } from '../dateTime';
import { getWeekdayIndex } from '../localDate';
import type { Appointment } from './appointment';
import {
  isDatedTemplate,
  isTemplateValidOn,
  MAX_LOCAL_DATE,
  type WeeklyPeriod,
} from './slotTemplate';
import { getEndMinute, getMinuteOfDay } from './timeOfDay';

/** Wall-clock minutes after midnight. `endMinute` is exclusive. */
export interface OpeningPeriod {
  startMinute: number;
  endMinute: number;
}

/** Returns the periods that one service's `templates` give on `localDate`, earliest first. */
export function listOpeningPeriods(
  templates: WeeklyPeriod[],
  localDate: string,
): OpeningPeriod[] {
  const validTemplates = templates.filter(template =>
    isTemplateValidOn(template, localDate),
  );
  const datedTemplates = validTemplates.filter(isDatedTemplate);
  return (datedTemplates.length > 0 ? datedTemplates : validTemplates)
    .filter(template => template.weekdays.includes(getWeekdayIndex(localDate)))
    .map(template => ({
      startMinute: getMinuteOfDay(template.startTime),
      endMinute: getEndMinute(template.endTime),
    }))
    .sort((first, second) => first.startMinute - second.startMinute);
}

/** Returns the last local date on which any of `templates` is valid, or null if there are none. */
export function getLastOpeningDate(templates: WeeklyPeriod[]): string | null {
  const lastDates = templates.map(({ validTo }) => validTo ?? MAX_LOCAL_DATE);
  return lastDates.sort().at(-1) ?? null;
}

/** The appointment can span adjacent periods, and need not start on a slot boundary. */
export function isWithinOpeningHours(
  templates: WeeklyPeriod[],
  {
    localDate,
    localTime,
    start,
    end,
  }: Pick<Appointment, 'localDate' | 'localTime' | 'start' | 'end'>,
): boolean {
  const startMinute = getMinuteOfDay(localTime);
  let openUntilMinute = startMinute;
  for (const period of listOpeningPeriods(templates, localDate)) {
    if (period.startMinute <= openUntilMinute) {
      openUntilMinute = Math.max(openUntilMinute, period.endMinute);
    }
  }
  return (
    (openUntilMinute - startMinute) * MINUTE_MS >=
    end.getTime() - start.getTime()
  );
}
