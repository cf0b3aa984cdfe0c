import type { TFunction } from 'i18next';
import type { OpeningHoursInput } from '../../../../domain/appointments/periodDefects';
import { LIST_SEPARATORS, type Language } from '../../../../domain/language';
import {
  isolateLeftToRight,
  isolateUserText,
} from '../../../../domain/text/bidi';
import { formatCalendarDate, formatWeekday } from '../../../i18n/formatDates';

/** Returns one line for each part, so that the time range does not wrap. */
export function formatPeriod(
  period: OpeningHoursInput['periods'][number],
  language: Language,
  t: TFunction,
): string {
  const weekdayNames = period.weekdays.map(index =>
    formatWeekday(index, language),
  );
  const dateTexts = (['validFrom', 'validTo'] as const).flatMap(field =>
    period[field]
      ? `${t(`auditFields.${field}`)} ${isolateUserText(formatCalendarDate(period[field], 'date', language))}`
      : [],
  );
  return [
    isolateUserText(weekdayNames.join(LIST_SEPARATORS[language])),
    isolateLeftToRight(`${period.startTime}–${period.endTime}`),
    ...dateTexts,
  ].join('\n');
}
