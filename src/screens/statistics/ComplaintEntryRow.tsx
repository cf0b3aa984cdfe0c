import type { ReactNode } from 'react';
import type { StatisticsEntry } from '../../../domain/statistics/statisticsReport';
import type { ListItemProps } from '../../components/list/PagedList';
import RemoteQueueRow from '../officer/queue/RemoteQueueRow';

export default function ComplaintEntryRow({
  item,
}: ListItemProps<StatisticsEntry>): ReactNode {
  return <RemoteQueueRow item={{ id: item.targetId }} />;
}
