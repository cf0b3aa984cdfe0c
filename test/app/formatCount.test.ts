import { formatCount } from '../../src/screens/statistics/metrics';

test('a rounded count is a range that stays left-to-right in Arabic', () => {
  const summary = { counts: { open: 15 }, maxCounts: { open: 20 } };

  expect(formatCount(summary, 'open')).toBe('\u206615–20\u2069');
});
