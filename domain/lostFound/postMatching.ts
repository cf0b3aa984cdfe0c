import { buildWordTokens, parseSearchTerms } from '../text/searchText';
import { splitSearchWords } from '../text/searchWords';
import { listWordForms } from '../text/stemming';
import { ITEM_CATEGORIES, type ItemCategory } from './itemCategory';
import type { LostFoundPost } from './lostFoundPost';
import { buildCategoryTokens } from './postSearch';

const MAX_MATCH_WORD_COUNT = 4;
const MAX_MATCH_COUNT = 3;

/** Words that the titles of unrelated items share. */
const GENERIC_WORDS = `
  lost found missing near on by from to with for outside inside behind yesterday today
  small big large new old black white grey gray brown red blue green yellow pink
  فقدت فقد فقدان مفقود مفقودة ضاع ضاعت ضائع ضائعة ضايع ضايعة وجدت وجد عثرت عثر عثور معثور
  على عليه عليها قرب عند أمام خلف داخل جانب أمس يوم لون صغير صغيرة كبير كبيرة جديد جديدة قديم قديمة
  أسود سوداء أبيض بيضاء رمادي رمادية بني بنية أحمر حمراء أزرق زرقاء أخضر خضراء أصفر صفراء وردي وردية`;

type MatchablePost = Pick<LostFoundPost, 'title' | 'description' | 'category'>;

interface MatchWord {
  /** A text has the word if it has any of these. */
  tokens: string[];
  /** Whether it names a kind of item, as "wallet" does and "souq" does not. */
  isItemName: boolean;
}

function hasAnyToken(textTokens: string[], tokens: string[]): boolean {
  return tokens.some(token => textTokens.includes(token));
}

/** Returns the words of `title` that can identify an item, item names first. */
export function listMatchWords(title: string): MatchWord[] {
  const genericWords = splitSearchWords(GENERIC_WORDS);
  const itemTokens = ITEM_CATEGORIES.flatMap(buildCategoryTokens);
  return parseSearchTerms(title)
    .filter(({ word }) => !hasAnyToken(genericWords, listWordForms(word)))
    .map(({ word }) => buildWordTokens(word))
    .map(tokens => ({ tokens, isItemName: hasAnyToken(itemTokens, tokens) }))
    .sort(
      (first, second) => Number(second.isItemName) - Number(first.isItemName),
    )
    .slice(0, MAX_MATCH_WORD_COUNT);
}

function areCategoriesDifferent(
  ...categories: (ItemCategory | null)[]
): boolean {
  const specificCategories = categories.filter(
    category => category !== null && category !== 'other',
  );
  return new Set(specificCategories).size > 1;
}

/** An item name counts twice, and anywhere in `candidate`. Another word counts only in its title. */
function computeMatchScore(
  words: MatchWord[],
  category: ItemCategory | null,
  candidate: MatchablePost,
): number {
  const titleTokens = buildWordTokens(candidate.title);
  const allTokens = [
    ...titleTokens,
    ...buildCategoryTokens(candidate.category),
    ...buildWordTokens(candidate.description),
  ];
  const sharedWords = words.filter(({ tokens, isItemName }) =>
    hasAnyToken(isItemName ? allTokens : titleTokens, tokens),
  );
  const itemNameCount = sharedWords.filter(word => word.isItemName).length;
  return itemNameCount === 0 &&
    areCategoriesDifferent(category, candidate.category)
    ? 0
    : sharedWords.length + itemNameCount;
}

/** Returns the few `candidates` that can describe the same item as `post`, best first. */
export function selectMatchingPosts<Post extends MatchablePost>(
  post: Pick<MatchablePost, 'title' | 'category'>,
  candidates: Post[],
): Post[] {
  const words = listMatchWords(post.title);
  return candidates
    .map(candidate => ({
      candidate,
      score: computeMatchScore(words, post.category, candidate),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ candidate }) => candidate);
}
