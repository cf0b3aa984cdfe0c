import {
  appointmentSchema,
  type Appointment,
} from '../../domain/appointments/appointment';
import { DAY_MS } from '../../domain/dateTime';
import { formatHijriDate } from '../../functions/src/appointments/formatHijriDate';
import { parseDocuments } from '../../functions/src/database/documents';
import type { ServerContext } from '../../functions/src/runtime/context';
import { formatLocalDate } from '../../functions/src/settings/localTime';
import { computeStatistics } from '../../functions/src/statistics/computeStatistics';
import { DEMO_SETTINGS } from './governorate';
import { RESIDENTS } from './residents';

const APPOINTMENT_COUNT = 78;

/** Moves `template` into the past by whole weeks, so that it stays on a working day. */
function buildPastAppointment(
  template: Appointment,
  index: number,
  now: Date,
): Appointment {
  const weekMs = 7 * DAY_MS;
  const weekCount =
    Math.ceil((template.end.getTime() + DAY_MS - now.getTime()) / weekMs) +
    Math.floor(index / 3);
  const start = new Date(template.start.getTime() - weekCount * weekMs);
  const localDate = formatLocalDate(start, DEMO_SETTINGS.timeZone);
  const owner = RESIDENTS[index % RESIDENTS.length];
  return {
    ...template,
    id: `history-${index}`,
    userId: owner.id,
    displayName: owner.displayName,
    start,
    end: new Date(template.end.getTime() - weekCount * weekMs),
    localDate,
    hijriDate: formatHijriDate(localDate),
    status: index % 5 === 2 ? 'no_show' : 'attended',
    reminderDueAt: null,
    createdAt: start,
    updatedAt: start,
  };
}

/** Adds six months of past appointments, then computes the statistics. */
export async function seedStatistics(context: ServerContext): Promise<void> {
  const { firestore, now } = context;
  const templates = parseDocuments(
    appointmentSchema,
    await firestore
      .collection('appointments')
      .where('status', '==', 'booked')
      .get(),
  );
  const batch = firestore.batch();
  for (let index = 0; index < APPOINTMENT_COUNT; index += 1) {
    const appointment = buildPastAppointment(
      templates[index % templates.length],
      index,
      now,
    );
    batch.create(firestore.doc(`appointments/${appointment.id}`), appointment);
  }
  await batch.commit();
  await computeStatistics(context);
}
