import { useState, type ReactNode } from 'react';
import { useServerAction } from '../../hooks/useAsyncAction';
import InlineNotice from '../feedback/InlineNotice';
import ConfirmationDialog, {
  type ConfirmationDialogProps,
} from './ConfirmationDialog';

interface ServerActionDialogProps extends Omit<
  ConfirmationDialogProps,
  'isPending' | 'onConfirm'
> {
  onConfirm(): Promise<unknown>;
}

/** Confirms a request. It closes on success, and shows a failure in place, because a modal covers flash messages. */
export default function ServerActionDialog({
  children,
  onConfirm,
  ...dialogProps
}: ServerActionDialogProps): ReactNode {
  const [errorText, setErrorText] = useState<string | null>(null);
  const confirmAction = useServerAction(async () => {
    setErrorText(null);
    await onConfirm();
    dialogProps.onClose();
  }, setErrorText);
  return (
    <ConfirmationDialog
      {...dialogProps}
      isPending={confirmAction.isPending}
      onConfirm={confirmAction.execute}
    >
      {children}
      {errorText !== null && <InlineNotice tone="danger" text={errorText} />}
    </ConfirmationDialog>
  );
}
