import { normaliseNumericText } from '../text/normalisation';
import { buildWordAndPrefixTokens, buildWordTokens } from '../text/searchText';
import { hasEverySearchTerm, listQueryTokenGroups } from '../text/storedSearch';
import type { Complaint } from './complaint';

/** Above the count that prose of the maximum length yields. */
const MAX_COMPLAINT_TOKEN_COUNT = 3000;

/** Fewer typed digits are padded with zeros, so that 7 finds 000007 and not every tenth reference. */
const MIN_SUFFIX_LENGTH = 3;
const TYPED_SUFFIX = /^[#\p{Pd}\s]*(\d{1,6})\s*$/u;

type SearchableComplaint = Pick<Complaint, 'refNo' | 'title' | 'description'>;

/** No word's token starts with `#`. */
function buildSuffixToken(digits: string): string {
  return `#${digits.padStart(MIN_SUFFIX_LENGTH, '0')}`;
}

function listSuffixTokens(refNo: string): string[] {
  const digits = refNo.slice(refNo.lastIndexOf('-') + 1);
  return Array.from(digits, (_, index) => digits.slice(index))
    .filter(suffix => suffix.length >= MIN_SUFFIX_LENGTH)
    .map(buildSuffixToken);
}

/** Returns null unless `searchText` can be the last digits of a reference. */
export function parseSuffixToken(searchText: string): string | null {
  const match = TYPED_SUFFIX.exec(normaliseNumericText(searchText));
  return match && buildSuffixToken(match[1]);
}

/**
 * Returns a complaint's `searchTokens`: its reference's last digits, the words of its title and
 * description, and the title's prefixes. `complaintSchema` omits the field, so no phone caches it.
 */
export function buildComplaintSearchTokens({
  refNo,
  title,
  description,
}: SearchableComplaint): string[] {
  const tokens = [
    ...listSuffixTokens(refNo),
    ...buildWordAndPrefixTokens(title),
    ...buildWordTokens(description),
  ];
  return [...new Set(tokens)].slice(0, MAX_COMPLAINT_TOKEN_COUNT);
}

/** Like `listQueryTokenGroups`. A number is both a reference's last digits and a word, such as a street's number. */
export function listComplaintTokenGroups(searchText: string): string[][] {
  const suffixToken = parseSuffixToken(searchText);
  return listQueryTokenGroups(searchText).map(tokens =>
    suffixToken ? [suffixToken, ...tokens] : tokens,
  );
}

export function matchesComplaintSearch(
  complaint: SearchableComplaint,
  searchText: string,
): boolean {
  const tokens = buildComplaintSearchTokens(complaint);
  const suffixToken = parseSuffixToken(searchText);
  return (
    (suffixToken !== null && tokens.includes(suffixToken)) ||
    hasEverySearchTerm(tokens, searchText)
  );
}
