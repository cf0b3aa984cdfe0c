import type { Language } from '../../domain/language';

/** Each language under its own name, so that a reader of either can find theirs. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];
