import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { Attachment } from '../../../domain/media/attachment';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AdaptiveRow from '../../components/AdaptiveRow';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import ListThumbnail from '../../components/attachments/ListThumbnail';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ComplaintStatusChip from '../../components/complaints/ComplaintStatusChip';
import DistrictMetadataItem from '../../components/districts/DistrictMetadataItem';
import Divider from '../../components/Divider';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import UserText from '../../components/UserText';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { iconSizes } from '../../theme/metrics';
import UnreadMark from './UnreadMark';

interface FollowedComplaintCardProps {
  complaint: Pick<
    Complaint,
    'id' | 'refNo' | 'title' | 'status' | 'departmentId' | 'districtId'
  >;
  photo: Attachment | undefined;
  updatedAt: Date;
  isOverdue?: boolean;
  onPress(): void;
}

/** A complaint that the user owns or supports. */
export default function FollowedComplaintCard({
  complaint,
  photo,
  updatedAt,
  isOverdue = false,
  onPress,
}: FollowedComplaintCardProps): ReactNode {
  const { t } = useLocale();
  const { getDepartmentName } = useCatalogueNames();
  return (
    <Card onPress={onPress}>
      <Row isJustified isWrapping>
        <StatusChip
          tone="neutral"
          label={getDepartmentName(complaint.departmentId)}
        />
        <ComplaintStatusChip status={complaint.status} />
      </Row>
      <AdaptiveRow gap="md" style={styles.body}>
        <Column isFlexible gap="xs">
          <UserText variant="title" numberOfLines={2}>
            {complaint.title}
          </UserText>
          <Row isWrapping>
            <UnreadMark complaintId={complaint.id} />
            {isOverdue && (
              <StatusChip
                tone="danger"
                icon="alarm"
                label={t('following.overdueMark')}
              />
            )}
            <DistrictMetadataItem districtId={complaint.districtId} />
          </Row>
        </Column>
        {photo && <ListThumbnail photo={photo} />}
      </AdaptiveRow>
      <Divider />
      <Row isJustified isWrapping>
        <MetadataItem
          icon="time-outline"
          text={formatElapsedTime(updatedAt, t)}
        />
        <Row gap="xs">
          <AppText variant="caption">
            {isolateLeftToRight(complaint.refNo)}
          </AppText>
          <AppIcon name="chevron-forward" size={iconSizes.metadata} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { alignItems: 'flex-start' } });
