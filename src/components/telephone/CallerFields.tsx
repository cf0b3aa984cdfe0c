import type { ReactNode } from 'react';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import TextField from '../form/TextField';
import type { CallerFormState } from './useCallerForm';

interface CallerFieldsProps {
  form: CallerFormState;
  onSubmit(caller: CallerDetails): void;
}

export default function CallerFields({
  form,
  onSubmit,
}: CallerFieldsProps): ReactNode {
  const { t } = useLocale();
  const submitForm = form.handleSubmit(caller => onSubmit(caller));
  // Autofill is off, because it would offer the staff member's own details.
  return (
    <>
      <TextField
        control={form.control}
        name="phone"
        label={t('telephone.phone')}
        icon="call-outline"
        isLeftToRight
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <TextField
        control={form.control}
        name="displayName"
        label={t('telephone.displayName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <AppButton label={t('common.next')} onPress={submitForm} />
    </>
  );
}
