import {
  addDaysToLocalDate,
  getWeekdayIndex,
  listLocalDates,
} from '../localDate';
import { listOpeningPeriods, type OpeningPeriod } from './openingHours';
import type { WeeklyPeriod } from './slotTemplate';

interface DateRange {
  startDate: string;
  /** Inclusive. Null leaves the range open. */
  endDate: string | null;
}

/** The weekdays of a date range whose hours change in the same way. */
export interface HoursChange extends DateRange {
  kind: 'closed' | 'opened' | 'reduced' | 'extended' | 'shifted';
  weekdays: number[];
  previousHours: OpeningPeriod[];
  nextHours: OpeningPeriod[];
}

/** Splits the dates from `today` on into ranges in which no period starts or ends. */
function listUniformRanges(
  periods: WeeklyPeriod[],
  today: string,
): DateRange[] {
  const boundaryDates = periods
    .flatMap(({ validFrom, validTo }) => [
      validFrom ?? today,
      validTo ? addDaysToLocalDate(validTo, 1) : today,
    ])
    .filter(localDate => localDate > today);
  const startDates = [...new Set([today, ...boundaryDates])].sort();
  return startDates.map((startDate, index) => {
    const nextStartDate = startDates[index + 1];
    return {
      startDate,
      endDate: nextStartDate ? addDaysToLocalDate(nextStartDate, -1) : null,
    };
  });
}

/** Joins adjacent periods, which are the same hours as one longer period. */
function listMergedHours(
  periods: WeeklyPeriod[],
  localDate: string,
): OpeningPeriod[] {
  const mergedHours: OpeningPeriod[] = [];
  for (const period of listOpeningPeriods(periods, localDate)) {
    const previousPeriod = mergedHours.at(-1);
    if (previousPeriod?.endMinute === period.startMinute) {
      previousPeriod.endMinute = period.endMinute;
    } else {
      mergedHours.push(period);
    }
  }
  return mergedHours;
}

function containsHours(
  outerHours: OpeningPeriod[],
  innerHours: OpeningPeriod[],
): boolean {
  return innerHours.every(inner =>
    outerHours.some(
      outer =>
        outer.startMinute <= inner.startMinute &&
        inner.endMinute <= outer.endMinute,
    ),
  );
}

/** Returns null for equal hours. */
function getChangeKind(
  previousHours: OpeningPeriod[],
  nextHours: OpeningPeriod[],
): HoursChange['kind'] | null {
  const hasRemovedHours = !containsHours(nextHours, previousHours);
  const hasAddedHours = !containsHours(previousHours, nextHours);
  if (hasRemovedHours && hasAddedHours) {
    return 'shifted';
  }
  if (hasRemovedHours) {
    return nextHours.length === 0 ? 'closed' : 'reduced';
  }
  if (hasAddedHours) {
    return previousHours.length === 0 ? 'opened' : 'extended';
  }
  return null;
}

function listRangeChanges(
  previousPeriods: WeeklyPeriod[],
  nextPeriods: WeeklyPeriod[],
  range: DateRange,
): HoursChange[] {
  // Weekdays repeat, so the first week of the range decides.
  const localDates = listLocalDates(range.startDate, 7)
    .filter(localDate => range.endDate === null || localDate <= range.endDate)
    .sort((first, second) => getWeekdayIndex(first) - getWeekdayIndex(second));
  const changesByHours = new Map<string, HoursChange>();
  for (const localDate of localDates) {
    const previousHours = listMergedHours(previousPeriods, localDate);
    const nextHours = listMergedHours(nextPeriods, localDate);
    const kind = getChangeKind(previousHours, nextHours);
    if (kind !== null) {
      const key = JSON.stringify([previousHours, nextHours]);
      const weekdays = [
        ...(changesByHours.get(key)?.weekdays ?? []),
        getWeekdayIndex(localDate),
      ];
      changesByHours.set(key, {
        ...range,
        kind,
        weekdays,
        previousHours,
        nextHours,
      });
    }
  }
  return [...changesByHours.values()];
}

/** Returns the days from `today` on that gain or lose hours, earliest range first. */
export function listHoursChanges(
  previousPeriods: WeeklyPeriod[],
  nextPeriods: WeeklyPeriod[],
  today: string,
): HoursChange[] {
  return listUniformRanges([...previousPeriods, ...nextPeriods], today).flatMap(
    range => listRangeChanges(previousPeriods, nextPeriods, range),
  );
}
