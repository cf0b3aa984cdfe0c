import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Thread } from '../../../domain/threads/thread';
import Card from '../../components/Card';
import FontScaleLimit from '../../components/FontScaleLimit';
import UserText from '../../components/UserText';
import { useLocale } from '../../i18n/useLocale';
import { formatThreadTitle } from './formatThreadTitle';
import PostOutcomeChip from './PostOutcomeChip';
import { usePost } from './usePost';

interface ThreadPostCardProps {
  thread: Thread;
}

export default function ThreadPostCard({
  thread,
}: ThreadPostCardProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const postId = thread.contextId;
  const post = usePost(postId).remotePost.value;
  return (
    <Card
      onPress={
        post === null
          ? undefined
          : () => navigation.navigate('LostFoundPost', { postId })
      }
    >
      <FontScaleLimit>
        <UserText variant="label" numberOfLines={1}>
          {formatThreadTitle(thread, t)}
        </UserText>
        <PostOutcomeChip thread={thread} />
      </FontScaleLimit>
    </Card>
  );
}
