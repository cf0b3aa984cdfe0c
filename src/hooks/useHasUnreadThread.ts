import { useDependencies } from '../platform/DependenciesContext';
import { createUnreadThreadSource } from '../services/threadService';
import { useRemoteValue } from './useRemoteValue';
import { useOptionalUser } from './useSession';

/** True while the user has an unread lost-and-found message. */
export function useHasUnreadThread(): boolean {
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const unreadThreads = useRemoteValue(
    user && createUnreadThreadSource(firebase, user.id),
  ).value;
  return unreadThreads?.length === 1;
}
