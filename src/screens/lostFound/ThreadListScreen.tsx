import type { ReactNode } from 'react';
import {
  getOtherParticipantName,
  isThreadUnread,
  type Thread,
} from '../../../domain/threads/thread';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList, { type ListItemProps } from '../../components/list/PagedList';
import UnreadRow from '../../components/UnreadRow';
import UserText from '../../components/UserText';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createThreadListSource } from '../../services/threadService';

function ThreadRow({ item: thread }: ListItemProps<Thread>): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const userId = useSignedInUser().id;
  return (
    <UnreadRow
      icon="person-outline"
      tone="accent"
      title={getOtherParticipantName(thread, userId) ?? t('common.deletedUser')}
      timeText={formatElapsedTime(thread.lastMessageAt, t)}
      isUnread={isThreadUnread(thread, userId)}
      onPress={() => openScreen('Thread', { threadId: thread.id })}
    >
      <UserText variant="secondary" numberOfLines={2}>
        {thread.contextTitle ?? t('threads.deletedPost')}
      </UserText>
    </UnreadRow>
  );
}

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
