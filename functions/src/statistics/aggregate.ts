import type { FigureMembership } from '../../../domain/statistics/figures';
import {
  DIMENSIONS,
  getFigureCount,
  PUBLIC_FIGURES,
  type Dimension,
  type StatisticsEntry,
} from '../../../domain/statistics/statisticsReport';

export interface Rating {
  value: number;
  ratedAt: Date;
}

/** A complaint or an appointment, reduced to what the reports need. */
export interface CountedItem extends Omit<
  StatisticsEntry,
  'id' | 'figureKeys'
> {
  memberships: FigureMembership[];
  resolutionDays: number | null;
  rating: Rating | null;
}

export interface Aggregate {
  /** By `Figure`. */
  counts: Record<string, number>;
  resolutionDaysSum: number;
  ratings: Rating[];
}

export interface MonthAggregate {
  month: string;
  total: Aggregate;
  breakdowns: Record<Dimension, Map<string, Aggregate>>;
  /**
   * The first complaint of each public figure. No public value depends on its district,
   * so no combination of public values determines a district's count.
   */
  suppressed: Aggregate;
  /** `breakdowns.districtId` without the `suppressed` complaints. */
  publicDistricts: Map<string, Aggregate>;
}

function createAggregate(): Aggregate {
  return { counts: {}, resolutionDaysSum: 0, ratings: [] };
}

export function createMonthAggregate(month: string): MonthAggregate {
  return {
    month,
    total: createAggregate(),
    breakdowns: {
      departmentId: new Map(),
      districtId: new Map(),
      categoryId: new Map(),
    },
    suppressed: createAggregate(),
    publicDistricts: new Map(),
  };
}

function incrementAggregate(
  aggregate: Aggregate,
  { resolutionDays, rating }: CountedItem,
  memberships: FigureMembership[],
): void {
  for (const { figure } of memberships) {
    aggregate.counts[figure] = (aggregate.counts[figure] ?? 0) + 1;
    if (figure === 'resolved') {
      aggregate.resolutionDaysSum += resolutionDays ?? 0;
    }
    if (figure === 'rated' && rating) {
      aggregate.ratings.push(rating);
    }
  }
}

function incrementRow(
  aggregateById: Map<string, Aggregate>,
  id: string | null,
  item: CountedItem,
  memberships: FigureMembership[],
): void {
  if (id !== null) {
    const aggregate = aggregateById.get(id) ?? createAggregate();
    aggregateById.set(id, aggregate);
    incrementAggregate(aggregate, item, memberships);
  }
}

/** The backlog is added to every month, so that each report is complete. */
export function addToMonthAggregate(
  { month, total, breakdowns, suppressed, publicDistricts }: MonthAggregate,
  item: CountedItem,
): void {
  const memberships = item.memberships.filter(
    membership => membership.month === null || membership.month === month,
  );
  if (memberships.length === 0) {
    return;
  }
  const isFirstOfPublicFigure = memberships.some(
    ({ figure }) =>
      PUBLIC_FIGURES.includes(figure) &&
      getFigureCount(suppressed, figure) === 0,
  );
  if (isFirstOfPublicFigure) {
    incrementAggregate(suppressed, item, memberships);
  } else {
    incrementRow(publicDistricts, item.districtId, item, memberships);
  }
  incrementAggregate(total, item, memberships);
  for (const dimension of DIMENSIONS) {
    incrementRow(breakdowns[dimension], item[dimension], item, memberships);
  }
}
