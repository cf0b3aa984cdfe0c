import type { ReactNode } from 'react';
import { COMPLAINT_SUPPORT_QUOTA } from '../../../../domain/quotas';
import AppText from '../../../components/AppText';
import ModalButton from '../../../components/dialogs/ModalButton';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../../components/feedback/InlineNotice';
import SectionHeading from '../../../components/SectionHeading';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useReplaceScreen } from '../../../hooks/useReplaceScreen';
import { useQuotaText } from '../../../hooks/useRestrictionText';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDuplicateComplaintsSource } from '../../../services/nearbyComplaintService';
import {
  createOwnPublicComplaintsSource,
  setComplaintSupport,
} from '../../../services/publicComplaintService';
import { useStores } from '../../../stores/StoresContext';
import PublicComplaintCard from '../../publicComplaints/PublicComplaintCard';
import type { WizardStepProps } from './useWizard';

const MAX_SUGGESTION_COUNT = 3;

/** Renders nothing while loading, offline or failed, so it never blocks the wizard. */
export default function DuplicateSuggestions({
  wizard: { draft },
}: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const replaceScreen = useReplaceScreen();
  const { firebase } = useDependencies();
  const { draftFileManager } = useStores();
  const { location, categoryId } = draft;
  const duplicates =
    useRemoteValue(
      location && categoryId
        ? createDuplicateComplaintsSource(firebase, location, categoryId)
        : null,
    ).value?.items ?? [];
  const ownComplaints =
    useRemoteValue(
      duplicates.length > 0
        ? createOwnPublicComplaintsSource(firebase, draft.userId)
        : null,
    ).value ?? [];
  const quotaText = useQuotaText(
    duplicates.length > 0 ? COMPLAINT_SUPPORT_QUOTA : undefined,
  );

  async function supportDuplicateComplaint(complaintId: string): Promise<void> {
    await setComplaintSupport(firebase, {
      complaintId,
      hasComplaintSupport: true,
    });
    replaceScreen('PublicComplaint', { complaintId });
    await draftFileManager.discardDraft(draft.id);
  }

  function renderAction(complaintId: string, title: string): ReactNode {
    if (ownComplaints.some(({ id }) => id === complaintId)) {
      return <AppText variant="label">{t('publicComplaints.yours')}</AppText>;
    }
    return (
      <ModalButton
        icon="thumbs-up-outline"
        label={t('wizard.supportInstead')}
        isDisabled={quotaText !== null}
      >
        {closeModal => (
          <ServerActionDialog
            title={t('wizard.supportInstead')}
            subject={title}
            message={t('wizard.supportInsteadMessage')}
            confirmLabel={t('publicComplaints.support')}
            onConfirm={() => supportDuplicateComplaint(complaintId)}
            onClose={closeModal}
          />
        )}
      </ModalButton>
    );
  }

  return (
    duplicates.length > 0 && (
      <>
        <SectionHeading title={t('wizard.duplicatesHeading')} />
        {quotaText !== null && <InlineNotice text={quotaText} />}
        {duplicates.slice(0, MAX_SUGGESTION_COUNT).map(complaint => (
          <PublicComplaintCard
            key={complaint.id}
            item={complaint}
            hasPhoto={false}
            actions={renderAction(complaint.id, complaint.title)}
          />
        ))}
      </>
    )
  );
}
