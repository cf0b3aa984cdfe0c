const ARABIC_INDIC_DIGITS = /[\u0660-\u0669]/g;
const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_DIGITS = /[\u06F0-\u06F9]/g;
const PERSIAN_ZERO = 0x06f0;

/** Unicode category Cf: zero-width characters, direction marks and the byte order mark. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Embeddings, overrides and isolates, which can reorder the text around them. */
const BIDI_SCOPE_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNPRINTABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

const BLANK_CHARACTER = /[\s\u00AD\u061C\u200B-\u200F\u2060\u2800\u3164]/;

export function convertToLatinDigits(text: string): string {
  return text
    .replace(ARABIC_INDIC_DIGITS, digit =>
      String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO),
    )
    .replace(PERSIAN_DIGITS, digit =>
      String(digit.charCodeAt(0) - PERSIAN_ZERO),
    );
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '');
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

/** Returns prose as typed, trimmed and without control characters. */
export function normaliseMultilineText(text: string): string {
  return trimBlankCharacters(
    text
      .replace(/\r\n?/g, '\n')
      .replace(BIDI_SCOPE_CONTROLS, '')
      .replace(UNPRINTABLE_CHARACTERS, ''),
  );
}

/** Like `normaliseMultilineText`, and replaces line breaks and tabs with a space. */
export function normaliseSingleLineText(text: string): string {
  return normaliseMultilineText(text).replace(/[\t\n\u2028\u2029]+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
