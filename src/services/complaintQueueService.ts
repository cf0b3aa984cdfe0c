import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import * as z from 'zod';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import {
  isOpenComplaintStatus,
  OPEN_COMPLAINT_STATUSES,
  type ComplaintStatus,
} from '../../domain/complaints/complaintStatus';
import { isOverdue } from '../../domain/complaints/dueDate';
import type { FirebaseClients } from '../platform/AppDependencies';
import { getServerTime } from '../utils/serverClock';
import { fetchCount } from './sources/fetchQuery';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
  type LocalQuery,
} from './sources/listSource';
import { matchesFilters } from './sources/matchesFilters';
import {
  createQuerySource,
  createRequestSource,
  type ValueSource,
} from './sources/valueSource';

export type QueueStatusFilter = 'open' | 'overdue' | ComplaintStatus;

export interface QueueFilter {
  status: QueueStatusFilter;
  categoryId: string | null;
  /** Overdue complaints always sort by due date, because Firestore orders a range filter by its field. */
  sort: 'priority' | 'newest';
}

const queueCountsSchema = z.object({
  open: z.number(),
  submitted: z.number(),
  overdue: z.number(),
});

export type QueueCounts = z.infer<typeof queueCountsSchema>;

/** A null `departmentId` selects every department, which only an admin can read. */
function queryComplaints(
  { firestore }: FirebaseClients,
  departmentId: string | null,
): Query {
  const complaints = collection(firestore, 'complaints');
  return departmentId === null
    ? complaints
    : query(complaints, where('departmentId', '==', departmentId));
}

function getStatusConstraints(status: QueueStatusFilter): QueryConstraint[] {
  const isOpen = where('status', 'in', OPEN_COMPLAINT_STATUSES);
  if (status === 'overdue') {
    return [isOpen, where('dueAt', '<=', getServerTime())];
  }
  return [status === 'open' ? isOpen : where('status', '==', status)];
}

function getOrderConstraints({ status, sort }: QueueFilter): QueryConstraint[] {
  if (status === 'overdue') {
    return [orderBy('dueAt')];
  }
  return sort === 'priority'
    ? [orderBy('supportCount', 'desc'), orderBy('createdAt')]
    : [orderBy('createdAt', 'desc')];
}

function isOpenStatusFilter(status: QueueStatusFilter): boolean {
  return (
    status === 'open' || status === 'overdue' || isOpenComplaintStatus(status)
  );
}

function matchesStatusFilter(
  complaint: Complaint,
  status: QueueStatusFilter,
): boolean {
  if (status === 'overdue') {
    return isOverdue(complaint, getServerTime());
  }
  return status === 'open'
    ? isOpenComplaintStatus(complaint.status)
    : complaint.status === status;
}

function getQueueComparator({
  status,
  sort,
}: QueueFilter): LocalQuery<Complaint>['compareItems'] {
  if (status === 'overdue') {
    return compareByTime('dueAt');
  }
  return sort === 'priority'
    ? (first, second) =>
        second.supportCount - first.supportCount ||
        compareByTime('createdAt')(first, second)
    : compareByTime('createdAt', 'desc');
}

export function createQueueListSource(
  firebase: FirebaseClients,
  departmentId: string,
  filter: QueueFilter,
): ListSource<Complaint> {
  const { status, categoryId, sort } = filter;
  const createSource = (): ListSource<Complaint> => ({
    ...createListSource(
      `complaintQueue/${departmentId}/${status}/${categoryId}/${sort}`,
      complaintSchema,
      query(
        queryComplaints(firebase, departmentId),
        ...getEqualityConstraints({ categoryId }),
        ...getStatusConstraints(status),
        ...getOrderConstraints(filter),
      ),
    ),
    localQuery: {
      isMatch: complaint =>
        matchesFilters(complaint, { departmentId, categoryId }) &&
        matchesStatusFilter(complaint, status),
      compareItems: getQueueComparator(filter),
      unfilteredCacheKey: isOpenStatusFilter(status)
        ? `complaintQueue/${departmentId}/open/null/priority`
        : undefined,
    },
  });
  const source = createSource();
  return {
    ...source,
    firstCursor: {
      ...source.firstCursor,
      // The overdue query contains the current time, so each refresh builds it again.
      subscribe: (...handlers) =>
        createSource().firstCursor.subscribe(...handlers),
    },
  };
}

export function createRefNoListSource(
  firebase: FirebaseClients,
  departmentId: string | null,
  refNo: string,
): ListSource<Complaint> {
  return {
    ...createListSource(
      `complaintSearch/${refNo}`,
      complaintSchema,
      query(
        queryComplaints(firebase, departmentId),
        where('refNo', '==', refNo),
      ),
    ),
    localQuery: {
      isMatch: complaint => matchesFilters(complaint, { departmentId, refNo }),
      compareItems: compareByTime('createdAt'),
    },
  };
}

/** Has at most one element, and emits whenever a complaint of the department arrives or changes. */
export function createLatestUpdateSource(
  firebase: FirebaseClients,
  departmentId: string,
): ValueSource<Pick<Complaint, 'id' | 'updatedAt'>[]> {
  return createQuerySource(
    `latestComplaintUpdate/${departmentId}`,
    complaintSchema.pick({ id: true, updatedAt: true }),
    query(
      queryComplaints(firebase, departmentId),
      orderBy('updatedAt', 'desc'),
      limit(1),
    ),
  );
}

export function fetchComplaintCount(
  firebase: FirebaseClients,
  departmentId: string | null,
  status: QueueStatusFilter,
): Promise<number> {
  return fetchCount(
    query(
      queryComplaints(firebase, departmentId),
      ...getStatusConstraints(status),
    ),
  );
}

export function createQueueCountsSource(
  firebase: FirebaseClients,
  departmentId: string,
): ValueSource<QueueCounts> {
  return createRequestSource(
    `complaintQueueCounts/${departmentId}`,
    queueCountsSchema,
    async () => {
      const [open, submitted, overdue] = await Promise.all([
        fetchComplaintCount(firebase, departmentId, 'open'),
        fetchComplaintCount(firebase, departmentId, 'submitted'),
        fetchComplaintCount(firebase, departmentId, 'overdue'),
      ]);
      return { open, submitted, overdue };
    },
  );
}
