import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Message } from '../../../domain/threads/message';
import type { Thread } from '../../../domain/threads/thread';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useDependencies } from '../../platform/DependenciesContext';
import { createMessageListSource } from '../../services/threadService';
import { spacing } from '../../theme/metrics';
import RemoteContent from '../feedback/RemoteContent';
import MessageBubble from './MessageBubble';

interface MessageListProps {
  thread: Pick<Thread, 'id' | 'ownerId' | 'contextType'>;
  /** Scrolls with the messages, above the oldest one. */
  header?: ReactElement | null;
}

export default function MessageList({
  thread,
  header,
}: MessageListProps): ReactNode {
  const { firebase } = useDependencies();
  const isOwnerViewing = useSignedInUser().id === thread.ownerId;
  const list = usePagedList(createMessageListSource(firebase, thread.id));

  // A thread has two sides: its owner, and the enquirer or any of the admins.
  function renderMessage({ item: message }: { item: Message }): ReactElement {
    const isOutgoing = (message.senderId === thread.ownerId) === isOwnerViewing;
    return (
      <MessageBubble
        message={message}
        isOutgoing={isOutgoing}
        isReportable={!isOutgoing && thread.contextType === 'lostfound'}
      />
    );
  }

  return (
    <RemoteContent remoteValue={list}>
      {({ items }) => (
        <FlatList
          inverted
          data={items}
          removeClippedSubviews={false}
          renderItem={renderMessage}
          ListFooterComponent={header}
          onEndReached={list.loadNextPage}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      )}
    </RemoteContent>
  );
}

const styles = StyleSheet.create({
  messages: { gap: spacing.sm, padding: spacing.lg },
});
