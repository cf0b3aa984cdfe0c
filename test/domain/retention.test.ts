import { computeRetentionCutoff } from '../../domain/personalData/retention';

test.each([
  ['2027-03-15', 24, '2025-03-15'],
  ['2027-08-31', 6, '2027-02-28'],
  ['2028-02-29', 12, '2027-02-28'],
])(
  'on %s, the cutoff for %d months is %s',
  (today, monthCount, expectedDate) => {
    expect(computeRetentionCutoff(new Date(today), monthCount)).toEqual(
      new Date(expectedDate),
    );
  },
);
