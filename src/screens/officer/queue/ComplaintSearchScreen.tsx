import type { ReactNode } from 'react';
import EmptyState from '../../../components/feedback/EmptyState';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import ColleaguesProvider from './ColleaguesProvider';
import ComplaintSearch from './ComplaintSearch';

export default function ComplaintSearchScreen(): ReactNode {
  const { t } = useLocale();
  const { departmentId } = useSignedInUser();
  return (
    <ScreenLayout title={t('common.search')}>
      <ColleaguesProvider departmentId={departmentId}>
        <ComplaintSearch autoFocus>
          <EmptyState
            icon="search-outline"
            title={t('queue.search')}
            message={t('queue.searchHint')}
          />
        </ComplaintSearch>
      </ColleaguesProvider>
    </ScreenLayout>
  );
}
