import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  getOtherParticipantName,
  isThreadUnread,
  type Thread,
} from '../../../domain/threads/thread';
import Column from '../../components/Column';
import { type ListItemProps } from '../../components/list/PagedList';
import UnreadRow from '../../components/UnreadRow';
import UserText from '../../components/UserText';
import { useSignedInUser } from '../../hooks/useSession';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { formatParticipantName } from './formatParticipantName';
import { formatThreadTitle } from './formatThreadTitle';
import PostOutcomeChip from './PostOutcomeChip';

export default function ThreadRow({
  item: thread,
}: ListItemProps<Thread>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const userId = useSignedInUser().id;
  return (
    <UnreadRow
      icon="person-outline"
      tone="accent"
      title={formatParticipantName(getOtherParticipantName(thread, userId), t)}
      timeText={formatElapsedTime(thread.lastMessageAt, t)}
      isUnread={isThreadUnread(thread, userId)}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Column gap="xs">
        <UserText variant="secondary" numberOfLines={2}>
          {formatThreadTitle(thread, t)}
        </UserText>
        <PostOutcomeChip thread={thread} />
      </Column>
    </UnreadRow>
  );
}
