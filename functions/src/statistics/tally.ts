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

export interface Tally {
  /** By `Figure`. */
  counts: Record<string, number>;
  resolutionDaysSum: number;
  ratings: Rating[];
}

export interface MonthTally {
  month: string;
  total: Tally;
  breakdowns: Record<Dimension, Map<string, Tally>>;
}

function createTally(): Tally {
  return { counts: {}, resolutionDaysSum: 0, ratings: [] };
}

export function createMonthTally(month: string): MonthTally {
  return {
    month,
    total: createTally(),
    breakdowns: {
      departmentId: new Map(),
      districtId: new Map(),
      categoryId: new Map(),
    },
  };
}

function incrementTally(
  tally: Tally,
  { resolutionDays, rating }: CountedItem,
  memberships: FigureMembership[],
): void {
  for (const { figure } of memberships) {
    tally.counts[figure] = (tally.counts[figure] ?? 0) + 1;
    if (figure === 'resolved') {
      tally.resolutionDaysSum += resolutionDays ?? 0;
    }
    if (figure === 'rated' && rating) {
      tally.ratings.push(rating);
    }
  }
}

/** The backlog is added to every month, so that each report is complete. */
export function addToMonthTally(
  { month, total, breakdowns }: MonthTally,
  item: CountedItem,
): void {
  const memberships = item.memberships.filter(
    membership => membership.month === null || membership.month === month,
  );
  if (memberships.length === 0) {
    return;
  }
  incrementTally(total, item, memberships);
  for (const dimension of DIMENSIONS) {
    const id = item[dimension];
    if (id !== null) {
      const tally = breakdowns[dimension].get(id) ?? createTally();
      breakdowns[dimension].set(id, tally);
      incrementTally(tally, item, memberships);
    }
  }
}
