import { isDeepStrictEqual } from 'node:util';
import type {
  deleteServiceContract,
  saveServiceContract,
} from '../../../domain/appointments/scheduleContracts';
import type { Service } from '../../../domain/appointments/service';
import {
  getPeriodMinutes,
  slotTemplateSchema,
} from '../../../domain/appointments/slotTemplate';
import type {
  VisitDetails,
  VisitDetailsValues,
} from '../../../domain/appointments/visitDetails';
import type { CallableInput } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import {
  deleteAuditedDocument,
  findName,
  saveAuditedDocument,
} from '../audit/auditedWrites';
import { requireExistingDepartment } from '../catalogue/departmentGuards';
import { parseDocuments } from '../database/documents';
import { requireUnchanged } from '../database/optimisticWrites';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import { runOptimisticTransaction } from '../database/runOptimisticTransaction';
import type { CallerContext } from '../runtime/context';
import { buildTemplatesQuery } from './scheduleQueries';

/** Returns no fields for omitted or unchanged `values`. */
function buildVisitDetailsFields(
  storedDetails: VisitDetails | undefined,
  values: VisitDetailsValues | null | undefined,
): Pick<Service, 'visitDetails' | 'hasUncopiedVisitDetails'> {
  const version = storedDetails?.version ?? 0;
  if (!values || isDeepStrictEqual(storedDetails, { ...values, version })) {
    return {};
  }
  return {
    visitDetails: { ...values, version: version + 1 },
    hasUncopiedVisitDetails: true,
  };
}

async function requireSlotWithinEachPeriod(
  context: CallerContext,
  { id: serviceId, slotMinutes }: Service,
): Promise<void> {
  const shortTemplate = parseDocuments(
    slotTemplateSchema,
    await buildTemplatesQuery(context, serviceId).get(),
  ).find(template => getPeriodMinutes(template) < slotMinutes);
  if (shortTemplate) {
    throw new RefusalError(
      'slot-too-long',
      `slotMinutes=${slotMinutes} exceeds the duration of templateId=${shortTemplate.id}`,
      { field: 'slotMinutes' },
    );
  }
}

/** Never cancels a booking: a change applies to later bookings only. */
export function saveService(
  context: CallerContext,
  input: CallableInput<typeof saveServiceContract>,
): Promise<void> {
  const { firestore } = context;
  const { serviceId, visitDetails, ...fields } = omitPrecondition(input);
  const service: Service = { ...fields, id: serviceId };
  const { departmentId, slotMinutes, capacityPerSlot, active } = service;
  return runOptimisticTransaction(firestore, async transaction => {
    const [serviceSnapshot, departmentSnapshot] = await Promise.all([
      // A lock on the service would block the commit of each of its bookings.
      firestore.doc(`services/${serviceId}`).get(),
      transaction.get(firestore.doc(`departments/${departmentId}`)),
    ]);
    const nextRevision = requireExpectedRevision(serviceSnapshot, input);
    requireExistingDepartment(departmentSnapshot);
    // Appointments copy the department, which scopes their codes, closures and officers.
    if (
      serviceSnapshot.exists &&
      serviceSnapshot.get('departmentId') !== departmentId
    ) {
      throw new RefusalError(
        'service-department-immutable',
        `serviceId=${serviceId} cannot move to departmentId=${departmentId}`,
        { field: 'departmentId' },
      );
    }
    if (serviceSnapshot.exists) {
      requireUnchanged(transaction, serviceSnapshot);
    }
    if (slotMinutes > serviceSnapshot.get('slotMinutes')) {
      await requireSlotWithinEachPeriod(context, service);
    }
    const data: Service = {
      ...service,
      ...buildVisitDetailsFields(
        serviceSnapshot.get('visitDetails'),
        visitDetails,
      ),
      ...(!serviceSnapshot.exists && { openingHours: { lastDate: null } }),
    };
    saveAuditedDocument(context, transaction, serviceSnapshot, data, {
      nextRevision,
      targetType: 'service',
      details: { departmentId, slotMinutes, capacityPerSlot, active },
    });
  });
}

async function requireNeverBooked(
  { firestore }: CallerContext,
  serviceId: string,
): Promise<void> {
  const appointments = await firestore
    .collection('appointments')
    .where('serviceId', '==', serviceId)
    .limit(1)
    .get();
  if (!appointments.empty) {
    throw new RefusalError(
      'service-in-use',
      `serviceId=${serviceId} has appointments`,
    );
  }
}

/** Deletes a service that was never booked, with its templates. */
export async function deleteService(
  context: CallerContext,
  { serviceId }: CallableInput<typeof deleteServiceContract>,
): Promise<void> {
  const { firestore } = context;
  // Refuses without locking a service that is being booked.
  await requireNeverBooked(context, serviceId);
  await firestore.runTransaction(async transaction => {
    const [serviceSnapshot, templates] = await Promise.all([
      transaction.get(firestore.doc(`services/${serviceId}`)),
      transaction.get(buildTemplatesQuery(context, serviceId)),
    ]);
    // No booking can commit while the transaction holds the lock on the service.
    await requireNeverBooked(context, serviceId);
    deleteAuditedDocument(context, transaction, serviceSnapshot, {
      targetType: 'service',
    });
    for (const templateSnapshot of templates.docs) {
      deleteAuditedDocument(context, transaction, templateSnapshot, {
        targetType: 'slotTemplate',
        targetName: findName(serviceSnapshot.data()),
        details: { serviceId },
      });
    }
  });
}
