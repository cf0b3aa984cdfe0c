import type { ReactNode } from 'react';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createUserBlockListSource } from '../../services/threadService';
import BlockedUserCard from './BlockedUserCard';

export default function BlockedUserListScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const list = usePagedList(
    createUserBlockListSource(firebase, useSignedInUser().id),
  );
  return (
    <ScreenLayout title={t('threads.blockedUsers')} color="background">
      <PagedList
        list={list}
        ItemComponent={BlockedUserCard}
        emptyState={{
          icon: 'ban-outline',
          title: t('threads.noBlocksTitle'),
          message: t('threads.noBlocksMessage'),
        }}
      />
    </ScreenLayout>
  );
}
