import {
  buildWordAndPrefixTokens,
  buildWordTokens,
  hasSearchTerm,
  parseSearchTerms,
  type SearchTerm,
} from '../text/searchText';
import type { Category } from './catalogue';

interface TextTokens {
  words: Set<string>;
  wordsAndPrefixes: Set<string>;
}

interface CategoryIndexEntry {
  category: Category;
  nameTokens: TextTokens;
  keywordTokens: TextTokens;
}

/** A word in a category's name outranks the same word in another category's keywords. */
const NAME_WEIGHT = 1.25;

function buildTextTokens(texts: string[]): TextTokens {
  return {
    words: new Set(texts.flatMap(buildWordTokens)),
    wordsAndPrefixes: new Set(texts.flatMap(buildWordAndPrefixTokens)),
  };
}

export function buildCategoryIndex(
  categories: Category[],
): CategoryIndexEntry[] {
  return categories.map(category => ({
    category,
    nameTokens: buildTextTokens([category.nameAr, category.nameEn]),
    keywordTokens: buildTextTokens(category.keywords),
  }));
}

/** Each matched word counts by its length, so that "water" outweighs "not". */
function computeScore(entry: CategoryIndexEntry, terms: SearchTerm[]): number {
  let score = 0;
  for (const [index, term] of terms.entries()) {
    // Only the last word can be partly typed.
    const tokenKind = index === terms.length - 1 ? 'wordsAndPrefixes' : 'words';
    if (hasSearchTerm(entry.nameTokens[tokenKind], term)) {
      score += term.word.length * NAME_WEIGHT;
    } else if (hasSearchTerm(entry.keywordTokens[tokenKind], term)) {
      score += term.word.length;
    }
  }
  return score;
}

/** Returns the categories that have any word of `searchText`, best first, because people type whole sentences. */
export function searchCategories(
  index: CategoryIndexEntry[],
  searchText: string,
): Category[] {
  const terms = parseSearchTerms(searchText);
  return index
    .map(entry => ({ ...entry, score: computeScore(entry, terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ category }) => category);
}
