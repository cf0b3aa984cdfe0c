import type { Language } from '../../../domain/language';

const OPTIONS = { dateStyle: 'full', timeZone: 'UTC' } as const;

const FORMATS: Record<Language, Intl.DateTimeFormat> = {
  ar: new Intl.DateTimeFormat('ar-u-ca-gregory-nu-latn', OPTIONS),
  en: new Intl.DateTimeFormat('en-GB', OPTIONS),
};

/** Returns `localDate`, which is `YYYY-MM-DD`, with its weekday and month in words. */
export function formatFullDate(localDate: string, language: Language): string {
  return FORMATS[language].format(new Date(localDate));
}
