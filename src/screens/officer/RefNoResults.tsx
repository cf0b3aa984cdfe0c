import type { ReactNode } from 'react';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createRefNoListSource } from '../../services/complaintQueueService';
import QueueCard from './QueueCard';

interface RefNoResultsProps {
  refNo: string;
}

export default function RefNoResults({ refNo }: RefNoResultsProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { departmentId } = useSignedInUser();
  const list = usePagedList(
    createRefNoListSource(firebase, departmentId, refNo),
  );
  return (
    <PagedList
      list={list}
      ItemComponent={QueueCard}
      emptyState={{
        icon: 'search-outline',
        title: t('common.noMatches'),
        message: t('officer.refNoNotFound', {
          refNo: isolateLeftToRight(refNo),
        }),
      }}
    />
  );
}
