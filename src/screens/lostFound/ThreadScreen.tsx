import { useState, type ReactNode } from 'react';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { messageTextSchema } from '../../../domain/threads/contracts';
import {
  getOtherParticipantId,
  getOtherParticipantName,
} from '../../../domain/threads/thread';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import MessageComposer from '../../components/form/MessageComposer';
import IconButton from '../../components/IconButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ListHeader from '../../components/list/ListHeader';
import MessageList from '../../components/threads/MessageList';
import { useThread } from '../../components/threads/useThread';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useMessageComposer } from '../../hooks/useMessageComposer';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createUserBlockSource,
  sendLostFoundMessage,
  setUserBlocked,
} from '../../services/threadService';
import { formatParticipantName } from './formatParticipantName';
import ThreadPostCard from './ThreadPostCard';

export default function ThreadScreen({
  route,
}: AppScreenProps<'Thread'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const userId = useSignedInUser().id;
  const { threadId } = route.params;
  const remoteThread = useThread(threadId);
  const thread = remoteThread.value;
  const otherUserId = thread && getOtherParticipantId(thread, userId);
  const otherUserName = thread && getOtherParticipantName(thread, userId);
  const isBlocked =
    useRemoteValue(
      otherUserId ? createUserBlockSource(firebase, userId, otherUserId) : null,
    ).value?.length === 1;
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const unblockAction = useServerAction(() =>
    setUserBlocked(firebase, { threadId, isBlocked: false }),
  );
  const composer = useMessageComposer(messageTextSchema.shape.text, message =>
    sendLostFoundMessage(firebase, { ...message, threadId }),
  );

  function renderClosedNotice(): ReactNode {
    if (isBlocked) {
      return (
        <InlineNotice
          tone="neutral"
          icon="ban"
          text={t('refusals.recipient-blocked')}
          actions={[
            { label: t('threads.unblock'), onPress: unblockAction.execute },
          ]}
        />
      );
    }
    if (!thread || thread.isClosed) {
      return <InlineNotice tone="neutral" text={t('refusals.thread-closed')} />;
    }
    return null;
  }

  return (
    <ScreenLayout
      title={
        thread ? formatParticipantName(otherUserName, t) : t('threads.title')
      }
      action={
        // A block covers every post, so it is offered after this thread has closed too.
        thread &&
        otherUserName !== null &&
        !isBlocked && (
          <IconButton
            icon="ban-outline"
            label={t('threads.block')}
            onPress={() => setIsConfirmingBlock(true)}
          />
        )
      }
      footer={
        (thread || composer.hasUnsentText) && (
          <MessageComposer
            label={t('threads.write')}
            quota={MESSAGE_QUOTA}
            composer={composer}
            closedNotice={renderClosedNotice()}
          />
        )
      }
      color="background"
    >
      <RemoteContent remoteValue={remoteThread}>
        {loadedThread => (
          <>
            <ListHeader>
              <ThreadPostCard thread={loadedThread} />
            </ListHeader>
            <MessageList thread={loadedThread} />
          </>
        )}
      </RemoteContent>
      {isConfirmingBlock && (
        <ServerActionDialog
          isAllowedWhenSuspended
          isDestructive
          title={t('threads.blockTitle')}
          subject={formatParticipantName(otherUserName, t)}
          message={t('threads.blockMessage')}
          confirmLabel={t('threads.block')}
          onConfirm={() =>
            setUserBlocked(firebase, { threadId, isBlocked: true })
          }
          onClose={() => setIsConfirmingBlock(false)}
        />
      )}
    </ScreenLayout>
  );
}
