import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import {
  appointmentSchema,
  type Appointment,
} from '../../../domain/appointments/appointment';
import { isWithinOpeningHours } from '../../../domain/appointments/openingHours';
import type {
  deleteSlotTemplateContract,
  saveSlotTemplateContract,
  ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import {
  areTemplatesOverlapping,
  MAX_TEMPLATES_PER_SERVICE,
  slotTemplateSchema,
  type SlotTemplate,
} from '../../../domain/appointments/slotTemplate';
import type { CallableInput } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import {
  deleteAuditedDocument,
  saveAuditedDocument,
} from '../audit/auditedWrites';
import { parseDocuments } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { applyScheduleChange } from './applyScheduleChange';
import { OPENING_HOURS_CHANGED_REASON } from './cancellationText';
import { buildTemplatesQuery } from './scheduleQueries';

async function loadTemplates(
  context: CallerContext,
  transaction: Transaction,
  { serviceId, templateId }: { serviceId: string; templateId: string },
): Promise<{
  templateSnapshot: DocumentSnapshot;
  otherTemplates: SlotTemplate[];
}> {
  const { firestore } = context;
  const [[serviceSnapshot, templateSnapshot], templates] = await Promise.all([
    transaction.getAll(
      firestore.doc(`services/${serviceId}`),
      firestore.doc(`slotTemplates/${templateId}`),
    ),
    transaction.get(buildTemplatesQuery(context, serviceId)),
  ]);
  if (!serviceSnapshot.exists) {
    throw new RefusalError(
      'not-found',
      `serviceId=${serviceId} does not exist`,
    );
  }
  if (
    templateSnapshot.exists &&
    templateSnapshot.get('serviceId') !== serviceId
  ) {
    throw new RefusalError(
      'not-found',
      `templateId=${templateId} does not belong to serviceId=${serviceId}`,
    );
  }
  return {
    templateSnapshot,
    otherTemplates: parseDocuments(slotTemplateSchema, templates).filter(
      ({ id }) => id !== templateId,
    ),
  };
}

async function findAppointmentsOutsideHours(
  { firestore, now }: CallerContext,
  transaction: Transaction,
  serviceId: string,
  templates: SlotTemplate[],
): Promise<Appointment[]> {
  const futureAppointments = await transaction.get(
    firestore
      .collection('appointments')
      .where('serviceId', '==', serviceId)
      .where('status', '==', 'booked')
      .where('start', '>', now)
      .orderBy('start'),
  );
  return parseDocuments(appointmentSchema, futureAppointments).filter(
    appointment => !isWithinOpeningHours(templates, appointment),
  );
}

function requireCompatibleTemplate(
  template: SlotTemplate,
  otherTemplates: SlotTemplate[],
): void {
  if (otherTemplates.length >= MAX_TEMPLATES_PER_SERVICE) {
    throw new RefusalError(
      'template-limit-exceeded',
      `serviceId=${template.serviceId} has reached maxCount=${MAX_TEMPLATES_PER_SERVICE} templates`,
    );
  }
  const overlappingTemplate = otherTemplates.find(otherTemplate =>
    areTemplatesOverlapping(template, otherTemplate),
  );
  if (overlappingTemplate) {
    throw new RefusalError(
      'template-overlap',
      `templateId=${template.id} overlaps templateId=${overlappingTemplate.id}`,
      { field: 'startTime' },
    );
  }
}

export function saveSlotTemplate(
  context: CallerContext,
  input: CallableInput<typeof saveSlotTemplateContract>,
): Promise<ScheduleChangeResult> {
  const {
    serviceId,
    startTime,
    endTime,
    validFrom = null,
    validTo = null,
  } = input;
  const fields = { serviceId, startTime, endTime, validFrom, validTo };
  const weekdays = [...new Set(input.weekdays)].sort();
  const template: SlotTemplate = { ...fields, id: input.templateId, weekdays };
  return applyScheduleChange(context, input.isConfirmed, async transaction => {
    const { templateSnapshot, otherTemplates } = await loadTemplates(
      context,
      transaction,
      input,
    );
    requireCompatibleTemplate(template, otherTemplates);
    return {
      affectedAppointments: await findAppointmentsOutsideHours(
        context,
        transaction,
        serviceId,
        [...otherTemplates, template],
      ),
      cancellationReason: OPENING_HOURS_CHANGED_REASON,
      writeChange: () =>
        saveAuditedDocument(context, transaction, templateSnapshot, template, {
          targetType: 'slotTemplate',
          details: { ...fields, weekdays: weekdays.join(',') },
        }),
    };
  });
}

export function deleteSlotTemplate(
  context: CallerContext,
  input: CallableInput<typeof deleteSlotTemplateContract>,
): Promise<ScheduleChangeResult> {
  const { serviceId } = input;
  return applyScheduleChange(context, input.isConfirmed, async transaction => {
    const { templateSnapshot, otherTemplates } = await loadTemplates(
      context,
      transaction,
      input,
    );
    return {
      affectedAppointments: await findAppointmentsOutsideHours(
        context,
        transaction,
        serviceId,
        otherTemplates,
      ),
      cancellationReason: OPENING_HOURS_CHANGED_REASON,
      writeChange: () =>
        deleteAuditedDocument(context, transaction, templateSnapshot, {
          targetType: 'slotTemplate',
          details: { serviceId },
        }),
    };
  });
}
