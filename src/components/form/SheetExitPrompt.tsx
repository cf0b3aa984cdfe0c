import type { ReactNode } from 'react';
import type { DeliveryState } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import InlineNotice from '../feedback/InlineNotice';

interface SheetExitPromptProps {
  deliveryState: DeliveryState;
  onCancel(): void;
  onConfirm(): void;
}

/** The footer of a sheet that the user closes while it holds input. */
export default function SheetExitPrompt({
  deliveryState,
  onCancel,
  onConfirm,
}: SheetExitPromptProps): ReactNode {
  const { t } = useLocale();
  return (
    <InlineNotice
      tone="primary"
      text={t(`common.exitPrompt.${deliveryState}.message`)}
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
