import { useState, type ReactNode } from 'react';
import {
  COMPLAINT_STATUSES,
  type ComplaintStatus,
} from '../../../domain/complaints/complaintStatus';
import ChoiceChips from '../../components/ChoiceChips';
import FilterBar from '../../components/FilterBar';
import FloatingAddButton from '../../components/FloatingAddButton';
import ListHeader from '../../components/list/ListHeader';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useStartComplaint } from '../../hooks/useStartComplaint';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createOwnComplaintListSource } from '../../services/complaintService';
import DraftCard from './DraftCard';
import OwnComplaintCard from './OwnComplaintCard';
import { useUnsubmittedDrafts } from './useUnsubmittedDrafts';

export default function OwnComplaintList(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const [status, setStatus] = useState<ComplaintStatus | null>(null);
  const list = usePagedList(
    createOwnComplaintListSource(firebase, user.id, status),
  );
  const drafts = useUnsubmittedDrafts(list.value?.items);
  const newComplaintAction = {
    label: t('complaints.newComplaint'),
    onPress: useStartComplaint(),
  };
  const statusOptions = COMPLAINT_STATUSES.map(value => ({
    value,
    label: t(`complaints.status.${value}`),
  }));

  return (
    <>
      <FilterBar>
        <ChoiceChips
          options={[{ value: null, label: t('common.all') }, ...statusOptions]}
          value={status}
          onChange={setStatus}
        />
      </FilterBar>
      <PagedList
        list={list}
        ItemComponent={OwnComplaintCard}
        header={
          status === null &&
          drafts.length > 0 && (
            <ListHeader>
              {drafts.map(draft => (
                <DraftCard key={draft.id} draft={draft} />
              ))}
            </ListHeader>
          )
        }
        emptyState={
          status === null
            ? {
                icon: 'chatbox-ellipses-outline',
                title: t('complaints.emptyTitle'),
                message: t('complaints.emptyMessage'),
                action: newComplaintAction,
              }
            : {
                icon: 'funnel-outline',
                title: t('common.noMatches'),
                message: t('common.changeFilters'),
                action: {
                  label: t('common.clearFilters'),
                  onPress: () => setStatus(null),
                },
              }
        }
      />
      <FloatingAddButton {...newComplaintAction} />
    </>
  );
}
