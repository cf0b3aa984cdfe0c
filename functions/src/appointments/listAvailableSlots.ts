import type { listAvailableSlotsContract } from '../../../domain/appointments/contracts';
import { officeClosureSchema } from '../../../domain/appointments/officeClosure';
import {
  isSlotFull,
  listBookableDates,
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
import { computeSlots, type Schedule } from './computeSlots';
import { formatHijriDate } from './formatHijriDate';
import {
  requireActiveService,
  requireActiveServiceDepartment,
} from './requireActiveService';
import { buildClosuresQuery, buildTemplatesQuery } from './scheduleQueries';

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
  return {
    slots: localDates
      .flatMap(localDate => computeSlots(schedule, localDate))
      .filter(
        slot =>
          slot.start > now &&
          !isSlotFull(slot, bookedIntervals, service.capacityPerSlot),
      )
      .map(({ id, start, localDate, localTime }) => ({
        slotId: id,
        start: start.toISOString(),
        localDate,
        localTime,
      })),
    days: localDates.map(localDate => ({
      localDate,
      hijriDate: formatHijriDate(localDate),
    })),
  };
}
