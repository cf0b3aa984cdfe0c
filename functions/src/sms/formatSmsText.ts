import type { Language } from '../../../domain/language';
import { removeInvisibleCharacters } from '../../../domain/text/normalisation';

/** Prefixes the app's name. In English, direction isolates would force UCS-2, which has 70 characters a segment instead of 160. */
export function formatSmsText(body: string, language: Language): string {
  return language === 'ar'
    ? `جوار: ${body}`
    : `Jiwar: ${removeInvisibleCharacters(body)}.`;
}
