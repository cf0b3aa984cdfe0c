import { useEffect, type ReactNode } from 'react';
import ComplaintEvidence from '../../components/complaints/ComplaintEvidence';
import ComplaintResolution from '../../components/complaints/ComplaintResolution';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import ReportButton from '../../components/moderation/ReportButton';
import SectionHeading from '../../components/SectionHeading';
import ShareButton from '../../components/ShareButton';
import Timeline from '../../components/Timeline';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createComplaintSupportSource,
  createPublicComplaintSource,
} from '../../services/publicComplaintService';
import ComplaintSummary from './ComplaintSummary';
import ComplaintSupportQuotaProvider from './ComplaintSupportQuotaProvider';
import ComplaintSupportToggle from './ComplaintSupportToggle';
import FileOwnComplaintOffer from './FileOwnComplaintOffer';
import { useCacheRevalidation } from './useCacheRevalidation';

export default function PublicComplaintScreen({
  route,
}: AppScreenProps<'PublicComplaint'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  // Staff arrive by a shared link, and can neither support nor report.
  const isStaff = user !== null && user.role !== 'citizen';
  const { complaintId } = route.params;
  const remoteComplaint = useRemoteValue(
    createPublicComplaintSource(firebase, complaintId),
  );
  const isRemoved = remoteComplaint.value === null;
  const isRejected = remoteComplaint.value?.status === 'rejected';
  const [complaintSupport] =
    useRemoteValue(
      user && !isStaff && (isRemoved || isRejected)
        ? createComplaintSupportSource(firebase, user.id, complaintId)
        : null,
    ).value ?? [];
  const offer = complaintSupport && (
    <FileOwnComplaintOffer
      complaintId={complaintId}
      categoryId={complaintSupport.categoryId}
      cause={isRemoved ? 'unpublished' : 'rejected'}
    />
  );
  const revalidateCache = useCacheRevalidation();
  useEffect(() => {
    if (isRemoved) {
      revalidateCache();
    }
  }, [isRemoved, revalidateCache]);

  return (
    <ScreenLayout
      title={t('publicComplaints.detailTitle')}
      action={
        <>
          {remoteComplaint.value && (
            <ShareButton
              itemType="complaints"
              itemId={complaintId}
              title={remoteComplaint.value.title}
            />
          )}
          {!isStaff && !isRemoved && (
            <ReportButton target={{ type: 'complaint', id: complaintId }} />
          )}
        </>
      }
      footer={
        !isStaff &&
        remoteComplaint.value && (
          <ComplaintSupportQuotaProvider>
            <ComplaintSupportToggle complaint={remoteComplaint.value} />
          </ComplaintSupportQuotaProvider>
        )
      }
    >
      {isRemoved && offer ? (
        offer
      ) : (
        <RemoteContent remoteValue={remoteComplaint}>
          {complaint => (
            <ScrollContent>
              <ComplaintSummary complaint={complaint} />
              {offer}
              <ComplaintResolution
                resolution={complaint}
                attachments={complaint.photos}
              />
              <ComplaintEvidence
                location={complaint}
                districtId={complaint.districtId}
                attachments={complaint.photos}
              />
              <SectionHeading title={t('publicComplaints.statusHistory')} />
              <Timeline
                entries={complaint.statusHistory.map(
                  ({ status, changedAt }, index) => ({
                    id: String(index),
                    title: t(`complaints.status.${status}`),
                    createdAt: changedAt,
                  }),
                )}
              />
            </ScrollContent>
          )}
        </RemoteContent>
      )}
    </ScreenLayout>
  );
}
