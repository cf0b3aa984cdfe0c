import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { processQueryInPages } from './processQueryInPages';

/** Calls `processDocument` for each document of `query`, concurrently within a page. */
export function processEachDocument(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  return processQueryInPages(query, snapshots =>
    Promise.all(snapshots.map(processDocument)),
  );
}

export function updateEachDocument(
  query: Query,
  changes: DocumentData,
): Promise<void> {
  return processQueryInPages(query, snapshots => {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => batch.update(snapshot.ref, changes));
    return batch.commit();
  });
}

export function deleteEachDocument(query: Query): Promise<void> {
  return processQueryInPages(query, snapshots => {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => batch.delete(snapshot.ref));
    return batch.commit();
  });
}
