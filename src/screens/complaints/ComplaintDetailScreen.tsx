import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { replyTextSchema } from '../../../domain/complaints/contracts';
import { OWNER_REPLY_QUOTA } from '../../../domain/quotas';
import ComplaintEvidence from '../../components/complaints/ComplaintEvidence';
import ComplaintMetadata from '../../components/complaints/ComplaintMetadata';
import ComplaintResolution from '../../components/complaints/ComplaintResolution';
import ComplaintTimeline from '../../components/complaints/ComplaintTimeline';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import MessageComposer from '../../components/form/MessageComposer';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import HiddenNotice from '../../components/moderation/HiddenNotice';
import Panel from '../../components/Panel';
import SectionHeading from '../../components/SectionHeading';
import UserText from '../../components/UserText';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useMessageComposer } from '../../hooks/useMessageComposer';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useViewerRole } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  addComplaintReply,
  createComplaintSource,
} from '../../services/complaintService';
import { spacing } from '../../theme/metrics';
import Escalation from './Escalation';
import HiddenPhotosNotice from './HiddenPhotosNotice';
import LatestDepartmentMessage from './LatestDepartmentMessage';
import OwnComplaintHeading from './OwnComplaintHeading';
import OwnerActions from './OwnerActions';
import OwnerMenu from './OwnerMenu';
import PhotoReplySheet from './PhotoReplySheet';
import ProgressTracker from './ProgressTracker';

export default function ComplaintDetailScreen({
  route,
}: AppScreenProps<'ComplaintDetail'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const role = useViewerRole();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const { complaintId } = route.params;
  const remoteComplaint = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  );
  const isClosed = remoteComplaint.value?.status === 'closed';
  const canReply = role === 'citizen' && remoteComplaint.value && !isClosed;
  const composer = useMessageComposer(replyTextSchema, async message => {
    await addComplaintReply(firebase, { ...message, complaintId });
    showMessage('success', t('complaints.replySent'));
  });

  return (
    <ScreenLayout
      title={t('complaints.detailTitle')}
      action={
        remoteComplaint.value && <OwnerMenu complaint={remoteComplaint.value} />
      }
      footer={
        (canReply || composer.hasUnsentText) && (
          <MessageComposer
            label={t('complaints.writeReply')}
            quota={OWNER_REPLY_QUOTA}
            composer={composer}
            onAttachPhotos={() => setIsPhotoSheetOpen(true)}
            closedNotice={
              isClosed && (
                <InlineNotice
                  tone="neutral"
                  text={t('refusals.complaint-closed')}
                />
              )
            }
          />
        )
      }
    >
      <RemoteContent remoteValue={remoteComplaint}>
        {complaint => (
          <ScrollContent style={styles.content}>
            <HiddenNotice content={complaint} />
            <HiddenPhotosNotice complaint={complaint} />
            <OwnComplaintHeading complaint={complaint} />
            <Panel color="background">
              <ProgressTracker complaint={complaint} />
              <ComplaintMetadata complaint={complaint} />
            </Panel>
            <LatestDepartmentMessage complaintId={complaintId} />
            <ComplaintResolution
              isMessage
              resolution={complaint}
              attachments={complaint.attachments}
            />
            <Escalation complaint={complaint} />
            <OwnerActions complaint={complaint} />
            <ComplaintEvidence
              location={complaint}
              addressNote={complaint.addressNote}
              districtId={complaint.districtId}
              attachments={complaint.attachments}
            >
              <SectionHeading title={t('common.description')} />
              <UserText selectable>{complaint.description}</UserText>
            </ComplaintEvidence>
            <SectionHeading title={t('complaints.timeline')} />
            <ComplaintTimeline complaintId={complaintId} />
          </ScrollContent>
        )}
      </RemoteContent>
      {isPhotoSheetOpen && (
        <PhotoReplySheet
          complaintId={complaintId}
          composer={composer}
          unavailableText={isClosed ? t('refusals.complaint-closed') : null}
          onClose={() => setIsPhotoSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.xl } });
