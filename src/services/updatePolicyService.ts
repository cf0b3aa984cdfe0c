import { doc, getDocFromServer } from 'firebase/firestore';
import {
  updatePolicySchema,
  type UpdatePolicy,
} from '../../domain/settings/updatePolicy';
import type { FirebaseClients } from '../platform/AppDependencies';
import { isAppOutdated } from '../utils/appVersion';
import { awaitResponse } from './errors';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

// The SDK serves both functions from the open listener of the settings, so neither costs a read.
const SETTINGS_PATH = 'settings/public';

export function createUpdatePolicySource({
  firestore,
}: FirebaseClients): ValueSource<UpdatePolicy | null> {
  return {
    ...createDocumentSource(doc(firestore, SETTINGS_PATH), updatePolicySchema),
    cacheKey: 'updatePolicy',
    isSharedAcrossAccounts: true,
  };
}

export async function fetchIsAppOutdated({
  firestore,
}: FirebaseClients): Promise<boolean> {
  const snapshot = await awaitResponse(
    getDocFromServer(doc(firestore, SETTINGS_PATH)),
  );
  const { minimumAppVersion } = updatePolicySchema.parse(snapshot.data() ?? {});
  return isAppOutdated(minimumAppVersion);
}
