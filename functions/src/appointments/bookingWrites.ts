import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import type { BookingResult } from '../../../domain/appointments/contracts';
import type { Service } from '../../../domain/appointments/service';
import { RefusalError } from '../../../domain/refusal';
import { commitOptimisticBatch } from '../database/optimisticWrites';
import { runSerially } from '../database/runSerially';
import type { ServerContext } from '../runtime/context';
import {
  buildSlotFields,
  getAppointmentReference,
} from './appointmentDocuments';
import { generateBookingCode, reserveBookingCode } from './bookingCodes';
import type { ScheduledSlot } from './computeSlots';

export function buildReplayResult(snapshot: DocumentSnapshot): BookingResult {
  if (snapshot.get('status') === 'cancelled') {
    throw new RefusalError(
      'appointment-not-active',
      `appointmentId=${snapshot.id} was cancelled before the replay`,
    );
  }
  return { appointmentId: snapshot.id, code: snapshot.get('code') };
}

/** Adds the appointment for a result of `reserveSlot` to the commit, with a new code. */
export function addAppointment(
  context: ServerContext,
  batch: WriteBatch,
  { service, slot }: { service: Service; slot: ScheduledSlot },
  fields: Pick<
    Appointment,
    'id' | 'userId' | 'displayName' | 'isBookedByStaff'
  >,
): Appointment {
  const { now } = context;
  const appointment: Appointment = {
    ...fields,
    ...buildSlotFields(slot, now),
    departmentId: service.departmentId,
    serviceId: service.id,
    serviceName: { nameAr: service.nameAr, nameEn: service.nameEn },
    ...(service.visitDetails && { visitDetails: service.visitDetails }),
    code: generateBookingCode(),
    status: 'booked',
    cancellationReason: null,
    createdAt: now,
    updatedAt: now,
  };
  batch.create(getAppointmentReference(context, appointment.id), appointment);
  reserveBookingCode(context, batch, appointment);
  return appointment;
}

/**
 * Concurrent commits on one slot conflict, so each instance runs them one at
 * a time. That only saves retries: the preconditions enforce the capacity.
 */
export function commitBooking(
  { firestore }: ServerContext,
  slotId: string,
  addWrites: (batch: WriteBatch) => Promise<BookingResult>,
): Promise<BookingResult> {
  return runSerially(slotId, () => commitOptimisticBatch(firestore, addWrites));
}
