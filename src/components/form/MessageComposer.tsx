import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRequestId } from '../../hooks/useRequestId';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import Column from '../Column';
import UnsavedChangesGuard from '../dialogs/UnsavedChangesGuard';
import InlineNotice from '../feedback/InlineNotice';
import IconButton from '../IconButton';
import Row from '../Row';
import AppTextInput from './AppTextInput';

export interface ComposedMessage {
  requestId: string;
  text: string;
}

interface MessageComposerProps {
  label: string;
  textSchema: z.ZodType<string, string>;
  onSend(message: ComposedMessage): Promise<unknown>;
}

/** A pinned text field. A failed message keeps its text, and its retry reuses the `requestId`. */
export default function MessageComposer({
  label,
  textSchema,
  onSend,
}: MessageComposerProps): ReactNode {
  const { t } = useLocale();
  const { getRequestId, resetRequestId } = useRequestId();
  const form = useValidatedForm(z.object({ text: textSchema }), { text: '' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });
  const [hasAttemptedSend, setHasAttemptedSend] = useState(false);
  const { submitForm, isPending, errorText } = useFormSubmission(
    form,
    async ({ text }) => {
      const sentInput = form.getValues('text');
      await onSend({ requestId: getRequestId(text), text });
      resetRequestId();
      // Keep what the user typed while the request was pending.
      form.reset({ text: form.getValues('text').replace(sentInput, '') });
    },
  );

  function sendMessage(): void {
    setHasAttemptedSend(true);
    submitForm();
  }

  function changeText(text: string): void {
    field.onChange(text);
    // Clearing the field abandons a failed message. It may have been delivered, so its `requestId` is not reused.
    if (text === '') {
      resetRequestId();
      setHasAttemptedSend(isPending);
    }
  }

  return (
    <Column gap="sm">
      {fieldState.error?.message ? (
        <InlineNotice tone="danger" text={fieldState.error.message} />
      ) : null}
      {hasAttemptedSend && errorText !== null && (
        <InlineNotice
          tone="danger"
          text={errorText}
          actions={[{ label: t('common.retry'), onPress: sendMessage }]}
        />
      )}
      <Row style={styles.row}>
        <Column isFlexible>
          <AppTextInput
            multiline
            label={label}
            placeholder={label}
            value={field.value}
            onChangeText={changeText}
            style={[styles.input, field.value === '' && styles.emptyInput]}
          />
        </Column>
        <View style={styles.sendButton}>
          {isPending ? (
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
              onPress={sendMessage}
            />
          )}
        </View>
      </Row>
      <UnsavedChangesGuard hasUnsavedChanges={field.value.trim() !== ''} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { minHeight: sizes.touchTarget, maxHeight: sizes.multilineInput },
  emptyInput: { maxHeight: sizes.input },
  sendButton: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
});
