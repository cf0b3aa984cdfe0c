import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { getComplaintVisibility } from '../../../../domain/complaints/publicComplaint';
import type { ListItemProps } from '../../../components/list/PagedList';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useLocale } from '../../../i18n/useLocale';
import GroupComplaintRow from './GroupComplaintRow';

export default function DuplicateRow({
  item,
}: ListItemProps<Complaint>): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <GroupComplaintRow
      complaint={item}
      detailText={[
        t(`complaints.status.${item.status}`),
        t(`complaints.${getComplaintVisibility(item)}`),
      ].join(' · ')}
      onPress={() => openScreen('StaffComplaint', { complaintId: item.id })}
    />
  );
}
