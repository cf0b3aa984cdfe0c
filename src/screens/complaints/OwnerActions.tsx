import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { listTransitions } from '../../../domain/complaints/transitions';
import AppButton from '../../components/AppButton';
import ModalButton from '../../components/dialogs/ModalButton';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import { useViewerRole } from '../../hooks/useSession';
import { useStartComplaint } from '../../hooks/useStartComplaint';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { makeComplaintPrivate } from '../../services/complaintService';
import OwnerTransition from './OwnerTransition';
import ReopenSheet from './ReopenSheet';

interface OwnerActionsProps {
  complaint: Complaint;
}

export default function OwnerActions({
  complaint,
}: OwnerActionsProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const isCitizen = useViewerRole() === 'citizen';
  const navigation = useNavigation();
  const startComplaint = useStartComplaint();
  // Held here, so that the typed reason survives the deadline and the automatic closure.
  const [isReopening, setIsReopening] = useState(false);
  const existingDraft = useOwnDrafts().find(
    draft => draft.sourceComplaintId === complaint.id,
  );
  const {
    id,
    status,
    departmentId,
    categoryId,
    title,
    description,
    lat,
    lng,
    addressNote,
    isPublic,
  } = complaint;

  function submitAgain(): void {
    if (existingDraft) {
      navigation.navigate('ComplaintWizard', { draftId: existingDraft.id });
      return;
    }
    startComplaint({
      sourceComplaintId: id,
      storedAttachments: complaint.attachments,
      departmentId,
      categoryId,
      title,
      description,
      location: { lat, lng },
      addressNote: addressNote ?? '',
      isPublic,
    });
  }

  return (
    <>
      {isCitizen &&
        listTransitions(status, 'owner').map(transition => (
          <OwnerTransition
            key={transition.name}
            complaint={complaint}
            transition={transition}
            onReopen={() => setIsReopening(true)}
          />
        ))}
      {isReopening && (
        <ReopenSheet complaintId={id} onClose={() => setIsReopening(false)} />
      )}
      {isCitizen && (status === 'rejected' || status === 'withdrawn') && (
        <AppButton
          icon="refresh"
          label={t('complaints.submitAgain')}
          onPress={submitAgain}
        />
      )}
      {isPublic && status !== 'withdrawn' && (
        <ModalButton
          variant="link"
          icon="lock-closed-outline"
          label={t('complaints.makePrivate')}
        >
          {closeModal => (
            <ServerActionDialog
              isAllowedWhenSuspended
              title={t('complaints.makePrivateTitle')}
              subject={title}
              message={t('complaints.makePrivateMessage')}
              confirmLabel={t('common.confirm')}
              onConfirm={() =>
                makeComplaintPrivate(firebase, { complaintId: id })
              }
              onClose={closeModal}
            />
          )}
        </ModalButton>
      )}
    </>
  );
}
