import { parseISO } from 'date-fns/parseISO';
import type { Complaint } from '../../domain/complaints/complaint';
import type { Language } from '../../domain/language';
import { formatCalendarDate, formatInstant } from './formatDates';

/** Adds the time of a target in hours. Both are the governorate's, in every time zone. */
export function formatDueDate(
  { dueLocalDate, dueLocalTime }: Complaint,
  style: 'date' | 'fullDate',
  language: Language,
): string {
  return dueLocalTime === null
    ? formatCalendarDate(dueLocalDate, style, language)
    : formatInstant(
        parseISO(`${dueLocalDate}T${dueLocalTime}`),
        'dateTime',
        language,
      );
}
