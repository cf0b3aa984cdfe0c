import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import * as z from 'zod';
import { OPEN_COMPLAINT_STATUSES } from '../../domain/complaints/complaintStatus';
import { complaintSupportSchema } from '../../domain/complaints/complaintSupport';
import { setComplaintSupportContract } from '../../domain/complaints/contracts';
import {
  publicComplaintSchema,
  type PublicComplaint,
} from '../../domain/complaints/publicComplaint';
import type { FirebaseClients } from '../platform/AppDependencies';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { createCallableClient } from './createCallableClient';
import type { ParseErrorHandler } from './parseError';
import {
  getFilterConstraints,
  getFilterKey,
  matchesPublicComplaintFilter,
  type PublicComplaintFilter,
} from './publicComplaintFilter';
import { fetchCount, fetchItems } from './sources/fetchQuery';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListItem,
  type ListSource,
} from './sources/listSource';
import {
  createDocumentSource,
  createQuerySource,
  type ValueSource,
} from './sources/valueSource';

export const MAX_OWN_COMPLAINT_COUNT = 20;
/** The limit of Firestore's `in` operator. */
const MAX_IN_VALUE_COUNT = 30;

const documentIdOnlySchema = z.object({ id: z.string() });
// Version 0.1.0 cached only the id, so any other field needs a default.
const ownComplaintSupportSchema = complaintSupportSchema.pick({
  id: true,
  categoryId: true,
});
const ownComplaintSchema = publicComplaintSchema.pick({
  id: true,
  createdAt: true,
});

export const setComplaintSupport = createCallableClient(
  setComplaintSupportContract,
);

export function createPublicComplaintListSource(
  { firestore }: FirebaseClients,
  filter: PublicComplaintFilter,
): ListSource<PublicComplaint> {
  return {
    ...createListSource(
      `publicComplaintList/${getFilterKey(filter)}`,
      publicComplaintSchema,
      query(
        collection(firestore, 'publicComplaints'),
        ...getFilterConstraints(filter),
        orderBy('createdAt', 'desc'),
      ),
    ),
    localQuery: {
      isMatch: complaint => matchesPublicComplaintFilter(complaint, filter),
      compareItems: compareByTime('createdAt', 'desc'),
      unfilteredCacheKey: 'publicComplaintList/null/null',
    },
  };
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

/** Resolves to those of `complaintIds` that have no public projection. */
export async function fetchRemovedComplaintIds(
  { firestore }: FirebaseClients,
  complaintIds: string[],
  onParseError: ParseErrorHandler,
): Promise<string[]> {
  const removedIds: string[] = [];
  for (const batchIds of splitIntoBatches(complaintIds, MAX_IN_VALUE_COUNT)) {
    const batchQuery = query(
      collection(firestore, 'publicComplaints'),
      where(documentId(), 'in', batchIds),
      limit(MAX_IN_VALUE_COUNT),
    );
    // A count costs one read, so the documents are read only when one is absent.
    if ((await fetchCount(batchQuery)) < batchIds.length) {
      const items = await fetchItems(
        batchQuery,
        documentIdOnlySchema,
        onParseError,
      );
      removedIds.push(
        ...batchIds.filter(id => items.every(item => item.id !== id)),
      );
    }
  }
  return removedIds;
}

/** Has one element if the user supports the complaint. It is a query because the rules deny a get of an absent support. */
export function createComplaintSupportSource(
  { firestore }: FirebaseClients,
  userId: string,
  complaintId: string,
): ValueSource<z.infer<typeof ownComplaintSupportSchema>[]> {
  return createQuerySource(
    `complaintSupports/${complaintId}`,
    ownComplaintSupportSchema,
    query(
      collection(firestore, 'complaintSupports'),
      ...getEqualityConstraints({ userId, complaintId }),
    ),
  );
}

/** The projection has no uid, so the user's own open public complaints come from `complaints`. Newest first. */
export function createOwnPublicComplaintsSource(
  { firestore }: FirebaseClients,
  userId: string,
): ValueSource<z.infer<typeof ownComplaintSchema>[]> {
  return createQuerySource(
    'ownPublicComplaints',
    ownComplaintSchema,
    query(
      collection(firestore, 'complaints'),
      ...getEqualityConstraints({ userId, isPublic: true }),
      where('status', 'in', OPEN_COMPLAINT_STATUSES),
      orderBy('createdAt', 'desc'),
      limit(MAX_OWN_COMPLAINT_COUNT),
    ),
  );
}

/** Has one element if the user owns the complaint with `refNo`. */
export function createOwnComplaintByRefNoSource(
  { firestore }: FirebaseClients,
  userId: string,
  refNo: string,
): ValueSource<ListItem[]> {
  return createQuerySource(
    `ownComplaintByRefNo/${refNo}`,
    documentIdOnlySchema,
    query(
      collection(firestore, 'complaints'),
      ...getEqualityConstraints({ userId, refNo }),
    ),
  );
}
