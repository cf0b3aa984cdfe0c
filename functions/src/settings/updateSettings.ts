import type { CallableInput } from '../../../domain/callableContract';
import {
  importServiceArea,
  requireCenterInside,
} from '../../../domain/geography/importServiceArea';
import { parseStoredServiceArea } from '../../../domain/geography/serviceArea';
import { RefusalError } from '../../../domain/refusal';
import type { updateSettingsContract } from '../../../domain/settings/contracts';
import {
  privateSettingsSchema,
  publicSettingsSchema,
} from '../../../domain/settings/settings';
import { addAuditEntry } from '../audit/addAuditEntry';
import { hasChangedFields, saveDocument } from '../database/changedFields';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import type { CallerContext } from '../runtime/context';

function getCanonicalTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    throw new RefusalError(
      'invalid-time-zone',
      'timeZone is not an IANA name',
      { field: 'timeZone' },
    );
  }
}

export async function updateSettings(
  context: CallerContext,
  input: CallableInput<typeof updateSettingsContract>,
): Promise<void> {
  const { firestore } = context;
  const changes = omitPrecondition(input);
  if (input.serviceArea !== undefined) {
    changes.serviceArea = JSON.stringify(
      await importServiceArea(input.serviceArea),
    );
  }
  if (input.timeZone !== undefined) {
    changes.timeZone = getCanonicalTimeZone(input.timeZone);
  }

  await firestore.runTransaction(async transaction => {
    const [publicSnapshot, privateSnapshot] = await transaction.getAll(
      firestore.doc('settings/public'),
      firestore.doc('settings/private'),
    );
    // The public document holds the revision of both.
    const nextRevision = requireExpectedRevision(publicSnapshot, input);
    // Each schema keeps only its own keys, so no budget reaches the public document.
    const publicSettings = publicSettingsSchema
      .partial()
      .parse({ ...publicSnapshot.data(), ...changes });
    if (publicSettings.center && publicSettings.serviceArea) {
      requireCenterInside(
        publicSettings.center,
        parseStoredServiceArea(publicSettings.serviceArea),
      );
    }
    const privateSettings = privateSettingsSchema.parse({
      ...privateSnapshot.data(),
      ...changes,
    });
    if (
      !hasChangedFields(publicSnapshot, publicSettings) &&
      !hasChangedFields(privateSnapshot, privateSettings)
    ) {
      return;
    }
    saveDocument(transaction, publicSnapshot, {
      ...publicSettings,
      ...nextRevision,
    });
    saveDocument(transaction, privateSnapshot, privateSettings);
    addAuditEntry(context, transaction, {
      action: publicSnapshot.exists ? 'updated' : 'created',
      targetType: 'settings',
      targetId: 'settings',
    });
  });
}
