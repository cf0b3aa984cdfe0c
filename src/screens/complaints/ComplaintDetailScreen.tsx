import type { ReactNode } from 'react';
import ComplaintEvidence from '../../components/complaints/ComplaintEvidence';
import ComplaintSummary from '../../components/complaints/ComplaintSummary';
import ComplaintTimeline from '../../components/complaints/ComplaintTimeline';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintSource } from '../../services/complaintService';

export default function ComplaintDetailScreen({
  route,
}: AppScreenProps<'ComplaintDetail'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const remoteComplaint = useRemoteValue(
    createComplaintSource(firebase, route.params.complaintId),
  );
  return (
    <ScreenLayout title={t('complaints.detailTitle')}>
      <RemoteContent remoteValue={remoteComplaint}>
        {complaint => (
          <ScrollContent>
            <ComplaintSummary complaint={complaint} />
            <ComplaintEvidence
              location={complaint}
              addressNote={complaint.addressNote}
              attachments={complaint.attachments}
            />
            <ComplaintTimeline complaintId={complaint.id} />
          </ScrollContent>
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}
