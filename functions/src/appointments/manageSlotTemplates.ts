import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type {
  deleteSlotTemplateContract,
  saveSlotTemplateContract,
  ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import {
  normalisePeriod,
  type SlotTemplate,
} from '../../../domain/appointments/slotTemplate';
import type { CallableInput } from '../../../domain/callableContract';
import { bilingualNameSchema } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import {
  deleteAuditedDocument,
  saveAuditedDocument,
} from '../audit/auditedWrites';
import { requireExpectedRevision } from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import { applyScheduleChange } from './applyScheduleChange';
import {
  buildOpeningHoursChange,
  loadOpeningHours,
  requireCompatiblePeriod,
  type StoredOpeningHours,
} from './openingHoursChange';

async function loadTemplates(
  context: CallerContext,
  { serviceId, templateId }: { serviceId: string; templateId: string },
): Promise<{
  storedHours: StoredOpeningHours;
  templateSnapshot: DocumentSnapshot;
  otherTemplates: SlotTemplate[];
}> {
  const storedHours = await loadOpeningHours(context, serviceId);
  const templateSnapshot = await context.firestore
    .doc(`slotTemplates/${templateId}`)
    .get();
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
    storedHours,
    templateSnapshot,
    otherTemplates: storedHours.templates.filter(({ id }) => id !== templateId),
  };
}

export function saveSlotTemplate(
  context: CallerContext,
  input: CallableInput<typeof saveSlotTemplateContract>,
): Promise<ScheduleChangeResult> {
  const fields = { ...normalisePeriod(input), serviceId: input.serviceId };
  const template: SlotTemplate = { ...fields, id: input.templateId };
  return applyScheduleChange(context, input.isConfirmed, async transaction => {
    const { storedHours, templateSnapshot, otherTemplates } =
      await loadTemplates(context, input);
    const nextRevision = requireExpectedRevision(templateSnapshot, input);
    requireCompatiblePeriod(storedHours.service, template, otherTemplates);
    const finalTemplates = [...otherTemplates, template];
    return buildOpeningHoursChange(storedHours, finalTemplates, () =>
      saveAuditedDocument(context, transaction, templateSnapshot, template, {
        nextRevision,
        targetType: 'slotTemplate',
        targetName: bilingualNameSchema.parse(storedHours.service),
        details: { ...fields, weekdays: fields.weekdays.join(',') },
      }),
    );
  });
}

export function deleteSlotTemplate(
  context: CallerContext,
  input: CallableInput<typeof deleteSlotTemplateContract>,
): Promise<ScheduleChangeResult> {
  const { serviceId } = input;
  return applyScheduleChange(context, input.isConfirmed, async transaction => {
    const { storedHours, templateSnapshot, otherTemplates } =
      await loadTemplates(context, input);
    return buildOpeningHoursChange(storedHours, otherTemplates, () =>
      deleteAuditedDocument(context, transaction, templateSnapshot, {
        targetType: 'slotTemplate',
        targetName: bilingualNameSchema.parse(storedHours.service),
        details: { serviceId },
      }),
    );
  });
}
