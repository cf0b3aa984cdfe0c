import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { BookingResult } from '../../../domain/appointments/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { STAFF_BOOKING_QUOTA } from '../../../domain/quotas';
import type { bookAppointmentForCitizenContract } from '../../../domain/reception/contracts';
import {
  getBookingVersionReference,
  listActiveAppointmentReads,
  requireNoOtherActiveAppointment,
} from '../appointments/bookingVersions';
import {
  addAppointment,
  buildReplayResult,
  commitBooking,
} from '../appointments/bookingWrites';
import { requireActiveService } from '../appointments/requireActiveService';
import {
  getSlotReferences,
  listScheduleReads,
  reserveSlot,
} from '../appointments/reserveSlot';
import { parseSlotId } from '../appointments/slotId';
import { requireDepartmentStaff } from '../assignments/departmentStaff';
import { addAuditEntry } from '../audit/addAuditEntry';
import { getIdempotentReference } from '../database/getIdempotentReference';
import {
  prefetchReads,
  readDocument,
  readDocuments,
  type Read,
} from '../database/prefetch';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { requirePublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import { addQueuedSms } from '../sms/addQueuedSms';
import {
  findCallerAccount,
  findOrCreateCallerAccount,
  listCallerAccountReads,
} from '../telephone/findOrCreateCallerAccount';
import { buildAuditTarget } from './buildAuditTarget';
import { formatBookingSms } from './formatBookingSms';

type Input = CallableInput<typeof bookAppointmentForCitizenContract>;

function listStaffBookingReferences(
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

export function listStaffBookingReads(
  context: CallerIdContext,
  input: Input,
): Read[] {
  return [
    ...listStaffBookingReferences(context, input),
    ...listCallerAccountReads(context, input.phone),
  ];
}

async function createStaffBooking(
  context: CallerContext,
  batch: WriteBatch,
  input: Input,
): Promise<BookingResult> {
  const { caller } = context;
  const { slotId, phone, displayName } = input;
  const [
    settingsSnapshot,
    serviceSnapshot,
    slotSnapshot,
    usageSnapshot,
    appointmentSnapshot,
  ] = await readDocuments(context, listStaffBookingReferences(context, input));
  const settings = requirePublicSettings(settingsSnapshot);
  if (appointmentSnapshot.exists) {
    return buildReplayResult(appointmentSnapshot);
  }

  const { id } = appointmentSnapshot;
  const { timeZone } = settings;
  const service = requireActiveService(serviceSnapshot);
  requireDepartmentStaff(caller, service.departmentId);
  consumeRateLimit(context, batch, STAFF_BOOKING_QUOTA, usageSnapshot);
  const account = phone
    ? await findCallerAccount(context, phone, settings)
    : null;
  const localDate = formatLocalDate(parseSlotId(slotId).start, timeZone);
  const prefetchContext = await prefetchReads(context, [
    ...listScheduleReads(context, service, localDate),
    ...(account
      ? listActiveAppointmentReads(context, account.id, service.id)
      : []),
  ]);
  const reservation = await reserveSlot(prefetchContext, batch, {
    serviceSnapshot,
    slotSnapshot,
    timeZone,
  });
  // Follows the checks, so that a refused call does not store the number.
  const owner = phone
    ? (account ?? (await findOrCreateCallerAccount(context, phone, settings)))
    : null;
  if (owner) {
    await requireNoOtherActiveAppointment(
      prefetchContext,
      batch,
      await readDocument(
        prefetchContext,
        getBookingVersionReference(context, owner.id, service.id),
      ),
      { id, userId: owner.id, serviceId: service.id },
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
