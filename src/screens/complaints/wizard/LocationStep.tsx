import { useState, type ReactNode } from 'react';
import { ADDRESS_NOTE_MAX_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { submitComplaintContract } from '../../../../domain/complaints/contracts';
import type { Coordinates } from '../../../../domain/geography/coordinates';
import {
  isInsideServiceArea,
  parseStoredServiceArea,
} from '../../../../domain/geography/serviceArea';
import type { PublicSettings } from '../../../../domain/settings/settings';
import ConfirmationDialog from '../../../components/dialogs/ConfirmationDialog';
import TextField from '../../../components/form/TextField';
import LocationPicker from '../../../components/map/LocationPicker';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import DuplicateSuggestions from './DuplicateSuggestions';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

const addressSchema = submitComplaintContract.inputSchema.pick({
  addressNote: true,
});

interface LocationStepProps extends WizardStepProps {
  settings: PublicSettings;
}

export default function LocationStep({
  wizard,
  settings,
}: LocationStepProps): ReactNode {
  const { t } = useLocale();
  const { draft, changeDraft, goToNextStep } = wizard;
  const form = useValidatedForm(addressSchema, {
    addressNote: draft.addressNote,
  });
  const [pinIssue, setPinIssue] = useState<'unconfirmed' | 'outside' | null>(
    null,
  );

  function movePin(location: Coordinates): void {
    setPinIssue(null);
    changeDraft({ location });
  }

  function validatePin(): void {
    if (!draft.location) {
      setPinIssue('unconfirmed');
    } else if (
      isInsideServiceArea(
        draft.location,
        parseStoredServiceArea(settings.serviceArea),
      )
    ) {
      goToNextStep();
    } else {
      setPinIssue('outside');
    }
  }

  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.locationHeading')}
      errorText={
        pinIssue === 'outside' ? t('refusals.outside-service-area') : null
      }
      onNext={form.handleSubmit(validatePin)}
    >
      <LocationPicker
        settings={settings}
        value={draft.location}
        onChange={movePin}
      />
      <TextField
        control={form.control}
        name="addressNote"
        label={t('wizard.addressNote')}
        placeholder={t('wizard.addressNotePlaceholder')}
        icon="location-outline"
        maxCodePoints={ADDRESS_NOTE_MAX_LENGTH}
        returnKeyType="done"
        onChangeText={addressNote => changeDraft({ addressNote })}
      />
      <DuplicateSuggestions wizard={wizard} />
      {pinIssue === 'unconfirmed' && (
        <ConfirmationDialog
          title={t('wizard.defaultPinTitle')}
          message={t('wizard.defaultPinMessage')}
          confirmLabel={t('wizard.keepPin')}
          cancelLabel={t('wizard.movePin')}
          onConfirm={() => goToNextStep({ location: settings.center })}
          onClose={() => setPinIssue(null)}
        />
      )}
    </WizardStepLayout>
  );
}
