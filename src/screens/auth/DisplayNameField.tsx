import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { displayNameSchema } from '../../../domain/users/user';
import TextField from '../../components/form/TextField';
import { useLocale } from '../../i18n/useLocale';

export const displayNameFormSchema = z.object({
  displayName: displayNameSchema,
});

interface DisplayNameFieldProps {
  control: Control<z.infer<typeof displayNameFormSchema>, unknown>;
  onSubmitEditing?(): void;
}

export default function DisplayNameField({
  control,
  onSubmitEditing,
}: DisplayNameFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <TextField
      control={control}
      name="displayName"
      label={t('auth.displayName')}
      icon="person-outline"
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      textContentType="name"
      returnKeyType="done"
      onSubmitEditing={onSubmitEditing}
    />
  );
}
