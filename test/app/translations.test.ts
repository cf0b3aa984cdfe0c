import { arabicTranslation } from '../../src/i18n/ar/translation';
import { createI18n } from '../../src/i18n/createI18n';
import { englishTranslation } from '../../src/i18n/en/translation';
import { formatCalendarDate } from '../../src/i18n/formatDates';

function flattenTranslation(translation, keyPrefix = '') {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenTranslation(value, `${keyPrefix}${key}.`),
  );
}

/** Arabic writes the counts 0, 1 and 2 as words, so `count` is not compared. */
function listPlaceholders(text) {
  return (text.match(/\{\{(?!count\})\w+\}\}/g) ?? []).sort();
}

const englishEntries = flattenTranslation(englishTranslation);
const arabicTexts = new Map(flattenTranslation(arabicTranslation));

test('every English key has Arabic text', () => {
  expect(
    englishEntries.filter(
      ([key]) => !/\p{Script=Arabic}/u.test(arabicTexts.get(key) ?? ''),
    ),
  ).toEqual([]);
});

test('both languages use the same placeholders', () => {
  expect(
    englishEntries.map(([key]) => [
      key,
      listPlaceholders(arabicTexts.get(key)),
    ]),
  ).toEqual(englishEntries.map(([key, text]) => [key, listPlaceholders(text)]));
});

test('Arabic text uses Latin digits', () => {
  expect([...arabicTexts].filter(([, text]) => /[٠-٩]/.test(text))).toEqual([]);
});

test.each([
  [0, 'لا يوجد مؤيدون'],
  [1, 'مؤيد واحد'],
  [2, 'مؤيدان'],
  [3, '3 مؤيدين'],
  [11, '11 مؤيدًا'],
  [100, '100 مؤيد'],
])('the Arabic plural for %i is «%s»', (count, expected) => {
  expect(createI18n('ar').t('complaints.supporterCount', { count })).toBe(
    expected,
  );
});

test("a user's text is not interpreted as translation syntax", () => {
  const name = '$t(common.appName) {{name}} <b>';

  expect(createI18n('en').t('home.greeting', { name })).toBe(`Hello, ${name}`);
});

test.each([
  ['ar', 'الأربعاء 10 مارس 2027'],
  ['en', 'Wednesday 10 March 2027'],
])('formats a calendar date in %s', (language, expected) => {
  expect(formatCalendarDate('2027-03-10', 'fullDate', language)).toBe(expected);
});
