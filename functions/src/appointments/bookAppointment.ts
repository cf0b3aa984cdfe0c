import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Appointment } from '../../../domain/appointments/appointment';
import type {
  bookAppointmentContract,
  BookingResult,
} from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { BOOKING_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { runOptimisticTransaction } from '../database/runOptimisticTransaction';
import { runSerially } from '../database/runSerially';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { buildSlotFields } from './appointmentDocuments';
import { generateBookingCode, reserveBookingCode } from './bookingCodes';
import {
  getBookingVersionReference,
  requireNoOtherActiveAppointment,
} from './bookingVersions';
import { getSlotReferences, reserveSlot } from './reserveSlot';
import { parseSlotId } from './slotId';

type Input = CallableInput<typeof bookAppointmentContract>;

function buildReplayResult(snapshot: DocumentSnapshot): BookingResult {
  if (snapshot.get('status') === 'cancelled') {
    throw new RefusalError(
      'appointment-not-active',
      `appointmentId=${snapshot.id} was cancelled before the replay`,
    );
  }
  return { appointmentId: snapshot.id, code: snapshot.get('code') };
}

async function createAppointment(
  context: CallerContext,
  transaction: Transaction,
  { requestId, slotId }: Input,
): Promise<BookingResult> {
  const { firestore, caller, now } = context;
  const { serviceId } = parseSlotId(slotId);
  const [
    { timeZone },
    [
      serviceSnapshot,
      slotSnapshot,
      versionSnapshot,
      usageSnapshot,
      appointmentSnapshot,
    ],
  ] = await Promise.all([
    loadPublicSettings(context),
    firestore.getAll(
      ...getSlotReferences(context, slotId),
      getBookingVersionReference(context, caller.id, serviceId),
      getUsageReference(context, BOOKING_QUOTA),
      getIdempotentReference(
        firestore.collection('appointments'),
        caller.id,
        requestId,
      ),
    ),
  ]);
  const appointmentId = appointmentSnapshot.id;
  // Precedes validation, because the first attempt has used the slot and the quota.
  if (appointmentSnapshot.exists) {
    return buildReplayResult(appointmentSnapshot);
  }

  consumeRateLimit(context, transaction, BOOKING_QUOTA, usageSnapshot);
  const identifiers = { id: appointmentId, userId: caller.id, serviceId };
  const reservation = reserveSlot(context, transaction, {
    serviceSnapshot,
    slotSnapshot,
    timeZone,
  });
  const uniquenessCheck = requireNoOtherActiveAppointment(
    context,
    transaction,
    versionSnapshot,
    identifiers,
  );
  // Both can refuse, and the reason must not depend on which finishes first.
  await Promise.allSettled([reservation, uniquenessCheck]);
  const { service, slot } = await reservation;
  await uniquenessCheck;

  const appointment: Appointment = {
    ...identifiers,
    ...buildSlotFields(slot, now),
    displayName: caller.displayName,
    departmentId: service.departmentId,
    serviceName: { nameAr: service.nameAr, nameEn: service.nameEn },
    code: generateBookingCode(),
    status: 'booked',
    cancellationReason: null,
    createdAt: now,
    updatedAt: now,
  };
  transaction.create(appointmentSnapshot.ref, appointment);
  reserveBookingCode(context, transaction, appointment);
  return { appointmentId, code: appointment.code };
}

/**
 * Concurrent commits on one slot conflict, so each instance runs them one at
 * a time. That only saves retries: the preconditions enforce the capacity.
 */
export function bookAppointment(
  context: CallerContext,
  input: Input,
): Promise<BookingResult> {
  return runSerially(input.slotId, () =>
    runOptimisticTransaction(context.firestore, transaction =>
      createAppointment(context, transaction, input),
    ),
  );
}
