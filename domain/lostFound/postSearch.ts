import {
  buildWordAndPrefixTokens,
  buildWordTokens,
  hasSearchTerm,
  parseSearchTerms,
} from '../text/searchText';
import { ITEM_CATEGORY_KEYWORDS } from './itemCategory';
import type { LostFoundPost } from './lostFoundPost';

/** Above the count that prose of the maximum length yields. */
export const MAX_SEARCH_TOKEN_COUNT = 1200;

/** Firestore allows 100 filters and orders in a query's disjunctive normal form, and each token adds up to 5. */
const MAX_QUERY_TOKEN_COUNT = 19;
const MAX_QUERY_TERM_COUNT = 4;

type SearchablePost = Pick<LostFoundPost, 'title' | 'description' | 'category'>;

/** Indexes the words of the category's keywords, the title and the description, and the title's prefixes. */
export function buildSearchTokens({
  title,
  description,
  category,
}: SearchablePost): string[] {
  const keywords = Object.values(
    ITEM_CATEGORY_KEYWORDS[category ?? 'other'],
  ).flatMap(text => text.split(' '));
  const tokens = [
    ...keywords.flatMap(buildWordTokens),
    ...buildWordAndPrefixTokens(title),
    ...buildWordTokens(description),
  ];
  return [...new Set(tokens)].slice(0, MAX_SEARCH_TOKEN_COUNT);
}

/**
 * Returns values for `array-contains-any` on `searchTokens`, one for each of the longest
 * words of `searchText`, longest first. Any one of them selects every matching post.
 */
export function listQueryTokenGroups(searchText: string): string[][] {
  return parseSearchTerms(searchText)
    .sort((first, second) => second.word.length - first.word.length)
    .slice(0, MAX_QUERY_TERM_COUNT)
    .map(({ tokens }) => tokens.slice(0, MAX_QUERY_TOKEN_COUNT));
}

/** True if `post` has every word of `searchText`. Firestore can check only one. */
export function matchesSearchText(
  post: SearchablePost,
  searchText: string,
): boolean {
  const postTokens = new Set(buildSearchTokens(post));
  return parseSearchTerms(searchText).every(term =>
    hasSearchTerm(postTokens, term),
  );
}
