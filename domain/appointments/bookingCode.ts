import { normaliseNumericText } from '../text/normalisation';

/** A code has only digits, so that it can be read aloud in Arabic and in English. */
export const BOOKING_CODE_LENGTH = 6;

/** Returns the Latin digits of a whole or partial typed code, or null for other text, such as a name. */
export function normaliseBookingCode(text: string): string | null {
  const code = normaliseNumericText(text).replace(/[\s\u2010-\u2015-]/g, '');
  return /^\d+$/.test(code) && code.length <= BOOKING_CODE_LENGTH ? code : null;
}
