import { normaliseSearchText } from '../text/searchText';
import { ITEM_CATEGORY_KEYWORDS } from './itemCategory';
import type { LostFoundPost } from './lostFoundPost';

export const MAX_SEARCH_TOKEN_COUNT = 400;
const MAX_WORD_LENGTH = 24;

const ARTICLE = 'ال';

/**
 * The Arabic article, with an attached conjunction or preposition, before at least
 * two letters. It repeats because a word can start with the article's letters:
 * «ألعاب» and «الألعاب» must produce the same token.
 */
const LEADING_ARTICLES = /^(?:[وف]?(?:[بك]?ال|لل)(?=..))+/;

/** The attached conjunction of «ومفاتيح». It can also be a word's first letter, so both forms are indexed. */
const LEADING_CONJUNCTION = /^و(?=...)/;

type SearchablePost = Pick<LostFoundPost, 'title' | 'description' | 'category'>;

/** Separates digits from letters, so that "iPhone15" and "iPhone 15" have the same words. */
function splitWords(text: string): string[] {
  const words = normaliseSearchText(text).match(/\p{L}+|\p{N}+/gu) ?? [];
  return words.map(word => Array.from(word).slice(0, MAX_WORD_LENGTH).join(''));
}

function removeArticles(word: string): string {
  return word.replace(LEADING_ARTICLES, '');
}

function listIndexedWords(text: string): string[] {
  return splitWords(text).flatMap(word => [
    word,
    word.replace(LEADING_CONJUNCTION, ''),
  ]);
}

/** Includes the prefixes of the definite form, so that «الج» finds «جواز» while it is being typed. */
function listPrefixes(word: string): string[] {
  const forms = /^[ء-ي]/.test(word)
    ? [word, ARTICLE + removeArticles(word)]
    : [word];
  return forms.flatMap(form =>
    Array.from(form).map((_, index, letters) =>
      letters.slice(0, index + 1).join(''),
    ),
  );
}

function listQueryTokens(searchText: string): string[] {
  return splitWords(searchText).map(removeArticles);
}

/** Returns the category's keywords, the title's prefixes and the description's whole words. */
export function buildSearchTokens({
  title,
  description,
  category,
}: SearchablePost): string[] {
  const keywords = Object.values(ITEM_CATEGORY_KEYWORDS[category ?? 'other']);
  const tokens = [
    ...keywords.flatMap(splitWords),
    ...listIndexedWords(title).flatMap(listPrefixes),
    ...listIndexedWords(description),
  ].map(removeArticles);
  return [...new Set(tokens)].slice(0, MAX_SEARCH_TOKEN_COUNT);
}

/** Returns the value for `array-contains` on `searchTokens`: the longest word, or null if `searchText` has none. */
export function getQueryToken(searchText: string): string | null {
  const tokens = listQueryTokens(searchText).sort(
    (first, second) => second.length - first.length,
  );
  return tokens[0] ?? null;
}

/** True if `post` has every word of `searchText`. Firestore can check only one. */
export function matchesSearchText(
  post: SearchablePost,
  searchText: string,
): boolean {
  const postTokens = new Set(buildSearchTokens(post));
  return listQueryTokens(searchText).every(token => postTokens.has(token));
}
