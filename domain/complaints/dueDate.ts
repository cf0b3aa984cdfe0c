import { addDaysToLocalDate, getWeekdayIndex } from '../localDate';
import type { Complaint } from './complaint';
import { isOpenComplaintStatus } from './complaintStatus';

export function isOverdue({ status, dueAt }: Complaint, now: Date): boolean {
  return isOpenComplaintStatus(status) && dueAt <= now;
}

/** Counts from the day after `submittedLocalDate`. */
export function computeDueLocalDate(
  submittedLocalDate: string,
  targetWorkingDays: number,
  workingDays: number[],
): string {
  if (workingDays.length === 0) {
    throw new Error('workingDays must contain at least one weekday index');
  }
  let dueLocalDate = submittedLocalDate;
  let remainingDayCount = targetWorkingDays;
  while (remainingDayCount > 0) {
    dueLocalDate = addDaysToLocalDate(dueLocalDate, 1);
    if (workingDays.includes(getWeekdayIndex(dueLocalDate))) {
      remainingDayCount -= 1;
    }
  }
  return dueLocalDate;
}
