import {
  DocumentReference,
  Query,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase-admin/firestore';

export type Read = DocumentReference | Query;

export interface PrefetchResults {
  documentSnapshots: DocumentSnapshot[];
  querySnapshots: QuerySnapshot[];
}

interface ReadContext {
  firestore: Firestore;
  prefetchResults?: PrefetchResults;
}

/**
 * Makes `reads` in one round trip, and all the documents in one request. The functions below return
 * the results for the resolved context until the caller next waits for I/O or a timer. A retry or
 * a queued task therefore reads again, and no result is older than that of a direct read.
 */
export async function prefetchReads<Context extends ReadContext>(
  context: Context,
  reads: Read[],
): Promise<Context> {
  const references = reads.filter(read => read instanceof DocumentReference);
  const queries = reads.filter(read => read instanceof Query);
  const [documentSnapshots, querySnapshots] = await Promise.all([
    references.length > 0 ? context.firestore.getAll(...references) : [],
    Promise.all(queries.map(query => query.get())),
  ]);
  const prefetchResults = { documentSnapshots, querySnapshots };
  // Scheduled from a microtask, the callback runs when the microtask queue is empty.
  process.nextTick(() => {
    prefetchResults.documentSnapshots = [];
    prefetchResults.querySnapshots = [];
  });
  return { ...context, prefetchResults };
}

function findPrefetchedDocument(
  { prefetchResults }: ReadContext,
  reference: DocumentReference,
): DocumentSnapshot | undefined {
  return prefetchResults?.documentSnapshots.find(({ ref }) =>
    ref.isEqual(reference),
  );
}

export async function readDocument(
  context: ReadContext,
  reference: DocumentReference,
): Promise<DocumentSnapshot> {
  return findPrefetchedDocument(context, reference) ?? reference.get();
}

/** The snapshots have one read time, so a partial prefetch is not used. */
export async function readDocuments(
  context: ReadContext,
  references: DocumentReference[],
): Promise<DocumentSnapshot[]> {
  const snapshots = references.map(reference =>
    findPrefetchedDocument(context, reference),
  );
  return snapshots.every(snapshot => snapshot !== undefined)
    ? snapshots
    : context.firestore.getAll(...references);
}

function findPrefetchedQuery(
  { prefetchResults }: ReadContext,
  query: Query,
): QuerySnapshot | undefined {
  return prefetchResults?.querySnapshots.find(snapshot =>
    snapshot.query.isEqual(query),
  );
}

export async function readQuery(
  context: ReadContext,
  query: Query,
): Promise<QuerySnapshot> {
  return findPrefetchedQuery(context, query) ?? query.get();
}

/**
 * For a query whose result a precondition on `guardSnapshot` keeps valid. The requests of a prefetch
 * run in any order, so a result that precedes the last write of that document is read again.
 */
export async function readGuardedQuery(
  context: ReadContext,
  query: Query,
  guardSnapshot: DocumentSnapshot,
): Promise<QuerySnapshot> {
  const snapshot = findPrefetchedQuery(context, query);
  const { updateTime } = guardSnapshot;
  return snapshot && (!updateTime || updateTime <= snapshot.readTime)
    ? snapshot
    : query.get();
}
