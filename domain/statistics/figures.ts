import type * as z from 'zod';
import { appointmentSchema } from '../appointments/appointment';
import { complaintSchema } from '../complaints/complaint';
import { isOpenComplaintStatus } from '../complaints/complaintStatus';
import {
  applyQueueDueDate,
  getOriginalDueAt,
  isOverdue,
} from '../complaints/dueDate';
import { DAY_MS } from '../dateTime';

export const AGE_FIGURES = [
  'ageUpTo7Days',
  'ageUpTo30Days',
  'ageUpTo90Days',
  'ageOver90Days',
] as const;
export const ATTENDANCE_FIGURES = ['attended', 'noShow', 'unmarked'] as const;
const BACKLOG_FIGURES = ['open', 'overdue', ...AGE_FIGURES] as const;

/** A figure is a set of complaints or appointments. A report has its size, and a list its members. */
export const FIGURES = [
  'received',
  'rejected',
  'due',
  'onTime',
  'notOnTime',
  'resolved',
  'rated',
  'firstResolved',
  'reopened',
  ...BACKLOG_FIGURES,
  ...ATTENDANCE_FIGURES,
] as const;
export type Figure = (typeof FIGURES)[number];

export interface FigureMembership {
  figure: Figure;
  /** `YYYY-MM` in the governorate's time zone. Null for the backlog, which has no month. */
  month: string | null;
}

export const countedComplaintSchema = complaintSchema.pick({
  id: true,
  departmentId: true,
  districtId: true,
  categoryId: true,
  primaryComplaintId: true,
  duplicateCount: true,
  status: true,
  statusHistory: true,
  dueAt: true,
  queueDueDate: true,
  originalDueAt: true,
  resolvedAt: true,
  resolutionDays: true,
  isResolvedOnTime: true,
  rating: true,
  createdAt: true,
});
export type CountedComplaint = z.infer<typeof countedComplaintSchema>;

export const countedAppointmentSchema = appointmentSchema.pick({
  id: true,
  departmentId: true,
  status: true,
  localDate: true,
  start: true,
  end: true,
});
type CountedAppointment = z.infer<typeof countedAppointmentSchema>;

export function isBacklogFigure(figure: Figure): boolean {
  return BACKLOG_FIGURES.some(candidate => candidate === figure);
}

export function isAttendanceFigure(figure: Figure): boolean {
  return ATTENDANCE_FIGURES.some(candidate => candidate === figure);
}

export function getFigureKey({ figure, month }: FigureMembership): string {
  return isBacklogFigure(figure) ? figure : `${figure}:${month}`;
}

function getAgeFigure(createdAt: Date, now: Date): Figure {
  const ageDays = Math.floor((now.getTime() - createdAt.getTime()) / DAY_MS);
  if (ageDays <= 7) {
    return 'ageUpTo7Days';
  }
  if (ageDays <= 30) {
    return 'ageUpTo30Days';
  }
  return ageDays <= 90 ? 'ageUpTo90Days' : 'ageOver90Days';
}

/**
 * The only definition of the complaint figures. A linked group counts as its primary.
 * `findMonth` returns undefined for an instant before the computed months.
 */
export function listComplaintFigures(
  complaint: CountedComplaint,
  now: Date,
  findMonth: (instant: Date) => string | undefined,
): FigureMembership[] {
  const { status, statusHistory, createdAt, resolvedAt } = complaint;
  if (status === 'withdrawn' || complaint.primaryComplaintId !== null) {
    return [];
  }
  const memberships: FigureMembership[] = [];
  function addFigure(figure: Figure, instant: Date | null): void {
    const month = instant && findMonth(instant);
    if (month !== undefined) {
      memberships.push({ figure, month });
    }
  }

  addFigure('received', createdAt);
  if (status === 'rejected') {
    addFigure('rejected', createdAt);
  }

  const originalDueAt = getOriginalDueAt(complaint);
  // A rejection before `originalDueAt` is excluded, so that rejecting cannot raise the on-time share.
  const isRejectedBeforeDueDate = statusHistory.some(
    change => change.status === 'rejected' && change.changedAt < originalDueAt,
  );
  if (originalDueAt <= now && !isRejectedBeforeDueDate) {
    // `originalDueAt` is exclusive: for a month's last day it is the next month's first instant.
    const lastOnTimeInstant = new Date(originalDueAt.getTime() - 1);
    addFigure('due', lastOnTimeInstant);
    addFigure(
      complaint.isResolvedOnTime ? 'onTime' : 'notOnTime',
      lastOnTimeInstant,
    );
  }

  if (resolvedAt) {
    addFigure('resolved', resolvedAt);
    if (complaint.rating !== null) {
      addFigure('rated', resolvedAt);
    }
  }

  const resolutions = statusHistory.filter(
    change => change.status === 'resolved',
  );
  const isOpen = isOpenComplaintStatus(status);
  if (resolutions.length > 0) {
    addFigure('firstResolved', resolutions[0].changedAt);
    if (isOpen || resolutions.length > 1) {
      addFigure('reopened', resolutions[0].changedAt);
    }
  }

  if (isOpen) {
    addFigure('open', null);
    addFigure(getAgeFigure(createdAt, now), null);
  }
  if (isOverdue(applyQueueDueDate(complaint), now)) {
    addFigure('overdue', null);
  }
  return memberships;
}

export function listAppointmentFigures(
  { status, localDate, end }: CountedAppointment,
  now: Date,
): FigureMembership[] {
  const month = localDate.slice(0, 7);
  switch (status) {
    case 'attended':
      return [{ figure: 'attended', month }];
    case 'no_show':
      return [{ figure: 'noShow', month }];
    case 'booked':
      return end <= now ? [{ figure: 'unmarked', month }] : [];
    case 'cancelled':
      return [];
  }
}
