import fc from 'fast-check';
import { includesSearchText } from '../../domain/text/searchText';
import {
  MATCHING_SEARCHES,
  NON_MATCHING_SEARCHES,
} from '../fixtures/searchCases';

test.each([
  ...MATCHING_SEARCHES,
  ['ipho', 'iPhone 15'],
  ['light', 'Streetlights'],
  ['', 'Roads'],
])('%j finds %j', (searchText, text) => {
  expect(includesSearchText(text, searchText)).toBe(true);
});

test.each(NON_MATCHING_SEARCHES)('%j does not find %j', (searchText, text) => {
  expect(includesSearchText(text, searchText)).toBe(false);
});

test.each([
  ['عبدالرحمن البلوشي', 'عبد الرحمن بن سالم البلوشي'],
  ['عبد الرحمن', 'عبدالرحمن'],
  ['AlHarthy', 'Said Al Harthy'],
])('every keystroke of %j finds %j', (searchText, text) => {
  const prefixes = Array.from(searchText, (_, index) =>
    searchText.slice(0, index + 1),
  );

  expect(prefixes.filter(prefix => !includesSearchText(text, prefix))).toEqual(
    [],
  );
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(includesSearchText(text, text)).toBe(true);
    }),
    { seed: 1 },
  );
});
