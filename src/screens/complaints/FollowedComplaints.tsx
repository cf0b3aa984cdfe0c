import { useState, type ReactNode } from 'react';
import {
  COMPLAINT_STATUSES,
  type ComplaintStatus,
} from '../../../domain/complaints/complaintStatus';
import ChoiceChips, { type ChoiceOption } from '../../components/ChoiceChips';
import FilterBar from '../../components/FilterBar';
import FloatingAddButton from '../../components/FloatingAddButton';
import { UnreadNotificationsContext } from '../../hooks/useHasUnreadNotification';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useStartComplaint } from '../../hooks/useStartComplaint';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createUnreadNotificationsSource } from '../../services/notificationService';
import OwnComplaintList from './OwnComplaintList';
import SupportedComplaintList from './SupportedComplaintList';

type Filter = ComplaintStatus | 'supported' | null;

/** The My complaints tab: those that the user owns, and those that they support. */
export default function FollowedComplaints(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const startComplaint = useStartComplaint();
  const [filter, setFilter] = useState<Filter>(null);
  const unreadNotifications = useRemoteValue(
    createUnreadNotificationsSource(firebase, user.id),
  ).value;
  const filterOptions: ChoiceOption<Filter>[] = [
    { value: null, label: t('common.all') },
    { value: 'supported', label: t('following.supported.filter') },
    ...COMPLAINT_STATUSES.map(value => ({
      value,
      label: t(`complaints.status.${value}`),
    })),
  ];

  return (
    <UnreadNotificationsContext value={unreadNotifications}>
      <FilterBar>
        <ChoiceChips
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </FilterBar>
      {filter === 'supported' ? (
        <SupportedComplaintList />
      ) : (
        <OwnComplaintList
          status={filter}
          onClearFilter={() => setFilter(null)}
        />
      )}
      <FloatingAddButton
        label={t('complaints.newComplaint')}
        onPress={startComplaint}
      />
    </UnreadNotificationsContext>
  );
}
