import { FIGURES, type Figure } from '../../../domain/statistics/figures';
import {
  getFigureCount,
  getReportId,
  MIN_DISTRICT_SAMPLE_SIZE,
  MIN_SAMPLE_SIZE,
  PUBLIC_FIGURES,
  type StatisticsReport,
  type Summary,
} from '../../../domain/statistics/statisticsReport';
import type { MonthAggregate, Rating, Aggregate } from './aggregate';

type Audience = 'public' | 'staff';
type Row = Summary & { id: string };

/** A district's public count is a range that starts at a multiple of this. */
const COUNT_ROUNDING_BASE = 5;

/** Two exact means and their sample sizes would reveal the value that was added between them. */
function roundMean(mean: number | null, stepsPerUnit: number): number | null {
  return mean === null ? null : Math.round(mean * stepsPerUnit) / stepsPerUnit;
}

/**
 * Returns the oldest complete batches of `MIN_SAMPLE_SIZE` ratings. Rounding is not sufficient:
 * a single rating that moves the rounded mean from 4 to 4.5 must be a 5.
 */
function selectPublicRatings(ratings: Rating[]): Rating[] {
  return [...ratings]
    .sort((first, second) => first.ratedAt.getTime() - second.ratedAt.getTime())
    .slice(0, ratings.length - (ratings.length % MIN_SAMPLE_SIZE));
}

function summariseAggregate(aggregate: Aggregate, audience: Audience): Summary {
  const isPublic = audience === 'public';
  const ratings = isPublic
    ? selectPublicRatings(aggregate.ratings)
    : aggregate.ratings;
  const ratingSum = ratings.reduce((sum, { value }) => sum + value, 0);
  const counts: Summary['counts'] = {
    ...aggregate.counts,
    rated: ratings.length,
  };

  function computeMean(sum: number | undefined, sample: Figure): number | null {
    const sampleSize = getFigureCount({ counts }, sample);
    return sampleSize >= (isPublic ? MIN_SAMPLE_SIZE : 1)
      ? (sum ?? 0) / sampleSize
      : null;
  }

  return {
    counts: Object.fromEntries(
      (isPublic ? PUBLIC_FIGURES : FIGURES)
        .filter(figure => counts[figure] > 0)
        .map(figure => [figure, counts[figure]]),
    ),
    onTimeShare: computeMean(counts.onTime, 'due'),
    rejectedShare: computeMean(counts.rejected, 'received'),
    reopenedShare: computeMean(counts.reopened, 'firstResolved'),
    meanResolutionDays: roundMean(
      computeMean(aggregate.resolutionDaysSum, 'resolved'),
      10,
    ),
    meanRating: roundMean(computeMean(ratingSum, 'rated'), 2),
  };
}

/**
 * An exact count would locate a private complaint in its district, by itself or as the difference
 * from a total. An exact share or mean would reveal that count. Each range also covers
 * the `suppressed` complaints, which `summary` omits and which can be in any district.
 */
function roundDistrictSummary(
  summary: Summary,
  suppressed: Aggregate,
): Summary {
  function roundRatio(
    ratio: number | null,
    sample: Figure,
    stepsPerUnit: number,
  ): number | null {
    return getFigureCount(summary, sample) >= MIN_DISTRICT_SAMPLE_SIZE
      ? roundMean(ratio, stepsPerUnit)
      : null;
  }

  const counts = Object.fromEntries(
    Object.entries(summary.counts)
      .filter(([, count]) => count >= COUNT_ROUNDING_BASE)
      .map(([figure, count]) => [
        figure,
        count - (count % COUNT_ROUNDING_BASE),
      ]),
  );

  function computeMaxCount(figure: Figure): number {
    const maxRoundingError = COUNT_ROUNDING_BASE - 1;
    return (
      getFigureCount({ counts }, figure) +
      maxRoundingError +
      getFigureCount(suppressed, figure)
    );
  }

  return {
    counts,
    maxCounts: Object.fromEntries(
      PUBLIC_FIGURES.map(figure => [figure, computeMaxCount(figure)]),
    ),
    onTimeShare: roundRatio(summary.onTimeShare, 'due', 10),
    rejectedShare: roundRatio(summary.rejectedShare, 'received', 10),
    reopenedShare: roundRatio(summary.reopenedShare, 'firstResolved', 10),
    meanResolutionDays: roundRatio(summary.meanResolutionDays, 'resolved', 1),
    meanRating: roundRatio(summary.meanRating, 'rated', 2),
  };
}

/** Sorted by id, because the order of counting follows the complaints' last changes. */
function listRows(
  aggregateById: Map<string, Aggregate>,
  summariseRow: (aggregate: Aggregate) => Summary,
): Row[] {
  return [...aggregateById]
    .map(([id, aggregate]) => ({ id, ...summariseRow(aggregate) }))
    .filter(({ counts }) => Object.keys(counts).length > 0)
    .sort((first, second) => first.id.localeCompare(second.id));
}

/** Returns one report for each of `monthAggregates`, which are newest first. */
export function buildReports(
  departmentId: string | null,
  monthAggregates: MonthAggregate[],
  audience: Audience,
  computedAt: Date,
): StatisticsReport[] {
  function summariseRow(aggregate: Aggregate): Summary {
    return summariseAggregate(aggregate, audience);
  }

  function listDistrictRows({
    breakdowns,
    publicDistricts,
    suppressed,
  }: MonthAggregate): Row[] {
    return audience === 'public'
      ? listRows(publicDistricts, aggregate =>
          roundDistrictSummary(summariseRow(aggregate), suppressed),
        )
      : listRows(breakdowns.districtId, summariseRow);
  }

  const trend = monthAggregates.map(({ month, total }) => ({
    month,
    ...summariseRow(total),
  }));
  return monthAggregates.map(({ month, total, breakdowns }, monthIndex) => ({
    id: getReportId(departmentId, monthIndex),
    departmentId,
    month,
    total: summariseRow(total),
    trend,
    breakdowns: {
      departmentId:
        departmentId === null
          ? listRows(breakdowns.departmentId, summariseRow)
          : [],
      districtId: listDistrictRows(monthAggregates[monthIndex]),
      categoryId:
        audience === 'staff'
          ? listRows(breakdowns.categoryId, summariseRow)
          : [],
    },
    computedAt,
  }));
}
