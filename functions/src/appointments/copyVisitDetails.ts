import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import {
  ignoreWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import {
  processEachDocument,
  processQueryInPages,
} from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { buildFutureBookingsQuery } from './scheduleQueries';

async function copyToFutureBookings(
  context: ServerContext,
  serviceSnapshot: QueryDocumentSnapshot,
): Promise<void> {
  const { firestore, now } = context;
  const visitDetails: unknown = serviceSnapshot.get('visitDetails');
  await processQueryInPages(
    buildFutureBookingsQuery(context, serviceSnapshot.id, now),
    snapshots => {
      const pageBatch = firestore.batch();
      snapshots.forEach(({ ref }) =>
        pageBatch.update(ref, { visitDetails, updatedAt: now }),
      );
      return pageBatch.commit();
    },
  );
  const batch = firestore.batch();
  writeIfUnchanged(batch, serviceSnapshot, { hasUncopiedVisitDetails: false });
  // If the service changed after the query, the flag stays set for the next run.
  await batch.commit().catch(ignoreWriteConflict);
}

/** Copies each service's changed `visitDetails` to its future bookings. */
export function copyVisitDetails(context: ServerContext): Promise<void> {
  return processEachDocument(
    context.firestore
      .collection('services')
      .where('hasUncopiedVisitDetails', '==', true),
    snapshot => copyToFutureBookings(context, snapshot),
  );
}
