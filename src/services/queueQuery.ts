import type { Complaint } from '../../domain/complaints/complaint';
import {
  isOpenComplaintStatus,
  type ComplaintStatus,
} from '../../domain/complaints/complaintStatus';

export const QUEUE_VIEWS = [
  'open',
  'mine',
  'unassigned',
  'urgent',
  'overdue',
  'unanswered',
] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

export const SELECTABLE_QUEUE_SORTS = [
  'priority',
  'newest',
  'dueDate',
] as const;
export type QueueSort = (typeof SELECTABLE_QUEUE_SORTS)[number] | 'lastUpdate';

/** A null value means that the filter is off. */
interface QueueFilters {
  /** Only an admin can read without it. */
  departmentId: string | null;
  districtId: string | null;
  categoryId: string | null;
  assigneeId: string | null;
  /** Replaces the view's restriction to the open statuses. */
  status: ComplaintStatus | null;
}

export interface QueueQuery extends QueueFilters {
  view: QueueView;
  /** Applies to the `open` view. */
  sort: QueueSort;
  /** The assignee that the `mine` view selects. Null for an admin. */
  officerId: string | null;
}

export type QueueRouteParams = Partial<Omit<QueueQuery, 'officerId'>>;

export const EMPTY_QUEUE_FILTERS: QueueFilters = {
  departmentId: null,
  districtId: null,
  categoryId: null,
  assigneeId: null,
  status: null,
};

/** Omits each view that contradicts a filter. */
export function listQueueViews({
  officerId,
  assigneeId,
  status,
}: QueueQuery): QueueView[] {
  const availabilityByView: Partial<Record<QueueView, boolean>> = {
    mine: assigneeId === null && officerId !== null,
    unassigned: assigneeId === null,
    overdue: status === null || isOpenComplaintStatus(status),
  };
  return QUEUE_VIEWS.filter(view => availabilityByView[view] ?? true);
}

/** Adds the defaults. `open` replaces a view that contradicts a filter. */
export function buildQueueQuery({
  view = 'open',
  sort = 'priority',
  officerId = null,
  departmentId = null,
  districtId = null,
  categoryId = null,
  assigneeId = null,
  status = null,
}: Partial<QueueQuery>): QueueQuery {
  const queueQuery = {
    view,
    sort,
    officerId,
    departmentId,
    districtId,
    categoryId,
    assigneeId,
    status,
  };
  return listQueueViews(queueQuery).includes(view)
    ? queueQuery
    : { ...queueQuery, view: 'open' };
}

export function getQueueSort({ view, sort }: QueueQuery): QueueSort {
  const sortByView: Record<QueueView, QueueSort> = {
    open: sort,
    mine: 'dueDate',
    unassigned: 'priority',
    urgent: 'dueDate',
    overdue: 'dueDate',
    unanswered: 'lastUpdate',
  };
  return sortByView[view];
}

/** Returns the field values that every selected complaint has. Here null is a value. */
export function listRequiredFields({
  view,
  officerId,
  departmentId,
  districtId,
  categoryId,
  assigneeId,
  status,
}: QueueQuery): [string, unknown][] {
  const filters = { departmentId, districtId, categoryId, assigneeId, status };
  const fieldsByView: Record<QueueView, Partial<Complaint>> = {
    open: { primaryComplaintId: null },
    mine: { primaryComplaintId: null, assigneeId: officerId },
    unassigned: { primaryComplaintId: null, assigneeId: null },
    urgent: { primaryComplaintId: null, isUrgent: true },
    overdue: { primaryComplaintId: null },
    unanswered: { hasUnansweredReply: true },
  };
  return [
    ...Object.entries(filters).filter(([, value]) => value !== null),
    ...Object.entries(fieldsByView[view]),
  ];
}

export function requiresAnyOpenStatus({ view, status }: QueueQuery): boolean {
  return status === null && view !== 'unanswered';
}
