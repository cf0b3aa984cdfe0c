import { useState, type ReactNode } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import type { CallerDetails } from '../../../../domain/telephone/callerDetails';
import AppButton from '../../../components/AppButton';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ListRow from '../../../components/ListRow';
import CallerForm from '../../../components/telephone/CallerForm';
import { useLocale } from '../../../i18n/useLocale';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

/** Replaces the choice of visibility when a staff member files. */
export default function CallerStep({ wizard }: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const { draft, changeDraft, goToNextStep } = wizard;
  const { caller, isCallAllowed } = draft;
  const [isEditing, setIsEditing] = useState(false);

  function changeCaller(newCaller: CallerDetails | null): void {
    changeDraft({
      caller: newCaller,
      isCallAllowed: isCallAllowed && newCaller !== null,
      refusal: null,
    });
    setIsEditing(false);
  }

  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('telephone.caller')}
      onNext={() => goToNextStep()}
    >
      <InlineNotice
        icon="lock-closed"
        text={t(caller ? 'telephone.privateNotice' : 'telephone.noOwnerNotice')}
      />
      <ListRow
        icon="person-outline"
        tone="neutral"
        title={caller?.displayName ?? t('telephone.addCaller')}
        subtitle={caller ? formatPhoneNumber(caller.phone) : undefined}
        onPress={() => setIsEditing(true)}
      />
      {caller && (
        <ListRow
          role="switch"
          icon="call-outline"
          tone="neutral"
          title={t('telephone.allowCall')}
          subtitle={t('telephone.allowCallHint')}
          isChecked={isCallAllowed}
          onPress={() => changeDraft({ isCallAllowed: !isCallAllowed })}
        />
      )}
      {isEditing && (
        <BottomSheet
          title={t('telephone.caller')}
          onClose={() => setIsEditing(false)}
        >
          <CallerForm initialCaller={caller} onConfirm={changeCaller} />
          {caller && (
            <AppButton
              variant="link"
              label={t('telephone.withoutNumber')}
              onPress={() => changeCaller(null)}
            />
          )}
        </BottomSheet>
      )}
    </WizardStepLayout>
  );
}
