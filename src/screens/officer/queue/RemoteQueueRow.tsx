import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isRefusal } from '../../../../domain/refusal';
import CompactRow from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createComplaintSource } from '../../../services/complaintService';
import type { ListItem } from '../../../services/sources/listSource';
import QueueRow from './QueueRow';

export default function RemoteQueueRow({
  item: { id: complaintId },
}: ListItemProps<ListItem>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const { value: complaint, error } = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  );

  if (isRefusal(error, 'permission-denied')) {
    return <CompactRow title={t('following.overdueSummary.transferred')} />;
  }
  if (!complaint) {
    return (
      <CompactRow
        title={t(
          error ? 'following.overdueSummary.unavailable' : 'common.loading',
        )}
        onPress={() => navigation.navigate('StaffComplaint', { complaintId })}
      />
    );
  }
  return <QueueRow item={complaint} />;
}
