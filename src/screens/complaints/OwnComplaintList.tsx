import type { ReactNode } from 'react';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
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

interface OwnComplaintListProps {
  status: ComplaintStatus | null;
  onClearFilter(): void;
}

export default function OwnComplaintList({
  status,
  onClearFilter,
}: OwnComplaintListProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const list = usePagedList(
    createOwnComplaintListSource(firebase, user.id, status),
  );
  const drafts = useUnsubmittedDrafts(list.value?.items);
  const startComplaint = useStartComplaint();

  return (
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
              action: {
                label: t('complaints.newComplaint'),
                onPress: startComplaint,
              },
            }
          : {
              icon: 'funnel-outline',
              title: t('common.noMatches'),
              message: t('common.changeFilters'),
              action: {
                label: t('common.clearFilters'),
                onPress: onClearFilter,
              },
            }
      }
    />
  );
}
