import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const JOB_PAGE_SIZE = 100;
const MAX_REPORTED_FAILURE_COUNT = 10;

/** Yields the non-empty pages of `query`, and reads each only when it is requested. */
export async function* iteratePages(
  query: Query,
  pageSize = JOB_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

export async function processQueryInPages(
  query: Query,
  processPage: (snapshots: QueryDocumentSnapshot[]) => Promise<unknown>,
  pageSize = JOB_PAGE_SIZE,
): Promise<void> {
  for await (const page of iteratePages(query, pageSize)) {
    await processPage(page);
  }
}

/**
 * Calls `processDocument` for each document of `query`, concurrently within a page. A failure
 * does not stop the others: the call rejects at the end, naming the first failed documents.
 */
export async function processEachDocument(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const errorsByPath = new Map<string, unknown>();
  let failureCount = 0;

  async function attemptDocument(
    snapshot: QueryDocumentSnapshot,
  ): Promise<void> {
    try {
      await processDocument(snapshot);
    } catch (error) {
      failureCount += 1;
      if (errorsByPath.size < MAX_REPORTED_FAILURE_COUNT) {
        errorsByPath.set(snapshot.ref.path, error);
      }
    }
  }

  await processQueryInPages(query, snapshots =>
    Promise.all(snapshots.map(attemptDocument)),
  );
  if (failureCount > 0) {
    const causes = [...errorsByPath].map(
      ([path, error]) => `path=${path}: ${error}`,
    );
    throw new AggregateError(
      errorsByPath.values(),
      `failureCount=${failureCount} documents failed, starting with\n${causes.join('\n')}`,
    );
  }
}

export function deleteEachDocument(query: Query): Promise<void> {
  return processQueryInPages(query, snapshots => {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => batch.delete(snapshot.ref));
    return batch.commit();
  });
}
