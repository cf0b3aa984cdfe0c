import type {
  Figure,
  FigureMembership,
} from '../../../domain/statistics/figures';
import {
  DIMENSIONS,
  type Dimension,
  type StatisticsEntry,
} from '../../../domain/statistics/statisticsReport';

/** A complaint or an appointment, reduced to what the reports need. */
export interface CountedItem extends Omit<
  StatisticsEntry,
  'id' | 'figureKeys'
> {
  memberships: FigureMembership[];
  /** The item's term in the mean of a figure. */
  valueByFigure: Partial<Record<Figure, number | null>>;
}

/** Both records are keyed by `Figure`. */
export interface Tally {
  counts: Record<string, number>;
  sums: Record<string, number>;
}

export interface MonthTally {
  month: string;
  total: Tally;
  breakdowns: Record<Dimension, Map<string, Tally>>;
}

function createTally(): Tally {
  return { counts: {}, sums: {} };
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
  { counts, sums }: Tally,
  { valueByFigure }: CountedItem,
  memberships: FigureMembership[],
): void {
  for (const { figure } of memberships) {
    counts[figure] = (counts[figure] ?? 0) + 1;
    const value = valueByFigure[figure];
    if (value) {
      sums[figure] = (sums[figure] ?? 0) + value;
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
