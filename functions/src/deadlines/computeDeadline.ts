import type { Category } from '../../../domain/catalogue/catalogue';
import type { Complaint, DueDate } from '../../../domain/complaints/complaint';
import type { DeadlineBasis } from '../../../domain/complaints/deadlineBasis';
import {
  computeDueLocalDate,
  getOriginalDueAt,
} from '../../../domain/complaints/dueDate';
import { HOUR_MS } from '../../../domain/dateTime';
import { addDaysToLocalDate } from '../../../domain/localDate';
import {
  formatLocalDate,
  formatLocalTime,
  getLocalDayStart,
} from '../settings/localTime';
import type { OfficeCalendar } from './officeCalendar';

export interface Deadline extends DueDate {
  deadlineBasis: DeadlineBasis;
}

export type ResolutionTarget = Pick<
  Category,
  'isUrgent' | 'targetHours' | 'targetWorkingDays'
>;

function buildEndOfDayDueDate(dueLocalDate: string, timeZone: string): DueDate {
  return {
    dueLocalDate,
    dueLocalTime: null,
    dueAt: getLocalDayStart(addDaysToLocalDate(dueLocalDate, 1), timeZone),
  };
}

export function computeHourlyDueDate(
  startedAt: Date,
  targetHours: number,
  timeZone: string,
): DueDate {
  const dueAt = new Date(startedAt.getTime() + targetHours * HOUR_MS);
  return {
    dueLocalDate: formatLocalDate(dueAt, timeZone),
    dueLocalTime: formatLocalTime(dueAt, timeZone),
    dueAt,
  };
}

/** The result keeps only the closed periods that overlap the count. */
export function computeWorkingDayDeadline(
  basis: DeadlineBasis,
  { timeZone, workingDays }: OfficeCalendar,
): Deadline {
  const { startLocalDate, workingDayCount } = basis;
  const dueLocalDate = computeDueLocalDate(
    startLocalDate,
    workingDayCount,
    workingDays,
    basis.closedPeriods,
  );
  const closedPeriods = basis.closedPeriods.filter(
    ({ startDate, endDate }) =>
      startDate <= dueLocalDate && endDate > startLocalDate,
  );
  return {
    ...buildEndOfDayDueDate(dueLocalDate, timeZone),
    deadlineBasis: { ...basis, closedPeriods },
  };
}

/** An urgent target ignores closures, and also weekends if it is in hours. */
export function computeDeadline(
  startedAt: Date,
  { isUrgent, targetHours, targetWorkingDays }: ResolutionTarget,
  calendar: OfficeCalendar,
): Deadline {
  const deadline = computeWorkingDayDeadline(
    {
      startLocalDate: formatLocalDate(startedAt, calendar.timeZone),
      workingDayCount: targetWorkingDays,
      closedPeriods: isUrgent ? [] : calendar.closedPeriods,
    },
    calendar,
  );
  return isUrgent && targetHours !== null
    ? {
        ...deadline,
        ...computeHourlyDueDate(startedAt, targetHours, calendar.timeZone),
      }
    : deadline;
}

/** A date that an officer chose counts no working days, so no closure moves it. */
export function buildRevisedDeadline(
  complaint: Complaint,
  dueLocalDate: string,
  timeZone: string,
): Partial<Complaint> {
  return {
    ...buildEndOfDayDueDate(dueLocalDate, timeZone),
    deadlineBasis: {
      startLocalDate: dueLocalDate,
      workingDayCount: 0,
      closedPeriods: [],
    },
    originalDueAt: getOriginalDueAt(complaint),
  };
}
