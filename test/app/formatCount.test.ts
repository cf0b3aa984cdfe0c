import { formatCount } from '../../src/screens/statistics/metrics';

test('a rounded count is a range that stays left-to-right in Arabic', () => {
  expect(formatCount({ isRounded: true }, 15)).toBe('\u206615–19\u2069');
});
