import type { ReactNode } from 'react';
import FloatingAddButton from '../../components/FloatingAddButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createOwnPostListSource } from '../../services/lostFoundService';
import PostCard from './PostCard';

export default function OwnPostListScreen({
  navigation,
}: AppScreenProps<'OwnPostList'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const list = usePagedList(
    createOwnPostListSource(firebase, useSignedInUser().id),
  );
  const action = {
    label: t('lostFound.newPost'),
    onPress: () => navigation.navigate('LostFoundForm', { type: 'lost' }),
  };
  return (
    <ScreenLayout title={t('lostFound.myPosts')} color="background">
      <PagedList
        list={list}
        ItemComponent={PostCard}
        emptyState={{
          icon: 'search-outline',
          title: t('lostFound.emptyTitle'),
          message: t('lostFound.emptyMessage'),
          action,
        }}
      />
      <FloatingAddButton {...action} />
    </ScreenLayout>
  );
}
