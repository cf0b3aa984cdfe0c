import type { Language } from '../../../domain/language';

const LOCALE_BY_LANGUAGE: Record<Language, string> = {
  ar: 'ar-u-ca-gregory-nu-latn',
  en: 'en-GB',
};

/** Returns `localDate`, which is `YYYY-MM-DD`, with its weekday and month in words. */
export function formatFullDate(localDate: string, language: Language): string {
  // An `Intl.DateTimeFormat` at module scope would load the locale data during every cold start.
  return new Date(localDate).toLocaleDateString(LOCALE_BY_LANGUAGE[language], {
    dateStyle: 'full',
    timeZone: 'UTC',
  });
}
