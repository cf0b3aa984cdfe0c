import { useState, type ReactNode } from 'react';
import { useSuspensionText } from '../../hooks/useRestrictionText';
import { useSubmission } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import ConfirmationDialog, {
  type ConfirmationDialogProps,
} from './ConfirmationDialog';
import Dialog from './Dialog';

interface ServerActionDialogProps extends Omit<
  ConfirmationDialogProps,
  'isPending' | 'errorText' | 'onConfirm'
> {
  /** As in the callable's contract. */
  isAllowedWhenSuspended?: boolean;
  onConfirm(): Promise<unknown>;
}

/** Confirms a request. It closes on success, and shows a failure in place, because a modal covers flash messages. */
export default function ServerActionDialog({
  isAllowedWhenSuspended = false,
  children,
  onConfirm,
  ...dialogProps
}: ServerActionDialogProps): ReactNode {
  const { t } = useLocale();
  const suspensionText = useSuspensionText();
  const [errorText, setErrorText] = useState<string | null>(null);
  const confirmAction = useSubmission(async () => {
    setErrorText(null);
    await onConfirm();
    dialogProps.onClose();
  }, setErrorText);
  if (suspensionText !== null && !isAllowedWhenSuspended) {
    return (
      <Dialog
        title={t('validation.restrictedTitle')}
        message={suspensionText}
        onClose={dialogProps.onClose}
      >
        <AppButton
          variant="secondary"
          isCompact
          label={t('common.close')}
          onPress={dialogProps.onClose}
        />
      </Dialog>
    );
  }
  return (
    <ConfirmationDialog
      {...dialogProps}
      isPending={confirmAction.isPending}
      errorText={errorText}
      onConfirm={confirmAction.execute}
    >
      {children}
    </ConfirmationDialog>
  );
}
