import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import AppButton from '../../components/AppButton';
import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import { useViewerRole } from '../../hooks/useSession';
import { useStartComplaint } from '../../hooks/useStartComplaint';
import { useLocale } from '../../i18n/useLocale';
import RatingPanel from './RatingPanel';
import ReopenSheet from './ReopenSheet';

interface OwnerActionsProps {
  complaint: Complaint;
}

export default function OwnerActions({
  complaint,
}: OwnerActionsProps): ReactNode {
  const { t } = useLocale();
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
      storedAttachments: complaint.attachments.filter(
        attachment => !complaint.hiddenAttachmentIds.includes(attachment.id),
      ),
      departmentId,
      categoryId,
      title,
      description,
      location: { lat, lng },
      addressNote: addressNote ?? '',
      isPublic: isPublic && !complaint.hidden,
    });
  }

  return (
    <>
      {isCitizen && status === 'resolved' && (
        <RatingPanel
          complaint={complaint}
          onReopen={() => setIsReopening(true)}
        />
      )}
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
    </>
  );
}
