import type { CallableInput } from '../../../domain/callableContract';
import {
  importServiceArea,
  requireCenterInside,
} from '../../../domain/geography/importServiceArea';
import { parseStoredServiceArea } from '../../../domain/geography/serviceArea';
import type { updateSettingsContract } from '../../../domain/settings/contracts';
import {
  privateSettingsSchema,
  publicSettingsSchema,
} from '../../../domain/settings/settings';
import { addAuditEntry } from '../audit/addAuditEntry';
import { listFieldChanges } from '../audit/listFieldChanges';
import { hasChangedFields, saveDocument } from '../database/changedFields';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import { guardTimeZoneChange, requireCanonicalTimeZone } from './timeZones';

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

  await firestore.runTransaction(async transaction => {
    const [publicSnapshot, privateSnapshot] = await transaction.getAll(
      firestore.doc('settings/public'),
      firestore.doc('settings/private'),
    );
    // The public document holds the revision of both.
    const nextRevision = requireExpectedRevision(publicSnapshot, input);
    const storedTimeZone = publicSnapshot.get('timeZone');
    // The form resends the stored value, which an earlier version may have validated less strictly.
    if (input.timeZone !== undefined && input.timeZone !== storedTimeZone) {
      changes.timeZone = requireCanonicalTimeZone(input.timeZone);
      if (changes.timeZone !== storedTimeZone) {
        await guardTimeZoneChange(context, transaction);
      }
    }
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
      changes: publicSnapshot.exists
        ? listFieldChanges(
            {
              ...publicSettingsSchema.partial().parse(publicSnapshot.data()),
              ...privateSettingsSchema.parse(privateSnapshot.data() ?? {}),
            },
            changes,
          )
        : [],
    });
  });
}
