import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOverdue } from '../../../domain/complaints/dueDate';
import type { ListItemProps } from '../../components/list/PagedList';
import { useServerTime } from '../../hooks/useServerTime';
import FollowedComplaintCard from './FollowedComplaintCard';

export default function OwnComplaintCard({
  item: complaint,
}: ListItemProps<Complaint>): ReactNode {
  const navigation = useNavigation();
  const now = useServerTime();
  return (
    <FollowedComplaintCard
      complaint={complaint}
      photo={complaint.attachments.find(({ kind }) => kind === 'photo')}
      updatedAt={complaint.updatedAt}
      isOverdue={isOverdue(complaint, now)}
      onPress={() =>
        navigation.navigate('ComplaintDetail', { complaintId: complaint.id })
      }
    />
  );
}
