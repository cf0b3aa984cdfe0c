import type { ReactNode } from 'react';
import EmptyState from '../../../components/feedback/EmptyState';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createQueueMapSource } from '../../../services/complaintQueueService';
import ColleaguesProvider from './ColleaguesProvider';
import QueueMap, { MAX_MAP_COMPLAINT_COUNT } from './QueueMap';
import { useQueueQuery } from './useQueueQuery';

export default function QueueMapScreen({
  route: { params },
}: AppScreenProps<'QueueMap'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { queueQuery } = useQueueQuery(params);
  // The extra complaint indicates whether the view has more than the map shows.
  const remoteComplaints = useRemoteValue(
    createQueueMapSource(firebase, queueQuery, MAX_MAP_COMPLAINT_COUNT + 1),
  );
  return (
    <ScreenLayout title={t('queue.map')}>
      <ColleaguesProvider departmentId={queueQuery.departmentId}>
        <RemoteContent remoteValue={remoteComplaints}>
          {complaints =>
            complaints.length > 0 ? (
              <QueueMap queueQuery={queueQuery} complaints={complaints} />
            ) : (
              <EmptyState
                icon="map-outline"
                title={t('queue.emptyTitle')}
                message={t('queue.mapEmpty')}
              />
            )
          }
        </RemoteContent>
      </ColleaguesProvider>
    </ScreenLayout>
  );
}
