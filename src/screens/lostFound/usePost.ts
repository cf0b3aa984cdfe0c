import type { LostFoundPost } from '../../../domain/lostFound/lostFoundPost';
import type { PublicPost } from '../../../domain/lostFound/publicPost';
import { useRemoteValue, type RemoteValue } from '../../hooks/useRemoteValue';
import { useOptionalUser } from '../../hooks/useSession';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createOwnPostSource,
  createPostSource,
  createPublicPostSource,
} from '../../services/lostFoundService';

interface PostState {
  remotePost: RemoteValue<PublicPost | null>;
  /** Null unless the viewer is the owner or an admin, and undefined until that is known. */
  fullPost: LostFoundPost | null | undefined;
}

/** Follows both the post and its projection, so that the cached lists of each stay current. */
export function usePost(postId: string): PostState {
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const remoteFullPost = useRemoteValue(
    user &&
      (user.role === 'admin'
        ? createPostSource(firebase, postId)
        : createOwnPostSource(firebase, user.id, postId)),
  );
  const remotePublicPost = useRemoteValue(
    createPublicPostSource(firebase, postId),
  );

  const fullPost = user ? remoteFullPost.value : null;
  // A hidden post has no projection, so the projection's absence alone does not prove a deletion.
  const isPossiblyHidden =
    fullPost === undefined && remotePublicPost.value === null;
  return {
    remotePost:
      fullPost || isPossiblyHidden ? remoteFullPost : remotePublicPost,
    fullPost,
  };
}
