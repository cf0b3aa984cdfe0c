import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import * as z from 'zod';
import {
  OPEN_COMPLAINT_STATUSES,
  type ComplaintStatus,
} from '../../domain/complaints/complaintStatus';
import { setComplaintSupportContract } from '../../domain/complaints/contracts';
import {
  publicComplaintSchema,
  type PublicComplaint,
} from '../../domain/complaints/publicComplaint';
import {
  departmentStatisticsSchema,
  type DepartmentStatistics,
} from '../../domain/statistics/departmentStatistics';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  createListSource,
  type ListItem,
  type ListSource,
} from './sources/listSource';
import {
  createDocumentSource,
  createQuerySource,
  type ValueSource,
} from './sources/valueSource';

/** Beyond this many, the server's `own-complaint` refusal applies instead of a disabled toggle. */
const MAX_OWN_COMPLAINT_COUNT = 20;

const documentIdOnlySchema = z.object({ id: z.string() });

export type PublicComplaintFilter = {
  departmentId: string | null;
  status: ComplaintStatus | null;
};

export const setComplaintSupport = createCallableClient(
  setComplaintSupportContract,
);

export function createPublicComplaintListSource(
  { firestore }: FirebaseClients,
  filter: PublicComplaintFilter,
): ListSource<PublicComplaint> {
  return createListSource(
    `publicComplaintList/${filter.departmentId}/${filter.status}`,
    publicComplaintSchema,
    query(
      collection(firestore, 'publicComplaints'),
      ...getEqualityConstraints(filter),
      orderBy('createdAt', 'desc'),
    ),
  );
}

export function createPublicComplaintSource(
  { firestore }: FirebaseClients,
  complaintId: string,
): ValueSource<PublicComplaint | null> {
  return createDocumentSource(
    doc(firestore, 'publicComplaints', complaintId),
    publicComplaintSchema,
  );
}

/** Has one element if the user supports the complaint. It is a query because the rules deny a get of an absent support. */
export function createComplaintSupportSource(
  { firestore }: FirebaseClients,
  userId: string,
  complaintId: string,
): ValueSource<ListItem[]> {
  return createQuerySource(
    `complaintSupports/${complaintId}`,
    documentIdOnlySchema,
    query(
      collection(firestore, 'complaintSupports'),
      ...getEqualityConstraints({ userId, complaintId }),
    ),
  );
}

/** The projection has no uid, so the user's own open public complaints come from `complaints`. */
export function createOwnPublicComplaintsSource(
  { firestore }: FirebaseClients,
  userId: string,
): ValueSource<ListItem[]> {
  return createQuerySource(
    'ownPublicComplaints',
    documentIdOnlySchema,
    query(
      collection(firestore, 'complaints'),
      ...getEqualityConstraints({ userId, isPublic: true }),
      where('status', 'in', OPEN_COMPLAINT_STATUSES),
      limit(MAX_OWN_COMPLAINT_COUNT),
    ),
  );
}

export function createStatisticsListSource(
  { firestore }: FirebaseClients,
  month: string,
): ListSource<DepartmentStatistics> {
  return createListSource(
    `departmentStatistics/${month}`,
    departmentStatisticsSchema,
    query(
      collection(firestore, 'departmentStatistics'),
      where('month', '==', month),
      orderBy('receivedCount', 'desc'),
    ),
  );
}
