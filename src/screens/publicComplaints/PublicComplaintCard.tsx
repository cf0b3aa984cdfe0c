import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import AdaptiveRow from '../../components/AdaptiveRow';
import ListThumbnail from '../../components/attachments/ListThumbnail';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ComplaintStatusChip from '../../components/complaints/ComplaintStatusChip';
import DistrictMetadataItem from '../../components/districts/DistrictMetadataItem';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import UserText from '../../components/UserText';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import ComplaintSupportToggle from './ComplaintSupportToggle';
import DistanceItem from './DistanceItem';

export default function PublicComplaintCard({
  item: complaint,
}: ListItemProps<PublicComplaint>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  const [photo] = complaint.photos;
  return (
    <Card
      actions={<ComplaintSupportToggle complaint={complaint} />}
      onPress={() =>
        navigation.navigate('PublicComplaint', { complaintId: complaint.id })
      }
    >
      <Row isJustified isWrapping>
        <StatusChip
          tone="neutral"
          label={getDepartmentName(complaint.departmentId)}
        />
        <ComplaintStatusChip status={complaint.status} />
      </Row>
      <AdaptiveRow gap="md">
        <Column isFlexible gap="xs">
          <UserText variant="title" numberOfLines={2}>
            {complaint.title}
          </UserText>
          <Row isWrapping>
            <DistrictMetadataItem districtId={complaint.districtId} />
            <DistanceItem location={complaint} />
            <MetadataItem
              icon="time-outline"
              text={formatElapsedTime(complaint.createdAt, t)}
            />
          </Row>
        </Column>
        {photo && <ListThumbnail photo={photo} />}
      </AdaptiveRow>
    </Card>
  );
}
