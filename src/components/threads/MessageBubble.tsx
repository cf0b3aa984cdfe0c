import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../domain/threads/message';
import { useSignedInUser } from '../../hooks/useSession';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import AppText from '../AppText';
import ReportButton from '../moderation/ReportButton';
import UserText from '../UserText';

interface MessageBubbleProps {
  message: Message;
  /** True for the viewer's side of the conversation. */
  isOutgoing: boolean;
  isReportable: boolean;
}

function MessageBubble({
  message,
  isOutgoing,
  isReportable,
}: MessageBubbleProps): ReactNode {
  const { t, language } = useLocale();
  const isOwn = useSignedInUser().id === message.senderId;
  const timeText = formatInstant(message.createdAt, 'dateTime', language);
  return (
    <View style={[styles.row, isOutgoing && styles.outgoingRow]}>
      <View
        accessible
        style={[styles.bubble, isOutgoing && styles.outgoingBubble]}
      >
        <UserText selectable color="textPrimary">
          {message.text}
        </UserText>
        <AppText variant="secondary">
          {isOwn ? `${t('common.you')} · ${timeText}` : timeText}
        </AppText>
      </View>
      {isReportable && (
        <ReportButton
          target={{
            type: 'message',
            id: message.id,
            threadId: message.threadId,
          }}
        />
      )}
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  outgoingRow: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoingBubble: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
});
