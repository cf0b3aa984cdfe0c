import { MINUTE_MS, SECOND_MS } from '../dateTime';
import { convertToLatinDigits } from '../text/normalisation';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_COOLDOWN_MS = 60 * SECOND_MS;
export const SIGN_IN_CODE_MAX_SENDS_PER_HOUR = 5;

/** Returns the digits of `text` as Latin digits, without limiting the length. */
export function normaliseSignInCode(text: string): string {
  return convertToLatinDigits(text).replace(/\D/g, '');
}
