import type { ReactNode } from 'react';
import { getPostDisplayStatus } from '../../../domain/lostFound/lostFoundPost';
import type { PublicPost } from '../../../domain/lostFound/publicPost';
import type { Thread } from '../../../domain/threads/thread';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StatusChip, { type ChipAppearance } from '../../components/StatusChip';
import UserText from '../../components/UserText';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useLocale } from '../../i18n/useLocale';
import { formatThreadTitle } from './formatThreadTitle';
import { usePost } from './usePost';

type PostOutcome = 'resolved' | 'expired' | 'hidden' | 'deleted';

const OUTCOME_APPEARANCE: Record<PostOutcome, ChipAppearance> = {
  resolved: { tone: 'success', icon: 'checkmark-circle' },
  expired: { tone: 'neutral', icon: 'time' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
  deleted: { tone: 'neutral', icon: 'trash' },
};

/** Returns null for an open post, and while `post` is loading. Deleting a post closes its threads, and hiding it does not. */
function getPostOutcome(
  post: PublicPost | null | undefined,
  { isClosed }: Thread,
): PostOutcome | null {
  if (post === null) {
    return isClosed ? 'deleted' : 'hidden';
  }
  const status = post ? getPostDisplayStatus(post) : 'open';
  return status === 'open' ? null : status;
}

interface ThreadPostCardProps {
  thread: Thread;
}

export default function ThreadPostCard({
  thread,
}: ThreadPostCardProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const postId = thread.contextId;
  const post = usePost(postId).remotePost.value;
  const outcome = getPostOutcome(post, thread);
  return (
    <Card
      onPress={
        post === null
          ? undefined
          : () => openScreen('LostFoundPost', { postId })
      }
    >
      <UserText variant="label" numberOfLines={1}>
        {formatThreadTitle(thread, t)}
      </UserText>
      {outcome && (
        <Row>
          <StatusChip
            {...OUTCOME_APPEARANCE[outcome]}
            label={t(`threads.postOutcome.${outcome}`)}
          />
        </Row>
      )}
    </Card>
  );
}
