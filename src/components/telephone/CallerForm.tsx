import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { createMobileNumberSchema } from '../../../domain/auth/phoneNumber';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import { displayNameSchema } from '../../../domain/users/user';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import UnsavedChangesGuard from '../dialogs/UnsavedChangesGuard';
import TextField from '../form/TextField';
import NumberConfirmationDialog from './NumberConfirmationDialog';

interface CallerFormProps {
  initialCaller?: CallerDetails | null;
  onConfirm(caller: CallerDetails): void;
}

/** Takes a caller's number and name, and has the number read back. It never looks the number up. */
export default function CallerForm({
  initialCaller,
  onConfirm,
}: CallerFormProps): ReactNode {
  const { t } = useLocale();
  const { settings } = useGovernorate();
  const [typedCaller, setTypedCaller] = useState<CallerDetails | null>(null);
  const form = useValidatedForm(
    z.object({
      phone: createMobileNumberSchema(settings?.defaultPhoneRegion ?? null),
      displayName: displayNameSchema,
    }),
    initialCaller ?? { phone: '', displayName: '' },
  );
  const submitForm = form.handleSubmit(caller => setTypedCaller(caller));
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
