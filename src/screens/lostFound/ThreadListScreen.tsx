import type { ReactNode } from 'react';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createThreadListSource } from '../../services/threadService';
import ThreadRow from './ThreadRow';

export default function ThreadListScreen({
  route,
}: AppScreenProps<'ThreadList'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const list = usePagedList(
    createThreadListSource(
      firebase,
      useSignedInUser().id,
      route.params.postId ?? null,
    ),
  );
  return (
    <ScreenLayout title={t('threads.title')} color="background">
      <PagedList
        list={list}
        ItemComponent={ThreadRow}
        emptyState={{
          icon: 'chatbubbles-outline',
          title: t('threads.emptyTitle'),
          message: t('threads.emptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
