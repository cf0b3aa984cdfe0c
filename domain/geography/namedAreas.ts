import type { BilingualName, Language } from '../language';
import { normaliseSingleLineText } from '../text/normalisation';
import type { AreaFeature } from './parseGeoJson';

/** A name that the file lacks is empty. */
export interface NamedArea extends BilingualName {
  /** Its position among the areas of its file. */
  index: number;
  polygons: unknown[];
}

/** Bounds the work for a file with many features. */
const MAX_SAMPLE_COUNT = 300;
const MAX_NAME_LENGTH = 200;

/** As in `name:ar`, `shapeName`, `NAME_2`, `ADM2_EN` and «اسم الولاية». */
const NAME_KEY_PATTERN = /name|اسم|^adm\d_(ar|en)$/i;
const LANGUAGE_KEY_PATTERNS: Record<Language, RegExp> = {
  ar: /(name|[^a-z])(ar?|ara|arabic)$/i,
  en: /(name|[^a-z])(en?|eng|english)$/i,
};
const OTHER_LANGUAGE_KEY_PATTERN = /name[:_](?!ar|en)[a-z]{2,3}$/i;
/** Placeholders for an absent value, and text that lost its encoding. */
const UNUSABLE_VALUE_PATTERN =
  /^(n\/?a|null|none)$|\uFFFD|[ØÙ][\u0080-\u00BF]/i;
const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;

/** Returns the property if it is written in the script of `language`, or an empty string. */
function readName(
  { properties }: AreaFeature,
  key: string | undefined,
  language: Language,
): string {
  const value = key === undefined ? null : properties[key];
  if (
    typeof value !== 'string' ||
    value.length > MAX_NAME_LENGTH ||
    UNUSABLE_VALUE_PATTERN.test(value)
  ) {
    return '';
  }
  const isArabic = ARABIC_LETTER_PATTERN.test(value);
  const isInScript =
    language === 'ar' ? isArabic : !isArabic && /[a-z]/i.test(value);
  return isInScript ? value : '';
}

function listDistinctNames(
  features: AreaFeature[],
  key: string | undefined,
  language: Language,
): string[] {
  return [
    ...new Set(features.map(feature => readName(feature, key, language))),
  ].filter(Boolean);
}

/**
 * A file also names each feature's country and governorate, so the key with the most distinct
 * values is selected. A key such as `WILAYAT` counts when no key contains "name" and its values are not codes.
 */
function findNameKey(
  features: AreaFeature[],
  language: Language,
): string | undefined {
  const keys = new Set(
    features.flatMap(({ properties }) => Object.keys(properties)),
  );
  const candidates = [...keys]
    .filter(key => !OTHER_LANGUAGE_KEY_PATTERN.test(key))
    .map(key => ({
      key,
      names: listDistinctNames(features, key, language),
      isNameKey: NAME_KEY_PATTERN.test(key),
      isLanguageKey: LANGUAGE_KEY_PATTERNS[language].test(key),
    }))
    .filter(({ names, isNameKey }) =>
      isNameKey
        ? names.length > 0
        : names.length > 1 &&
          names.length === features.length &&
          !/[\d#]/.test(names.join()),
    );
  return candidates.sort(
    (first, second) =>
      Number(second.isNameKey) - Number(first.isNameKey) ||
      second.names.length - first.names.length ||
      Number(second.isLanguageKey) - Number(first.isLanguageKey) ||
      first.key.length - second.key.length ||
      // `NAME_2` is a lower administrative level than `NAME_1`.
      (first.key < second.key ? 1 : -1),
  )[0]?.key;
}

/** Omits a key that names a larger unit than the other language's key does. */
function findNameKeys(
  features: AreaFeature[],
): Record<Language, string | undefined> {
  const ar = findNameKey(features, 'ar');
  const en = findNameKey(features, 'en');
  const bilingualFeatures = features.filter(
    feature => readName(feature, ar, 'ar') && readName(feature, en, 'en'),
  );
  const arabicCount = listDistinctNames(bilingualFeatures, ar, 'ar').length;
  const englishCount = listDistinctNames(bilingualFeatures, en, 'en').length;
  const isComparable = bilingualFeatures.length > 0;
  return {
    ar: isComparable && arabicCount * 2 <= englishCount ? undefined : ar,
    en: isComparable && englishCount * 2 <= arabicCount ? undefined : en,
  };
}

/** Features with the same names are the parts of one area, unless all of the file's features share them. */
export function listNamedAreas(features: AreaFeature[]): NamedArea[] {
  const sampleStep = Math.ceil(features.length / MAX_SAMPLE_COUNT);
  const keys = findNameKeys(
    features.filter((_, index) => index % sampleStep === 0),
  );
  const parts = features.map(feature => {
    const nameAr = normaliseSingleLineText(readName(feature, keys.ar, 'ar'));
    const nameEn = normaliseSingleLineText(readName(feature, keys.en, 'en'));
    return {
      nameAr,
      nameEn,
      names: nameAr + nameEn,
      polygons: feature.polygons,
    };
  });
  const hasDistinctNames = parts.some(({ names }) => names !== parts[0].names);

  const partsByArea = new Map<string | number, typeof parts>();
  parts.forEach((part, index) => {
    const areaKey = hasDistinctNames && part.names ? part.names : index;
    const areaParts = partsByArea.get(areaKey) ?? [];
    areaParts.push(part);
    partsByArea.set(areaKey, areaParts);
  });
  return [...partsByArea.values()].map((areaParts, index) => ({
    index,
    nameAr: areaParts[0].nameAr,
    nameEn: areaParts[0].nameEn,
    polygons: areaParts.flatMap(({ polygons }) => polygons),
  }));
}
