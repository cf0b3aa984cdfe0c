import { isEqual } from 'date-fns/isEqual';
import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
} from 'firebase-admin/firestore';
import { officeClosureSchema } from '../../../domain/appointments/officeClosure';
import type { Service } from '../../../domain/appointments/service';
import {
  isSlotFull,
  listBookableDates,
  type BookedInterval,
} from '../../../domain/appointments/slot';
import { slotTemplateSchema } from '../../../domain/appointments/slotTemplate';
import { RefusalError } from '../../../domain/refusal';
import { parseDocuments, type AtomicWriter } from '../database/documents';
import { requireUnchanged } from '../database/optimisticWrites';
import { readDocuments, readQuery } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';
import { getPublicSettingsReference } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import {
  getCountsReference,
  incrementBookedCount,
  parseBookedIntervals,
} from './bookingCounts';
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

/** From the documents of `getSlotReferences`. */
interface SlotRequest {
  serviceSnapshot: DocumentSnapshot;
  slotSnapshot: DocumentSnapshot;
  timeZone: string;
}

/**
 * Handlers read these in one request, which is one consistent snapshot. A change of the time zone
 * updates every service, so the precondition on the service then also covers the time zone.
 */
export function getSlotReferences(
  context: ServerContext,
  slotId: string,
): [
  settings: DocumentReference,
  service: DocumentReference,
  slot: DocumentReference,
] {
  const { firestore } = context;
  return [
    getPublicSettingsReference(context),
    firestore.doc(`services/${parseSlotId(slotId).serviceId}`),
    firestore.doc(`slots/${slotId}`),
  ];
}

/** The reads of `reserveSlot`. They must follow the read of `service`, whose precondition covers the schedule. */
export function listScheduleReads(
  context: ServerContext,
  { id: serviceId, departmentId }: Service,
  localDate: string,
): [
  department: DocumentReference,
  counts: DocumentReference,
  templates: Query,
  closures: Query,
] {
  return [
    context.firestore.doc(`departments/${departmentId}`),
    getCountsReference(context, serviceId, localDate),
    buildTemplatesQuery(context, serviceId),
    buildClosuresQuery(context, departmentId, localDate, localDate),
  ];
}

function requireCapacity(
  slot: Pick<ScheduledSlot, 'id' | 'start' | 'end'>,
  bookedIntervals: BookedInterval[],
  { capacityPerSlot }: Service,
): void {
  if (isSlotFull(slot, bookedIntervals, capacityPerSlot)) {
    throw new RefusalError(
      'slot-full',
      `slotId=${slot.id} has reached capacityPerSlot=${capacityPerSlot}`,
    );
  }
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

/**
 * Adds one booking of the slot to the commit, or refuses. The commit fails if the slot or its
 * service has changed. Every schedule change updates the service, and the slots of one schedule
 * do not overlap, so no overlapping slot can gain a booking in the meantime.
 */
export async function reserveSlot(
  context: ServerContext,
  writer: AtomicWriter,
  { serviceSnapshot, slotSnapshot, timeZone }: SlotRequest,
): Promise<{ service: Service; slot: ScheduledSlot }> {
  const { now } = context;
  const service = requireActiveService(serviceSnapshot);
  const { start, end } = parseSlotId(slotSnapshot.id);
  // The slot's own count comes from the first read, so that a concurrent replay does not fill it.
  const ownInterval = {
    id: slotSnapshot.id,
    start,
    end,
    booked: slotSnapshot.get('booked') ?? 0,
  };
  // Refuses most callers of a popular slot before they read the schedule.
  requireCapacity(ownInterval, [ownInterval], service);

  const localDate = formatLocalDate(start, timeZone);
  const [departmentReference, countsReference, templatesQuery, closuresQuery] =
    listScheduleReads(context, service, localDate);
  const [[departmentSnapshot, countsSnapshot], templates, closures] =
    await Promise.all([
      readDocuments(context, [departmentReference, countsReference]),
      readQuery(context, templatesQuery),
      readQuery(context, closuresQuery),
    ]);
  requireActiveServiceDepartment(departmentSnapshot);

  const schedule: Schedule = {
    service,
    timeZone,
    templates: parseDocuments(slotTemplateSchema, templates),
    closures: parseDocuments(officeClosureSchema, closures),
  };
  const slot = requireScheduledSlot(schedule, slotSnapshot.id, localDate, now);
  // The weekly counts include the slot itself, which `ownInterval` replaces.
  const bookedIntervals = [
    ownInterval,
    ...parseBookedIntervals(countsSnapshot).filter(
      interval =>
        !isEqual(interval.start, start) || !isEqual(interval.end, end),
    ),
  ];
  requireCapacity(slot, bookedIntervals, service);
  requireUnchanged(writer, serviceSnapshot);
  incrementBookedCount(context, writer, slotSnapshot, slot);
  return { service, slot };
}
