import type { Transaction } from 'firebase-admin/firestore';
import type {
  bookAppointmentContract,
  BookingResult,
} from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { BOOKING_QUOTA } from '../../../domain/quotas';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { requirePublicSettings } from '../settings/loadSettings';
import {
  getBookingVersionReference,
  requireNoOtherActiveAppointment,
} from './bookingVersions';
import {
  addAppointment,
  buildReplayResult,
  runBookingTransaction,
} from './bookingWrites';
import { getSlotReferences, reserveSlot } from './reserveSlot';
import { parseSlotId } from './slotId';

type Input = CallableInput<typeof bookAppointmentContract>;

async function createAppointment(
  context: CallerContext,
  transaction: Transaction,
  { requestId, slotId }: Input,
): Promise<BookingResult> {
  const { firestore, caller } = context;
  const { serviceId } = parseSlotId(slotId);
  const [
    settingsSnapshot,
    serviceSnapshot,
    slotSnapshot,
    versionSnapshot,
    usageSnapshot,
    appointmentSnapshot,
  ] = await firestore.getAll(
    ...getSlotReferences(context, slotId),
    getBookingVersionReference(context, caller.id, serviceId),
    getUsageReference(context, BOOKING_QUOTA),
    getIdempotentReference(
      firestore.collection('appointments'),
      caller.id,
      requestId,
    ),
  );
  const { timeZone } = requirePublicSettings(settingsSnapshot);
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
  const reservedSlot = await reservation;
  await uniquenessCheck;

  const { code } = addAppointment(context, transaction, reservedSlot, {
    id: appointmentId,
    userId: caller.id,
    displayName: caller.displayName,
  });
  return { appointmentId, code };
}

export function bookAppointment(
  context: CallerContext,
  input: Input,
): Promise<BookingResult> {
  return runBookingTransaction(context, input.slotId, transaction =>
    createAppointment(context, transaction, input),
  );
}
