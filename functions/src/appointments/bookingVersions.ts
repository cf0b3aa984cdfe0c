import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import { deriveDocumentId, type AtomicWriter } from '../database/documents';
import { writeIfUnchanged } from '../database/optimisticWrites';
import { readGuardedQuery, type Read } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';

/** `bookingVersions/{id}` changes whenever the user gains an active appointment for the service. It can be absent. */
export function getBookingVersionReference(
  { firestore }: ServerContext,
  userId: string,
  serviceId: string,
): DocumentReference {
  return firestore.doc(
    `bookingVersions/${deriveDocumentId(userId, serviceId)}`,
  );
}

function buildActiveAppointmentQuery(
  { firestore, now }: ServerContext,
  userId: string,
  serviceId: string,
): Query {
  return firestore
    .collection('appointments')
    .where('userId', '==', userId)
    .where('serviceId', '==', serviceId)
    .where('status', '==', 'booked')
    .where('end', '>', now)
    .limit(1);
}

/** The `versionSnapshot` and the query of `requireNoOtherActiveAppointment`. */
export function listActiveAppointmentReads(
  context: ServerContext,
  userId: string,
  serviceId: string,
): Read[] {
  return [
    getBookingVersionReference(context, userId, serviceId),
    buildActiveAppointmentQuery(context, userId, serviceId),
  ];
}

/**
 * Refuses if the owner has another active appointment for the service, and fails the
 * commit if they gain one after `versionSnapshot` was read. The query takes no lock.
 */
export async function requireNoOtherActiveAppointment(
  context: ServerContext,
  writer: AtomicWriter,
  versionSnapshot: DocumentSnapshot,
  { id, userId, serviceId }: { id: string; userId: string; serviceId: string },
): Promise<void> {
  const { docs } = await readGuardedQuery(
    context,
    buildActiveAppointmentQuery(context, userId, serviceId),
    versionSnapshot,
  );
  // A concurrent replay can create the appointment itself. The commit then conflicts, and its retry finds it.
  if (docs.some(snapshot => snapshot.id !== id)) {
    // The message omits `userId`, because staff who typed a number receive it.
    throw new RefusalError(
      'already-booked',
      `the owner has an active appointment for serviceId=${serviceId}`,
    );
  }
  writeIfUnchanged(writer, versionSnapshot, {
    userId,
    version: FieldValue.increment(1),
  });
}
