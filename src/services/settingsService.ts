import { collection, doc, limit, query, where } from 'firebase/firestore';
import * as z from 'zod';
import {
  listTimeZonesContract,
  updateSettingsContract,
  type TimeZoneOption,
} from '../../domain/settings/contracts';
import {
  completeSettingsSchema,
  privateSettingsSchema,
  type PrivateSettings,
  type PublicSettings,
} from '../../domain/settings/settings';
import type { FirebaseClients } from '../platform/AppDependencies';
import { getServerTime } from '../utils/serverClock';
import { createCallableClient } from './createCallableClient';
import { fetchCount } from './sources/fetchQuery';
import {
  createDocumentSource,
  createRequestSource,
  type ValueSource,
} from './sources/valueSource';

export const updateSettings = createCallableClient(updateSettingsContract);
const listTimeZones = createCallableClient(listTimeZonesContract);

export function createTimeZonesSource(
  firebase: FirebaseClients,
): ValueSource<{ timeZones: TimeZoneOption[] }> {
  return {
    ...createRequestSource(
      'timeZones',
      listTimeZonesContract.resultSchema,
      () => listTimeZones(firebase, null),
    ),
    isPersisted: false,
  };
}

/** The server refuses a change of the time zone while this is true. */
export function createHasFutureBookingsSource({
  firestore,
}: FirebaseClients): ValueSource<boolean> {
  const source = createRequestSource(
    'hasFutureBookings',
    z.boolean(),
    async () => {
      const bookingCount = await fetchCount(
        query(
          collection(firestore, 'appointments'),
          where('status', '==', 'booked'),
          where('end', '>', getServerTime()),
          limit(1),
        ),
      );
      return bookingCount > 0;
    },
  );
  return { ...source, isPersisted: false };
}

export function createPublicSettingsSource({
  firestore,
}: FirebaseClients): ValueSource<PublicSettings | null> {
  return {
    ...createDocumentSource(
      doc(firestore, 'settings/public'),
      completeSettingsSchema,
    ),
    isSharedAcrossAccounts: true,
  };
}

/** Emits the default budgets while the document is absent. */
export function createPrivateSettingsSource({
  firestore,
}: FirebaseClients): ValueSource<PrivateSettings> {
  const { cacheKey, subscribe } = createDocumentSource(
    doc(firestore, 'settings/private'),
    privateSettingsSchema,
  );
  return {
    cacheKey,
    getSchema: () => privateSettingsSchema,
    subscribe: (onValue, onError, onParseError) =>
      subscribe(
        settings => onValue(settings ?? privateSettingsSchema.parse({})),
        onError,
        onParseError,
      ),
  };
}
