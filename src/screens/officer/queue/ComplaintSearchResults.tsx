import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import PagedList, {
  type ListItemProps,
} from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createComplaintSearchSource } from '../../../services/complaintSearchService';
import QueueRow from './QueueRow';

function SearchResultRow({ item }: ListItemProps<Complaint>): ReactNode {
  return <QueueRow item={item} hasRefNo />;
}

interface ComplaintSearchResultsProps {
  searchText: string;
}

export default function ComplaintSearchResults({
  searchText,
}: ComplaintSearchResultsProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { departmentId } = useSignedInUser();
  const list = usePagedList(
    createComplaintSearchSource(firebase, departmentId, searchText),
  );
  return (
    <PagedList
      list={list}
      isCompact
      ItemComponent={SearchResultRow}
      emptyState={{
        icon: 'search-outline',
        title: t('common.noMatches'),
        message: t('queue.searchEmpty'),
      }}
    />
  );
}
