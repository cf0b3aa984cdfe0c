import { isDeepStrictEqual } from 'node:util';
import type {
  saveOpeningHoursContract,
  ScheduleChangeResult,
} from '../../../domain/appointments/scheduleContracts';
import {
  normalisePeriod,
  type SlotTemplate,
  type WeeklyPeriod,
} from '../../../domain/appointments/slotTemplate';
import type { CallableInput } from '../../../domain/callableContract';
import { bilingualNameSchema } from '../../../domain/language';
import { addAuditEntry } from '../audit/addAuditEntry';
import type { AtomicWriter } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { applyScheduleChange } from './applyScheduleChange';
import {
  buildOpeningHoursChange,
  loadOpeningHours,
  requireCompatiblePeriod,
  type StoredOpeningHours,
} from './openingHoursChange';

function includesPeriod(
  periods: WeeklyPeriod[],
  period: WeeklyPeriod,
): boolean {
  return periods.some(other =>
    isDeepStrictEqual(normalisePeriod(other), normalisePeriod(period)),
  );
}

/** Keeps the template of each unchanged period. Returns whether it wrote. */
function replaceTemplates(
  context: CallerContext,
  writer: AtomicWriter,
  { service, templates }: StoredOpeningHours,
  periods: WeeklyPeriod[],
): boolean {
  const removedTemplates = templates.filter(
    template => !includesPeriod(periods, template),
  );
  const addedPeriods = periods.filter(
    period => !includesPeriod(templates, period),
  );
  if (removedTemplates.length === 0 && addedPeriods.length === 0) {
    return false;
  }
  const collection = context.firestore.collection('slotTemplates');
  for (const { id } of removedTemplates) {
    writer.delete(collection.doc(id));
  }
  for (const period of addedPeriods) {
    const { id } = collection.doc();
    const template: SlotTemplate = { ...period, id, serviceId: service.id };
    writer.create(collection.doc(id), template);
  }
  addAuditEntry(context, writer, {
    action: 'updated',
    targetType: 'slotTemplate',
    targetId: service.id,
    targetName: bilingualNameSchema.parse(service),
    periodChanges: {
      removed: removedTemplates.map(normalisePeriod),
      added: addedPeriods,
    },
    details: { serviceId: service.id },
  });
  return true;
}

/** Replaces all of a service's periods in one commit, so only bookings outside the final hours are cancelled. */
export function saveOpeningHours(
  context: CallerContext,
  input: CallableInput<typeof saveOpeningHoursContract>,
): Promise<ScheduleChangeResult> {
  const periods = input.periods.map(normalisePeriod);
  return applyScheduleChange(context, input.isConfirmed, async transaction => {
    const storedHours = await loadOpeningHours(context, input.serviceId, input);
    periods.forEach((period, index) =>
      requireCompatiblePeriod(
        storedHours.service,
        period,
        periods.slice(0, index),
      ),
    );
    return buildOpeningHoursChange(storedHours, periods, () =>
      replaceTemplates(context, transaction, storedHours, periods),
    );
  });
}
