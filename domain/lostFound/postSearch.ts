import { buildWordAndPrefixTokens, buildWordTokens } from '../text/searchText';
import { hasEverySearchTerm } from '../text/storedSearch';
import { ITEM_CATEGORY_KEYWORDS, type ItemCategory } from './itemCategory';
import type { LostFoundPost } from './lostFoundPost';

/** Above the count that prose of the maximum length yields. */
export const MAX_SEARCH_TOKEN_COUNT = 1200;

type SearchablePost = Pick<LostFoundPost, 'title' | 'description' | 'category'>;

export function buildCategoryTokens(category: ItemCategory | null): string[] {
  return Object.values(ITEM_CATEGORY_KEYWORDS[category ?? 'other'])
    .flatMap(text => text.split(' '))
    .flatMap(buildWordTokens);
}

/** Indexes the words of the category's keywords, the title and the description, and the title's prefixes. */
export function buildSearchTokens({
  title,
  description,
  category,
}: SearchablePost): string[] {
  const tokens = [
    ...buildCategoryTokens(category),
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
