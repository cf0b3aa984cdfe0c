import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import {
  completeSettingsSchema,
  privateSettingsSchema,
  type PrivateSettings,
  type PublicSettings,
} from '../../../domain/settings/settings';
import { parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';

export function getPublicSettingsReference({
  firestore,
}: ServerContext): DocumentReference {
  return firestore.doc('settings/public');
}

/** Resolves to null until an admin saves the settings. */
export async function findPublicSettings(
  context: ServerContext,
): Promise<PublicSettings | null> {
  return parseOptionalDocument(
    completeSettingsSchema,
    await getPublicSettingsReference(context).get(),
  );
}

/** For a handler that includes `getPublicSettingsReference` in its own read, which saves a request. */
export function requirePublicSettings(
  snapshot: DocumentSnapshot,
): PublicSettings {
  const settings = parseOptionalDocument(completeSettingsSchema, snapshot);
  if (!settings) {
    throw new RefusalError(
      'service-not-open',
      'path=settings/public does not exist',
    );
  }
  return settings;
}

export async function loadPublicSettings(
  context: ServerContext,
): Promise<PublicSettings> {
  return requirePublicSettings(await getPublicSettingsReference(context).get());
}

export async function loadPrivateSettings({
  firestore,
}: ServerContext): Promise<PrivateSettings> {
  const snapshot = await firestore.doc('settings/private').get();
  return privateSettingsSchema.parse(snapshot.data() ?? {});
}
