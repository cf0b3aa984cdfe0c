import type { ReactNode } from 'react';
import { replyTextSchema } from '../../../domain/complaints/contracts';
import ComplaintEvidence from '../../components/complaints/ComplaintEvidence';
import ComplaintFacts from '../../components/complaints/ComplaintFacts';
import ComplaintSummary from '../../components/complaints/ComplaintSummary';
import ComplaintTimeline from '../../components/complaints/ComplaintTimeline';
import ProofOfFix from '../../components/complaints/ProofOfFix';
import RemoteContent from '../../components/feedback/RemoteContent';
import MessageComposer, {
  type ComposedMessage,
} from '../../components/form/MessageComposer';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import HiddenNotice from '../../components/moderation/HiddenNotice';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  addComplaintReply,
  createComplaintSource,
} from '../../services/complaintService';
import OwnerActions from './OwnerActions';

export default function ComplaintDetailScreen({
  route,
}: AppScreenProps<'ComplaintDetail'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { complaintId } = route.params;
  const remoteComplaint = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  );
  const canReply =
    remoteComplaint.value && remoteComplaint.value.status !== 'closed';

  async function sendReply(message: ComposedMessage): Promise<void> {
    await addComplaintReply(firebase, { ...message, complaintId });
    showMessage('success', t('complaints.replySent'));
  }

  return (
    <ScreenLayout
      title={t('complaints.detailTitle')}
      footer={
        canReply && (
          <MessageComposer
            label={t('complaints.writeReply')}
            textSchema={replyTextSchema}
            onSend={sendReply}
          />
        )
      }
    >
      <RemoteContent remoteValue={remoteComplaint}>
        {complaint => (
          <ScrollContent>
            <HiddenNotice content={complaint} />
            <ComplaintSummary complaint={complaint}>
              <ComplaintFacts complaint={complaint} />
            </ComplaintSummary>
            <ProofOfFix
              resolution={complaint}
              attachments={complaint.attachments}
            />
            <OwnerActions complaint={complaint} />
            <ComplaintTimeline complaintId={complaintId} />
            <ComplaintEvidence
              location={complaint}
              addressNote={complaint.addressNote}
              attachments={complaint.attachments}
            />
          </ScrollContent>
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}
