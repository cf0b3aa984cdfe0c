import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import AppButton from '../../../components/AppButton';
import OpenServiceGate from '../../../components/layout/OpenServiceGate';
import RestrictedScreen from '../../../components/layout/RestrictedScreen';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import { useSuspensionText } from '../../../hooks/useRestrictionText';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useStores } from '../../../stores/StoresContext';
import ComplaintReceipt from './ComplaintReceipt';
import QueuedDraft from './QueuedDraft';
import ReceiptDetails from './ReceiptDetails';
import StaffReceipt from './StaffReceipt';
import WizardSteps from './WizardSteps';

export default function ComplaintWizardScreen({
  navigation,
  route,
}: AppScreenProps<'ComplaintWizard'>): ReactNode {
  const { t } = useLocale();
  const { draftStore } = useStores();
  const suspensionText = useSuspensionText();
  const { draftId } = route.params;
  const draft = useStore(draftStore, state => state.findDraft(draftId));
  const submission = useStore(draftStore, state =>
    state.submissions.find(candidate => candidate.draftId === draftId),
  );

  if (submission?.staffDraft) {
    return (
      <StaffReceipt submission={submission} draft={submission.staffDraft} />
    );
  }
  if (submission) {
    const { complaintId, refNo } = submission;
    return (
      <ComplaintReceipt
        refNo={refNo}
        message={t('wizard.submittedMessage')}
        footer={
          <AppButton
            label={t('wizard.viewComplaint')}
            onPress={() =>
              navigation.replace('ComplaintDetail', { complaintId })
            }
          />
        }
      >
        <ReceiptDetails complaintId={complaintId} />
      </ComplaintReceipt>
    );
  }
  if (!draft) {
    return (
      <ScreenLayout title={t('complaints.newComplaint')}>{null}</ScreenLayout>
    );
  }
  if (draft.isQueued) {
    return <QueuedDraft draft={draft} />;
  }
  if (suspensionText !== null) {
    return (
      <RestrictedScreen
        title={t('complaints.newComplaint')}
        restrictionText={suspensionText}
      />
    );
  }
  return (
    <OpenServiceGate title={t('complaints.newComplaint')}>
      {settings => <WizardSteps draft={draft} settings={settings} />}
    </OpenServiceGate>
  );
}
