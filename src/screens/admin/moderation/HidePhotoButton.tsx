import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { Attachment } from '../../../../domain/media/attachment';
import AppButton from '../../../components/AppButton';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { setComplaintPhotoHidden } from '../../../services/moderationService';

interface HidePhotoButtonProps {
  complaint: Complaint;
  photo: Attachment;
  /** Set on a screen that shows the complaint's case. */
  reportCount?: number;
}

/** Hides `photo` from the public, or restores it. */
export default function HidePhotoButton({
  complaint,
  photo,
  reportCount,
}: HidePhotoButtonProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const isHidden = complaint.hiddenAttachmentIds.includes(photo.id);
  const toggleHiddenAction = useServerAction(() =>
    setComplaintPhotoHidden(firebase, {
      complaintId: complaint.id,
      attachmentId: photo.id,
      hidden: !isHidden,
      seenReportCount: reportCount,
    }),
  );
  return (
    <AppButton
      isCompact
      variant={isHidden ? 'successTint' : 'secondary'}
      label={t(isHidden ? 'moderation.restorePhoto' : 'moderation.hidePhoto')}
      isPending={toggleHiddenAction.isPending}
      onPress={toggleHiddenAction.execute}
    />
  );
}
