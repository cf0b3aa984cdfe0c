import {
  collection,
  endAt,
  limit,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import * as z from 'zod';
import { applyBulkActionContract } from '../../domain/complaints/bulkActions';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import {
  isOpenComplaintStatus,
  OPEN_COMPLAINT_STATUSES,
} from '../../domain/complaints/complaintStatus';
import { applyQueueDueDate, isOverdue } from '../../domain/complaints/dueDate';
import type { FirebaseClients } from '../platform/AppDependencies';
import { getServerTime } from '../utils/serverClock';
import { createCallableClient } from './createCallableClient';
import type { ParseErrorHandler } from './parseError';
import {
  buildQueueQuery,
  getQueueSort,
  listQueueViews,
  listRequiredFields,
  QUEUE_VIEWS,
  requiresAnyOpenStatus,
  type QueueQuery,
  type QueueSort,
} from './queueQuery';
import { fetchCount, fetchItems } from './sources/fetchQuery';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
  type LocalQuery,
} from './sources/listSource';
import {
  createQuerySource,
  createRequestSource,
  type ValueSource,
} from './sources/valueSource';

export const applyBulkAction = createCallableClient(applyBulkActionContract);

const MAX_OFFLINE_ASSIGNED_COUNT = 40;

const queueCountsSchema = z.partialRecord(z.enum(QUEUE_VIEWS), z.number());

export type QueueCounts = z.infer<typeof queueCountsSchema>;

interface SortOrder {
  constraints: QueryConstraint[];
  compareItems: LocalQuery<Complaint>['compareItems'];
}

const SORT_ORDERS: Record<QueueSort, SortOrder> = {
  priority: {
    constraints: [orderBy('supportCount', 'desc'), orderBy('createdAt')],
    compareItems: (first, second) =>
      second.supportCount - first.supportCount ||
      compareByTime('createdAt')(first, second),
  },
  newest: {
    constraints: [orderBy('createdAt', 'desc')],
    compareItems: compareByTime('createdAt', 'desc'),
  },
  dueDate: {
    constraints: [orderBy('queueDueDate.dueAt')],
    compareItems: (first, second) =>
      compareByTime('dueAt')(
        applyQueueDueDate(first),
        applyQueueDueDate(second),
      ),
  },
  lastUpdate: {
    constraints: [orderBy('updatedAt')],
    compareItems: compareByTime('updatedAt'),
  },
};

function queryQueue(
  { firestore }: FirebaseClients,
  queueQuery: QueueQuery,
): Query {
  const constraints: QueryConstraint[] = listRequiredFields(queueQuery).map(
    ([field, value]) => where(field, '==', value),
  );
  if (requiresAnyOpenStatus(queueQuery)) {
    constraints.push(where('status', 'in', OPEN_COMPLAINT_STATUSES));
  }
  constraints.push(...SORT_ORDERS[getQueueSort(queueQuery)].constraints);
  if (queueQuery.view === 'overdue') {
    // A cursor and not a range filter, because index merging is documented only for equality filters.
    constraints.push(endAt(getServerTime()));
  }
  return query(collection(firestore, 'complaints'), ...constraints);
}

function matchesQueueQuery(
  complaint: Complaint,
  queueQuery: QueueQuery,
): boolean {
  return (
    listRequiredFields(queueQuery).every(
      ([field, value]) => complaint[field as keyof Complaint] === value,
    ) &&
    (!requiresAnyOpenStatus(queueQuery) ||
      isOpenComplaintStatus(complaint.status)) &&
    (queueQuery.view !== 'overdue' ||
      isOverdue(applyQueueDueDate(complaint), getServerTime()))
  );
}

function getFilterKey({
  departmentId,
  districtId,
  categoryId,
  assigneeId,
  status,
}: QueueQuery): string {
  return `${departmentId}/${districtId}/${categoryId}/${assigneeId}/${status}`;
}

function getListCacheKey(queueQuery: QueueQuery): string {
  return `complaintQueue/${getFilterKey(queueQuery)}/${queueQuery.view}/${getQueueSort(queueQuery)}`;
}

