import type { ReactNode } from 'react';
import * as z from 'zod';
import { displayNameSchema } from '../../../domain/users/user';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';

const formSchema = z.object({ displayName: displayNameSchema });

interface VisitorNameSheetProps {
  initialName: string;
  onConfirm(displayName: string): void;
  onClose(): void;
}

export default function VisitorNameSheet({
  initialName,
  onConfirm,
  onClose,
}: VisitorNameSheetProps): ReactNode {
  const { t } = useLocale();
  const form = useValidatedForm(formSchema, { displayName: initialName });
  return (
    <FormSheet
      title={t('reception.withoutNumber')}
      submitLabel={t('common.next')}
      form={form}
      onSubmit={async ({ displayName }) => onConfirm(displayName)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('reception.visitorName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
    </FormSheet>
  );
}
