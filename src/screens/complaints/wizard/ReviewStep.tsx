import type { ReactNode } from 'react';
import { useLocale } from '../../../i18n/useLocale';
import { useStores } from '../../../stores/StoresContext';
import MatchingNotices from '../../announcements/MatchingNotices';
import DraftSummary from './DraftSummary';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

export default function ReviewStep({ wizard }: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const { draftQueue } = useStores();
  const { departmentId, location } = wizard.draft;
  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.reviewHeading')}
      // On a small phone, a similar complaint moves these out of view in the location step.
      leadingNotice={
        departmentId &&
        location && (
          <MatchingNotices departmentId={departmentId} pin={location} />
        )
      }
      nextLabel={t('wizard.submit')}
      isNextDisabled={wizard.isAddingFiles}
      onNext={() => draftQueue.enqueueDraft(wizard.draft.id)}
    >
      <DraftSummary draft={wizard.draft} onEdit={wizard.editStep} />
    </WizardStepLayout>
  );
}
