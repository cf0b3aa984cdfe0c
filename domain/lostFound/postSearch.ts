import { buildWordAndPrefixTokens, buildWordTokens } from '../text/searchText';
import { hasEverySearchTerm } from '../text/storedSearch';
import { ITEM_CATEGORY_KEYWORDS } from './itemCategory';
import type { LostFoundPost } from './lostFoundPost';

/** Above the count that prose of the maximum length yields. */
export const MAX_SEARCH_TOKEN_COUNT = 1200;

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

export function matchesSearchText(
  post: SearchablePost,
  searchText: string,
): boolean {
  return hasEverySearchTerm(buildSearchTokens(post), searchText);
}
