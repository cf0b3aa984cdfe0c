export const categoryForm = {
  filingHeading: 'When a resident files',
  keywords: 'Search keywords',
  keywordsHint:
    'The words that residents use for this problem, in Arabic and English, separated by commas.',
  phrasesAr: 'Phrases in Arabic',
  phrasesEn: 'Phrases in English',
  phrasesHint: 'One sentence a line. A resident adds it with one tap.',
  isCommon: 'Common problem',
  isCommonHint: 'Shown as a tile on the first step.',
  isFallback: 'Receives “Not sure”',
  isFallbackHint: 'For residents who cannot find their problem.',
  replacesFallback:
    'Only one category can. Turning this on replaces “{{name}}”.',
  isUrgent: 'Urgent',
  isUrgentHint:
    'Alerts the department at once, and shows the resident a safety text first.',
  targetHours: 'Target in hours',
  targetHoursHint:
    'Replaces the working days, and counts nights and holidays too.',
  hourCount_one: '{{count}} hour',
  hourCount_other: '{{count}} hours',
  safetyTextAr: 'Safety text in Arabic',
  safetyTextEn: 'Safety text in English',
  hotline: 'Hotline (optional)',
  hotlineHint: 'Without one, the resident sees the emergency number.',
  tooManyItems: 'There are too many. Enter at most {{maximum}}',
  itemTooLong: 'One of them is longer than {{maximum}} characters',
};
