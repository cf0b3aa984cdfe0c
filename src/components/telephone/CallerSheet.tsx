import type { ReactNode } from 'react';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import type { DeliveryState } from '../../hooks/useSubmission';
import BottomSheet from '../dialogs/BottomSheet';
import SheetExitPrompt from '../form/SheetExitPrompt';
import { useSheetExit } from '../form/useSheetExit';
import CallerFields from './CallerFields';
import { useCallerForm } from './useCallerForm';

interface CallerSheetProps {
  title: string;
  initialCaller: CallerDetails | null;
  deliveryState?: DeliveryState;
  /** Rendered after the fields. It includes the `NumberConfirmationDialog` that `onSubmit` opens. */
  children: ReactNode;
  onSubmit(caller: CallerDetails): void;
  onClose(): void;
}

export default function CallerSheet({
  title,
  initialCaller,
  deliveryState = 'unsent',
  children,
  onSubmit,
  onClose,
}: CallerSheetProps): ReactNode {
  const form = useCallerForm(initialCaller);
  const { isDirty } = form.formState;
  const { isConfirmingExit, requestExit, cancelExit, confirmExit } =
    useSheetExit(isDirty, onClose);
  return (
    <BottomSheet
      title={title}
      footer={
        isConfirmingExit && (
          <SheetExitPrompt
            deliveryState={deliveryState}
            onCancel={cancelExit}
            onConfirm={confirmExit}
          />
        )
      }
      onClose={requestExit}
    >
      <CallerFields form={form} onSubmit={onSubmit} />
      {children}
    </BottomSheet>
  );
}
