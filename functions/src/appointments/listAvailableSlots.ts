import type {
  BookingDay,
  listAvailableSlotsContract,
} from '../../../domain/appointments/contracts';
import {
  getClosureReason,
  officeClosureSchema,
} from '../../../domain/appointments/officeClosure';
import {
  isSlotFull,
  listBookableDates,
  type BookedInterval,
} from '../../../domain/appointments/slot';
import { slotTemplateSchema } from '../../../domain/appointments/slotTemplate';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { parseDocuments } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import { loadBookedIntervals } from './bookingCounts';
import {
  computeSlots,
  findClosure,
  type Schedule,
  type ScheduledSlot,
} from './computeSlots';
import { formatHijriDate } from './formatHijriDate';
import {
  requireActiveService,
  requireActiveServiceDepartment,
} from './requireActiveService';
import { buildClosuresQuery, buildTemplatesQuery } from './scheduleQueries';

function computeDayAvailability(
  scheduledSlots: ScheduledSlot[],
  bookedIntervals: BookedInterval[],
  capacity: number,
  now: Date,
): { status: BookingDay['status']; freeSlots: ScheduledSlot[] } {
  const futureSlots = scheduledSlots.filter(slot => slot.start > now);
  const freeSlots = futureSlots.filter(
    slot => !isSlotFull(slot, bookedIntervals, capacity),
  );
  if (futureSlots.length > 0) {
    return { freeSlots, status: freeSlots.length > 0 ? 'available' : 'full' };
  }
  return { freeSlots, status: scheduledSlots.length > 0 ? 'ended' : 'closed' };
}

export async function listAvailableSlots(
  context: ServerContext,
  { serviceId }: CallableInput<typeof listAvailableSlotsContract>,
): Promise<CallableResult<typeof listAvailableSlotsContract>> {
  const { firestore, now } = context;
  const [{ timeZone }, serviceSnapshot] = await Promise.all([
    loadPublicSettings(context),
    firestore.doc(`services/${serviceId}`).get(),
  ]);
  const service = requireActiveService(serviceSnapshot);
  const today = formatLocalDate(now, timeZone);
  const localDates = listBookableDates(today);
  const lastDate = localDates[localDates.length - 1];
  const [departmentSnapshot, templates, closures, bookedIntervals] =
    await Promise.all([
      firestore.doc(`departments/${service.departmentId}`).get(),
      buildTemplatesQuery(context, serviceId).get(),
      buildClosuresQuery(context, service.departmentId, today, lastDate).get(),
      loadBookedIntervals(context, serviceId, localDates),
    ]);
  requireActiveServiceDepartment(departmentSnapshot);

  const schedule: Schedule = {
    service,
    timeZone,
    templates: parseDocuments(slotTemplateSchema, templates),
    closures: parseDocuments(officeClosureSchema, closures),
  };
  const days = localDates.map(localDate => ({
    localDate,
    ...computeDayAvailability(
      computeSlots(schedule, localDate),
      bookedIntervals,
      service.capacityPerSlot,
      now,
    ),
  }));
  return {
    slots: days
      .flatMap(day => day.freeSlots)
      .map(({ id, start, localDate, localTime }) => ({
        slotId: id,
        start: start.toISOString(),
        localDate,
        localTime,
      })),
    days: days.map(({ localDate, status }) => {
      const closure = findClosure(schedule, localDate);
      return {
        localDate,
        hijriDate: formatHijriDate(localDate),
        status,
        closureReason: closure ? getClosureReason(closure) : null,
      };
    }),
    slotMinutes: service.slotMinutes,
  };
}
