import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import type { Appointment } from '../../../domain/appointments/appointment';
import type { BookedInterval } from '../../../domain/appointments/slot';
import { addDaysToLocalDate, getWeekdayIndex } from '../../../domain/localDate';
import type { AtomicWriter } from '../database/documents';
import { writeIfUnchanged } from '../database/optimisticWrites';
import type { ServerContext } from '../runtime/context';
import type { ScheduledSlot } from './computeSlots';
import { parseSlotId } from './slotId';

const COUNTS_RETENTION_DAYS = 14;

/**
 * `bookingCounts/{serviceId}_{Sunday}` repeats `booked` for one week's slots, so that
 * 30 days need at most 6 reads. A TTL policy deletes it after `expiresAt`.
 */
export const bookingCountsSchema = z.object({
  bookedBySlotId: z.record(z.string(), z.number()).default({}),
});

function getWeekStartDate(localDate: string): string {
  return addDaysToLocalDate(localDate, -getWeekdayIndex(localDate));
}

/** The document of the week that contains `localDate`. */
export function getCountsReference(
  { firestore }: ServerContext,
  serviceId: string,
  localDate: string,
): DocumentReference {
  return firestore.doc(
    `bookingCounts/${serviceId}_${getWeekStartDate(localDate)}`,
  );
}

function changeWeeklyCount(
  context: ServerContext,
  writer: AtomicWriter,
  {
    slotId,
    serviceId,
    localDate,
  }: Pick<Appointment, 'slotId' | 'serviceId' | 'localDate'>,
  delta: 1 | -1,
): void {
  writer.set(
    getCountsReference(context, serviceId, localDate),
    {
      bookedBySlotId: { [slotId]: FieldValue.increment(delta) },
      expiresAt: new Date(addDaysToLocalDate(localDate, COUNTS_RETENTION_DAYS)),
    },
    { merge: true },
  );
}

/** Fails the commit if the slot changed after `slotSnapshot` was read. */
export function incrementBookedCount(
  context: ServerContext,
  writer: AtomicWriter,
  slotSnapshot: DocumentSnapshot,
  { id, serviceId, localDate, start, end }: ScheduledSlot,
): void {
  const booked = FieldValue.increment(1);
  writeIfUnchanged(writer, slotSnapshot, {
    id,
    serviceId,
    localDate,
    start,
    end,
    booked,
  });
  changeWeeklyCount(context, writer, { slotId: id, serviceId, localDate }, 1);
}

/** Reads neither the slot nor its weekly counts. */
export function decrementBookedCount(
  context: ServerContext,
  writer: AtomicWriter,
  appointment: Appointment,
): void {
  const { slotId, serviceId, localDate, start, end } = appointment;
  const booked = FieldValue.increment(-1);
  writer.set(
    context.firestore.doc(`slots/${slotId}`),
    { id: slotId, serviceId, localDate, start, end, booked },
    { merge: true },
  );
  changeWeeklyCount(context, writer, appointment, -1);
}

export function parseBookedIntervals(
  countsSnapshot: DocumentSnapshot,
): BookedInterval[] {
  const { bookedBySlotId } = bookingCountsSchema.parse(
    countsSnapshot.data() ?? {},
  );
  return Object.entries(bookedBySlotId).map(([slotId, booked]) => ({
    ...parseSlotId(slotId),
    booked,
  }));
}

export async function loadBookedIntervals(
  context: ServerContext,
  serviceId: string,
  localDates: string[],
): Promise<BookedInterval[]> {
  const weekStartDates = [...new Set(localDates.map(getWeekStartDate))];
  const snapshots = await context.firestore.getAll(
    ...weekStartDates.map(date => getCountsReference(context, serviceId, date)),
  );
  return snapshots.flatMap(parseBookedIntervals);
}
