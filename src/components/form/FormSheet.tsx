import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import BottomSheet from '../dialogs/BottomSheet';
import InlineNotice from '../feedback/InlineNotice';
import type { FormLayoutProps } from './FormScreenLayout';

interface FormSheetProps<
  Values extends FieldValues,
  Output,
> extends FormLayoutProps<Values, Output> {
  onClose(): void;
}

/** A short form in a bottom sheet. It closes after a successful submission. */
export default function FormSheet<Values extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  hasOtherChanges = false,
  children,
  onSubmit,
  onClose,
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { submitForm, isPending, errorText } = useFormSubmission(
    form,
    async values => {
      await onSubmit(values);
      onClose();
    },
  );

  const footer = isConfirmingDiscard ? (
    <InlineNotice
      tone="primary"
      text={t('common.exitPrompt.unsent.message')}
      actions={[
        {
          label: t('common.exitPrompt.unsent.cancel'),
          onPress: () => setIsConfirmingDiscard(false),
        },
        { label: t('common.exitPrompt.unsent.confirm'), onPress: onClose },
      ]}
    />
  ) : (
    <>
      {errorText !== null && <InlineNotice tone="danger" text={errorText} />}
      <AppButton
        label={submitLabel}
        isPending={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <BottomSheet
      title={title}
      footer={footer}
      onClose={
        isDirty || hasOtherChanges
          ? () => setIsConfirmingDiscard(true)
          : onClose
      }
    >
      {children}
    </BottomSheet>
  );
}
