import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import type { TFunction } from 'i18next';
import type { Complaint } from '../../domain/complaints/complaint';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dateTime';
import type { Language } from '../../domain/language';
import { getServerTime } from '../utils/serverClock';

const DATE_LOCALES = { ar, en: enGB };

const DATE_PATTERNS = {
  date: 'd MMM yyyy',
  dateTime: 'd MMM yyyy HH:mm',
  fullDate: 'EEEE d MMMM yyyy',
  dayAndMonth: 'd MMM',
  monthAndYear: 'MMMM yyyy',
  month: 'MMM',
  weekday: 'EEE',
  day: 'd',
  time: 'HH:mm',
};

/** Arabic does not abbreviate month or weekday names. */
const ARABIC_DATE_PATTERNS: typeof DATE_PATTERNS = {
  ...DATE_PATTERNS,
  date: 'd MMMM yyyy',
  dateTime: 'd MMMM yyyy، HH:mm',
  dayAndMonth: 'd MMMM',
  month: 'MMMM',
  weekday: 'EEEE',
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats an instant in the device's time zone, with Latin digits. */
export function formatInstant(
  instant: Date,
  style: DateStyle,
  language: Language,
): string {
  const patterns = language === 'ar' ? ARABIC_DATE_PATTERNS : DATE_PATTERNS;
  return format(instant, patterns[style], { locale: DATE_LOCALES[language] });
}

/** Formats `YYYY-MM-DD` as the same calendar date in every time zone. */
export function formatCalendarDate(
  localDate: string,
  style: DateStyle,
  language: Language,
): string {
  return formatInstant(parseISO(localDate), style, language);
}

/** A null date leaves that end of the range open. */
export function formatDateRange(
  startDate: string | null,
  endDate: string | null,
  language: Language,
): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates
    .map(date => (date ? formatCalendarDate(date, 'date', language) : '…'))
    .map(text => text.replace(/ /g, '\u00A0'))
    .join(' – ');
}

/** `weekdayIndex` 0 is Sunday. */
export function formatWeekday(
  weekdayIndex: number,
  language: Language,
): string {
  return formatInstant(
    setDay(getServerTime(), weekdayIndex),
    'weekday',
    language,
  );
}

/** Returns the device's calendar date at `instant`, as `YYYY-MM-DD`. */
export function getDeviceLocalDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

export function formatElapsedTime(instant: Date, t: TFunction): string {
  const elapsedMs = getServerTime().getTime() - instant.getTime();
  if (elapsedMs < MINUTE_MS) {
    return t('common.justNow');
  }
  if (elapsedMs < HOUR_MS) {
    return t('common.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (elapsedMs < DAY_MS) {
    return t('common.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  }
  return t('common.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
}

/** Returns `m:ss`. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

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

/** `month` is `YYYY-MM`. */
export function formatMonth(
  month: string,
  language: Language,
  style: 'month' | 'monthAndYear' = 'monthAndYear',
): string {
  return formatCalendarDate(`${month}-01`, style, language);
}
