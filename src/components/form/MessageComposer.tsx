import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RateLimit } from '../../../domain/rateLimit';
import type { MessageComposerState } from '../../hooks/useMessageComposer';
import { useRestrictionText } from '../../hooks/useRestrictionText';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import AppIcon from '../AppIcon';
import Column from '../Column';
import UnsavedChangesGuard from '../dialogs/UnsavedChangesGuard';
import InlineNotice from '../feedback/InlineNotice';
import IconButton from '../IconButton';
import Row from '../Row';
import { useFontScale } from '../useFontScale';
import UserText from '../UserText';
import AppTextInput from './AppTextInput';

interface MessageComposerProps {
  label: string;
  composer: MessageComposerState;
  /** The quota that a message counts against. */
  quota?: RateLimit;
  /** As in the callable's contract. */
  isAllowedWhenSuspended?: boolean;
  /** Shows why nothing can be sent. Unsent text stays below it, where it can be copied. */
  closedNotice?: ReactNode;
  /** Adds a camera button before the field. */
  onAttachPhotos?(): void;
}

/** A pinned text field. A message leaves the field when it is sent, so the next one can be typed meanwhile. */
export default function MessageComposer({
  label,
  composer,
  quota,
  isAllowedWhenSuspended,
  closedNotice,
  onAttachPhotos,
}: MessageComposerProps): ReactNode {
  const { t } = useLocale();
  const emptyInputStyle = {
    maxHeight: sizes.input + typography.body.lineHeight * (useFontScale() - 1),
  };
  const { control, hasUnsentText, deliveryState, errorText } = composer;
  const { field, fieldState } = useController({ control, name: 'text' });
  const restrictionText = useRestrictionText(quota, { isAllowedWhenSuspended });
  // An attempt whose response was lost can have exhausted the quota, and its retry succeeds.
  const isRestricted =
    restrictionText !== null &&
    deliveryState !== 'sending' &&
    errorText === null;
  const notice =
    closedNotice ||
    (isRestricted && <InlineNotice tone="danger" text={restrictionText} />);
  const isClosed = Boolean(notice);

  function changeText(text: string): void {
    field.onChange(text);
    if (text === '') {
      composer.handleFieldCleared();
    }
  }

  if (isClosed && !hasUnsentText) {
    return notice;
  }
  return (
    <Column gap="sm">
      {notice}
      {composer.queuedMessages.map(({ requestId, text }) => (
        <Row key={requestId} style={styles.queuedMessage}>
          <AppIcon name="time-outline" color="textSecondary" />
          <Column isFlexible>
            <UserText variant="secondary" selectable numberOfLines={3}>
              {text}
            </UserText>
          </Column>
        </Row>
      ))}
      {errorText !== null && !isClosed && (
        <InlineNotice
          tone="danger"
          text={errorText}
          actions={[
            { label: t('common.retry'), onPress: composer.retryMessages },
          ]}
        />
      )}
      {fieldState.error?.message ? (
        <InlineNotice tone="danger" text={fieldState.error.message} />
      ) : null}
      <Row style={styles.row}>
        {onAttachPhotos && (
          <IconButton
            icon="camera-outline"
            color="primaryText"
            label={t('media.replyWithPhotos')}
            isDisabled={isClosed}
            onPress={onAttachPhotos}
          />
        )}
        <Column isFlexible>
          <AppTextInput
            multiline
            label={label}
            placeholder={label}
            value={field.value}
            onChangeText={changeText}
            style={[styles.input, field.value === '' && emptyInputStyle]}
          />
        </Column>
        <View style={[styles.sendButton, isClosed && styles.disabledButton]}>
          {deliveryState === 'sending' ? (
            <ActivityIndicator
              accessible
              accessibilityLabel={t('common.sending')}
              color={colors.onPrimary}
            />
          ) : (
            <IconButton
              icon="send"
              color="onPrimary"
              label={t('common.send')}
              isDisabled={isClosed}
              onPress={composer.sendMessages}
            />
          )}
        </View>
      </Row>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsentText}
        messageCount={
          composer.queuedMessages.length + (field.value === '' ? 0 : 1)
        }
        deliveryState={deliveryState}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  queuedMessage: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  row: { alignItems: 'flex-end' },
  input: { minHeight: sizes.touchTarget, maxHeight: sizes.multilineInput },

  sendButton: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  disabledButton: { backgroundColor: colors.border },
});
