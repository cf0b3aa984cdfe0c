import type { HijriDate } from '../../../domain/appointments/appointment';
import type { Language } from '../../../domain/language';

/** ICU's transliteration of ayn. IBM Plex Sans Arabic renders it like a backtick. */
const TURNED_COMMA = '\u02BB';
const APOSTROPHE = '\u2019';

/** Filled on first use, because loading calendar data would slow the cold start of every function. */
const formatters: Partial<Record<Language, Intl.DateTimeFormat>> = {};

function getFormatter(language: Language): Intl.DateTimeFormat {
  formatters[language] ??= new Intl.DateTimeFormat(language, {
    calendar: 'islamic-umalqura',
    numberingSystem: 'latn',
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return formatters[language];
}

function formatInLanguage(localDate: string, language: Language): string {
  const parts = getFormatter(language).formatToParts(new Date(localDate));
  // The order and the punctuation of the parts differ between ICU versions.
  return ['day', 'month', 'year', 'era']
    .flatMap(type => parts.find(part => part.type === type)?.value ?? [])
    .join(' ');
}

export function formatHijriDate(localDate: string): HijriDate {
  return {
    ar: formatInLanguage(localDate, 'ar'),
    en: formatInLanguage(localDate, 'en').replaceAll(TURNED_COMMA, APOSTROPHE),
  };
}
