import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { createMobileNumberSchema } from '../../../domain/auth/phoneNumber';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import { displayNameSchema } from '../../../domain/users/user';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useValidatedForm } from '../../hooks/useValidatedForm';

export type CallerFormState = UseFormReturn<
  CallerDetails,
  unknown,
  CallerDetails
>;

export function useCallerForm(
  initialCaller?: CallerDetails | null,
): CallerFormState {
  const { settings } = useGovernorate();
  return useValidatedForm(
    z.object({
      phone: createMobileNumberSchema(settings?.defaultPhoneRegion ?? null),
      displayName: displayNameSchema,
    }),
    initialCaller ?? { phone: '', displayName: '' },
  );
}
