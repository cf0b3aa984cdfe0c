import { MINUTE_MS } from '../dateTime';
import { getWeekdayIndex } from '../localDate';
import type { Appointment } from './appointment';
import {
  isDatedTemplate,
  isTemplateValidOn,
  type SlotTemplate,
} from './slotTemplate';
import { getMinuteOfDay } from './timeOfDay';

/** Wall-clock minutes after midnight. `endMinute` is exclusive. */
export interface OpeningPeriod {
  startMinute: number;
  endMinute: number;
}

/** Returns the periods that one service's `templates` give on `localDate`, earliest first. */
export function listOpeningPeriods(
  templates: SlotTemplate[],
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
      endMinute: getMinuteOfDay(template.endTime),
    }))
    .sort((first, second) => first.startMinute - second.startMinute);
}

/** The appointment can span adjacent periods, and need not start on a slot boundary. */
export function isWithinOpeningHours(
  templates: SlotTemplate[],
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
