// Hermes has no Intl.PluralRules, and i18next then selects the wrong Arabic plural.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../domain/language';
import { arabicTranslation } from './ar/translation';
import { englishTranslation } from './en/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslation };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: {
      ar: { translation: arabicTranslation },
      en: { translation: englishTranslation },
    },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
