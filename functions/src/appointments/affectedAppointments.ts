import type { Query } from 'firebase-admin/firestore';
import {
  appointmentSchema,
  type Appointment,
} from '../../../domain/appointments/appointment';
import type { CancellationCause } from '../../../domain/appointments/bulkCancellation';
import {
  isClosureInEffect,
  officeClosureSchema,
  type OfficeClosure,
} from '../../../domain/appointments/officeClosure';
import { isWithinOpeningHours } from '../../../domain/appointments/openingHours';
import type { Service } from '../../../domain/appointments/service';
import {
  slotTemplateSchema,
  type WeeklyPeriod,
} from '../../../domain/appointments/slotTemplate';
import { parseDocuments, parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import {
  buildFutureBookingsQuery,
  buildTemplatesQuery,
} from './scheduleQueries';

export type DatabaseContext = Pick<ServerContext, 'firestore' | 'now'>;

/** True for an appointment that a schedule change cancels. */
export type AppointmentPredicate = (appointment: Appointment) => boolean;

export function buildOpeningHoursCause({
  id,
  departmentId,
  nameAr,
  nameEn,
}: Service): CancellationCause {
  return {
    type: 'openingHours',
    service: { id, departmentId, nameAr, nameEn },
  };
}

export function createClosurePredicate(
  closure: OfficeClosure | null,
): AppointmentPredicate {
  return ({ departmentId, localDate }) =>
    closure !== null && isClosureInEffect(closure, departmentId, localDate);
}

export function createOpeningHoursPredicate(
  templates: WeeklyPeriod[],
): AppointmentPredicate {
  return appointment => !isWithinOpeningHours(templates, appointment);
}

/** Reads the current schedule, so a change that has been reverted affects no appointment. */
export async function loadCurrentPredicate(
  context: DatabaseContext,
  cause: CancellationCause,
): Promise<AppointmentPredicate> {
  if (cause.type === 'openingHours') {
    const templates = await buildTemplatesQuery(
      context,
      cause.service.id,
    ).get();
    return createOpeningHoursPredicate(
      parseDocuments(slotTemplateSchema, templates),
    );
  }
  const closure = await context.firestore
    .doc(`officeClosures/${cause.closure.id}`)
    .get();
  return createClosurePredicate(
    parseOptionalDocument(officeClosureSchema, closure),
  );
}

/** Selects a superset of the bookings that `cause` affects. */
export function buildCandidateQuery(
  context: DatabaseContext,
  cause: CancellationCause,
  changedAt: Date,
): Query {
  if (cause.type === 'openingHours') {
    return buildFutureBookingsQuery(context, cause.service.id, changedAt);
  }
  const { departmentId, startDate, endDate } = cause.closure;
  const query = context.firestore
    .collection('appointments')
    .where('status', '==', 'booked')
    .where('localDate', '>=', startDate)
    .where('localDate', '<=', endDate)
    .orderBy('localDate');
  return departmentId === null
    ? query
    : query.where('departmentId', '==', departmentId);
}

/** Returns the future bookings that `isAffected` selects, earliest first. */
export async function findAffectedAppointments(
  context: DatabaseContext,
  cause: CancellationCause,
  isAffected: AppointmentPredicate,
): Promise<Appointment[]> {
  const candidates = await buildCandidateQuery(
    context,
    cause,
    context.now,
  ).get();
  return parseDocuments(appointmentSchema, candidates)
    .filter(
      appointment => appointment.start > context.now && isAffected(appointment),
    )
    .sort((first, second) => first.start.getTime() - second.start.getTime());
}
