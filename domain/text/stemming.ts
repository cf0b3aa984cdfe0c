import { findFamilyHead } from './wordFamilies';

/*
 * Without a dictionary, an affix cannot be distinguished from a word's own letters: «بمطرح» has
 * a particle and «بطاقة» has none. So a word yields every candidate, itself included.
 * The rules expect the output of `splitSearchWords`, in which «ة» is «ه».
 */

/** Frequent words that become other words without their first letter, as «بطاقة» and «بلدية» do. */
const WORD_WITHOUT_PARTICLE = '(?:بطاق|بلدي|بحير|بدل|وزار|وساد)';

/** The lookaheads set the minimum length of the remainder. */
const LEADING_PARTICLES = [
  // The article, alone or after a conjunction or preposition: «وبالسوق».
  /^[وف]?(?:[بك]?ال|لل)(?=.{2})/,
  // A conjunction: «وبطاقة».
  new RegExp(`^(?!${WORD_WITHOUT_PARTICLE})و(?=.{3})`),
  // A preposition, alone or after a conjunction: «لسيارة».
  new RegExp(`^و?(?!${WORD_WITHOUT_PARTICLE})[بلف](?=.{3})`),
  // The transliterated article: "AlHarthy".
  /^al(?=.{4})/,
];

const POSSESSIVE = '(?:ي|نا|ك|كم|ه|ها|هم|هن|هما)';
/** Omits «ه», which is also the feminine ending: «محافظة» is not a plural of «محفظة». */
const OPTIONAL_POSSESSIVE = `(?!ه$)${POSSESSIVE}?`;

type Rule = [pattern: RegExp, replacement: string];

const SUFFIX_RULES: Rule[] = [
  // A possessive, or the feminine ending: «جوازي», «محفظة».
  [new RegExp(`^(.{3,})${POSSESSIVE}$`), '$1'],
  // The feminine ending before a possessive: «محفظتي».
  [new RegExp(`^(.{3,})ت${POSSESSIVE}$`), '$1'],
  // The same in a noun that is too short to lose its ending: «قطتي».
  [new RegExp(`^(.{2})ت${POSSESSIVE}$`), '$1ه'],
  // A noun of two letters with the feminine ending, or in its plural: «قطة», «قطتي», «قطط».
  [new RegExp(`^([^ا]{2})(?:ه|ت${POSSESSIVE})$`), '$1'],
  [/^([ب-ي])(.)\2$/, '$1$2'],
  // A final hamza before a possessive: «حذائي».
  [new RegExp(`^(.{2,}ا)[يو]${POSSESSIVE}$`), '$1'],
  // The feminine plural: «نظارات», «نظاراتي».
  [new RegExp(`^(.{3,})ات${POSSESSIVE}?$`), '$1'],
  // The dual, and the feminine relative adjective: «بطاقتين», «ذهبية».
  [/^(.{3,}?)(?:تين|تان|ين|يه)$/, '$1'],
  // A feminine colour yields the masculine: «سوداء», «أسود».
  [/^(.{3})ا$/, 'ا$1'],
  // The accusative, or alef typed for another final letter: «هاتفًا», «نزوا».
  [/^(.{3,})ا$/, '$1'],
  // The regular broken plurals, with or without a possessive: «مفاتيحي», «حقائب», «خواتم», «سلاسل».
  [new RegExp(`^(.{2})ا(.)ي(.)${OPTIONAL_POSSESSIVE}$`), '$1$2ا$3'],
  [new RegExp(`^(.{2})اي([^هي])${OPTIONAL_POSSESSIVE}$`), '$1ي$2'],
  [new RegExp(`^(.)وا(.[^هي])${OPTIONAL_POSSESSIVE}$`), '$1ا$2'],
  [new RegExp(`^(?!ال)(..)ا(.[^هيت])${OPTIONAL_POSSESSIVE}$`), '$1$2'],
  // English plurals.
  [/^(.{2,}[^s])s$/, '$1'],
  [/^(.+(?:ch|sh|s|x))es$/, '$1'],
  [/^(.{2,})ies$/, '$1y'],
];

