import type { TFunction } from 'i18next';
// Version 9 and later call `crypto.randomUUID`, which Hermes lacks.
import createCalendar from 'ical-generator';
import type { Appointment } from '../../../domain/appointments/appointment';
import { SECOND_MS } from '../../../domain/dateTime';
import { getLocalisedName, type Language } from '../../../domain/language';
import type { TextFile } from '../../platform/files';

function formatDescription(
  { code, visitDetails }: Appointment,
  language: Language,
  t: TFunction,
): string {
  return [
    [t('appointments.code'), code],
    [t('visit.requiredDocuments'), visitDetails?.requiredDocuments[language]],
    [t('visit.fee'), visitDetails?.fee[language]],
    [t('visit.phone'), visitDetails?.phone],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}:\n${value}`)
    .join('\n\n');
}

/** Increases with a reschedule, and with `visitDetails` that are newer than the appointment's own copy. */
function getSequenceNumber({
  createdAt,
  updatedAt,
  visitDetails,
}: Appointment): number {
  const elapsedMs = updatedAt.getTime() - createdAt.getTime();
  return Math.ceil(elapsedMs / SECOND_MS) + (visitDetails?.version ?? 0);
}

/** Returns an iCalendar file with one event, whose times are in UTC. */
export function buildCalendarFile(
  appointment: Appointment,
  language: Language,
  t: TFunction,
): TextFile {
  const { id, start, end, visitDetails, updatedAt } = appointment;
  const locationTitle = [
    visitDetails?.officeName[language],
    visitDetails?.address[language],
  ]
    .filter(Boolean)
    .join(' - ');
  const pin = visitDetails?.pin;
  const geo = pin ? { lat: pin.lat, lon: pin.lng } : undefined;
  const calendar = createCalendar({
    prodId: { company: 'Jiwar', product: 'Appointments' },
  });
  calendar.createEvent({
    // A calendar app can replace an imported event with one that has the same id and a higher sequence.
    id: `${id}@jiwar`,
    sequence: getSequenceNumber(appointment),
    stamp: updatedAt,
    start,
    end,
    summary: getLocalisedName(appointment.serviceName, language),
    description: formatDescription(appointment, language, t),
    location: locationTitle ? { title: locationTitle, geo } : null,
  });
  return {
    fileName: `appointment-${appointment.localDate}.ics`,
    mimeType: 'text/calendar',
    text: calendar.toString(),
  };
}
