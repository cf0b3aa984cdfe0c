import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ComplaintCardHeading from '../../components/complaints/ComplaintCardHeading';
import Divider from '../../components/Divider';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { iconSizes } from '../../theme/metrics';

export default function OwnComplaintCard({
  item: complaint,
}: ListItemProps<Complaint>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ComplaintDetail', { complaintId: complaint.id })
      }
    >
      <ComplaintCardHeading
        tag={getDepartmentName(complaint.departmentId)}
        title={complaint.title}
        status={complaint.status}
      />
      <Divider />
      <Row isJustified isWrapping>
        <MetadataItem
          icon="time-outline"
          text={formatElapsedTime(complaint.updatedAt, t)}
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
