import type { Query } from 'firebase-admin/firestore';
import { processQueryInPages } from './processQueryInPages';

export function deleteEachDocument(query: Query): Promise<void> {
  return processQueryInPages(query, snapshots => {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => batch.delete(snapshot.ref));
    return batch.commit();
  });
}
