import type { ReactNode } from 'react';
import { useExitMessage } from '../../hooks/useExitMessage';
import type { DeliveryState } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import InlineNotice from '../feedback/InlineNotice';

interface SheetExitPromptProps {
  deliveryState: DeliveryState;
  photoCount?: number;
  onCancel(): void;
  onConfirm(): void;
}

/** The footer of a sheet that the user closes while it holds input. */
export default function SheetExitPrompt({
  deliveryState,
  photoCount,
  onCancel,
  onConfirm,
}: SheetExitPromptProps): ReactNode {
  const { t } = useLocale();
  const message = useExitMessage({ deliveryState, photoCount });
  return (
    <InlineNotice
      tone="primary"
      text={message}
      actions={[
        {
          label: t(`common.exitPrompt.${deliveryState}.cancel`),
          onPress: onCancel,
        },
        {
          label: t(`common.exitPrompt.${deliveryState}.confirm`),
          onPress: onConfirm,
        },
      ]}
    />
  );
}
