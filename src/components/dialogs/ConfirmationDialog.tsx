import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import ButtonRow from '../ButtonRow';
import InlineNotice from '../feedback/InlineNotice';
import StopButton, { type StopAction } from '../StopButton';
import Dialog from './Dialog';

export interface ConfirmationDialogProps {
  title: string;
  subject?: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Stays above the buttons, where scrolling cannot hide it. */
  progressBar?: ReactNode;
  /** While `isPending`, replaces the buttons, and closing the dialog calls it. */
  stopAction?: StopAction | null;
  isConfirmDisabled?: boolean;
  errorText?: string | null;
  children?: ReactNode;
  onConfirm(): void;
  onClose(): void;
}

export default function ConfirmationDialog({
  title,
  subject,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending,
  progressBar,
  stopAction,
  isConfirmDisabled,
  errorText,
  children,
  onConfirm,
  onClose,
}: ConfirmationDialogProps): ReactNode {
  const { t } = useLocale();

  // A pending request cannot be stopped, and closing would suggest that it was.
  function requestClose(): void {
    if (isPending) {
      stopAction?.onStop();
    } else {
      onClose();
    }
  }

  const controls = (
    <>
      {errorText ? <InlineNotice tone="danger" text={errorText} /> : null}
      <ButtonRow>
        <AppButton
          variant="secondary"
          isCompact
          isDisabled={isPending}
          label={cancelLabel ?? t('common.dismiss')}
          onPress={onClose}
        />
        <AppButton
          variant={isDestructive ? 'destructive' : 'primary'}
          isCompact
          isPending={isPending}
          isDisabled={isConfirmDisabled}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Dialog
      title={title}
      subject={subject}
      message={message}
      isIgnoringTouches={isPending}
      footer={
        <>
          {progressBar}
          {isPending && stopAction ? <StopButton {...stopAction} /> : controls}
        </>
      }
      onClose={requestClose}
    >
      {children}
    </Dialog>
  );
}
