import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { RateLimit } from '../../../domain/rateLimit';
import type { EditConflict } from '../../hooks/useEditForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { MarkFormUnconfirmedContext } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import StopUploadButton from '../attachments/StopUploadButton';
import type { PhotoUploads } from '../attachments/usePhotoUploads';
import UnsavedChangesGuard from '../dialogs/UnsavedChangesGuard';
import InlineNotice from '../feedback/InlineNotice';
import RestrictedScreen from '../layout/RestrictedScreen';
import ScreenLayout from '../layout/ScreenLayout';
import ScrollContent from '../layout/ScrollContent';
import MetadataItem from '../MetadataItem';
import EditConflictNotice from './EditConflictNotice';

export interface FormLayoutProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
  /** Receives the validated values. A rejection keeps the form and shows the cause. */
  onSubmit(values: Output): Promise<unknown>;
  /** The photos that `onSubmit` waits for. */
  photoUploads?: PhotoUploads;
  /** The quota that a submission counts against. */
  quota?: RateLimit;
  /** Disables submission until the user resolves it. */
  conflict?: EditConflict | null;
  isSubmitDisabled?: boolean;
}

interface FormScreenLayoutProps<
  Values extends FieldValues,
  Output,
> extends FormLayoutProps<Values, Output> {
  /** As in the callable's contract. */
  isAllowedWhenSuspended?: boolean;
  /** False for a form whose submission saves nothing. */
  hasExitPrompt?: boolean;
}

export default function FormScreenLayout<Values extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  photoUploads,
  quota,
  isAllowedWhenSuspended,
  hasExitPrompt = true,
  conflict = null,
  isSubmitDisabled = false,
  children,
  onSubmit,
}: FormScreenLayoutProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const { isDirty, errors } = useFormState({ control: form.control });
  const {
    submitForm,
    isPending,
    deliveryState,
    markUnconfirmed,
    errorText,
    clearError,
    restrictionText,
  } = useFormSubmission(form, onSubmit, {
    quota,
    isAllowedWhenSuspended,
    isUploading: photoUploads?.hasUnfinishedUploads,
  });
  const hasChanges = isDirty || Boolean(photoUploads?.hasChanges);
  if (restrictionText !== null && !hasChanges) {
    return <RestrictedScreen title={title} restrictionText={restrictionText} />;
  }

  const footer = (
    <>
      {conflict ? (
        <EditConflictNotice
          conflict={conflict}
          storedPhotoCount={photoUploads?.storedPhotos.length}
          onResolve={clearError}
        />
      ) : (
        errorText !== null && <InlineNotice tone="danger" text={errorText} />
      )}
      {restrictionText !== null && (
        <InlineNotice tone="danger" text={restrictionText} />
      )}
      {/* The invalid field can be scrolled out of view. */}
      {Object.keys(errors).length > 0 && (
        <MetadataItem
          icon="alert-circle"
          color="danger"
          text={t('validation.checkFields')}
        />
      )}
      {isPending && <StopUploadButton uploads={photoUploads} />}
      <AppButton
        label={submitLabel}
        isPending={isPending}
        isDisabled={
          isSubmitDisabled || conflict !== null || restrictionText !== null
        }
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScreenLayout title={title} footer={footer}>
      <MarkFormUnconfirmedContext value={markUnconfirmed}>
        <ScrollContent isIgnoringTouches={isPending}>{children}</ScrollContent>
      </MarkFormUnconfirmedContext>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasExitPrompt && hasChanges}
        photoCount={photoUploads?.newPhotos.length}
        deliveryState={deliveryState}
      />
    </ScreenLayout>
  );
}
