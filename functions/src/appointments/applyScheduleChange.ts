import {
  FieldValue,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { CancellationCause } from '../../../domain/appointments/bulkCancellation';
import {
  affectedAppointmentSchema,
  MAX_LISTED_AFFECTED_APPOINTMENTS,
  type ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import type { Service } from '../../../domain/appointments/service';
import { writeIfUnchanged } from '../database/optimisticWrites';
import { runOptimisticTransaction } from '../database/runOptimisticTransaction';
import type { ServerContext } from '../runtime/context';
import {
  findAffectedAppointments,
  type AppointmentPredicate,
} from './affectedAppointments';
import {
  addBulkCancellation,
  resumeBulkCancellation,
} from './bulkCancellations';

export interface ScheduleChange {
  cause: CancellationCause;
  isAffected: AppointmentPredicate;
  /** The services whose slots change, read outside the transaction. */
  serviceSnapshots: DocumentSnapshot[];
  /** Written to each of those services with the change. */
  serviceFields?: Partial<Service>;
  /** Adds the change and its audit entry to the transaction that prepared it. Returns whether it wrote. */
  writeChange(): boolean;
}

async function writeScheduleChange(
  context: ServerContext,
  transaction: Transaction,
  { cause, serviceSnapshots, serviceFields, writeChange }: ScheduleChange,
  affectedCount: number,
): Promise<void> {
  if (writeChange()) {
    // Fails the commit of each booking that has read the previous schedule.
    for (const snapshot of serviceSnapshots) {
      writeIfUnchanged(transaction, snapshot, {
        ...serviceFields,
        scheduleVersion: FieldValue.increment(1),
      });
    }
    // Also with affectedCount=0, because a booking can commit between the count and this commit.
    addBulkCancellation(context, transaction, cause, affectedCount);
  } else {
    await resumeBulkCancellation(context, transaction, cause, affectedCount);
  }
}

/**
 * Writes nothing while a change that affects bookings is unconfirmed. A trigger cancels
 * the bookings after the change has committed, so a freed slot cannot be booked again.
 */
export function applyScheduleChange(
  context: ServerContext,
  isConfirmed: boolean | null | undefined,
  prepareChange: (transaction: Transaction) => Promise<ScheduleChange>,
): Promise<ScheduleChangeResult> {
  return runOptimisticTransaction(context.firestore, async transaction => {
    const change = await prepareChange(transaction);
    const appointments = await findAffectedAppointments(
      context,
      change.cause,
      change.isAffected,
    );
    const affectedCount = appointments.length;
    const isApplied = isConfirmed === true || affectedCount === 0;
    if (isApplied) {
      await writeScheduleChange(context, transaction, change, affectedCount);
    }
    return {
      isApplied,
      affectedCount,
      ownerlessCount: appointments.filter(({ userId }) => userId === null)
        .length,
      affectedAppointments: appointments
        .slice(0, MAX_LISTED_AFFECTED_APPOINTMENTS)
        .map(appointment => affectedAppointmentSchema.parse(appointment)),
    };
  });
}
