import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import type {
  bookAppointmentContract,
  BookingResult,
} from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { runSerially } from '../database/runSerially';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import {
  buildSlotFields,
  getAppointmentReference,
} from './appointmentDocuments';
import {
  createAlreadyBookedError,
  hasActiveAppointment,
} from './appointmentGuards';
import { generateBookingCode, reserveBookingCode } from './bookingCodes';
import { incrementBookedCount } from './bookingCounts';
import { requireActiveService } from './requireActiveService';
import {
  createSlotFullError,
  requireBookableSlot,
  type SlotRequest,
} from './requireBookableSlot';
import { parseSlotId } from './slotId';

function getFirstResult(appointmentSnapshot: DocumentSnapshot): BookingResult {
  return {
    appointmentId: appointmentSnapshot.id,
    code: appointmentSnapshot.get('code'),
  };
}

async function createAppointment(
  context: CallerContext,
  transaction: Transaction,
  appointmentId: string,
  slotRequest: SlotRequest,
): Promise<BookingResult> {
  const { caller, now } = context;
  const { serviceId } = parseSlotId(slotRequest.slotId);
  const [{ service, slot }, isAlreadyBooked] = await Promise.all([
    requireBookableSlot(context, transaction, slotRequest),
    hasActiveAppointment(context, transaction, caller.id, serviceId),
  ]);
  if (isAlreadyBooked) {
    throw createAlreadyBookedError(caller.id, serviceId);
  }

  const appointment: Appointment = {
    ...buildSlotFields(slot, now),
    id: appointmentId,
    userId: caller.id,
    displayName: caller.displayName,
    departmentId: service.departmentId,
    serviceId,
    serviceName: { nameAr: service.nameAr, nameEn: service.nameEn },
    code: generateBookingCode(),
    status: 'booked',
    cancellationReason: null,
    createdAt: now,
    updatedAt: now,
  };
  transaction.create(
    getAppointmentReference(context, appointmentId),
    appointment,
  );
  reserveBookingCode(context, transaction, appointment);
  incrementBookedCount(context, transaction, appointment, 1);
  return { appointmentId, code: appointment.code };
}

/** Answers a replay and refuses a full slot without taking a lock. */
async function attemptBooking(
  context: CallerContext,
  appointmentId: string,
  slotId: string,
): Promise<BookingResult> {
  const { firestore } = context;
  const appointmentReference = getAppointmentReference(context, appointmentId);
  const { serviceId } = parseSlotId(slotId);
  const [{ timeZone }, [appointmentSnapshot, serviceSnapshot, slotSnapshot]] =
    await Promise.all([
      loadPublicSettings(context),
      firestore.getAll(
        appointmentReference,
        firestore.doc(`services/${serviceId}`),
        firestore.doc(`slots/${slotId}`),
      ),
    ]);
  // Return before validating, so that a replayed requestId is never refused.
  if (appointmentSnapshot.exists) {
    return getFirstResult(appointmentSnapshot);
  }
  const service = requireActiveService(serviceSnapshot);
  if ((slotSnapshot.get('booked') ?? 0) >= service.capacityPerSlot) {
    throw createSlotFullError(slotId, service);
  }

  const slotRequest = { slotId, timeZone, departmentId: service.departmentId };
  try {
    // One attempt, so that a retry repeats the checks above before it takes locks again.
    return await firestore.runTransaction(
      transaction =>
        createAppointment(context, transaction, appointmentId, slotRequest),
      { maxAttempts: 1 },
    );
  } catch (error) {
    if (error instanceof RefusalError) {
      // A concurrent call with the same requestId can commit first and cause the refusal.
      const latestSnapshot = await appointmentReference.get();
      if (latestSnapshot.exists) {
        return getFirstResult(latestSnapshot);
      }
    }
    throw error;
  }
}

/**
 * Concurrent transactions on one slot abort each other, so each instance runs them
 * one at a time. That only saves time: the transaction enforces the capacity.
 */
export function bookAppointment(
  context: CallerContext,
  { requestId, slotId }: CallableInput<typeof bookAppointmentContract>,
): Promise<BookingResult> {
  const { id: appointmentId } = getIdempotentReference(
    context.firestore.collection('appointments'),
    context.caller.id,
    requestId,
  );
  return runSerially(slotId, () =>
    retryOnWriteConflict(() => attemptBooking(context, appointmentId, slotId)),
  );
}
