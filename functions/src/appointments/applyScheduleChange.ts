import type { Transaction } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import {
  affectedAppointmentSchema,
  MAX_LISTED_AFFECTED_APPOINTMENTS,
  type ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import type { ServerContext } from '../runtime/context';
import { cancelAffectedAppointments } from './cancelAffectedAppointments';
import type { CancellationReason } from './cancellationText';

export interface ScheduleChange {
  /** The future bookings that are outside opening hours after the change, earliest first. */
  affectedAppointments: Appointment[];
  cancellationReason: CancellationReason;
  /** Adds the change and its audit entry to the transaction that prepared it. */
  writeChange(): void;
}

/**
 * Writes nothing while a change that affects bookings is unconfirmed. The change
 * commits before the cancellations, so that a freed slot cannot be booked again,
 * and repeating an interrupted call cancels the remaining bookings.
 */
export async function applyScheduleChange(
  context: ServerContext,
  isConfirmed: boolean | null | undefined,
  prepareChange: (transaction: Transaction) => Promise<ScheduleChange>,
): Promise<ScheduleChangeResult> {
  const { isApplied, affectedAppointments, cancellationReason } =
    await context.firestore.runTransaction(async transaction => {
      const change = await prepareChange(transaction);
      if (!isConfirmed && change.affectedAppointments.length > 0) {
        return { ...change, isApplied: false };
      }
      change.writeChange();
      return { ...change, isApplied: true };
    });
  if (isApplied) {
    await cancelAffectedAppointments(
      context,
      affectedAppointments,
      cancellationReason,
    );
  }
  return {
    isApplied,
    affectedCount: affectedAppointments.length,
    affectedAppointments: affectedAppointments
      .slice(0, MAX_LISTED_AFFECTED_APPOINTMENTS)
      .map(appointment => affectedAppointmentSchema.parse(appointment)),
  };
}
