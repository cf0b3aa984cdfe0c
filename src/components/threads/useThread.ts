import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { isThreadUnread, type Thread } from '../../../domain/threads/thread';
import { useFocusedRemoteValue } from '../../hooks/useFocusedRemoteValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createThreadSource,
  markThreadRead,
} from '../../services/threadService';
import { useStores } from '../../stores/StoresContext';

/** Listens to a thread and marks it read, while its screen is focused and the app is in the foreground. */
export function useThread(threadId: string): RemoteValue<Thread | null> {
  const { firebase } = useDependencies();
  const { reportError } = useStores();
  const userId = useSignedInUser().id;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const remoteThread = useFocusedRemoteValue(
    createThreadSource(firebase, threadId),
  );
  const thread = remoteThread.value;

  useEffect(() => {
    if (thread && isThreadUnread(thread, userId) && isFocused && isOnline) {
      markThreadRead(firebase, {
        threadId: thread.id,
        seenUntilMs: thread.lastMessageAt.getTime(),
      }).catch(reportError);
    }
  }, [thread, userId, isFocused, isOnline, firebase, reportError]);

  return remoteThread;
}
