import type { Query } from 'firebase-admin/firestore';
import type { OfficeClosure } from '../../../domain/appointments/officeClosure';
import type {
  deleteOfficeClosureContract,
  saveOfficeClosureContract,
  ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import type { CallableInput } from '../../../domain/callableContract';
import type { BilingualName } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import {
  deleteAuditedDocument,
  saveAuditedDocument,
} from '../audit/auditedWrites';
import { requireExistingDepartment } from '../catalogue/departmentGuards';
import { addComplaintTask } from '../complaintTasks/complaintTask';
import { hasChangedFields } from '../database/changedFields';
import { requireExpectedRevision } from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import { createClosurePredicate } from './affectedAppointments';
import { applyScheduleChange } from './applyScheduleChange';
import { getOfficeToday } from './getOfficeToday';

function buildClosedServicesQuery(
  { firestore }: CallerContext,
  { departmentId }: OfficeClosure,
): Query {
  const services = firestore.collection('services');
  return departmentId === null
    ? services
    : services.where('departmentId', '==', departmentId);
}

function buildClosureName(
  reason: string,
  reasonEn?: string | null,
): BilingualName {
  return { nameAr: reason, nameEn: reasonEn ?? reason };
}

async function requireUnexpiredClosure(
  context: CallerContext,
  { endDate }: OfficeClosure,
): Promise<void> {
  const { localDate: today } = await getOfficeToday(context);
  if (endDate < today) {
    throw new RefusalError(
      'closure-in-past',
      `endDate=${endDate} is before today=${today}`,
      { field: 'endDate' },
    );
  }
}

export function saveOfficeClosure(
  context: CallerContext,
  input: CallableInput<typeof saveOfficeClosureContract>,
): Promise<ScheduleChangeResult> {
  const { closureId, departmentId = null, startDate, endDate, reason } = input;
  const details = { departmentId, startDate, endDate };
  const closure: OfficeClosure = {
    ...details,
    id: closureId,
    reason,
    reasonEn: input.reasonEn || null,
  };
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
    const nextRevision = requireExpectedRevision(snapshot, input);
    // The reason of a past closure can still be corrected.
    if (hasChangedFields(snapshot, details)) {
      await requireUnexpiredClosure(context, closure);
    }
    const services = await buildClosedServicesQuery(context, closure).get();
    return {
      cause: { type: 'closure', closure },
      isAffected: createClosurePredicate(closure),
      serviceSnapshots: services.docs,
      writeChange() {
        const isWritten = saveAuditedDocument(
          context,
          transaction,
          snapshot,
          closure,
          {
            nextRevision,
            targetType: 'officeClosure',
            targetName: buildClosureName(reason, closure.reasonEn),
            details,
          },
        );
        if (isWritten) {
          const previousStartDate = snapshot.get('startDate') ?? startDate;
          addComplaintTask(context, transaction, {
            kind: 'recount_due_dates',
            fromLocalDate: [startDate, previousStartDate].sort()[0],
          });
        }
        return isWritten;
      },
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
    const isDeleted = deleteAuditedDocument(context, transaction, snapshot, {
      targetType: 'officeClosure',
      targetName: buildClosureName(
        snapshot.get('reason'),
        snapshot.get('reasonEn'),
      ),
      details: {
        startDate: snapshot.get('startDate'),
        endDate: snapshot.get('endDate'),
      },
    });
    if (isDeleted) {
      addComplaintTask(context, transaction, {
        kind: 'recount_due_dates',
        fromLocalDate: snapshot.get('startDate'),
      });
    }
  });
}
