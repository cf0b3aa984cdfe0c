import type { ReactNode } from 'react';
import IconButton from '../../components/IconButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { useServerAction } from '../../hooks/useAsyncAction';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useUnreadBadge } from '../../hooks/useUnreadBadge';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createInboxListSource,
  markAllNotificationsRead,
} from '../../services/notificationService';
import InboxRow from './InboxRow';

export default function InboxScreen(): ReactNode {
  const { t, language } = useLocale();
  const { firebase, localNotifications } = useDependencies();
  const user = useSignedInUser();
  const list = usePagedList(createInboxListSource(firebase, user.id));
  const hasUnread = useUnreadBadge() !== null;
  const markAllReadAction = useServerAction(async () => {
    await markAllNotificationsRead(firebase, user.id);
    await localNotifications.dismissAlerts();
  });
  return (
    <ScreenLayout
      title={t('inbox.title')}
      color="background"
      action={
        <IconButton
          icon="checkmark-done"
          label={t('inbox.markAllRead')}
          isDisabled={!hasUnread}
          onPress={markAllReadAction.execute}
        />
      }
    >
      <PagedList
        list={list}
        ItemComponent={InboxRow}
        getSectionTitle={({ createdAt }) =>
          formatInstant(createdAt, 'fullDate', language)
        }
        emptyState={{
          icon: 'notifications-outline',
          title: t('inbox.emptyTitle'),
          message: t('inbox.emptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
