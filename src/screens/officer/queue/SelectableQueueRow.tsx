import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { ListItemProps } from '../../../components/list/PagedList';
import { useSelection } from './bulk/selectionStore';
import QueueRow from './QueueRow';

export default function SelectableQueueRow({
  item: complaint,
}: ListItemProps<Complaint>): ReactNode {
  const toggleComplaint = useSelection(state => state.toggleComplaint);
  const isSelected = useSelection(state =>
    state.isSelecting ? state.complaintsById.has(complaint.id) : undefined,
  );
  return (
    <QueueRow
      item={complaint}
      isSelected={isSelected}
      onToggle={() => toggleComplaint(complaint)}
    />
  );
}
