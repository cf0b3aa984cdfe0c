import { estimateClockOffset } from '../../src/utils/serverClock';

test.each([
  ['a correct clock', 1_500, 2_000, 0, 0],
  ['a correct clock and a response delayed by suspension', 500, 600_000, 0, 0],
  ['a clock that is an hour behind', 3_601_000, 2_000, 0, 3_600_000],
  ['a clock that is an hour ahead', -3_599_000, 2_000, 0, -3_600_000],
  ['a known offset and other latency', 3_604_000, 5_000, 3_600_000, 3_600_000],
  ['a clock that has been corrected', 1_000, 2_000, 3_600_000, 0],
])(
  'estimates the offset of %s',
  (_, serverTimeMs, receivedAtMs, currentOffsetMs, expectedOffsetMs) => {
    const sample = { serverTimeMs, sentAtMs: 0, receivedAtMs };

    expect(estimateClockOffset(sample, currentOffsetMs)).toBe(expectedOffsetMs);
  },
);
