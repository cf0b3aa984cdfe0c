import type { Complaint } from '../../../domain/complaints/complaint';
import type {
  ClosedPeriod,
  DeadlineBasis,
} from '../../../domain/complaints/deadlineBasis';
import { computeDueLocalDate } from '../../../domain/complaints/dueDate';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { formatLocalDate } from '../settings/localTime';
import { computeWorkingDayDeadline, type Deadline } from './computeDeadline';
import type { OfficeCalendar } from './officeCalendar';

/** Version 0.1.0 stored no basis, and skipped no closure. */
function inferDeadlineBasis(
  { createdAt, dueLocalDate }: Complaint,
  { timeZone, workingDays }: OfficeCalendar,
): DeadlineBasis {
  const startLocalDate = formatLocalDate(createdAt, timeZone);
  let localDate = startLocalDate;
  let workingDayCount = 0;
  while (localDate < dueLocalDate) {
    localDate = computeDueLocalDate(localDate, 1, workingDays);
    workingDayCount += 1;
  }
  return { startLocalDate, workingDayCount, closedPeriods: [] };
}

/** The parts before `today` of those `skippedPeriods` that no current period contains. */
function listElapsedPeriods(
  skippedPeriods: ClosedPeriod[],
  currentPeriods: ClosedPeriod[],
  today: string,
): ClosedPeriod[] {
  const yesterday = addDaysToLocalDate(today, -1);
  return skippedPeriods
    .filter(({ startDate }) => startDate < today)
    .map(({ startDate, endDate }) => ({
      startDate,
      endDate: endDate < today ? endDate : yesterday,
    }))
    .filter(
      elapsed =>
        !currentPeriods.some(
          ({ startDate, endDate }) =>
            startDate <= elapsed.startDate && elapsed.endDate <= endDate,
        ),
    );
}

/**
 * Counts the complaint's working days again with the closures of `calendar`. A past day that
 * was skipped stays skipped, so deleting an old closure makes no complaint overdue.
 */
export function recountDeadline(
  complaint: Complaint,
  calendar: OfficeCalendar,
  now: Date,
): Deadline {
  const basis =
    complaint.deadlineBasis ?? inferDeadlineBasis(complaint, calendar);
  const elapsedPeriods = listElapsedPeriods(
    basis.closedPeriods,
    calendar.closedPeriods,
    formatLocalDate(now, calendar.timeZone),
  );
  return computeWorkingDayDeadline(
    { ...basis, closedPeriods: [...elapsedPeriods, ...calendar.closedPeriods] },
    calendar,
  );
}
