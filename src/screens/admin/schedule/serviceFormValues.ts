import type { Control } from 'react-hook-form';
import type * as z from 'zod';
import {
  serviceFormSchema,
  type Service,
} from '../../../../domain/appointments/service';
import { visitDetailsFormSchema } from '../../../../domain/appointments/visitDetails';

/** The visit details are top-level fields, because `useEditForm` merges another edit by top-level field. */
export const serviceEditorSchema = serviceFormSchema.extend(
  visitDetailsFormSchema.shape,
);

type ServiceFormInput = z.input<typeof serviceEditorSchema>;
export type ServiceFormValues = z.output<typeof serviceEditorSchema>;
export type ServiceFormControl = Control<
  ServiceFormInput,
  unknown,
  ServiceFormValues
>;

export function getServiceFormValues(
  service: Service | null,
): ServiceFormInput {
  return {
    departmentId: '',
    nameAr: '',
    nameEn: '',
    slotMinutes: 30,
    capacityPerSlot: 1,
    active: true,
    officeName: { ar: '', en: '' },
    address: { ar: '', en: '' },
    pin: null,
    phone: null,
    requiredDocuments: { ar: '', en: '' },
    fee: { ar: '', en: '' },
    ...service,
    ...service?.visitDetails,
  };
}
