import type { Transaction } from 'firebase-admin/firestore';
import {
  appointmentSchema,
  type Appointment,
} from '../../../domain/appointments/appointment';
import type { OfficeClosure } from '../../../domain/appointments/officeClosure';
import type {
  deleteOfficeClosureContract,
  saveOfficeClosureContract,
  ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import type { CallableInput } from '../../../domain/callableContract';
import {
  deleteAuditedDocument,
  saveAuditedDocument,
} from '../audit/auditedWrites';
import { requireExistingDepartment } from '../catalogue/departmentGuards';
import { parseDocuments } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { applyScheduleChange } from './applyScheduleChange';

async function findAppointmentsDuringClosure(
  { firestore, now }: CallerContext,
  transaction: Transaction,
  { departmentId, startDate, endDate }: OfficeClosure,
): Promise<Appointment[]> {
  const query = firestore
    .collection('appointments')
    .where('status', '==', 'booked')
    .where('localDate', '>=', startDate)
    .where('localDate', '<=', endDate);
  const appointments = await transaction.get(
    departmentId === null
      ? query
      : query.where('departmentId', '==', departmentId),
  );
  return parseDocuments(appointmentSchema, appointments)
    .filter(({ start }) => start > now)
    .sort((first, second) => first.start.getTime() - second.start.getTime());
}

export function saveOfficeClosure(
  context: CallerContext,
  input: CallableInput<typeof saveOfficeClosureContract>,
): Promise<ScheduleChangeResult> {
  const { closureId, departmentId = null, startDate, endDate, reason } = input;
  const details = { departmentId, startDate, endDate };
  const closure: OfficeClosure = { ...details, id: closureId, reason };
  return applyScheduleChange(context, input.isConfirmed, async transaction => {
    if (departmentId !== null) {
      requireExistingDepartment(
        await transaction.get(
          context.firestore.doc(`departments/${departmentId}`),
        ),
      );
    }
    const snapshot = await transaction.get(
      context.firestore.doc(`officeClosures/${closureId}`),
    );
    return {
      affectedAppointments: await findAppointmentsDuringClosure(
        context,
        transaction,
        closure,
      ),
      cancellationReason: { ar: reason, en: reason },
      writeChange: () =>
        saveAuditedDocument(context, transaction, snapshot, closure, {
          targetType: 'officeClosure',
          details,
        }),
    };
  });
}

export function deleteOfficeClosure(
  context: CallerContext,
  { closureId }: CallableInput<typeof deleteOfficeClosureContract>,
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      firestore.doc(`officeClosures/${closureId}`),
    );
    deleteAuditedDocument(context, transaction, snapshot, {
      targetType: 'officeClosure',
    });
  });
}
