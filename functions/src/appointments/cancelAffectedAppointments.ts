import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { appointmentSchema } from '../../../domain/appointments/appointment';
import type { BulkCancellation } from '../../../domain/appointments/bulkCancellation';
import { parseDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { processQueryInPages } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { addOfficeCancellation } from './addOfficeCancellation';
import {
  buildCandidateQuery,
  loadCurrentPredicate,
} from './affectedAppointments';
import { getCancellationReason } from './cancellationText';

function getBulkCancellationReference(
  { firestore }: ServerContext,
  { id }: BulkCancellation,
): DocumentReference {
  return firestore.doc(`bulkCancellations/${id}`);
}

/**
 * Uses one commit, because the cancellations share their counters. Resolves to the
 * errors of the appointments that it had to leave out.
 */
async function cancelPage(
  context: ServerContext,
  bulkCancellation: BulkCancellation,
  snapshots: DocumentSnapshot[],
): Promise<Error[]> {
  const { cause, createdAt } = bulkCancellation;
  // Read after the page, so that a booking made after the change was reverted is never cancelled.
  const isAffected = await loadCurrentPredicate(context, cause);
  const batch = context.firestore.batch();
  const errors: Error[] = [];
  let cancelledCount = 0;

  async function addIfAffected(snapshot: DocumentSnapshot): Promise<void> {
    try {
      const appointment = parseDocument(appointmentSchema, snapshot);
      if (appointment.start > createdAt && isAffected(appointment)) {
        const owner = await findActiveUser(context, appointment.userId);
        addOfficeCancellation(context, batch, {
          snapshot,
          owner,
          reason: getCancellationReason(cause),
          causeId: bulkCancellation.id,
        });
        cancelledCount += 1;
      }
    } catch (error) {
      errors.push(new Error(`path=${snapshot.ref.path}: ${error}`));
    }
  }

  await Promise.all(snapshots.map(addIfAffected));
  if (cancelledCount > 0) {
    batch.update(getBulkCancellationReference(context, bulkCancellation), {
      cancelledCount: FieldValue.increment(cancelledCount),
    });
    await batch.commit();
  }
  return errors;
}

/** Deletes the record of a change that affected no booking, so that admins do not see it. */
function completeBulkCancellation(
  context: ServerContext,
  bulkCancellation: BulkCancellation,
): Promise<void> {
  const reference = getBulkCancellationReference(context, bulkCancellation);
  return context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (
      snapshot.get('expectedCount') > 0 ||
      snapshot.get('cancelledCount') > 0
    ) {
      transaction.update(reference, { isComplete: true });
    } else {
      transaction.delete(reference);
    }
  });
}

/**
 * Cancels on behalf of the office, and gives each owner the reason by inbox and SMS.
 * A cancelled booking leaves the query, so a retry continues with the remaining ones.
 */
export async function cancelAffectedAppointments(
  context: ServerContext,
  bulkCancellation: BulkCancellation,
): Promise<void> {
  const { cause, createdAt } = bulkCancellation;
  await retryOnWriteConflict(async () => {
    const errors: Error[] = [];
    await processQueryInPages(
      buildCandidateQuery(context, cause, createdAt),
      async snapshots =>
        errors.push(
          ...(await cancelPage(context, bulkCancellation, snapshots)),
        ),
    );
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `failureCount=${errors.length} appointments were not cancelled, starting with ${errors[0].message}`,
      );
    }
  });
  await completeBulkCancellation(context, bulkCancellation);
}
