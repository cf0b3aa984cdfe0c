import type { FigureMembership } from '../../../domain/statistics/figures';
import {
  DIMENSIONS,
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

/** The backlog is added to every month, so that each report is complete. */
export function addToMonthAggregate(
  { month, total, breakdowns }: MonthAggregate,
  item: CountedItem,
): void {
  const memberships = item.memberships.filter(
    membership => membership.month === null || membership.month === month,
  );
  if (memberships.length === 0) {
    return;
  }
  incrementAggregate(total, item, memberships);
  for (const dimension of DIMENSIONS) {
    const id = item[dimension];
    if (id !== null) {
      const aggregate = breakdowns[dimension].get(id) ?? createAggregate();
      breakdowns[dimension].set(id, aggregate);
      incrementAggregate(aggregate, item, memberships);
    }
  }
}
