import { doc } from 'firebase/firestore';
import {
  publicSettingsSchema,
  type PublicSettings,
} from '../../domain/settings/settings';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

export function createPublicSettingsSource({
  firestore,
}: FirebaseClients): ValueSource<PublicSettings | null> {
  return {
    ...createDocumentSource(
      doc(firestore, 'settings/public'),
      publicSettingsSchema,
    ),
    isSharedAcrossAccounts: true,
  };
}
