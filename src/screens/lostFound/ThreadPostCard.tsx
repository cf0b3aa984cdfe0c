import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Thread } from '../../../domain/threads/thread';
import AppIcon from '../../components/AppIcon';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FontScaleLimit from '../../components/FontScaleLimit';
import Row from '../../components/Row';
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
        <Row>
          <Column isFlexible gap="xs">
            <UserText variant="label" numberOfLines={1}>
              {formatThreadTitle(thread, t)}
            </UserText>
            <PostOutcomeChip thread={thread} />
          </Column>
          {post !== null && (
            <AppIcon name="chevron-forward" color="textMuted" />
          )}
        </Row>
      </FontScaleLimit>
    </Card>
  );
}
