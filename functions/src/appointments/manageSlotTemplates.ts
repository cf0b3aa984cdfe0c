import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type {
  deleteSlotTemplateContract,
  saveSlotTemplateContract,
  ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import { serviceSchema } from '../../../domain/appointments/service';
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
import { parseDocument, parseDocuments } from '../database/documents';
import { requireExpectedRevision } from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import {
  buildOpeningHoursCause,
  createOpeningHoursPredicate,
} from './affectedAppointments';
import {
  applyScheduleChange,
  type ScheduleChange,
} from './applyScheduleChange';
import { buildTemplatesQuery } from './scheduleQueries';

async function loadTemplates(
  context: CallerContext,
  { serviceId, templateId }: { serviceId: string; templateId: string },
): Promise<{
  scope: Pick<ScheduleChange, 'cause' | 'serviceSnapshots'>;
  templateSnapshot: DocumentSnapshot;
  otherTemplates: SlotTemplate[];
}> {
  const { firestore } = context;
  // Read first, so that the commit's precondition on the service also covers its templates.
  const serviceSnapshot = await firestore.doc(`services/${serviceId}`).get();
  const service = parseDocument(serviceSchema, serviceSnapshot);
  const [templateSnapshot, templates] = await Promise.all([
    firestore.doc(`slotTemplates/${templateId}`).get(),
    buildTemplatesQuery(context, serviceId).get(),
  ]);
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
    scope: {
      cause: buildOpeningHoursCause(service),
      serviceSnapshots: [serviceSnapshot],
    },
    templateSnapshot,
    otherTemplates: parseDocuments(slotTemplateSchema, templates).filter(
      ({ id }) => id !== templateId,
    ),
  };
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
    const { scope, templateSnapshot, otherTemplates } = await loadTemplates(
      context,
      input,
    );
    const nextRevision = requireExpectedRevision(templateSnapshot, input);
    requireCompatibleTemplate(template, otherTemplates);
    return {
      ...scope,
      isAffected: createOpeningHoursPredicate([...otherTemplates, template]),
      writeChange: () =>
        saveAuditedDocument(context, transaction, templateSnapshot, template, {
          nextRevision,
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
    const { scope, templateSnapshot, otherTemplates } = await loadTemplates(
      context,
      input,
    );
    return {
      ...scope,
      isAffected: createOpeningHoursPredicate(otherTemplates),
      writeChange: () =>
        deleteAuditedDocument(context, transaction, templateSnapshot, {
          targetType: 'slotTemplate',
          details: { serviceId },
        }),
    };
  });
}
