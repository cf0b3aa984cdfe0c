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
import { readDocument, readDocuments } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';

export function getPublicSettingsReference({
  firestore,
}: Pick<ServerContext, 'firestore'>): DocumentReference {
  return firestore.doc('settings/public');
}

/** Resolves to null until an admin saves the settings. */
export async function findPublicSettings(
  context: ServerContext,
): Promise<PublicSettings | null> {
  return parseOptionalDocument(
    completeSettingsSchema,
    await readDocument(context, getPublicSettingsReference(context)),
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
  return requirePublicSettings(
    await readDocument(context, getPublicSettingsReference(context)),
  );
}

export function listSettingsReferences(
  context: ServerContext,
): [publicSettings: DocumentReference, privateSettings: DocumentReference] {
  return [
    getPublicSettingsReference(context),
    context.firestore.doc('settings/private'),
  ];
}

/** Reads both documents in one request. `settings` is null until an admin saves them. */
export async function loadAllSettings(context: ServerContext): Promise<{
  settings: PublicSettings | null;
  privateSettings: PrivateSettings;
}> {
  const [publicSnapshot, privateSnapshot] = await readDocuments(
    context,
    listSettingsReferences(context),
  );
  return {
    settings: parseOptionalDocument(completeSettingsSchema, publicSnapshot),
    privateSettings: privateSettingsSchema.parse(privateSnapshot.data() ?? {}),
  };
}
