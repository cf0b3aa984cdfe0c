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

interface FormField<Value> {
  field: Omit<ControllerRenderProps, 'value'> & { value: Value };
  errorText: string | undefined;
}

type ValueFormatter<Value> = (value: Value) => string | undefined;

/** Returns the other person's value of a field that both changed, and otherwise undefined. */
export function getConflictingValue<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  { errors, defaultValues }: FormState<Values>,
  name: Name,
): FieldPathValue<Values, Name> | undefined {
  const error = get(errors, name) as FieldError | undefined;
  // Loading the other person's changes made them the form's defaults.
  return error?.type === EDIT_CONFLICT_ERROR_TYPE
    ? get(defaultValues, name)
    : undefined;
}

/** `formatValue` describes another person's value in an edit conflict. */
export function getFieldErrorText<Values extends FieldValues, Value>(
  formState: FormState<Values>,
  name: FieldPath<Values>,
  formatValue: ValueFormatter<Value>,
  t: TFunction,
): string | undefined {
  const error = get(formState.errors, name) as FieldError | undefined;
  if (error?.type !== EDIT_CONFLICT_ERROR_TYPE) {
    return error?.message;
  }
  const otherValue = getConflictingValue(formState, name) as Value;
  const valueText = (otherValue ?? '') === '' ? '' : formatValue(otherValue);
  return valueText
    ? t('editConflict.fieldChangedTo', { value: isolateUserText(valueText) })
    : t('editConflict.fieldCleared');
}

/** Binds a field to its form. `Value` is the type that the field's component edits. */
export function useFormField<
  Values extends FieldValues,
  Output,
  Value = string,
>(
  controllerProps: UseControllerProps<Values, FieldPath<Values>, Output>,
  formatValue: ValueFormatter<Value> = String,
): FormField<Value> {
  const { t } = useLocale();
  const { field, formState } = useController(controllerProps);
  return {
    field: { ...field, value: field.value as Value },
    errorText: getFieldErrorText(formState, field.name, formatValue, t),
  };
}
