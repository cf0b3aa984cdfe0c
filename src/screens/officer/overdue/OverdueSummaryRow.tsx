import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isOverdue } from '../../../../domain/complaints/dueDate';
import { isRefusal } from '../../../../domain/refusal';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import ComplaintStatusChip from '../../../components/complaints/ComplaintStatusChip';
import CompactRow from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createComplaintSource } from '../../../services/complaintService';
import type { ListItem } from '../../../services/sources/listSource';

export default function OverdueSummaryRow({
  item: { id: complaintId },
}: ListItemProps<ListItem>): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const now = useServerTime();
  const { firebase } = useDependencies();
  const { value: complaint, error } = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  );
  const openComplaint = (): void =>
    navigation.navigate('StaffComplaint', { complaintId });

  if (isRefusal(error, 'permission-denied')) {
    return <CompactRow title={t('following.overdueSummary.transferred')} />;
  }
  if (!complaint) {
    return (
      <CompactRow
        title={t(
          error ? 'following.overdueSummary.unavailable' : 'common.loading',
        )}
        onPress={openComplaint}
      />
    );
  }
  return (
    <CompactRow
      title={complaint.title}
      marks={<ComplaintStatusChip status={complaint.status} />}
      onPress={openComplaint}
    >
      <AppText
        variant="secondary"
        color={isOverdue(complaint, now) ? 'danger' : undefined}
      >
        {`${isolateLeftToRight(complaint.refNo)} · ${formatCalendarDate(complaint.dueLocalDate, 'dayAndMonth', language)}`}
      </AppText>
    </CompactRow>
  );
}
