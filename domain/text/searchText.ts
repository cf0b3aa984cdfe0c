import type { BilingualName } from '../language';
import { splitSearchWords } from './searchWords';
import { listStems, listWordForms } from './stemming';

/** Ends a stem's token, so that the stem of «ساعة» does not match a prefix of «ساعدوني». */
const STEM_TERMINATOR = '.';

const LEADING_ARTICLE = /^ال(?=.)/;
const DETACHED_ARTICLES = new Set(['ال', 'al']);
const STOP_WORDS = new Set([
  ...['و', 'او', 'ب', 'ل', 'في', 'من', 'عن', 'مع'],
  ...['a', 'an', 'the', 'and', 'or', 'of', 'in', 'at', 'my', 's'],
]);

/** The first word of a compound, such as «عبد» or "street". The lengths limit the token count, which is higher for Arabic. */
const COMPOUND_HEAD = /^(?:.{1,5}|[a-z]{6,8})$/;
/** A word that can match inside another. Short and Arabic words occur inside too many, as "ali" does in "Khalid". */
const INFIX_WORD = /^[a-z\d]{4,}$/;

/** One word of a search. A text has the word if it has any of `tokens`. */
export interface SearchTerm {
  word: string;
  tokens: string[];
}

/** Returns `words[index]` joined to the next word, if people could write the two as one. */
function listCompoundsAt(words: string[], index: number): string[] {
  const head: string | undefined = words[index];
  const tail: string | undefined = words[index + 1];
  const isJoinable =
    head !== undefined &&
    tail !== undefined &&
    COMPOUND_HEAD.test(head) &&
    !STOP_WORDS.has(head) &&
    !STOP_WORDS.has(tail);
  return isJoinable ? [head + tail] : [];
}

function listWordsAndCompounds(text: string): string[] {
  const words = splitSearchWords(text);
  return [
    ...words,
    ...words.flatMap((_, index) => listCompoundsAt(words, index)),
  ];
}

function listStemTokens(word: string): string[] {
  return listStems(word).map(stem => stem + STEM_TERMINATOR);
}

function listPrefixes(word: string): string[] {
  return Array.from(word).map((_, index, letters) =>
    letters.slice(0, index + 1).join(''),
  );
}

/** Returns the tokens by which whole words find `text`. They can repeat. */
export function buildWordTokens(text: string): string[] {
  return listWordsAndCompounds(text).flatMap(listStemTokens);
}

/** Like `buildWordTokens`, and a partly typed word also finds `text`. */
export function buildWordAndPrefixTokens(text: string): string[] {
  return listWordsAndCompounds(text).flatMap(word => [
    ...listStemTokens(word),
    ...listWordForms(word).flatMap(listPrefixes),
  ]);
}

/** Omits stop words and detached articles, unless `searchText` has no other word. */
export function parseSearchTerms(searchText: string): SearchTerm[] {
  const terms = splitSearchWords(searchText).map((word, index, words) => {
    const tokens = [
      word,
      ...listCompoundsAt(words, index - 1),
      ...listCompoundsAt(words, index),
    ].flatMap(spelling => [
      spelling,
      spelling.replace(LEADING_ARTICLE, ''),
      ...listStemTokens(spelling),
    ]);
    return { word, tokens: [...new Set(tokens)] };
  });
  const significantTerms = terms.filter(
    ({ word }) => !STOP_WORDS.has(word) && !DETACHED_ARTICLES.has(word),
  );
  return significantTerms.length > 0 ? significantTerms : terms;
}

export function hasSearchTerm(
  textTokens: Set<string>,
  { tokens }: SearchTerm,
): boolean {
  return tokens.some(token => textTokens.has(token));
}

/**
 * For lists that are searched on the phone. True if `text` has each word of
 * `searchText`, in any order. Unlike stored tokens, it finds "light" in "Streetlight".
 */
export function includesSearchText(text: string, searchText: string): boolean {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) {
    return true;
  }
  const textTokens = new Set(buildWordAndPrefixTokens(text));
  const normalisedText = splitSearchWords(text).join(' ');
  return terms.every(
    term =>
      hasSearchTerm(textTokens, term) ||
      (INFIX_WORD.test(term.word) && normalisedText.includes(term.word)),
  );
}

/** Searches both names, regardless of the app's language. */
export function matchesBilingualName(
  { nameAr, nameEn }: BilingualName,
  searchText: string,
): boolean {
  return includesSearchText(`${nameAr} ${nameEn}`, searchText);
}
