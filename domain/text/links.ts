import {
  findPhoneNumbersInText,
  isSupportedCountry,
} from 'libphonenumber-js/max';
import { find as findLinkifyMatches } from 'linkifyjs';
import type { PublicSettings } from '../settings/settings';
import { convertToLatinDigits } from './normalisation';

const SAFE_URL = /^(?:https?:\/\/|mailto:)/i;

/**
 * linkifyjs accepts any letter in a host name, so it would include the conjunction of
 * «وwww.example.om» and link «العمل.موقع». Only a path keeps its non-ASCII characters.
 */
const PATH_OR_NON_ASCII_CHARACTER = /([a-z]\/[^\s،؛؟«»“”]*)|[^ -~]/gi;

/** The digits of 24-01-2027 are also a valid landline number. */
const NUMERIC_DATE = /^\d{1,2}[-.]\d{1,2}[-.]20\d{2}$/;

/** Takes a date, an amount or a reference whole. */
const ALPHANUMERIC_TOKEN = /\w+(?:[-.,:/]\w+)*/g;

type PhoneSettings = Pick<
  PublicSettings,
  'defaultPhoneRegion' | 'contactPhone' | 'emergencyPhone'
>;

export interface TextSegment {
  text: string;
  /** Null for plain text. Its scheme is `http`, `https`, `mailto` or `tel`. */
  url: string | null;
}

interface LinkRange {
  startIndex: number;
  endIndex: number;
  url: string;
}

function findAddressLinks(text: string): LinkRange[] {
  const maskedText = text.replace(
    PATH_OR_NON_ASCII_CHARACTER,
    (_, path?: string) => path ?? ' ',
  );
  return findLinkifyMatches(maskedText, { defaultProtocol: 'https' })
    .filter(({ href }) => SAFE_URL.test(href))
    .map(({ start, end, href }) => ({
      startIndex: start,
      endIndex: end,
      url: href,
    }));
}

function findPhoneLinks(
  text: string,
  { defaultPhoneRegion }: PhoneSettings,
): LinkRange[] {
  return findPhoneNumbersInText(text, {
    defaultCountry: isSupportedCountry(defaultPhoneRegion)
      ? defaultPhoneRegion
      : undefined,
  })
    .filter(
      ({ startsAt, endsAt }) =>
        !NUMERIC_DATE.test(text.slice(startsAt, endsAt)),
    )
    .map(({ startsAt, endsAt, number }) => ({
      startIndex: startsAt,
      endIndex: endsAt,
      url: `tel:${number.number}`,
    }));
}

/** A short code such as 9999 looks like any other number, so only the governorate's own are linked. */
function findShortCodeLinks(
  text: string,
  { contactPhone, emergencyPhone }: PhoneSettings,
): LinkRange[] {
  return Array.from(text.matchAll(ALPHANUMERIC_TOKEN))
    .filter(([token]) => token === contactPhone || token === emergencyPhone)
    .map(({ 0: token, index }) => ({
      startIndex: index,
      endIndex: index + token.length,
      url: `tel:${token}`,
    }));
}

/** Splits `text` at its web addresses, email addresses and phone numbers. The segments join to `text`. */
export function splitTextAtLinks(
  text: string,
  settings: PhoneSettings,
): TextSegment[] {
  // The conversion keeps every index.
  const latinDigitText = convertToLatinDigits(text);
  const links = [
    ...findAddressLinks(text),
    ...findPhoneLinks(latinDigitText, settings),
    ...findShortCodeLinks(latinDigitText, settings),
  ].sort((first, second) => first.startIndex - second.startIndex);

  const segments: TextSegment[] = [];
  let nextIndex = 0;
  for (const { startIndex, endIndex, url } of links) {
    // Skips a number inside an address.
    if (startIndex >= nextIndex) {
      segments.push(
        { text: text.slice(nextIndex, startIndex), url: null },
        { text: text.slice(startIndex, endIndex), url },
      );
      nextIndex = endIndex;
    }
  }
  return [...segments, { text: text.slice(nextIndex), url: null }];
}
