import { createScale } from '../../src/screens/statistics/charts/chartDatum';
import { roundToPercent } from '../../src/screens/statistics/metrics';

test('compared values share one scale', () => {
  const values = [166, 83, 1, 0, null];

  const getPercent = createScale(values.map(value => ({ value })));

  expect(values.map(getPercent)).toEqual([100, 50, 1, 0, 0]);
});

test('scaleMax replaces the largest value', () => {
  expect(createScale([{ value: 0.25 }], 1)(0.25)).toBe(25);
});

test.each([
  [0, 0],
  [0.001, 1],
  [0.375, 38],
  [0.999, 99],
  [1, 100],
])('a share of %d is %i percent', (share, expected) => {
  expect(roundToPercent(share)).toBe(expected);
});
