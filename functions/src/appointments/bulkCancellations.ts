import { isDeepStrictEqual } from 'node:util';
import {
  bulkCancellationSchema,
  type BulkCancellation,
  type CancellationCause,
} from '../../../domain/appointments/bulkCancellation';
import { parseDocuments, type AtomicWriter } from '../database/documents';
import { QUEUED_SMS_LIFETIME_MS } from '../sms/addQueuedSms';
import type { DatabaseContext } from './affectedAppointments';

/** The new document triggers `cancelAffectedAppointments`. */
export function addBulkCancellation(
  { firestore, now }: DatabaseContext,
  writer: AtomicWriter,
  cause: CancellationCause,
  expectedCount: number,
): void {
  const reference = firestore.collection('bulkCancellations').doc();
  const bulkCancellation: BulkCancellation = {
    id: reference.id,
    cause,
    expectedCount,
    cancelledCount: 0,
    isComplete: false,
    createdAt: now,
    // Its screen counts the messages, so it must not outlive them.
    expiresAt: new Date(now.getTime() + QUEUED_SMS_LIFETIME_MS),
  };
  writer.create(reference, bulkCancellation);
}

export async function listIncompleteCancellations({
  firestore,
}: DatabaseContext): Promise<BulkCancellation[]> {
  return parseDocuments(
    bulkCancellationSchema,
    await firestore
      .collection('bulkCancellations')
      .where('isComplete', '==', false)
      .get(),
  );
}

/** For a change that is already stored. Adds nothing while `cause` has an incomplete cancellation. */
export async function resumeBulkCancellation(
  context: DatabaseContext,
  writer: AtomicWriter,
  cause: CancellationCause,
  remainingCount: number,
): Promise<void> {
  if (remainingCount === 0) {
    return;
  }
  const isPending = (await listIncompleteCancellations(context)).some(
    cancellation => isDeepStrictEqual(cancellation.cause, cause),
  );
  if (!isPending) {
    addBulkCancellation(context, writer, cause, remainingCount);
  }
}
