import type {
  DocumentData,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { CancellationCause } from '../../../domain/appointments/bulkCancellation';
import { officeClosureSchema } from '../../../domain/appointments/officeClosure';
import { serviceSchema } from '../../../domain/appointments/service';
import {
  buildOpeningHoursCause,
  findAffectedAppointments,
  loadCurrentPredicate,
} from '../appointments/affectedAppointments';
import { resumeBulkCancellation } from '../appointments/bulkCancellations';
import { parseDocument } from '../database/documents';
import type { Migration } from './migration';

/** Release 0.1.0 cancelled bookings inside the admin's request, so an interrupted request left some. */
async function resumeCancellation(
  snapshot: DocumentSnapshot,
  transaction: Transaction,
  cause: CancellationCause,
): Promise<DocumentData> {
  const context = { firestore: snapshot.ref.firestore, now: new Date() };
  const appointments = await findAffectedAppointments(
    context,
    cause,
    await loadCurrentPredicate(context, cause),
  );
  await resumeBulkCancellation(
    context,
    transaction,
    cause,
    appointments.length,
  );
  return {};
}

export const resumeClosureCancellations: Migration = {
  number: 2,
  description: 'Cancel the bookings that remain on closed days',
  collectionId: 'officeClosures',
  computeFields: (snapshot, transaction) =>
    resumeCancellation(snapshot, transaction, {
      type: 'closure',
      closure: parseDocument(officeClosureSchema, snapshot),
    }),
};

export const resumeOpeningHoursCancellations: Migration = {
  number: 3,
  description: 'Cancel the bookings that remain outside opening hours',
  collectionId: 'services',
  computeFields: (snapshot, transaction) =>
    resumeCancellation(
      snapshot,
      transaction,
      buildOpeningHoursCause(parseDocument(serviceSchema, snapshot)),
    ),
};
