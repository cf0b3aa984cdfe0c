import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type {
  bookAppointmentContract,
  BookingResult,
} from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { BOOKING_QUOTA } from '../../../domain/quotas';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { readDocuments } from '../database/prefetch';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { requirePublicSettings } from '../settings/loadSettings';
import {
  getBookingVersionReference,
  requireNoOtherActiveAppointment,
} from './bookingVersions';
import {
  addAppointment,
  buildReplayResult,
  commitBooking,
} from './bookingWrites';
import { getSlotReferences, reserveSlot } from './reserveSlot';
import { parseSlotId } from './slotId';

type Input = CallableInput<typeof bookAppointmentContract>;

export function listBookingReads(
  context: CallerIdContext,
  { requestId, slotId }: Input,
): DocumentReference[] {
  const { firestore, caller } = context;
  const { serviceId } = parseSlotId(slotId);
  return [
    ...getSlotReferences(context, slotId),
    getBookingVersionReference(context, caller.id, serviceId),
    getUsageReference(context, BOOKING_QUOTA),
    getIdempotentReference(
      firestore.collection('appointments'),
      caller.id,
      requestId,
    ),
  ];
}

async function createAppointment(
  context: CallerContext,
  batch: WriteBatch,
  input: Input,
): Promise<BookingResult> {
  const { caller } = context;
  const { serviceId } = parseSlotId(input.slotId);
  const [
    settingsSnapshot,
    serviceSnapshot,
    slotSnapshot,
    versionSnapshot,
    usageSnapshot,
    appointmentSnapshot,
  ] = await readDocuments(context, listBookingReads(context, input));
  const { timeZone } = requirePublicSettings(settingsSnapshot);
  const appointmentId = appointmentSnapshot.id;
  // Precedes validation, because the first attempt has used the slot and the quota.
  if (appointmentSnapshot.exists) {
    return buildReplayResult(appointmentSnapshot);
  }

  consumeRateLimit(context, batch, BOOKING_QUOTA, usageSnapshot);
  const identifiers = { id: appointmentId, userId: caller.id, serviceId };
  const reservation = reserveSlot(context, batch, {
    serviceSnapshot,
    slotSnapshot,
    timeZone,
  });
  const uniquenessCheck = requireNoOtherActiveAppointment(
    context,
    batch,
    versionSnapshot,
    identifiers,
  );
  // Both can refuse, and the reason must not depend on which finishes first.
  await Promise.allSettled([reservation, uniquenessCheck]);
  const reservedSlot = await reservation;
  await uniquenessCheck;

  const { code } = addAppointment(context, batch, reservedSlot, {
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
  return commitBooking(context, input.slotId, batch =>
    createAppointment(context, batch, input),
  );
}
