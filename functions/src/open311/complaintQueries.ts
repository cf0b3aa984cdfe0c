import { isWithinInterval } from 'date-fns';
import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { MAX_EXPORT_ROW_COUNT } from '../../../domain/complaints/complaintLimits';
import {
  publicComplaintSchema,
  type PublicComplaint,
} from '../../../domain/complaints/publicComplaint';
import { parseRefNo } from '../../../domain/complaints/referenceNumber';
import { RefusalError } from '../../../domain/refusal';
import { parseDocument } from '../database/documents';
import type { Open311Context } from './open311Context';
import {
  MAX_DISJUNCTION_COUNT,
  type Cursor,
  type RequestFilter,
} from './requestFilter';

/** The whole complaint for a key, and otherwise its public projection. */
export type ReadableComplaint = Complaint | PublicComplaint;

export interface ComplaintPage {
  complaints: ReadableComplaint[];
  nextCursor?: Cursor;
  readCount: number;
}

/** The same error for an absent complaint and one that is out of scope, so that it reveals neither. */
export function createRequestNotFoundError(): RefusalError {
  return new RefusalError('not-found', 'service_request_id was not found');
}

/** A keyless request never reads `complaints`, so it cannot return more than a guest sees. */
function queryReadableComplaints({ firestore, apiKey }: Open311Context): Query {
  if (!apiKey) {
    return firestore.collection('publicComplaints');
  }
  const complaints = firestore.collection('complaints');
  return apiKey.departmentId === null
    ? complaints
    : complaints.where('departmentId', '==', apiKey.departmentId);
}

/** Logs and omits a malformed document, which would otherwise block every later poll. */
function parseComplaints(
  { apiKey, logger }: Open311Context,
  snapshots: QueryDocumentSnapshot[],
): ReadableComplaint[] {
  const schema = apiKey ? complaintSchema : publicComplaintSchema;
  return snapshots.flatMap(snapshot => {
    try {
      return parseDocument<ReadableComplaint>(schema, snapshot);
    } catch (error) {
      logger.logError(error, { path: snapshot.ref.path });
      return [];
    }
  });
}

/** Omits each id that names no readable complaint. */
export async function loadComplaintsByRefNo(
  context: Open311Context,
  serviceRequestIds: string[],
): Promise<ComplaintPage> {
  const refNos = [...new Set(serviceRequestIds.map(parseRefNo))].filter(
    refNo => refNo !== null,
  );
  const results = await Promise.all(
    refNos.map(refNo =>
      queryReadableComplaints(context).where('refNo', '==', refNo).get(),
    ),
  );
  const snapshots = results.flatMap(({ docs }) => docs);
  return {
    complaints: parseComplaints(context, snapshots),
    readCount: refNos.length,
  };
}

function getSortField(
  { apiKey }: Open311Context,
  { updatedAfter }: RequestFilter,
): string {
  if (!updatedAfter) {
    return 'createdAt';
  }
  return apiKey ? 'modifiedAt' : 'publicModifiedAt';
}

function buildQuery(context: Open311Context, filter: RequestFilter): Query {
  const { categoryIds, statuses, creationRange, updatedAfter, cursor } = filter;
  const sortField = getSortField(context, filter);
  const direction = updatedAfter ? 'asc' : 'desc';
  let query = queryReadableComplaints(context);
  if (categoryIds.length > 0) {
    query = query.where('categoryId', 'in', categoryIds);
  }
  const disjunctionCount = categoryIds.length * statuses.length;
  if (statuses.length > 0 && disjunctionCount <= MAX_DISJUNCTION_COUNT) {
    query = query.where('status', 'in', statuses);
  }
  if (updatedAfter) {
    query = query.where(sortField, '>=', updatedAfter);
  } else if (creationRange) {
    query = query
      .where(sortField, '>=', creationRange.start)
      .where(sortField, '<=', creationRange.end);
  }
  query = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction);
  return cursor ? query.startAfter(...cursor) : query;
}

/** The conditions that `buildQuery` can omit: a second range, and statuses past the disjunction limit. */
function matchesResidualFilter(
  { status, createdAt }: ReadableComplaint,
  { statuses, creationRange }: RequestFilter,
): boolean {
  return (
    (statuses.length === 0 || statuses.includes(status)) &&
    (creationRange === null || isWithinInterval(createdAt, creationRange))
  );
}

/** Newest first, or with `updatedAfter` in the order of the changes. */
export async function loadComplaintPage(
  context: Open311Context,
  filter: RequestFilter,
): Promise<ComplaintPage> {
  const { pageSize, offset } = filter;
  const { docs } = await buildQuery(context, filter)
    .offset(offset)
    .limit(pageSize + 1)
    .get();
  const lastSnapshot = docs.length > pageSize ? docs[pageSize - 1] : undefined;
  return {
    complaints: parseComplaints(context, docs.slice(0, pageSize)).filter(
      complaint => matchesResidualFilter(complaint, filter),
    ),
    nextCursor: lastSnapshot && [
      lastSnapshot.get(getSortField(context, filter)).toDate(),
      lastSnapshot.id,
    ],
    readCount: offset + docs.length,
  };
}

/** Joins every page, or refuses before it reads one. */
export async function loadAllComplaintPages(
  context: Open311Context,
  filter: RequestFilter,
): Promise<ComplaintPage> {
  const countSnapshot = await buildQuery(context, filter)
    .limit(MAX_EXPORT_ROW_COUNT + 1)
    .count()
    .get();
  const { count } = countSnapshot.data();
  if (count > MAX_EXPORT_ROW_COUNT) {
    throw new RefusalError(
      'export-too-large',
      `the query reads more than ${MAX_EXPORT_ROW_COUNT} requests. Narrow its filters, or set page_size and follow the Link header`,
    );
  }
  const complaints: ReadableComplaint[] = [];
  let cursor: Cursor | undefined;
  do {
    const page = await loadComplaintPage(context, { ...filter, cursor });
    complaints.push(...page.complaints);
    cursor = page.nextCursor;
  } while (cursor);
  return { complaints, readCount: count };
}
