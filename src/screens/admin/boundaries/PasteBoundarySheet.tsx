import type { ReactNode } from 'react';
import AppButton from '../../../components/AppButton';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import AppTextInput from '../../../components/form/AppTextInput';
import { useLocale } from '../../../i18n/useLocale';

interface PasteBoundarySheetProps {
  text: string;
  onChangeText(text: string): void;
  onConfirm(text: string): void;
  onClose(): void;
}

export default function PasteBoundarySheet({
  text,
  onChangeText,
  onConfirm,
  onClose,
}: PasteBoundarySheetProps): ReactNode {
  const { t } = useLocale();

  function confirmText(): void {
    onClose();
    onConfirm(text);
  }

  return (
    <BottomSheet
      title={t('boundaries.paste')}
      onClose={onClose}
      footer={
        <AppButton
          label={t('common.done')}
          isDisabled={text === ''}
          onPress={confirmText}
        />
      }
    >
      <AppTextInput
        label={t('boundaries.text')}
        value={text}
        onChangeText={onChangeText}
        isLeftToRight
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </BottomSheet>
  );
}
