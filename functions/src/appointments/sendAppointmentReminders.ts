import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { appointmentSchema } from '../../../domain/appointments/appointment';
import { getReminderNotificationId } from '../../../domain/appointments/appointmentRules';
import { getNotificationParameters } from '../../../domain/appointments/getNotificationParameters';
import { parseDocument } from '../database/documents';
import {
  ignoreWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { processEachDocument } from '../database/processQueryInPages';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import {
  loadCurrentPredicate,
  type AppointmentPredicate,
} from './affectedAppointments';
import { listIncompleteCancellations } from './bulkCancellations';
import { copyVisitDetails } from './copyVisitDetails';

async function loadPendingCancellationPredicate(
  context: ServerContext,
): Promise<AppointmentPredicate> {
  const cancellations = await listIncompleteCancellations(context);
  const predicates = await Promise.all(
    cancellations.map(({ cause }) => loadCurrentPredicate(context, cause)),
  );
  return appointment => predicates.some(isAffected => isAffected(appointment));
}

async function sendReminder(
  context: ServerContext,
  isCancellationPending: AppointmentPredicate,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const appointment = parseDocument(appointmentSchema, snapshot);
  // The reminder stays due, in case the schedule change is reverted.
  if (isCancellationPending(appointment)) {
    return;
  }
  const { id, userId, start } = appointment;
  const batch = context.firestore.batch();
  writeIfUnchanged(batch, snapshot, { reminderDueAt: null });
  if (start > context.now) {
    addNotification(context, batch, await findActiveUser(context, userId), {
      id: getReminderNotificationId(appointment),
      kind: 'appointment_reminder',
      targetId: id,
      targetTitle: appointment.serviceName,
      parameters: getNotificationParameters(appointment),
      isSilent: true,
    });
  }
  // If the appointment changed after the query, the next run finds a reminder that is still due.
  await batch.commit().catch(ignoreWriteConflict);
}

async function sendDueReminders(context: ServerContext): Promise<void> {
  const isCancellationPending = await loadPendingCancellationPredicate(context);
  await processEachDocument(
    context.firestore
      .collection('appointments')
      .where('reminderDueAt', '<=', context.now)
      .orderBy('reminderDueAt'),
    snapshot => sendReminder(context, isCancellationPending, snapshot),
  );
}

/** Updates the offices that reminders name, and writes the inbox items. The phone schedules the alert. */
export async function sendAppointmentReminders(
  context: ServerContext,
): Promise<void> {
  try {
    await copyVisitDetails(context);
  } finally {
    await sendDueReminders(context);
  }
}
