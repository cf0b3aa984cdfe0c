import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import UnsavedChangesGuard from '../dialogs/UnsavedChangesGuard';
import InlineNotice from '../feedback/InlineNotice';
import ScreenLayout from '../layout/ScreenLayout';
import ScrollContent from '../layout/ScrollContent';
import MetadataItem from '../MetadataItem';

export interface FormLayoutProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
  /** Receives the validated values. A rejection keeps the form and shows the cause. */
  onSubmit(values: Output): Promise<unknown>;
  /** True when input outside `form`, such as a photo, would be lost by leaving. */
  hasOtherChanges?: boolean;
}

export default function FormScreenLayout<Values extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  hasOtherChanges = false,
  children,
  onSubmit,
}: FormLayoutProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { submitForm, isPending, errorText } = useFormSubmission(
    form,
    onSubmit,
  );
  const footer = (
    <>
      {errorText !== null && <InlineNotice tone="danger" text={errorText} />}
      {/* The invalid field can be scrolled out of view. */}
      {Object.keys(errors).length > 0 && (
        <MetadataItem
          icon="alert-circle"
          color="danger"
          text={t('validation.checkFields')}
        />
      )}
      <AppButton
        label={submitLabel}
        isPending={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScreenLayout title={title} footer={footer}>
      <ScrollContent isIgnoringTouches={isPending}>{children}</ScrollContent>

      <UnsavedChangesGuard hasUnsavedChanges={isDirty || hasOtherChanges} />
    </ScreenLayout>
  );
}
