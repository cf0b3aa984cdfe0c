import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { getComplaintVisibility } from '../../../../domain/complaints/publicComplaint';
import type { ListItemProps } from '../../../components/list/PagedList';
import { useLocale } from '../../../i18n/useLocale';
import GroupComplaintRow from './GroupComplaintRow';

export default function DuplicateRow({
  item,
}: ListItemProps<Complaint>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <GroupComplaintRow
      complaint={item}
      detailText={[
        t(`complaints.status.${item.status}`),
        t(`complaints.${getComplaintVisibility(item)}`),
      ].join(' · ')}
      onPress={() =>
        navigation.navigate('StaffComplaint', { complaintId: item.id })
      }
    />
  );
}
