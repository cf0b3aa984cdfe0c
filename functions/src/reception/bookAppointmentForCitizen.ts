import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { BookingResult } from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { STAFF_BOOKING_QUOTA } from '../../../domain/quotas';
import type { bookAppointmentForCitizenContract } from '../../../domain/reception/contracts';
import {
  getBookingVersionReference,
  requireNoOtherActiveAppointment,
} from '../appointments/bookingVersions';
import {
  addAppointment,
  buildReplayResult,
  commitBooking,
} from '../appointments/bookingWrites';
import { requireActiveService } from '../appointments/requireActiveService';
import { getSlotReferences, reserveSlot } from '../appointments/reserveSlot';
import { requireDepartmentStaff } from '../assignments/departmentStaff';
import { addAuditEntry } from '../audit/addAuditEntry';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { readDocuments } from '../database/prefetch';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { requirePublicSettings } from '../settings/loadSettings';
import { addQueuedSms } from '../sms/addQueuedSms';
import { findOrCreateCallerAccount } from '../telephone/findOrCreateCallerAccount';
import { buildAuditTarget } from './buildAuditTarget';
import { formatBookingSms } from './formatBookingSms';

type Input = CallableInput<typeof bookAppointmentForCitizenContract>;

export function listStaffBookingReads(
  context: CallerIdContext,
  { requestId, slotId }: Input,
): DocumentReference[] {
  const { firestore, caller } = context;
  return [
    ...getSlotReferences(context, slotId),
    getUsageReference(context, STAFF_BOOKING_QUOTA),
    getIdempotentReference(
      firestore.collection('appointments'),
      caller.id,
      requestId,
    ),
  ];
}

async function createStaffBooking(
  context: CallerContext,
  batch: WriteBatch,
  input: Input,
): Promise<BookingResult> {
  const { caller } = context;
  const { phone, displayName } = input;
  const [
    settingsSnapshot,
    serviceSnapshot,
    slotSnapshot,
    usageSnapshot,
    appointmentSnapshot,
  ] = await readDocuments(context, listStaffBookingReads(context, input));
  const settings = requirePublicSettings(settingsSnapshot);
  if (appointmentSnapshot.exists) {
    return buildReplayResult(appointmentSnapshot);
  }

  const { id } = appointmentSnapshot;
  const { id: serviceId, departmentId } = requireActiveService(serviceSnapshot);
  requireDepartmentStaff(caller, departmentId);
  consumeRateLimit(context, batch, STAFF_BOOKING_QUOTA, usageSnapshot);
  const reservation = await reserveSlot(context, batch, {
    serviceSnapshot,
    slotSnapshot,
    timeZone: settings.timeZone,
  });
  // Follows the checks, so that a refused call does not store the number.
  const owner = phone
    ? await findOrCreateCallerAccount(context, phone, settings)
    : null;
  if (owner) {
    await requireNoOtherActiveAppointment(
      context,
      batch,
      await getBookingVersionReference(context, owner.id, serviceId).get(),
      { id, userId: owner.id, serviceId },
    );
  }

  const appointment = addAppointment(context, batch, reservation, {
    id,
    userId: owner?.id ?? null,
    displayName,
    isBookedByStaff: true,
  });
  if (owner) {
    addQueuedSms(context, batch, owner, {
      text: formatBookingSms(appointment, owner.language),
      sendBefore: appointment.end,
    });
  }
  addAuditEntry(context, batch, {
    action: 'booked_by_staff',
    ...buildAuditTarget(appointment),
  });
  return { appointmentId: id, code: appointment.code };
}

/** Stores the typed name, never the account's, so staff cannot look up a number. */
export function bookAppointmentForCitizen(
  context: CallerContext,
  input: Input,
): Promise<BookingResult> {
  return commitBooking(context, input.slotId, batch =>
    createStaffBooking(context, batch, input),
  );
}
