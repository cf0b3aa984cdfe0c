import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { getLastOpeningDate } from '../../../domain/appointments/openingHours';
import { findPeriodDefect } from '../../../domain/appointments/periodDefects';
import {
  serviceSchema,
  type Service,
} from '../../../domain/appointments/service';
import {
  MAX_TEMPLATES_PER_SERVICE,
  slotTemplateSchema,
  type SlotTemplate,
  type WeeklyPeriod,
} from '../../../domain/appointments/slotTemplate';
import { RefusalError } from '../../../domain/refusal';
import type {
  EditPrecondition,
  RevisionFields,
} from '../../../domain/revision';
import { parseDocument, parseDocuments } from '../database/documents';
import { requireStoredRevision } from '../database/revisions';
import type { ServerContext } from '../runtime/context';
import {
  buildOpeningHoursCause,
  createOpeningHoursPredicate,
} from './affectedAppointments';
import type { ScheduleChange } from './applyScheduleChange';
import { buildTemplatesQuery } from './scheduleQueries';

export interface StoredOpeningHours {
  serviceSnapshot: DocumentSnapshot;
  service: Service;
  templates: SlotTemplate[];
  /** The revision of `service.openingHours` after a change. */
  nextRevision: RevisionFields;
}

/** Refuses with `edit-conflict` unless the opening hours meet `precondition`. */
export async function loadOpeningHours(
  context: ServerContext,
  serviceId: string,
  precondition: EditPrecondition = {},
): Promise<StoredOpeningHours> {
  // Read first, so that the commit's precondition on the service also covers its templates.
  const serviceSnapshot = await context.firestore
    .doc(`services/${serviceId}`)
    .get();
  const nextRevision = requireStoredRevision(
    `openingHours of serviceId=${serviceId}`,
    serviceSnapshot.exists
      ? (serviceSnapshot.get('openingHours') ?? {})
      : undefined,
    precondition,
  );
  const service = parseDocument(serviceSchema, serviceSnapshot);
  const templates = parseDocuments(
    slotTemplateSchema,
    await buildTemplatesQuery(context, serviceId).get(),
  );
  return { serviceSnapshot, service, templates, nextRevision };
}

export function requireCompatiblePeriod(
  { id: serviceId, slotMinutes }: Service,
  period: WeeklyPeriod,
  otherPeriods: WeeklyPeriod[],
): void {
  if (otherPeriods.length >= MAX_TEMPLATES_PER_SERVICE) {
    throw new RefusalError(
      'template-limit-exceeded',
      `serviceId=${serviceId} has reached maxCount=${MAX_TEMPLATES_PER_SERVICE} templates`,
    );
  }
  const defect = findPeriodDefect(period, otherPeriods, slotMinutes);
  if (defect) {
    throw new RefusalError(
      defect.reason,
      `startTime=${period.startTime} to endTime=${period.endTime} is invalid for serviceId=${serviceId}`,
      { field: defect.field },
    );
  }
}

/** Describes the change after which the service has exactly `finalPeriods`. */
export function buildOpeningHoursChange(
  { serviceSnapshot, service, nextRevision }: StoredOpeningHours,
  finalPeriods: WeeklyPeriod[],
  writeChange: ScheduleChange['writeChange'],
): ScheduleChange {
  const lastDate = getLastOpeningDate(finalPeriods);
  return {
    cause: buildOpeningHoursCause(service),
    isAffected: createOpeningHoursPredicate(finalPeriods),
    serviceSnapshots: [serviceSnapshot],
    serviceFields: { openingHours: { ...nextRevision, lastDate } },
    writeChange,
  };
}
