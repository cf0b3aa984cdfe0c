import {
  convertToLatinDigits,
  removeInvisibleCharacters,
} from './normalisation';

const COMBINING_MARKS_AND_TATWEEL = /[\p{M}\u0640]/gu;

/** Letters that people type interchangeably, including those of Persian and Urdu keyboards. */
const EQUIVALENT_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

/** Returns lower-case words separated by one space, without diacritics or spelling variants. */
export function normaliseSearchText(text: string): string {
  // NFKD separates hamza and madda from their letter as combining marks.
  return convertToLatinDigits(removeInvisibleCharacters(text).normalize('NFKD'))
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_TATWEEL, '')
    .replace(/[ٱةىیک]/g, letter => EQUIVALENT_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** True if `text` contains each word of `searchText`, in any order. */
export function includesSearchText(text: string, searchText: string): boolean {
  const normalisedText = normaliseSearchText(text);
  return normaliseSearchText(searchText)
    .split(' ')
    .every(word => normalisedText.includes(word));
}
