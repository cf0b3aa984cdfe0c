import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { messageTextSchema } from '../../../domain/threads/contracts';
import Column from '../../components/Column';
import ModalButton from '../../components/dialogs/ModalButton';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import FontScaleLimit from '../../components/FontScaleLimit';
import MessageComposer from '../../components/form/MessageComposer';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ListHeader from '../../components/list/ListHeader';
import AccountSuspensionNotice from '../../components/moderation/AccountSuspensionNotice';
import MessageList from '../../components/threads/MessageList';
import { useThread } from '../../components/threads/useThread';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMessageComposer } from '../../hooks/useMessageComposer';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useViewerRole } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  addSupportTicketReply,
  closeSupportTicket,
  createTicketSource,
} from '../../services/supportTicketService';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import TicketSummary from './TicketSummary';

export default function SupportTicketScreen({
  route,
}: AppScreenProps<'SupportTicket'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const role = useViewerRole();
  // With large text, a pinned header leaves room for only two lines of a message.
  const isHeaderPinned = !useIsLargeText();
  const { ticketId } = route.params;
  const remoteTicket = useRemoteValue(createTicketSource(firebase, ticketId));
  const ticket = remoteTicket.value;
  // Marks the ticket's thread read. They have the same id.
  useThread(ticketId);
  const isOpen = ticket && ticket.status !== 'closed';
  const composer = useMessageComposer(messageTextSchema.shape.text, message =>
    addSupportTicketReply(firebase, { ...message, ticketId }),
  );

  const closeButton = (
    <View style={styles.closeButton}>
      <ModalButton variant="link" label={t('supportTickets.close')}>
        {closeModal => (
          <ServerActionDialog
            isAllowedWhenSuspended
            title={t('supportTickets.closeTitle')}
            subject={ticket?.subject}
            message={t('supportTickets.closeMessage')}
            confirmLabel={t('supportTickets.close')}
            onConfirm={() => closeSupportTicket(firebase, { ticketId })}
            onClose={closeModal}
          />
        )}
      </ModalButton>
    </View>
  );
  const header = ticket && (
    <FontScaleLimit>
      <Column gap="md">
        {role === 'admin' && <AccountSuspensionNotice userId={ticket.userId} />}
        <TicketSummary ticket={ticket} />
      </Column>
    </FontScaleLimit>
  );
  const footer = (
    <MessageComposer
      label={t('threads.write')}
      quota={role === 'admin' ? undefined : MESSAGE_QUOTA}
      isAllowedWhenSuspended
      composer={composer}
      closedNotice={
        !isOpen && (
          <InlineNotice tone="neutral" text={t('refusals.ticket-closed')} />
        )
      }
    />
  );
  return (
    <ScreenLayout
      title={t('supportTickets.detailTitle')}
      action={isOpen && closeButton}
      footer={(ticket || composer.hasUnsentText) && footer}
      color="background"
    >
      {header && isHeaderPinned && (
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={styles.header}
          contentContainerStyle={styles.headerContent}
        >
          <ListHeader>{header}</ListHeader>
        </ScrollView>
      )}
      <RemoteContent remoteValue={remoteTicket}>
        {({ threadId, userId }) => (
          <MessageList
            thread={{ id: threadId, ownerId: userId, contextType: 'ticket' }}
            header={isHeaderPinned ? null : header}
          />
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // A long subject or suspension reason must leave room for the messages.
  header: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '55%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headerContent: { paddingBottom: spacing.sm },
  closeButton: { flexShrink: 1, marginEnd: spacing.md },
});
