import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type NumberType,
} from 'libphonenumber-js/max';
import * as z from 'zod';
import { isolateLeftToRight } from '../text/bidi';
import { normaliseNumericText } from '../text/normalisation';

/** Some numbering plans, such as North America's, do not distinguish mobile numbers from landlines. */
const MOBILE_NUMBER_TYPES: NumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

export interface MobileNumber {
  e164: string;
  /** ISO 3166-1 alpha-2. Null for a non-geographic number. */
  region: string | null;
}

/**
 * Returns null unless `text` is a valid mobile number. When `defaultRegion` is
 * null, `text` must have the international format.
 */
export function parseMobileNumber(
  text: string,
  defaultRegion: string | null,
): MobileNumber | null {
  const normalisedText = normaliseNumericText(text)
    .replace(/[\s()]/g, '')
    .replace(/^00/, '+')
    // A right-to-left field can put the plus sign after the digits.
    .replace(/^([^+]+)\+$/, '+$1');
  const phoneNumber = parsePhoneNumberFromString(normalisedText, {
    defaultCountry:
      defaultRegion && isSupportedCountry(defaultRegion)
        ? defaultRegion
        : undefined,
    extract: false,
  });
  if (!phoneNumber || !MOBILE_NUMBER_TYPES.includes(phoneNumber.getType())) {
    return null;
  }
  return { e164: phoneNumber.number, region: phoneNumber.country ?? null };
}

/** Groups the digits for reading aloud. The result stays left-to-right and on one line. */
export function formatPhoneNumber(e164: string): string {
  return isolateLeftToRight(
    formatIncompletePhoneNumber(e164).replace(/ /g, '\u00A0'),
  );
}

/** Parses a typed mobile number to E.164. */
export function createMobileNumberSchema(
  defaultRegion: string | null,
): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const mobileNumber = parseMobileNumber(input, defaultRegion);
    if (!mobileNumber) {
      context.issues.push({
        code: 'custom',
        params: { reason: 'invalid-phone' },
        input,
      });
      return z.NEVER;
    }
    return mobileNumber.e164;
  });
}
