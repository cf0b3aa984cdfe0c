import type { Transaction } from 'firebase-admin/firestore';
import { officeClosureSchema } from '../../../domain/appointments/officeClosure';
import type { Service } from '../../../domain/appointments/service';
import {
  isSlotFull,
  listBookableDates,
  slotSchema,
} from '../../../domain/appointments/slot';
import { slotTemplateSchema } from '../../../domain/appointments/slotTemplate';
import { RefusalError } from '../../../domain/refusal';
import { parseDocuments } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { formatLocalDate } from '../settings/localTime';
import {
  computeSlots,
  type Schedule,
  type ScheduledSlot,
} from './computeSlots';
import {
  requireActiveService,
  requireActiveServiceDepartment,
} from './requireActiveService';
import { buildClosuresQuery, buildTemplatesQuery } from './scheduleQueries';
import { parseSlotId } from './slotId';

export interface SlotRequest {
  slotId: string;
  /** The department of the slot's service. */
  departmentId: string;
  timeZone: string;
}

export function createSlotFullError(
  slotId: string,
  { capacityPerSlot }: Service,
): RefusalError {
  return new RefusalError(
    'slot-full',
    `slotId=${slotId} has reached capacityPerSlot=${capacityPerSlot}`,
  );
}

function requireScheduledSlot(
  schedule: Schedule,
  slotId: string,
  localDate: string,
  now: Date,
): ScheduledSlot {
  const bookableDates = listBookableDates(
    formatLocalDate(now, schedule.timeZone),
  );
  const slots = bookableDates.includes(localDate)
    ? computeSlots(schedule, localDate)
    : [];
  const slot = slots.find(({ id, start }) => id === slotId && start > now);
  if (!slot) {
    throw new RefusalError(
      'slot-unavailable',
      `slotId=${slotId} is not a scheduled slot in the booking window`,
      { field: 'slotId' },
    );
  }
  return slot;
}

/** Reads the schedule and the overlapping slots in `transaction`, so that no concurrent change is missed. */
export async function requireBookableSlot(
  context: ServerContext,
  transaction: Transaction,
  { slotId, departmentId, timeZone }: SlotRequest,
): Promise<{ service: Service; slot: ScheduledSlot }> {
  const { firestore, now } = context;
  const { serviceId, start, end } = parseSlotId(slotId);
  const localDate = formatLocalDate(start, timeZone);
  const [
    [serviceSnapshot, departmentSnapshot],
    templates,
    closures,
    overlappingSlots,
  ] = await Promise.all([
    transaction.getAll(
      firestore.doc(`services/${serviceId}`),
      firestore.doc(`departments/${departmentId}`),
    ),
    transaction.get(buildTemplatesQuery(context, serviceId)),
    transaction.get(
      buildClosuresQuery(context, departmentId, localDate, localDate),
    ),
    transaction.get(
      firestore
        .collection('slots')
        .where('serviceId', '==', serviceId)
        .where('localDate', '==', localDate)
        .where('end', '>', start)
        .where('start', '<', end),
    ),
  ]);
  const service = requireActiveService(serviceSnapshot);
  requireActiveServiceDepartment(departmentSnapshot);

  const schedule: Schedule = {
    service,
    timeZone,
    templates: parseDocuments(slotTemplateSchema, templates),
    closures: parseDocuments(officeClosureSchema, closures),
  };
  const slot = requireScheduledSlot(schedule, slotId, localDate, now);
  const bookedIntervals = parseDocuments(slotSchema, overlappingSlots);
  if (isSlotFull(slot, bookedIntervals, service.capacityPerSlot)) {
    throw createSlotFullError(slotId, service);
  }
  return { service, slot };
}
