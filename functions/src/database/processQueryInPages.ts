import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const JOB_PAGE_SIZE = 100;

/** Calls `processPage` for each page of `query`, holding one page in memory at a time. */
export async function processQueryInPages(
  query: Query,
  processPage: (snapshots: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let page = await query.limit(JOB_PAGE_SIZE).get();
  while (!page.empty) {
    await processPage(page.docs);
    if (page.size < JOB_PAGE_SIZE) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(JOB_PAGE_SIZE).get();
  }
}

/** Calls `processDocument` for each document of `query`, concurrently within a page. */
export function processEachDocument(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  return processQueryInPages(query, snapshots =>
    Promise.all(snapshots.map(processDocument)),
  );
}
