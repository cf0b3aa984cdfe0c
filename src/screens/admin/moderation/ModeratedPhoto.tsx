import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { Attachment } from '../../../../domain/media/attachment';
import AppButton from '../../../components/AppButton';
import AttachmentThumbnail from '../../../components/attachments/AttachmentThumbnail';
import Column from '../../../components/Column';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { setComplaintPhotoHidden } from '../../../services/moderationService';

interface ModeratedPhotoProps {
  complaint: Complaint;
  photo: Attachment;
  photoNumber: number;
  /** Set on a screen that shows the complaint's case. */
  reportCount?: number;
}

export default function ModeratedPhoto({
  complaint,
  photo,
  photoNumber,
  reportCount,
}: ModeratedPhotoProps): ReactNode {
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
    <Column gap="xs">
      <AttachmentThumbnail
        attachment={photo}
        label={t('media.photoNumber', { photoNumber })}
      />
      <AppButton
        isCompact
        variant={isHidden ? 'successTint' : 'secondary'}
        label={t(isHidden ? 'moderation.restorePhoto' : 'moderation.hidePhoto')}
        isPending={toggleHiddenAction.isPending}
        onPress={toggleHiddenAction.execute}
      />
    </Column>
  );
}
