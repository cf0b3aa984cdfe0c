import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  appointmentSchema,
  type Appointment,
} from '../../../domain/appointments/appointment';
import { DEFAULT_LANGUAGE } from '../../../domain/language';
import type { User } from '../../../domain/users/user';
import { parseDocument } from '../database/documents';
import { JOB_PAGE_SIZE } from '../database/processQueryInPages';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import {
  getAppointmentReference,
  writeCancellation,
} from './appointmentDocuments';
import {
  formatCancellationSms,
  type CancellationReason,
} from './cancellationText';

interface Cancellation {
  appointment: Appointment;
  owner: User | null;
}

/** Skips an appointment that was cancelled, marked or rescheduled after `appointments` was read. */
async function cancelUnchangedAppointments(
  context: ServerContext,
  transaction: Transaction,
  appointments: Appointment[],
  reason: CancellationReason,
): Promise<Cancellation[]> {
  const snapshots = await transaction.getAll(
    ...appointments.map(({ id }) => getAppointmentReference(context, id)),
  );
  const cancellations = await Promise.all(
    snapshots
      .map(snapshot => parseDocument(appointmentSchema, snapshot))
      .filter(
        ({ status, slotId }, index) =>
          status === 'booked' && slotId === appointments[index].slotId,
      )
      .map(async appointment => ({
        appointment,
        owner: await findActiveUser(context, appointment.userId),
      })),
  );
  for (const { appointment, owner } of cancellations) {
    const { id, localDate, localTime } = appointment;
    const reasonText = reason[owner?.language ?? DEFAULT_LANGUAGE];
    writeCancellation(context, transaction, appointment, reasonText);
    addNotification(context, transaction, owner, {
      kind: 'appointment_cancelled',
      targetId: id,
      parameters: { localDate, localTime, reason: reasonText },
    });
  }
  return cancellations;
}

async function sendCancellationSms(
  { smsGateway }: ServerContext,
  { appointment, owner }: Cancellation,
  reason: CancellationReason,
): Promise<void> {
  if (!owner) {
    return;
  }
  try {
    await smsGateway.sendSms(
      owner.phone,
      formatCancellationSms(appointment, reason, owner.language),
    );
  } catch {
    // The error is not logged, because a gateway can echo the phone number in it.
    logger.error('cancellation SMS was not sent', {
      appointmentId: appointment.id,
    });
  }
}

/** Cancels on behalf of the office, and gives each owner `reason` by inbox and SMS. */
export async function cancelAffectedAppointments(
  context: ServerContext,
  appointments: Appointment[],
  reason: CancellationReason,
): Promise<void> {
  for (let offset = 0; offset < appointments.length; offset += JOB_PAGE_SIZE) {
    const page = appointments.slice(offset, offset + JOB_PAGE_SIZE);
    const cancellations = await context.firestore.runTransaction(transaction =>
      cancelUnchangedAppointments(context, transaction, page, reason),
    );
    await Promise.all(
      cancellations.map(cancellation =>
        sendCancellationSms(context, cancellation, reason),
      ),
    );
  }
}
