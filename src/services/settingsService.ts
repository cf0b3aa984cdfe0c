import { doc } from 'firebase/firestore';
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
import { createCallableClient } from './createCallableClient';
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
