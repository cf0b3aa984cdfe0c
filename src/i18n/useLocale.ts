import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { TEXT_DIRECTIONS, type Language } from '../../domain/language';

interface Locale {
  t: TFunction;
  language: Language;
  direction: 'ltr' | 'rtl';
}

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return { t, language, direction: TEXT_DIRECTIONS[language] };
}
