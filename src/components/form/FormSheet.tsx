import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppButton from '../AppButton';
import StopUploadButton from '../attachments/StopUploadButton';
import BottomSheet from '../dialogs/BottomSheet';
import InlineNotice from '../feedback/InlineNotice';
import StopButton, { type StopAction } from '../StopButton';
import EditConflictNotice from './EditConflictNotice';
import type { FormLayoutProps } from './FormScreenLayout';
import SheetExitPrompt from './SheetExitPrompt';
import { useSheetExit } from './useSheetExit';

interface FormSheetProps<
  Values extends FieldValues,
  Output,
> extends FormLayoutProps<Values, Output> {
  /** Shows why nothing new can be sent. An unconfirmed submission can still be retried. */
  unavailableText?: string | null;
  /** Set while the device stores the input. The sheet then closes without a question, and offline its button closes it. */
  storedDraft?: { offlineText: string; saveLabel: string } | null;
  /** Stays above the submit button, where scrolling cannot hide it. */
  pinnedContent?: ReactNode;
  /** During a submission, replaces the submit button, and closing the sheet calls it. */
  stopAction?: StopAction | null;
  onClose(): void;
}

/** A short form in a bottom sheet. It closes after a successful submission. */
export default function FormSheet<Values extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  photoUploads,
  quota,
  conflict = null,
  isSubmitDisabled = false,
  unavailableText = null,
  storedDraft = null,
  pinnedContent,
  stopAction = null,
  children,
  onSubmit,
  onClose,
}: FormSheetProps<Values, Output>): ReactNode {
  const isOnline = useIsOnline();
  const { isDirty } = useFormState({ control: form.control });
  const {
    submitForm,
    isPending,
    deliveryState,
    errorText,
    clearError,
    restrictionText,
  } = useFormSubmission(
    form,
    async values => {
      await onSubmit(values);
      closeSheet();
    },
    { quota, isUploading: photoUploads?.hasUnfinishedUploads },
  );
  const isUnavailable = unavailableText !== null && deliveryState === 'unsent';
  const noticeText = isUnavailable
    ? unavailableText
    : (errorText ?? restrictionText);
  const isStoppable = isPending && stopAction !== null;
  const isClosed = useRef(false);
  const hasChanges =
    isDirty || photoUploads?.hasChanges || deliveryState !== 'unsent';
  const { isConfirmingExit, requestExit, cancelExit, confirmExit } =
    useSheetExit(hasChanges && !storedDraft, closeSheet);

  // A response that arrives after the user has left must not close a sheet that they opened since.
  function closeSheet(): void {
    if (!isClosed.current) {
      isClosed.current = true;
      onClose();
    }
  }

  const footer = isConfirmingExit ? (
    <SheetExitPrompt
      deliveryState={deliveryState}
      photoCount={photoUploads?.newPhotos.length}
      onCancel={cancelExit}
      onConfirm={confirmExit}
    />
  ) : (
    <>
      {pinnedContent}
      {conflict ? (
        <EditConflictNotice conflict={conflict} onResolve={clearError} />
      ) : (
        noticeText !== null && <InlineNotice tone="danger" text={noticeText} />
      )}
      {isPending && <StopUploadButton uploads={photoUploads} />}
      {isStoppable ? (
        <StopButton {...stopAction} />
      ) : (
        <AppButton
          label={submitLabel}
          isPending={isPending}
          isDisabled={
            isSubmitDisabled ||
            isUnavailable ||
            conflict !== null ||
            restrictionText !== null
          }
          onPress={submitForm}
        />
      )}
    </>
  );
  const offlineFooter = storedDraft && !isOnline && (
    <>
      <InlineNotice
        tone="neutral"
        icon="cloud-offline-outline"
        text={storedDraft.offlineText}
      />
      <AppButton label={storedDraft.saveLabel} onPress={closeSheet} />
    </>
  );
  return (
    <BottomSheet
      title={title}
      footer={offlineFooter || footer}
      isIgnoringTouches={isPending}
      onClose={isStoppable ? stopAction.onStop : requestExit}
    >
      {children}
      {/* `offlineFooter` sends nothing, and has no room for it above the keyboard. */}
      {offlineFooter && pinnedContent}
    </BottomSheet>
  );
}
