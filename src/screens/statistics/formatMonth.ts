import type { Language } from '../../../domain/language';
import { formatCalendarDate } from '../../i18n/formatDates';

/** `month` is `YYYY-MM`. */
export function formatMonth(
  month: string,
  language: Language,
  style: 'month' | 'monthAndYear' = 'monthAndYear',
): string {
  return formatCalendarDate(`${month}-01`, style, language);
}
