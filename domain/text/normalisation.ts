/** The code point of zero in each script whose digits residents' keyboards type. */
const ZERO_CODE_POINTS = {
  arabic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  sinhala: 0x0de6,
  thai: 0x0e50,
  myanmar: 0x1040,
  fullwidth: 0xff10,
};
const LATIN_DIGIT_BY_DIGIT = new Map(
  Object.values(ZERO_CODE_POINTS).flatMap(zero =>
    Array.from(
      '0123456789',
      (latinDigit, value) =>
        [String.fromCodePoint(zero + value), latinDigit] as const,
    ),
  ),
);

/** Unicode category Cf: zero-width characters, direction marks and the byte order mark. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Embeddings, overrides and isolates, which can reorder the text around them. */
const BIDI_SCOPE_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNPRINTABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

/** Includes the Hangul fillers, which are invisible although Unicode classes them as letters. */
const BLANK_CHARACTER =
  /[\s\u00AD\u061C\u115F\u1160\u200B-\u200F\u2060\u2800\u3164\uFFA0]/;
const BLANK_RUN = new RegExp(`${BLANK_CHARACTER.source}+`, 'g');
const MAX_BLANK_RUN_LENGTH = 12;
const MAX_CONSECUTIVE_LINE_FEEDS = 2;

/** Six is more than a letter carries in any script, and keeps the tags of a flag emoji. */
const STACKED_MARKS = /([\p{M}\p{Cf}]{6})[\p{M}\p{Cf}]+/gu;

/** Tatweel is classed as a letter, but only lengthens one. */
const LETTER_OR_DIGIT = /(?!\u0640)[\p{L}\p{N}]/u;

export function convertToLatinDigits(text: string): string {
  return text.replace(
    /\p{Nd}/gu,
    digit => LATIN_DIGIT_BY_DIGIT.get(digit) ?? digit,
  );
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text.replace(BLANK_RUN, ''));
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '');
}

/** Returns a typed number, code or reference with Latin digits and without invisible characters. */
export function normaliseNumericText(text: string): string {
  return convertToLatinDigits(removeInvisibleCharacters(text));
}

function trimBlankCharacters(text: string): string {
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && BLANK_CHARACTER.test(text[startIndex])) {
    startIndex += 1;
  }
  while (endIndex > startIndex && BLANK_CHARACTER.test(text[endIndex - 1])) {
    endIndex -= 1;
  }
  return text.slice(startIndex, endIndex);
}

function shortenBlankRun(run: string): string {
  const lineFeedCount = run.split('\n').length - 1;
  if (
    run.length <= MAX_BLANK_RUN_LENGTH &&
    lineFeedCount <= MAX_CONSECUTIVE_LINE_FEEDS
  ) {
    return run;
  }
  return (
    '\n'.repeat(Math.min(lineFeedCount, MAX_CONSECUTIVE_LINE_FEEDS)) || ' '
  );
}

/** Returns prose as typed, trimmed, and without control characters or long runs of blanks and marks. */
export function normaliseMultilineText(text: string): string {
  return trimBlankCharacters(
    text
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replace(BIDI_SCOPE_CONTROLS, '')
      .replace(UNPRINTABLE_CHARACTERS, '')
      .replace(STACKED_MARKS, '$1')
      .replace(BLANK_RUN, shortenBlankRun),
  );
}

/** Like `normaliseMultilineText`, and replaces line breaks and tabs with a space. */
export function normaliseSingleLineText(text: string): string {
  return normaliseMultilineText(text).replace(/[\t\n]+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
