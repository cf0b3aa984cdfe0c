import { hasSearchTerm, parseSearchTerms } from './searchText';

/** Firestore allows 100 filters and orders in a query's disjunctive normal form, and each token adds at most 5. */
export const MAX_QUERY_TOKEN_COUNT = 19;
const MAX_QUERY_TERM_COUNT = 4;

/**
 * Returns values for `array-contains-any` on `searchTokens`, one for each of the longest
 * words of `searchText`, longest first. Any one of them selects every matching document.
 */
export function listQueryTokenGroups(searchText: string): string[][] {
  return parseSearchTerms(searchText)
    .sort((first, second) => second.word.length - first.word.length)
    .slice(0, MAX_QUERY_TERM_COUNT)
    .map(({ tokens }) => tokens.slice(0, MAX_QUERY_TOKEN_COUNT));
}

/** True if `searchTokens` has every word of `searchText`. Firestore can check only one. */
export function hasEverySearchTerm(
  searchTokens: string[],
  searchText: string,
): boolean {
  const tokens = new Set(searchTokens);
  return parseSearchTerms(searchText).every(term =>
    hasSearchTerm(tokens, term),
  );
}
