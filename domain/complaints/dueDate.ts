import { addDaysToLocalDate, getWeekdayIndex } from '../localDate';
import type { Complaint } from './complaint';
import { isOpenComplaintStatus } from './complaintStatus';
import type { ClosedPeriod } from './deadlineBasis';

export function isOverdue(
  { status, dueAt }: Pick<Complaint, 'status' | 'dueAt'>,
  now: Date,
): boolean {
  return isOpenComplaintStatus(status) && dueAt <= now;
}

/** Returns `complaint` with the earliest due date of its group. */
export function applyQueueDueDate<
  Value extends Pick<Complaint, 'queueDueDate'>,
>(complaint: Value): Value {
  return { ...complaint, ...complaint.queueDueDate };
}

export function getOriginalDueAt({
  originalDueAt,
  dueAt,
}: Pick<Complaint, 'originalDueAt' | 'dueAt'>): Date {
  return originalDueAt ?? dueAt;
}

function findClosedPeriod(
  closedPeriods: ClosedPeriod[],
  localDate: string,
): ClosedPeriod | undefined {
  return closedPeriods.find(
    ({ startDate, endDate }) => startDate <= localDate && localDate <= endDate,
  );
}

/** Counts from the day after `submittedLocalDate`. */
export function computeDueLocalDate(
  submittedLocalDate: string,
  targetWorkingDays: number,
  workingDays: number[],
  closedPeriods: ClosedPeriod[] = [],
): string {
  if (workingDays.length === 0) {
    throw new Error('workingDays must contain at least one weekday index');
  }
  let dueLocalDate = submittedLocalDate;
  let remainingDayCount = targetWorkingDays;
  while (remainingDayCount > 0) {
    dueLocalDate = addDaysToLocalDate(dueLocalDate, 1);
    const closedPeriod = findClosedPeriod(closedPeriods, dueLocalDate);
    if (closedPeriod) {
      dueLocalDate = closedPeriod.endDate;
    } else if (workingDays.includes(getWeekdayIndex(dueLocalDate))) {
      remainingDayCount -= 1;
    }
  }
  return dueLocalDate;
}
