import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CallableResult } from '../../../domain/callableContract';
import type { Language } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import type { listTimeZonesContract } from '../../../domain/settings/contracts';
import type { ServerContext } from '../runtime/context';

/** `Intl` also accepts abbreviations, and resolves `AST` to America/Anchorage. */
const AREA_AND_LOCATION = /^[a-z]+\/./i;

function findCanonicalTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return null;
  }
}

export function requireCanonicalTimeZone(timeZone: string): string {
  const canonicalTimeZone =
    AREA_AND_LOCATION.test(timeZone) && findCanonicalTimeZone(timeZone);
  // The list omits `Etc/GMT+4`, which is 4 hours behind UTC.
  if (
    !canonicalTimeZone ||
    !Intl.supportedValuesOf('timeZone').includes(canonicalTimeZone)
  ) {
    throw new RefusalError(
      'invalid-time-zone',
      'timeZone is not an IANA name of the form Area/Location',
      { field: 'timeZone' },
    );
  }
  return canonicalTimeZone;
}

export async function listTimeZones({
  now,
}: ServerContext): Promise<CallableResult<typeof listTimeZonesContract>> {
  function formatZoneName(
    timeZone: string,
    language: Language,
    timeZoneName: 'longGeneric' | 'longOffset',
  ): string {
    const parts = new Intl.DateTimeFormat(language, {
      timeZone,
      timeZoneName,
    }).formatToParts(now);
    return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
  }

  return {
    timeZones: Intl.supportedValuesOf('timeZone').map(id => ({
      id,
      nameAr: formatZoneName(id, 'ar', 'longGeneric'),
      nameEn: formatZoneName(id, 'en', 'longGeneric'),
      offset: formatZoneName(id, 'en', 'longOffset'),
    })),
  };
}

async function requireNoFutureBookings({
  firestore,
  now,
}: ServerContext): Promise<void> {
  const { docs } = await firestore
    .collection('appointments')
    .where('status', '==', 'booked')
    .where('end', '>', now)
    .limit(1)
    .get();
  if (docs.length > 0) {
    throw new RefusalError(
      'has-future-bookings',
      `timeZone cannot change while appointmentId=${docs[0].id} is booked`,
      { field: 'timeZone' },
    );
  }
}

/**
 * Refuses while a future booking exists, and fails the commit of each booking that has read
 * the previous time zone. It reads, so call it before the transaction's other writes.
 */
export async function guardTimeZoneChange(
  context: ServerContext,
  transaction: Transaction,
): Promise<void> {
  // Refuses without locking the services that are being booked.
  await requireNoFutureBookings(context);
  const services = await transaction.get(
    context.firestore.collection('services'),
  );
  // No booking can commit while the transaction holds the lock on its service.
  await requireNoFutureBookings(context);
  for (const { ref } of services.docs) {
    transaction.update(ref, { scheduleVersion: FieldValue.increment(1) });
  }
}
