import type { ReactNode } from 'react';
import { useLocale } from '../../../i18n/useLocale';
import { useStores } from '../../../stores/StoresContext';
import DraftSummary from './DraftSummary';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

export default function ReviewStep({ wizard }: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const { draftQueue } = useStores();
  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.reviewHeading')}
      nextLabel={t('wizard.submit')}
      isNextDisabled={wizard.isAddingFiles}
      onNext={() => draftQueue.enqueueDraft(wizard.draft.id)}
    >
      <DraftSummary draft={wizard.draft} onEdit={wizard.editStep} />
    </WizardStepLayout>
  );
}
