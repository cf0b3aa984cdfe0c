import type { Figure } from '../../../domain/statistics/figures';
import {
  getFigureCount,
  getReportId,
  MIN_SAMPLE_SIZE,
  type StatisticsReport,
  type Summary,
} from '../../../domain/statistics/statisticsReport';
import type { MonthTally, Tally } from './tally';

export type Audience = 'public' | 'staff';

/** No numerator of a share is among them, because it would reveal the share of a small sample. */
const PUBLIC_FIGURES: string[] = [
  'received',
  'due',
  'resolved',
  'rated',
  'firstResolved',
  'open',
  'overdue',
] satisfies Figure[];

/** Two exact means and their sample sizes would reveal the rating that was added between them. */
function roundToHalf(value: number | null): number | null {
  return value === null ? null : Math.round(value * 2) / 2;
}

export function summariseTally(tally: Tally, audience: Audience): Summary {
  const { counts, sums } = tally;
  const isPublic = audience === 'public';

  function computeMean(sum: number | undefined, sample: Figure): number | null {
    const sampleSize = getFigureCount(tally, sample);
    return sampleSize >= (isPublic ? MIN_SAMPLE_SIZE : 1)
      ? (sum ?? 0) / sampleSize
      : null;
  }

  return {
    counts: Object.fromEntries(
      Object.entries(counts).filter(
        ([figure]) => !isPublic || PUBLIC_FIGURES.includes(figure),
      ),
    ),
    onTimeShare: computeMean(counts.onTime, 'due'),
    rejectedShare: computeMean(counts.rejected, 'received'),
    reopenedShare: computeMean(counts.reopened, 'firstResolved'),
    meanResolutionDays: computeMean(sums.resolved, 'resolved'),
    meanRating: roundToHalf(computeMean(sums.rated, 'rated')),
  };
}

/** Returns one report for each of `monthTallies`, which are newest first. */
export function buildReports(
  departmentId: string | null,
  monthTallies: MonthTally[],
  audience: Audience,
  computedAt: Date,
): StatisticsReport[] {
  function listRows(
    tallyById: Map<string, Tally>,
  ): (Summary & { id: string })[] {
    return [...tallyById]
      .map(([id, tally]) => ({ id, ...summariseTally(tally, audience) }))
      .filter(({ counts }) => Object.keys(counts).length > 0);
  }

  const trend = monthTallies.map(({ month, total }) => ({
    month,
    ...summariseTally(total, audience),
  }));
  return monthTallies.map(({ month, total, breakdowns }, monthIndex) => ({
    id: getReportId(departmentId, monthIndex),
    departmentId,
    month,
    total: summariseTally(total, audience),
    trend,
    breakdowns: {
      departmentId:
        departmentId === null ? listRows(breakdowns.departmentId) : [],
      districtId: listRows(breakdowns.districtId),
      categoryId: audience === 'staff' ? listRows(breakdowns.categoryId) : [],
    },
    computedAt,
  }));
}
