import { TZDate } from '@date-fns/tz';
import {
  isClosureInEffect,
  type OfficeClosure,
} from '../../../domain/appointments/officeClosure';
import { listOpeningPeriods } from '../../../domain/appointments/openingHours';
import type { Service } from '../../../domain/appointments/service';
import type { Slot } from '../../../domain/appointments/slot';
import type { SlotTemplate } from '../../../domain/appointments/slotTemplate';
import { formatMinuteOfDay } from '../../../domain/appointments/timeOfDay';
import { DAY_MS, MINUTE_MS } from '../../../domain/dateTime';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { formatLocalTime, getLocalDayStart } from '../settings/localTime';
import { formatSlotId } from './slotId';

export interface Schedule {
  service: Service;
  templates: SlotTemplate[];
  closures: OfficeClosure[];
  timeZone: string;
}

export interface ScheduledSlot extends Omit<Slot, 'booked'> {
  localTime: string;
}

/** Returns null for a time that a daylight saving change skips. */
type ConvertToInstant = (minuteOfDay: number) => Date | null;

function createInstantConverter(
  localDate: string,
  timeZone: string,
): ConvertToInstant {
  const dayStartMs = getLocalDayStart(localDate, timeZone).getTime();
  const dayEndMs = getLocalDayStart(
    addDaysToLocalDate(localDate, 1),
    timeZone,
  ).getTime();
  // A time zone lookup is slow, and a 24-hour day has one UTC offset.
  if (dayEndMs - dayStartMs === DAY_MS) {
    return minuteOfDay => new Date(dayStartMs + minuteOfDay * MINUTE_MS);
  }
  const [year, month, day] = localDate.split('-').map(Number);
  return minuteOfDay => {
    const instant = new Date(
      new TZDate(year, month - 1, day, 0, minuteOfDay, timeZone).getTime(),
    );
    return formatLocalTime(instant, timeZone) === formatMinuteOfDay(minuteOfDay)
      ? instant
      : null;
  };
}

function listSlotStartMinutes(
  { service, templates }: Schedule,
  localDate: string,
): number[] {
  return listOpeningPeriods(templates, localDate).flatMap(
    ({ startMinute, endMinute }) =>
      Array.from(
        { length: Math.floor((endMinute - startMinute) / service.slotMinutes) },
        (_, slotIndex) => startMinute + slotIndex * service.slotMinutes,
      ),
  );
}

export function findClosure(
  { service, closures }: Schedule,
  localDate: string,
): OfficeClosure | undefined {
  return closures.find(closure =>
    isClosureInEffect(closure, service.departmentId, localDate),
  );
}

/** Returns the slots of `localDate`, earliest first. It omits a slot that a daylight saving change interrupts. */
export function computeSlots(
  schedule: Schedule,
  localDate: string,
): ScheduledSlot[] {
  const { id: serviceId, slotMinutes } = schedule.service;
  if (findClosure(schedule, localDate)) {
    return [];
  }
  const convertToInstant = createInstantConverter(localDate, schedule.timeZone);
  return listSlotStartMinutes(schedule, localDate).flatMap(startMinute => {
    const start = convertToInstant(startMinute);
    const end = convertToInstant(startMinute + slotMinutes);
    if (
      !start ||
      !end ||
      end.getTime() - start.getTime() !== slotMinutes * MINUTE_MS
    ) {
      return [];
    }
    return {
      id: formatSlotId(serviceId, start, slotMinutes),
      serviceId,
      start,
      end,
      localDate,
      localTime: formatMinuteOfDay(startMinute),
    };
  });
}
