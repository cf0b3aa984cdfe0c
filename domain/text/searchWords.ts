import {
  convertToLatinDigits,
  removeInvisibleCharacters,
} from './normalisation';

const MAX_WORD_LENGTH = 24;

const COMBINING_MARKS_AND_TATWEEL = /[\p{M}\u0640]/gu;

/** Each letter, and those that people type for it by mistake or on Persian and Urdu keyboards. */
const LETTER_VARIANTS = {
  ا: 'ٱ',
  ب: 'پ',
  ت: 'ٹ',
  ج: 'چ',
  د: 'ڈ',
  ر: 'ڑ',
  ز: 'ژ',
  ض: 'ظ',
  ف: 'ڤ',
  ك: 'کگ',
  ن: 'ں',
  ه: 'ةۃہھە',
  ي: 'ىیے',
};
const LETTER_BY_VARIANT = new Map(
  Object.entries(LETTER_VARIANTS).flatMap(([letter, variants]) =>
    Array.from(variants, variant => [variant, letter] as const),
  ),
);

/** «مسئول» for «مسؤول», in NFKD. */
const HAMZA_ON_YEH_BEFORE_WAW = /\u064A\u0654(?=\u0648)/g;
/** The final hamza of «شاطىء» and «كهرباء». «ماء» keeps it, because «ما» is another word. */
const OPTIONAL_FINAL_HAMZA = /(ي|...)ء$/;
/** An Arabic letter repeated for emphasis. */
const REPEATED_LETTER = /([\u0621-\u064A])\1{2,}/g;

/** Separates digits, Arabic letters and other letters, so that "iPhone15" is two words. */
const WORD = /[\u0621-\u064A]+|(?:(?![\u0621-\u064A])\p{L})+|\p{N}+/gu;

/** Returns the words of `text` in lower case, without diacritics or spelling variants. */
export function splitSearchWords(text: string): string[] {
  // NFKD separates hamza and madda from their letter as combining marks.
  const words = convertToLatinDigits(
    removeInvisibleCharacters(text).normalize('NFKD'),
  )
    .toLowerCase()
    .replace(HAMZA_ON_YEH_BEFORE_WAW, 'و')
    .replace(COMBINING_MARKS_AND_TATWEEL, '')
    .replace(
      /[\u0621-\u06D5]/g,
      letter => LETTER_BY_VARIANT.get(letter) ?? letter,
    )
    .replace(REPEATED_LETTER, '$1')
    .match(WORD);
  return (words ?? []).map(word =>
    Array.from(word.replace(OPTIONAL_FINAL_HAMZA, '$1'))
      .slice(0, MAX_WORD_LENGTH)
      .join(''),
  );
}
