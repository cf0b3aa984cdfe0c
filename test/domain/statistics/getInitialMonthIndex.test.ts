import { getInitialMonthIndex } from '../../../domain/statistics/getInitialMonthIndex';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/statisticsReport';

function buildSummary(due) {
  return { counts: { due }, onTimeShare: due < MIN_SAMPLE_SIZE ? null : 0.8 };
}

function buildReport(departmentDueCounts, previousDueCount) {
  const total = buildSummary(
    departmentDueCounts.reduce((sum, count) => sum + count, 0),
  );
  return {
    total,
    trend: [total, buildSummary(previousDueCount)],
    breakdowns: { departmentId: departmentDueCounts.map(buildSummary) },
  };
}

test.each([
  ['nothing has fallen due yet', [], 90],
  ['most departments have too few cases', [12, 2, 1, 0], 90],
])('selects the previous month when %s', (_, dueCounts, previousDueCount) => {
  const report = buildReport(dueCounts, previousDueCount);

  expect(getInitialMonthIndex(report)).toBe(1);
});

test.each([
  ['every department has enough cases', [12, 5, 5, 5], 90],
  ['only one of four departments has too few cases', [12, 5, 5, 0], 90],
  ['the previous month has too few cases as well', [1, 1], 4],
  ['the previous month has fewer cases', [4, 4], 6],
])('selects the latest month when %s', (_, dueCounts, previousDueCount) => {
  const report = buildReport(dueCounts, previousDueCount);

  expect(getInitialMonthIndex(report)).toBe(0);
});
