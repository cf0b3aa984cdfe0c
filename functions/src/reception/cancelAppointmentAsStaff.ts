import { appointmentSchema } from '../../../domain/appointments/appointment';
import { isAppointmentActive } from '../../../domain/appointments/appointmentRules';
import type { CallableInput } from '../../../domain/callableContract';
import type { cancelAppointmentAsStaffContract } from '../../../domain/reception/contracts';
import { RefusalError } from '../../../domain/refusal';
import { addOfficeCancellation } from '../appointments/addOfficeCancellation';
import { getAppointmentReference } from '../appointments/appointmentDocuments';
import { requireDepartmentStaff } from '../assignments/departmentStaff';
import { addAuditEntry } from '../audit/addAuditEntry';
import { parseDocument } from '../database/documents';
import { runOptimisticTransaction } from '../database/runOptimisticTransaction';
import type { CallerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { buildAuditTarget } from './buildAuditTarget';

/** Unlike the owner, staff can cancel until the appointment ends. */
export function cancelAppointmentAsStaff(
  context: CallerContext,
  {
    appointmentId,
    slotId,
    reason,
  }: CallableInput<typeof cancelAppointmentAsStaffContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  return runOptimisticTransaction(firestore, async transaction => {
    const snapshot = await getAppointmentReference(
      context,
      appointmentId,
    ).get();
    const appointment = parseDocument(appointmentSchema, snapshot);
    const { status, end } = appointment;
    requireDepartmentStaff(caller, appointment.departmentId);
    // A replay finds its own reason.
    if (status === 'cancelled' && appointment.cancellationReason === reason) {
      return;
    }
    if (!isAppointmentActive(appointment, now)) {
      throw new RefusalError(
        'appointment-not-active',
        `appointmentId=${appointmentId} has status=${status} and end=${end.toISOString()}`,
      );
    }
    if (appointment.slotId !== slotId) {
      throw new RefusalError(
        'appointment-rescheduled',
        `appointmentId=${appointmentId} no longer has slotId=${slotId}`,
      );
    }
    const owner = await findActiveUser(context, appointment.userId);
    addOfficeCancellation(context, transaction, { snapshot, owner, reason });
    const target = buildAuditTarget(appointment);
    addAuditEntry(context, transaction, {
      action: 'cancelled_by_staff',
      ...target,
      details: { ...target.details, reason },
    });
  });
}
