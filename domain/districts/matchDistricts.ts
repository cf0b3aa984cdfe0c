import type { BilingualName } from '../language';
import { splitSearchWords } from '../text/searchWords';
import type { District } from './district';

/** Words that one source writes and another omits: «ولاية مطرح» is «مطرح», and "As Seeb" is "Seeb". */
const OPTIONAL_WORD_PATTERN =
  /^((ال)?ولايه|wilaya[th]?|district|of|a[ldnrstz]|ash)$/;

function getComparisonKey(name: string): string {
  const words = splitSearchWords(name);
  return (
    words.filter(word => !OPTIONAL_WORD_PATTERN.test(word)).join(' ') ||
    name.trim()
  );
}

/**
 * Returns the id to save each imported district under. One with the name of an existing
 * district takes its id, so that it keeps its followers, officers and notices.
 */
export function resolveDistrictIds(
  importedDistricts: (BilingualName & { newDistrictId: string })[],
  existingDistricts: District[],
): string[] {
  const newIds = importedDistricts.map(({ newDistrictId }) => newDistrictId);
  // An attempt whose response was lost has already stored the new ids.
  const storedIds = new Set(existingDistricts.map(({ id }) => id));
  const idByName = new Map(
    existingDistricts.flatMap(({ id, nameAr, nameEn }) =>
      [nameAr, nameEn].map(name => [getComparisonKey(name), id] as const),
    ),
  );
  const usedIds = new Set(newIds);
  return importedDistricts.map(({ newDistrictId, nameAr, nameEn }) => {
    const matchedId = [nameAr, nameEn]
      .map(name => idByName.get(getComparisonKey(name)))
      .find(id => id !== undefined && !usedIds.has(id));
    const districtId = storedIds.has(newDistrictId)
      ? newDistrictId
      : (matchedId ?? newDistrictId);
    usedIds.add(districtId);
    return districtId;
  });
}
