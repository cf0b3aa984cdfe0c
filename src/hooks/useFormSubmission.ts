import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { RateLimit } from '../../domain/rateLimit';
import { RefusalError } from '../../domain/refusal';
import { useRestrictionText } from './useRestrictionText';
import { useSubmission, type DeliveryState } from './useSubmission';

interface FormSubmissionOptions {
  quota?: RateLimit;
  /** As in the callable's contract. */
  isAllowedWhenSuspended?: boolean;
  isUploading?: boolean;
}

interface FormSubmission {
  submitForm(): void;
  isPending: boolean;
  deliveryState: DeliveryState;
  markUnconfirmed(): void;
  /** A failure that belongs to no field. */
  errorText: string | null;
  clearError(): void;
  /** Why the server would refuse the form. Submission is disabled while it is not null. */
  restrictionText: string | null;
}

/** Validates and sends a form. A refusal that names one of its fields is shown at that field. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  { quota, isAllowedWhenSuspended, isUploading }: FormSubmissionOptions = {},
): FormSubmission {
  const [errorText, setErrorText] = useState<string | null>(null);
  const restrictionText = useRestrictionText(quota, { isAllowedWhenSuspended });

  function showError(message: string, error: unknown): void {
    const field =
      error instanceof RefusalError ? error.details.field : undefined;
    if (field && field in form.getValues()) {
      form.setError(
        field as FieldPath<Values>,
        { message },
        { shouldFocus: true },
      );
    } else {
      setErrorText(message);
    }
  }

  const { execute, isPending, deliveryState, markUnconfirmed } = useSubmission(
    sendValues,
    showError,
    isUploading,
  );

  function submitForm(): void {
    setErrorText(null);
    form.handleSubmit(values => execute(values))();
  }

  return {
    submitForm,
    isPending,
    deliveryState,
    markUnconfirmed,
    errorText,
    clearError: () => setErrorText(null),
    // An attempt whose response was lost can have exhausted the quota, and its retry succeeds.
    restrictionText: isPending || errorText !== null ? null : restrictionText,
  };
}
