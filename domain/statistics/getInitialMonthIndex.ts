import { getFigureCount, type StatisticsReport } from './statisticsReport';

const MIN_COMPARABLE_ROW_SHARE = 0.75;

/**
 * Returns the `monthIndex` on which the statistics open. Early in a month, too many rows of
 * `latestReport` lack an on-time share, so the previous month is used if it has more cases.
 */
export function getInitialMonthIndex(latestReport: StatisticsReport): number {
  const { total, trend, breakdowns } = latestReport;
  const rows = [total, ...breakdowns.departmentId];
  const comparableRows = rows.filter(({ onTimeShare }) => onTimeShare !== null);
  if (comparableRows.length / rows.length >= MIN_COMPARABLE_ROW_SHARE) {
    return 0;
  }
  const previousTotal = trend.at(1);
  return previousTotal &&
    previousTotal.onTimeShare !== null &&
    getFigureCount(previousTotal, 'due') > getFigureCount(total, 'due')
    ? 1
    : 0;
}