/** Captures the stem, which needs a vowel: "string" and "shed" have no ending, and neither has "speed". */
const ENGLISH_VERB_FORM = /^(?!.*eed$)([a-z]*[aeiouy][a-z]*)(?:ed|ings?)$/;
/** Words that only look like a verb form, or whose stem means something else. */
const ENGLISH_NON_VERB =
  /(?:parking|parked|building|earring|evening|wedding|booking|training|housing|shopping|clothing|united)s?$/;
/** One syllable with a single vowel and final consonant, which an ending would double: "cared" is not from "car". */
const STEM_WITH_SILENT_E = /^[^aeiou]*[aeiouy][^aeiouwxy]$/;

/** The inflections that a word of a family can carry. «ـة» is not one, because «عطلة» is not «عطل». */
const FAMILY_WORD_RULES: Rule[] = [
  // A possessive, or an English plural: «أطفالنا», "leakages".
  [new RegExp(`(?!ه$)${POSSESSIVE}$|s$`), ''],
  // A feminine noun's possessive or plural: «أعمدتها», «شجرات».
  [new RegExp(`ت${POSSESSIVE}$|ات$`), 'ه'],
  // A verbal noun's plural: «تسريبات».
  [/^(.{4,})ات$/, '$1'],
  // The feminine of a participle: «مقطوعة», «تالفة».
  [/^(م.{3,}|.ا..)ه$/, '$1'],
];
/** Starts a family's stem, so that no affix rule yields it from an unrelated word. */
const FAMILY_STEM_PREFIX = '=';

/** A long vowel near the start of a loanword, which people also omit: «تليفون», «كومبيوتر». */
const OPTIONAL_LONG_VOWEL = /^(?=.{6})([^اوي]{1,2})[وي](?![اوي])/;

/** Returns `word`, and `word` without each sequence of particles that it can start with. */
export function listWordForms(word: string): string[] {
  const forms = LEADING_PARTICLES.map(pattern => word.replace(pattern, ''));
  return [...new Set([word, ...forms])];
}

function applyRules(word: string, rules: Rule[]): string[] {
  return rules.map(([pattern, replacement]) =>
    word.replace(pattern, replacement),
  );
}

function listEnglishVerbStems(word: string): string[] {
  const stem = ENGLISH_VERB_FORM.exec(word)?.[1];
  if (stem === undefined || stem.length < 3 || ENGLISH_NON_VERB.test(word)) {
    return [];
  }
  if (STEM_WITH_SILENT_E.test(stem)) {
    return [`${stem}e`];
  }
  // "leaking", "damaged", "digging", "emptied".
  return [
    stem,
    stem.replace(/([cgsuvz]|[^aeiou][aiou][^aeiouwxy]|[^aeioul]l)$/, '$1e'),
    stem.replace(/([bdgmnprt])\1$/, '$1'),
    stem.replace(/i$/, 'y'),
  ];
}

function listFamilyStems(word: string): string[] {
  return [word, ...applyRules(word, FAMILY_WORD_RULES)]
    .flatMap(spelling => findFamilyHead(spelling) ?? [])
    .map(head => FAMILY_STEM_PREFIX + head);
}

/** Two words count as the same word when they share one of these stems. */
export function listStems(word: string): string[] {
  const forms = listWordForms(word);
  const stems = forms.flatMap(form => [
    form,
    ...applyRules(form, SUFFIX_RULES),
  ]);
  const verbStems = listEnglishVerbStems(word);
  const familyStems = [...forms, ...verbStems].flatMap(listFamilyStems);
  const shortSpellings = stems.map(stem =>
    stem.replace(OPTIONAL_LONG_VOWEL, '$1'),
  );
  return [
    ...new Set([...stems, ...verbStems, ...familyStems, ...shortSpellings]),
  ];
}
