import { useState, type ReactNode } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import type { CallerDetails } from '../../../../domain/telephone/callerDetails';
import AppButton from '../../../components/AppButton';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ListRow from '../../../components/ListRow';
import CallerSheet from '../../../components/telephone/CallerSheet';
import NumberConfirmationDialog from '../../../components/telephone/NumberConfirmationDialog';
import { useLocale } from '../../../i18n/useLocale';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

/** Replaces the choice of visibility when a staff member files. */
export default function CallerStep({ wizard }: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const { draft, changeDraft, goToNextStep } = wizard;
  const { caller, isCallAllowed } = draft;
  const [isEditing, setIsEditing] = useState(false);
  const [typedCaller, setTypedCaller] = useState<CallerDetails | null>(null);

  function changeCaller(newCaller: CallerDetails | null): void {
    changeDraft({
      caller: newCaller,
      isCallAllowed: isCallAllowed && newCaller !== null,
      refusal: null,
    });
    setTypedCaller(null);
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
        <CallerSheet
          title={t('telephone.caller')}
          initialCaller={caller}
          onSubmit={setTypedCaller}
          onClose={() => setIsEditing(false)}
        >
          {caller && (
            <AppButton
              variant="link"
              label={t('telephone.withoutNumber')}
              onPress={() => changeCaller(null)}
            />
          )}
          {typedCaller && (
            <NumberConfirmationDialog
              phone={typedCaller.phone}
              onConfirm={() => changeCaller(typedCaller)}
              onClose={() => setTypedCaller(null)}
            />
          )}
        </CallerSheet>
      )}
    </WizardStepLayout>
  );
}
