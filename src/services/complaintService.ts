import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import * as z from 'zod';
import type { CallableResult } from '../../domain/callableContract';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import {
  complaintEventSchema,
  type ComplaintEvent,
} from '../../domain/complaints/complaintEvent';
import {
  OPEN_COMPLAINT_STATUSES,
  type ComplaintStatus,
} from '../../domain/complaints/complaintStatus';
import {
  addComplaintReplyContract,
  advanceComplaintStatusContract,
  changeComplaintStatusContract,
  makeComplaintPrivateContract,
  submitComplaintContract,
  transferComplaintContract,
} from '../../domain/complaints/contracts';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { awaitResponse } from './errors';
import { fetchCount } from './sources/fetchQuery';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import { matchesFilters } from './sources/matchesFilters';
import {
  createDocumentSource,
  createQuerySource,
  createRequestSource,
  type ValueSource,
} from './sources/valueSource';

export const submitComplaint = createCallableClient(submitComplaintContract);
export const changeComplaintStatus = createCallableClient(
  changeComplaintStatusContract,
);
export const advanceComplaintStatus = createCallableClient(
  advanceComplaintStatusContract,
);
export const addComplaintReply = createCallableClient(
  addComplaintReplyContract,
);
export const makeComplaintPrivate = createCallableClient(
  makeComplaintPrivateContract,
);
export const transferComplaint = createCallableClient(
  transferComplaintContract,
);

function queryOwnComplaints(
  { firestore }: FirebaseClients,
  userId: string,
): Query {
  return query(
    collection(firestore, 'complaints'),
    where('userId', '==', userId),
  );
}

/** Resolves to the complaint that the user's draft became, or null. */
export async function fetchSubmission(
  firebase: FirebaseClients,
  userId: string,
  draftId: string,
): Promise<CallableResult<typeof submitComplaintContract> | null> {
  const {
    docs: [snapshot],
  } = await awaitResponse(
    getDocsFromServer(
      query(
        queryOwnComplaints(firebase, userId),
        where('draftId', '==', draftId),
        limit(1),
      ),
    ),
  );
  return snapshot
    ? { complaintId: snapshot.id, refNo: snapshot.get('refNo') }
    : null;
}

export function createOwnComplaintListSource(
  firebase: FirebaseClients,
  userId: string,
  status: ComplaintStatus | null,
): ListSource<Complaint> {
  return {
    ...createListSource(
      `ownComplaints/${status}`,
      complaintSchema,
      query(
        queryOwnComplaints(firebase, userId),
        ...getEqualityConstraints({ status }),
        orderBy('updatedAt', 'desc'),
      ),
    ),
    localQuery: {
      isMatch: complaint => matchesFilters(complaint, { userId, status }),
      compareItems: compareByTime('updatedAt', 'desc'),
      unfilteredCacheKey: 'ownComplaints/null',
    },
  };
}

/** Holds the user's most recently updated complaint, if they have one. */
export function createLatestComplaintSource(
  firebase: FirebaseClients,
  userId: string,
): ValueSource<Complaint[]> {
  return createQuerySource(
    'latestComplaint',
    complaintSchema,
    query(
      queryOwnComplaints(firebase, userId),
      orderBy('updatedAt', 'desc'),
      limit(1),
    ),
  );
}

export function createOpenComplaintCountSource(
  firebase: FirebaseClients,
  userId: string,
): ValueSource<number> {
  return createRequestSource('openComplaintCount', z.number(), () =>
    fetchCount(
      query(
        queryOwnComplaints(firebase, userId),
        where('status', 'in', OPEN_COMPLAINT_STATUSES),
      ),
    ),
  );
}

export function createComplaintSource(
  { firestore }: FirebaseClients,
  complaintId: string,
): ValueSource<Complaint | null> {
  return createDocumentSource(
    doc(firestore, 'complaints', complaintId),
    complaintSchema,
  );
}

/** Newest first. */
export function createComplaintEventListSource(
  { firestore }: FirebaseClients,
  complaintId: string,
): ListSource<ComplaintEvent> {
  const events = collection(firestore, 'complaints', complaintId, 'events');
  return createListSource(
    events.path,
    complaintEventSchema,
    query(events, orderBy('createdAt', 'desc')),
  );
}
