import {
  buildSearchTokens,
  matchesSearchText,
  MAX_SEARCH_TOKEN_COUNT,
} from '../../../domain/lostFound/postSearch';
import { listQueryTokenGroups } from '../../../domain/text/storedSearch';
import {
  MATCHING_SEARCHES,
  NON_MATCHING_SEARCHES,
} from '../../fixtures/searchCases';

function buildPost(overrides) {
  return { title: '', description: '', category: null, ...overrides };
}

/** Applies each `array-contains-any` condition that the app can select, and then its filter. */
function isFound(searchText, overrides) {
  const post = buildPost(overrides);
  const postTokens = buildSearchTokens(post);
  return (
    listQueryTokenGroups(searchText).every(tokens =>
      tokens.some(token => postTokens.includes(token)),
    ) && matchesSearchText(post, searchText)
  );
}

describe.each(['title', 'description'])('in the %s', field => {
  test.each(MATCHING_SEARCHES)('%j finds %j', (searchText, text) => {
    expect(isFound(searchText, { [field]: text })).toBe(true);
  });

  test.each(NON_MATCHING_SEARCHES)(
    '%j does not find %j',
    (searchText, text) => {
      expect(isFound(searchText, { [field]: text })).toBe(false);
    },
  );
});

test.each([
  ['ipho', 'iPhone 15'],
  ['الج', 'جواز السفر'],
  ['الجوا', 'جواز السفر'],
  ['الع', 'الألعاب'],
])('the prefix %j finds the title %j', (searchText, title) => {
  expect(isFound(searchText, { title })).toBe(true);
});

test('a prefix does not find a description word', () => {
  expect(isFound('ipho', { description: 'iPhone 15' })).toBe(false);
});

test.each([
  ['passport', { title: 'جواز سفر عماني', category: 'passport' }],
  ['المحفظة', { title: 'Brown wallet', category: 'wallet' }],
])(
  '%j finds a post in the other language by its category',
  (searchText, post) => {
    expect(isFound(searchText, post)).toBe(true);
  },
);

test('finds a word longer than a token', () => {
  const word = 'x'.repeat(60);

  expect(isFound(word, { description: word })).toBe(true);
});

test('returns the token groups of the four longest words', () => {
  const tokenGroups = listQueryTokenGroups('red Backpack 15 school small');

  expect(tokenGroups.map(tokens => tokens[0])).toEqual([
    'backpack',
    'school',
    'small',
    'red',
  ]);
});

test.each(['', '  ', '؟!', '🔑'])('%j has no query token', searchText => {
  expect(listQueryTokenGroups(searchText)).toEqual([]);
});

test('bounds the token count', () => {
  const description = Array.from(
    { length: MAX_SEARCH_TOKEN_COUNT },
    (_, index) => String.fromCodePoint(0x4e00 + index),
  ).join(' ');

  expect(buildSearchTokens(buildPost({ description }))).toHaveLength(
    MAX_SEARCH_TOKEN_COUNT,
  );
});
