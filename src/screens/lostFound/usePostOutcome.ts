import { getPostDisplayStatus } from '../../../domain/lostFound/lostFoundPost';
import {
  isThreadOwnerDeleted,
  type Thread,
} from '../../../domain/threads/thread';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useDependencies } from '../../platform/DependenciesContext';
import { createPublicPostSource } from '../../services/lostFoundService';

export type PostOutcome = 'resolved' | 'expired' | 'hidden' | 'deleted';

/** Returns null for an open post, and while the post is loading. */
export function usePostOutcome(thread: Thread): PostOutcome | null {
  const { firebase } = useDependencies();
  const post = useRemoteValue(
    createPublicPostSource(firebase, thread.contextId),
  ).value;
  if (post === null) {
    // A hidden post's thread has no `contextTitle`, and closes when its enquirer deletes their account.
    const isDeleted =
      isThreadOwnerDeleted(thread) ||
      (thread.isClosed && thread.contextTitle !== null);
    return isDeleted ? 'deleted' : 'hidden';
  }
  const status = post ? getPostDisplayStatus(post) : 'open';
  return status === 'open' ? null : status;
}
