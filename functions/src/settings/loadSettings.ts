import { RefusalError } from '../../../domain/refusal';
import {
  completeSettingsSchema,
  privateSettingsSchema,
  type PrivateSettings,
  type PublicSettings,
} from '../../../domain/settings/settings';
import { parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** Resolves to null until an admin saves the settings. */
export async function findPublicSettings({
  firestore,
}: ServerContext): Promise<PublicSettings | null> {
  return parseOptionalDocument(
    completeSettingsSchema,
    await firestore.doc('settings/public').get(),
  );
}

export async function loadPublicSettings(
  context: ServerContext,
): Promise<PublicSettings> {
  const settings = await findPublicSettings(context);
  if (!settings) {
    throw new RefusalError(
      'service-not-open',
      'path=settings/public does not exist',
    );
  }
  return settings;
}

export async function loadPrivateSettings({
  firestore,
}: ServerContext): Promise<PrivateSettings> {
  const snapshot = await firestore.doc('settings/private').get();
  return privateSettingsSchema.parse(snapshot.data() ?? {});
}
