import type { TFunction } from 'i18next';
import type { NoticePeriod } from '../../../domain/announcements/serviceNotice';
import type { Language } from '../../../domain/language';
import { formatCalendarDate } from '../../i18n/formatDates';

export function formatNoticePeriod(
  { startDate, startTime, endDate, endTime }: NoticePeriod,
  t: TFunction,
  language: Language,
): string {
  return t(
    startDate === endDate
      ? 'announcements.singleDayPeriod'
      : 'announcements.multiDayPeriod',
    {
      startDate: formatCalendarDate(startDate, 'dayAndMonth', language),
      startTime,
      endDate: formatCalendarDate(endDate, 'dayAndMonth', language),
      endTime,
    },
  );
}
