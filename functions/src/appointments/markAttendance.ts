import { appointmentSchema } from '../../../domain/appointments/appointment';
import {
  canMarkAttendance,
  isAppointmentActive,
} from '../../../domain/appointments/appointmentRules';
import type { markAttendanceContract } from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { canMarkNoShow } from '../../../domain/reception/receptionDay';
import { RefusalError } from '../../../domain/refusal';
import { requireDepartmentStaff } from '../assignments/departmentStaff';
import { parseDocument } from '../database/documents';
import { runOptimisticTransaction } from '../database/runOptimisticTransaction';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import {
  getAppointmentReference,
  updateAppointment,
} from './appointmentDocuments';
import {
  getBookingVersionReference,
  requireNoOtherActiveAppointment,
} from './bookingVersions';

export async function markAttendance(
  context: CallerContext,
  { appointmentId, status }: CallableInput<typeof markAttendanceContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const { timeZone } = await loadPublicSettings(context);
  const today = formatLocalDate(now, timeZone);
  await runOptimisticTransaction(firestore, async transaction => {
    const snapshot = await getAppointmentReference(
      context,
      appointmentId,
    ).get();
    const appointment = parseDocument(appointmentSchema, snapshot);
    const { departmentId, userId, serviceId, localDate, end } = appointment;
    requireDepartmentStaff(caller, departmentId);
    if (!canMarkAttendance(appointment, today)) {
      throw new RefusalError(
        appointment.status === 'cancelled'
          ? 'appointment-not-active'
          : 'attendance-too-early',
        `appointmentId=${appointmentId} with status=${appointment.status} and localDate=${localDate} cannot be marked on today=${today}`,
      );
    }
    if (appointment.status === status) {
      return;
    }
    if (status === 'no_show' && !canMarkNoShow(appointment, now)) {
      throw new RefusalError(
        'no-show-too-early',
        `appointmentId=${appointmentId} has start=${appointment.start.toISOString()}`,
      );
    }
    // Removing a mark makes the appointment active again, and its owner can have booked another since.
    if (userId !== null && isAppointmentActive({ status, end }, now)) {
      const versionSnapshot = await getBookingVersionReference(
        context,
        userId,
        serviceId,
      ).get();
      await requireNoOtherActiveAppointment(
        context,
        transaction,
        versionSnapshot,
        { id: appointmentId, userId, serviceId },
      );
    }
    updateAppointment(context, transaction, snapshot, {
      status,
      reminderDueAt: null,
    });
  });
}
