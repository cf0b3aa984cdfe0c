import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import type { Appointment } from '../../../domain/appointments/appointment';
import type { BookedInterval } from '../../../domain/appointments/slot';
import { addDaysToLocalDate, getWeekdayIndex } from '../../../domain/localDate';
import type { ServerContext } from '../runtime/context';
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

function getCountsReference(
  { firestore }: ServerContext,
  serviceId: string,
  weekStartDate: string,
): DocumentReference {
  return firestore.doc(`bookingCounts/${serviceId}_${weekStartDate}`);
}

/** Adds `delta` to the slot of `appointment` and to its weekly counts, without reading either. */
export function incrementBookedCount(
  context: ServerContext,
  transaction: Transaction,
  { slotId, serviceId, localDate, start, end }: Appointment,
  delta: 1 | -1,
): void {
  const booked = FieldValue.increment(delta);
  transaction.set(
    context.firestore.doc(`slots/${slotId}`),
    { id: slotId, serviceId, localDate, start, end, booked },
    { merge: true },
  );
  transaction.set(
    getCountsReference(context, serviceId, getWeekStartDate(localDate)),
    {
      bookedBySlotId: { [slotId]: booked },
      expiresAt: new Date(addDaysToLocalDate(localDate, COUNTS_RETENTION_DAYS)),
    },
    { merge: true },
  );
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
  return snapshots.flatMap(snapshot => {
    const { bookedBySlotId } = bookingCountsSchema.parse(snapshot.data() ?? {});
    return Object.entries(bookedBySlotId).map(([slotId, booked]) => ({
      ...parseSlotId(slotId),
      booked,
    }));
  });
}
