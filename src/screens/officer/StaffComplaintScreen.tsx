import type { ReactNode } from 'react';
import ComplaintEvidence from '../../components/complaints/ComplaintEvidence';
import ComplaintFacts from '../../components/complaints/ComplaintFacts';
import ComplaintSummary from '../../components/complaints/ComplaintSummary';
import ComplaintTimeline from '../../components/complaints/ComplaintTimeline';
import ProofOfFix from '../../components/complaints/ProofOfFix';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import MetadataItem from '../../components/MetadataItem';
import HiddenNotice from '../../components/moderation/HiddenNotice';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useViewerRole } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintSource } from '../../services/complaintService';
import AdminComplaintPanel from '../admin/moderation/AdminComplaintPanel';
import InternalNotes from './InternalNotes';
import OfficerActionPanel from './OfficerActionPanel';

export default function StaffComplaintScreen({
  route,
}: AppScreenProps<'StaffComplaint'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const role = useViewerRole();
  const { complaintId } = route.params;
  const remoteComplaint = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  );
  return (
    <ScreenLayout title={t('complaints.detailTitle')}>
      <RemoteContent remoteValue={remoteComplaint}>
        {complaint => (
          <ScrollContent>
            {role === 'officer' && <OfficerActionPanel complaint={complaint} />}
            <HiddenNotice content={complaint} />
            <ComplaintSummary complaint={complaint}>
              <MetadataItem
                icon="person-outline"
                color="textPrimary"
                text={complaint.displayName ?? t('common.deletedUser')}
              />
              <ComplaintFacts complaint={complaint} />
            </ComplaintSummary>
            {role === 'admin' && <AdminComplaintPanel complaint={complaint} />}
            <ProofOfFix
              resolution={complaint}
              attachments={complaint.attachments}
            />
            <ComplaintEvidence
              location={complaint}
              addressNote={complaint.addressNote}
              attachments={complaint.attachments}
            />
            <ComplaintTimeline complaintId={complaintId} />
            <InternalNotes complaintId={complaintId} />
          </ScrollContent>
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}
