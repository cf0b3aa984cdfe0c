import { useState, type ReactNode } from 'react';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import UnsavedChangesGuard from '../dialogs/UnsavedChangesGuard';
import CallerFields from './CallerFields';
import NumberConfirmationDialog from './NumberConfirmationDialog';
import { useCallerForm } from './useCallerForm';

interface CallerFormProps {
  initialCaller?: CallerDetails | null;
  onConfirm(caller: CallerDetails): void;
}

/** Takes a caller's number and name, and has the number read back. It never looks the number up. */
export default function CallerForm({
  initialCaller,
  onConfirm,
}: CallerFormProps): ReactNode {
  const [typedCaller, setTypedCaller] = useState<CallerDetails | null>(null);
  const form = useCallerForm(initialCaller);
  return (
    <>
      <CallerFields form={form} onSubmit={setTypedCaller} />
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
      {typedCaller && (
        <NumberConfirmationDialog
          phone={typedCaller.phone}
          onConfirm={() => {
            setTypedCaller(null);
            onConfirm(typedCaller);
          }}
          onClose={() => setTypedCaller(null)}
        />
      )}
    </>
  );
}
