import { getLastOpeningDate } from '../../../domain/appointments/openingHours';
import { slotTemplateSchema } from '../../../domain/appointments/slotTemplate';
import { buildTemplatesQuery } from '../appointments/scheduleQueries';
import { findName } from '../audit/auditedWrites';
import { parseDocuments } from '../database/documents';
import type { Migration } from './migration';

export const addOpeningHoursSummaries: Migration = {
  number: 13,
  description: 'Add the last date with opening hours to services',
  collectionId: 'services',
  async computeFields(snapshot, transaction) {
    if (snapshot.get('openingHours') !== undefined) {
      return {};
    }
    const templates = parseDocuments(
      slotTemplateSchema,
      await transaction.get(buildTemplatesQuery(snapshot.ref, snapshot.id)),
    );
    return { openingHours: { lastDate: getLastOpeningDate(templates) } };
  },
};

export const addOpeningHoursAuditNames: Migration = {
  number: 14,
  description: "Add the service's name to audit entries for opening hours",
  collectionId: 'auditLog',
  async computeFields(snapshot, transaction) {
    const serviceId = snapshot.get('details.serviceId');
    if (
      snapshot.get('targetType') !== 'slotTemplate' ||
      snapshot.get('targetName') ||
      !serviceId
    ) {
      return {};
    }
    const service = await transaction.get(
      snapshot.ref.firestore.doc(`services/${serviceId}`),
    );
    return { targetName: findName(service.data()) };
  },
};
