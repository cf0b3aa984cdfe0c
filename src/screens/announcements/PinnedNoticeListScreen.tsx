import type { ReactNode } from 'react';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createPinnedNoticeListSource } from '../../services/serviceNoticeService';
import NoticeStrip from './NoticeStrip';
import { usePinnedNoticeList } from './usePinnedNoticeList';

export default function PinnedNoticeListScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const list = usePinnedNoticeList(createPinnedNoticeListSource(firebase));
  return (
    <ScreenLayout title={t('announcements.pinnedTitle')}>
      <PagedList
        list={list}
        ItemComponent={NoticeStrip}
        emptyState={{
          icon: 'checkmark-circle-outline',
          title: t('announcements.pinnedEmptyTitle'),
          message: t('announcements.pinnedEmptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