/** Returns the default list's key if that list contains every complaint of `queueQuery`. */
function findUnfilteredCacheKey({
  view,
  departmentId,
  status,
}: QueueQuery): string | undefined {
  return view !== 'unanswered' &&
    (status === null || isOpenComplaintStatus(status))
    ? getListCacheKey(buildQueueQuery({ departmentId }))
    : undefined;
}

function getAssignedCacheKey({ departmentId, officerId }: QueueQuery): string {
  return `assignedComplaints/${departmentId}/${officerId}`;
}

/** The start of the `mine` view, which the phone keeps for work offline. */
export function createAssignedComplaintsSource(
  firebase: FirebaseClients,
  departmentId: string | null,
  officerId: string,
): ValueSource<Complaint[]> {
  const queueQuery = buildQueueQuery({ view: 'mine', departmentId, officerId });
  return createQuerySource(
    getAssignedCacheKey(queueQuery),
    complaintSchema,
    query(queryQueue(firebase, queueQuery), limit(MAX_OFFLINE_ASSIGNED_COUNT)),
  );
}

export function createQueueListSource(
  firebase: FirebaseClients,
  queueQuery: QueueQuery,
): ListSource<Complaint> {
  const createSource = (): ListSource<Complaint> =>
    createListSource(
      getListCacheKey(queueQuery),
      complaintSchema,
      queryQueue(firebase, queueQuery),
    );
  const source = createSource();
  return {
    ...source,
    firstCursor: {
      ...source.firstCursor,
      // The overdue query contains the current time, so each refresh builds it again.
      subscribe: (...handlers) =>
        createSource().firstCursor.subscribe(...handlers),
    },
    localQuery: {
      isMatch: complaint => matchesQueueQuery(complaint, queueQuery),
      compareItems: SORT_ORDERS[getQueueSort(queueQuery)].compareItems,
      unfilteredCacheKey: findUnfilteredCacheKey(queueQuery),
      prefetchedCacheKey:
        queueQuery.view === 'mine'
          ? getAssignedCacheKey(queueQuery)
          : undefined,
    },
  };
}

/** The first `maxCount` complaints of the list, live. */
export function createQueueMapSource(
  firebase: FirebaseClients,
  queueQuery: QueueQuery,
  maxCount: number,
): ValueSource<Complaint[]> {
  return {
    ...createQuerySource(
      `queueMap/${getListCacheKey(queueQuery)}`,
      complaintSchema,
      query(queryQueue(firebase, queueQuery), limit(maxCount)),
    ),
    isPersisted: false,
  };
}

/** Resolves to the first `maxCount` complaints of the list. */
export function fetchQueueComplaints(
  firebase: FirebaseClients,
  queueQuery: QueueQuery,
  maxCount: number,
  onParseError: ParseErrorHandler,
): Promise<Complaint[]> {
  return fetchItems(
    query(queryQueue(firebase, queueQuery), limit(maxCount)),
    complaintSchema,
    onParseError,
  );
}

/** Has at most one element, and emits whenever a complaint of the department arrives or changes. */
export function createLatestUpdateSource(
  { firestore }: FirebaseClients,
  departmentId: string | null,
): ValueSource<Pick<Complaint, 'id' | 'updatedAt'>[]> {
  return createQuerySource(
    `latestComplaintUpdate/${departmentId}`,
    complaintSchema.pick({ id: true, updatedAt: true }),
    query(
      collection(firestore, 'complaints'),
      ...getEqualityConstraints({ departmentId }),
      orderBy('updatedAt', 'desc'),
      limit(1),
    ),
  );
}

export function fetchQueueCount(
  firebase: FirebaseClients,
  queueQuery: QueueQuery,
): Promise<number> {
  return fetchCount(queryQueue(firebase, queueQuery));
}

/** Counts each view under the filters of `queueQuery`. */
export function createQueueCountsSource(
  firebase: FirebaseClients,
  queueQuery: QueueQuery,
): ValueSource<QueueCounts> {
  return createRequestSource(
    `queueViewCounts/${getFilterKey(queueQuery)}`,
    queueCountsSchema,
    async () =>
      Object.fromEntries(
        await Promise.all(
          listQueueViews(queueQuery).map(async view => [
            view,
            await fetchQueueCount(firebase, { ...queueQuery, view }),
          ]),
        ),
      ),
  );
}
