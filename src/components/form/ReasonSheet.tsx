import type { ReactNode } from 'react';
import * as z from 'zod';
import {
  createMultilineTextSchema,
  type LengthRange,
} from '../../../domain/text/textSchema';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import FormSheet from './FormSheet';
import TextField from './TextField';

interface ReasonSheetProps {
  title: string;
  hint: string;
  length: LengthRange;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Shown above the field. */
  children?: ReactNode;
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
}

export default function ReasonSheet({
  title,
  hint,
  length,
  submitLabel,
  isSubmitDisabled,
  children,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const { t } = useLocale();
  const form = useValidatedForm(
    z.object({ text: createMultilineTextSchema(length) }),
    { text: '' },
  );
  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel ?? t('common.confirm')}
      isSubmitDisabled={isSubmitDisabled}
      form={form}
      onSubmit={({ text }) => onSubmit(text)}
      onClose={onClose}
    >
      {children}
      <TextField
        control={form.control}
        name="text"
        label={t('common.reason')}
        hint={hint}
        maxCodePoints={length.max}
        multiline
      />
    </FormSheet>
  );
}
