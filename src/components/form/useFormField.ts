import type { TFunction } from 'i18next';
import {
  get,
  useController,
  type ControllerRenderProps,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type FormState,
  type UseControllerProps,
} from 'react-hook-form';
import { isolateUserText } from '../../../domain/text/bidi';
import { EDIT_CONFLICT_ERROR_TYPE } from '../../hooks/useEditForm';
import { useLocale } from '../../i18n/useLocale';

interface FormField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  errorText: string | undefined;
}

type ValueFormatter<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = (value: FieldPathValue<Values, Name>) => string | undefined;

/** `formatValue` describes another person's value in an edit conflict. */
export function getFieldErrorText<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  { errors, defaultValues }: FormState<Values>,
  name: Name,
  formatValue: ValueFormatter<Values, Name>,
  t: TFunction,
): string | undefined {
  const error = get(errors, name) as FieldError | undefined;
  if (error?.type !== EDIT_CONFLICT_ERROR_TYPE) {
    return error?.message;
  }
  // Loading the other person's changes made them the form's defaults.
  const otherValue = get(defaultValues, name) as FieldPathValue<Values, Name>;
  const valueText = (otherValue ?? '') === '' ? '' : formatValue(otherValue);
  return valueText
    ? t('editConflict.fieldChangedTo', { value: isolateUserText(valueText) })
    : t('editConflict.fieldCleared');
}

/** Binds a field to its form. */
export function useFormField<Values extends FieldValues, Output>(
  controllerProps: UseControllerProps<Values, FieldPath<Values>, Output>,
  formatValue: ValueFormatter<Values, FieldPath<Values>> = String,
): FormField<Values> {
  const { t } = useLocale();
  const { field, formState } = useController(controllerProps);
  return {
    field,
    errorText: getFieldErrorText(formState, field.name, formatValue, t),
  };
}
