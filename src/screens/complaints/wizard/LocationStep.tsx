import { useState, type ReactNode } from 'react';
import { ADDRESS_NOTE_MAX_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { submitComplaintContract } from '../../../../domain/complaints/contracts';
import type { Coordinates } from '../../../../domain/geography/coordinates';
import {
  isInsideServiceArea,
  parseStoredServiceArea,
} from '../../../../domain/geography/serviceArea';
import type { PublicSettings } from '../../../../domain/settings/settings';
import Column from '../../../components/Column';
import ConfirmationDialog from '../../../components/dialogs/ConfirmationDialog';
import PinDistrict from '../../../components/districts/PinDistrict';
import TextField from '../../../components/form/TextField';
import LocationPicker from '../../../components/map/LocationPicker';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDuplicateComplaintsSource } from '../../../services/nearbyComplaintService';
import MatchingNotices from '../../announcements/MatchingNotices';
import DuplicateSuggestions from './DuplicateSuggestions';
import SimilarComplaintStrip from './SimilarComplaintStrip';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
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
  const { firebase } = useDependencies();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { draft, changeDraft, goToNextStep } = wizard;
  const form = useValidatedForm(addressSchema, {
    addressNote: draft.addressNote,
  });
  const [pinIssue, setPinIssue] = useState<'unconfirmed' | 'outside' | null>(
    null,
  );
  // An approximate position enters the draft only after the user confirms it.
  const [approximatePin, setApproximatePin] = useState<Coordinates | null>(
    null,
  );
  const pin = draft.location ?? approximatePin;
  const duplicateSource =
    draft.location && draft.categoryId
      ? createDuplicateComplaintsSource(
          firebase,
          draft.location,
          draft.categoryId,
        )
      : null;
  const duplicateSearch = useRemoteValue(duplicateSource);
  const firstDuplicate = duplicateSearch.value?.items[0];

  function movePin(location: Coordinates, isApproximate: boolean): void {
    setPinIssue(null);
    setApproximatePin(isApproximate ? location : null);
    changeDraft({ location: isApproximate ? null : location });
  }

  function validatePin(): void {
    const serviceArea = parseStoredServiceArea(settings.serviceArea);
    if (pin && !isInsideServiceArea(pin, serviceArea)) {
      setPinIssue('outside');
    } else if (!draft.location) {
      setPinIssue('unconfirmed');
    } else {
      goToNextStep();
    }
  }

  const noticeFilter = draft.departmentId !== null && {
    departmentId: draft.departmentId,
    pin: pin ?? settings.center,
  };
  // With large text, the map fills the viewport and hides what follows it.
  // Above a keyboard, the strips would leave no height for the address field.
  const footerNotice = isLargeText && !isKeyboardVisible && (
    <>
      {firstDuplicate && (
        <SimilarComplaintStrip complaintId={firstDuplicate.id} />
      )}
      {noticeFilter && <MatchingNotices {...noticeFilter} isCompact />}
    </>
  );
  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.locationHeading')}
      errorText={
        pinIssue === 'outside' ? t('refusals.outside-service-area') : null
      }
      footerNotice={footerNotice}
      onNext={form.handleSubmit(validatePin)}
    >
      <LocationPicker
        isFullBleed
        isRemoteLocation={draft.caller !== null}
        settings={settings}
        value={pin}
        mapOverlay={<PinDistrict pin={pin} isMapOverlay />}
        onChange={movePin}
      />
      <Column gap="md">
        {duplicateSource && (
          <DuplicateSuggestions wizard={wizard} search={duplicateSearch} />
        )}
        {noticeFilter && <MatchingNotices {...noticeFilter} />}
        <TextField
          control={form.control}
          name="addressNote"
          label={t('wizard.addressNote')}
          hint={t('wizard.addressNoteHint')}
          icon="location-outline"
          maxCodePoints={ADDRESS_NOTE_MAX_LENGTH}
          returnKeyType="done"
          onChangeText={addressNote => changeDraft({ addressNote })}
        />
      </Column>
      {pinIssue === 'unconfirmed' && (
        <ConfirmationDialog
          title={t('wizard.defaultPinTitle')}
          message={t(
            approximatePin
              ? 'wizard.approximatePinMessage'
              : 'wizard.defaultPinMessage',
          )}
          confirmLabel={t('wizard.keepPin')}
          cancelLabel={t('wizard.movePin')}
          onConfirm={() =>
            goToNextStep({ location: approximatePin ?? settings.center })
          }
          onClose={() => setPinIssue(null)}
        />
      )}
    </WizardStepLayout>
  );
}
