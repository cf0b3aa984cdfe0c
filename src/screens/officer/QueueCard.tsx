import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOverdue } from '../../../domain/complaints/dueDate';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ComplaintCardHeading from '../../components/complaints/ComplaintCardHeading';
import Divider from '../../components/Divider';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useServerTime } from '../../hooks/useServerTime';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

export default function QueueCard({
  item: complaint,
}: ListItemProps<Complaint>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getCategoryName } = useCatalogueNames();
  const isLate = isOverdue(complaint, useServerTime());
  return (
    <Card
      onPress={() =>
        navigation.navigate('StaffComplaint', { complaintId: complaint.id })
      }
    >
      <ComplaintCardHeading
        tag={getCategoryName(complaint.categoryId)}
        title={complaint.title}
        status={complaint.status}
      />
      {(isLate || complaint.hasUnansweredReply) && (
        <Row isWrapping>
          {isLate && (
            <StatusChip
              tone="danger"
              icon="alarm"
              label={t('officer.filter.overdue')}
            />
          )}
          {complaint.hasUnansweredReply && (
            <StatusChip
              tone="info"
              icon="chatbubble"
              label={t('officer.unansweredReply')}
            />
          )}
        </Row>
      )}
      <Divider />
      <Row isJustified isWrapping>
        <MetadataItem
          icon="time-outline"
          text={formatElapsedTime(complaint.createdAt, t)}
        />
        {complaint.supportCount > 0 && (
          <MetadataItem
            icon="thumbs-up-outline"
            text={t('complaints.supporterCount', {
              count: complaint.supportCount,
            })}
          />
        )}
        <AppText variant="caption">
          {isolateLeftToRight(complaint.refNo)}
        </AppText>
      </Row>
    </Card>
  );
}
