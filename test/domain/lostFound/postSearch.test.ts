import {
  buildSearchTokens,
  getQueryToken,
  matchesSearchText,
  MAX_SEARCH_TOKEN_COUNT,
} from '../../../domain/lostFound/postSearch';

function buildPost(overrides) {
  return { title: '', description: '', category: null, ...overrides };
}

/** Applies the `array-contains` condition and then the app's filter. */
function isFound(searchText, overrides) {
  const post = buildPost(overrides);
  return (
    buildSearchTokens(post).includes(getQueryToken(searchText)) &&
    matchesSearchText(post, searchText)
  );
}

describe.each(['title', 'description'])('in the %s', field => {
  test.each([
    ['ايفون', 'آيفون'],
    ['محفظه', 'محفظة'],
    ['مستشفي', 'مستشفى'],
    ['جَوَاز', 'جواز السفر'],
    ['جـــواز', 'جواز السفر'],
    ['الجواز', 'جواز السفر'],
    ['جواز سفر', 'جواز السفر'],
    ['سوق', 'بالسوق'],
    ['السوق', 'للسوق'],
    ['العاب', 'الألعاب'],
    ['الألعاب', 'ألعاب'],
    ['مفاتيح', 'محفظة ومفاتيح'],
    ['وثيقة', 'الوثيقة'],
    ['IPHONE ١٥', 'iPhone 15'],
    ['iphone 15', 'iPhone15'],
  ])('%j finds %j', (searchText, text) => {
    expect(isFound(searchText, { [field]: text })).toBe(true);
  });

  test('every word must match', () => {
    expect(isFound('جواز احمر', { [field]: 'جواز أزرق' })).toBe(false);
  });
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

test('queries the longest word', () => {
  expect(getQueryToken('red Backpack 15')).toBe('backpack');
});

test.each(['', '  ', '؟!', '🔑'])('%j has no query token', searchText => {
  expect(getQueryToken(searchText)).toBeNull();
});

test('bounds the token count', () => {
  const description = Array.from({ length: 500 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  ).join(' ');

  expect(buildSearchTokens(buildPost({ description }))).toHaveLength(
    MAX_SEARCH_TOKEN_COUNT,
  );
});
