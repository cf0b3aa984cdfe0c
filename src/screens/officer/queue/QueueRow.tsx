import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import {
  applyQueueDueDate,
  isOverdue,
} from '../../../../domain/complaints/dueDate';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import ListThumbnail from '../../../components/attachments/ListThumbnail';
import Column from '../../../components/Column';
import IconTile from '../../../components/IconTile';
import CompactRow, {
  COMPACT_THUMBNAIL_SIZE,
} from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import Row from '../../../components/Row';
import { useDistricts } from '../../../hooks/useDistricts';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServerTime } from '../../../hooks/useServerTime';
import { useSignedInUser } from '../../../hooks/useSession';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import AssigneeAvatar from './AssigneeAvatar';
import QueueRowMarks from './QueueRowMarks';

interface QueueRowProps extends ListItemProps<Complaint> {
  /** Shows the reference instead of the district. */
  hasRefNo?: boolean;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onToggle?(): void;
}

export default function QueueRow({
  item: complaint,
  hasRefNo = false,
  isSelected,
  onToggle,
}: QueueRowProps): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const user = useSignedInUser();
  const isLargeText = useIsLargeText();
  const { getCategoryName, getDepartmentName } = useCatalogueNames();
  const { getDistrictName } = useDistricts();
  const { id: complaintId, assigneeId, status } = complaint;
  const isOpen = isOpenComplaintStatus(status);
  const isUrgent = isOpen && complaint.isUrgent;
  const { dueAt, dueLocalDate, dueLocalTime } = applyQueueDueDate(complaint);
  const isPastDue = isOverdue({ status, dueAt }, useServerTime());
  const photo = complaint.attachments.find(({ kind }) => kind === 'photo');
  const date = [
    formatCalendarDate(dueLocalDate, 'dayAndMonth', language),
    dueLocalTime,
  ]
    .filter(Boolean)
    .join(' ');
  const hasDepartment = user.role === 'admin';
  const isWrappingMetadata = isLargeText || hasDepartment;
  const metadata = [
    hasRefNo
      ? isolateLeftToRight(complaint.refNo)
      : getDistrictName(complaint.districtId) ||
        getCategoryName(complaint.categoryId),
    hasDepartment && getDepartmentName(complaint.departmentId),
  ];

  const thumbnail = photo ? (
    <ListThumbnail photo={photo} size={COMPACT_THUMBNAIL_SIZE} />
  ) : (
    <IconTile
      icon={isUrgent ? 'flash-outline' : 'document-text-outline'}
      tone={isUrgent ? 'danger' : 'neutral'}
      size={COMPACT_THUMBNAIL_SIZE}
    />
  );
  const avatar = assigneeId !== null && (
    <AssigneeAvatar complaintId={complaintId} assigneeId={assigneeId} />
  );
  return (
    <CompactRow
      title={complaint.title}
      // The checkbox replaces the thumbnail, so the text keeps its width.
      leading={isSelected === undefined && !isLargeText && thumbnail}
      marks={!isLargeText && avatar}
      isSelected={isSelected}
      onPress={
        isSelected === undefined
          ? () => navigation.navigate('StaffComplaint', { complaintId })
          : onToggle
      }
      onLongPress={onToggle}
    >
      <Row isWrapping={isWrappingMetadata} style={styles.metadataRow}>
        <AppText
          variant="secondary"
          numberOfLines={isWrappingMetadata ? undefined : 1}
          style={styles.metadata}
        >
          {metadata.filter(Boolean).join(' · ')}
        </AppText>
        {!hasRefNo && isOpen && (
          <AppText
            variant="caption"
            color={isPastDue ? 'danger' : undefined}
            style={styles.dueDate}
          >
            {t(isPastDue ? 'queue.overdueSince' : 'queue.dueOn', { date })}
          </AppText>
        )}
      </Row>
      <Row>
        <Column isFlexible>
          <QueueRowMarks complaint={complaint} />
        </Column>
        {isLargeText && avatar}
      </Row>
    </CompactRow>
  );
}

const styles = StyleSheet.create({
  metadataRow: { rowGap: 0 },
  metadata: { flexShrink: 1 },
  dueDate: { flexShrink: 0, maxWidth: '100%' },
});
