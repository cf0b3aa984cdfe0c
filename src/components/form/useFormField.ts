import {
  get,
  useController,
  type ControllerRenderProps,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { isolateUserText } from '../../../domain/text/bidi';
import { EDIT_CONFLICT_ERROR_TYPE } from '../../hooks/useEditForm';
import { useLocale } from '../../i18n/useLocale';

interface FormField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  errorText: string | undefined;
}

/** Binds a field to its form. `formatValue` describes another person's value in an edit conflict. */
export function useFormField<Values extends FieldValues, Output>(
  controllerProps: UseControllerProps<Values, FieldPath<Values>, Output>,
  formatValue: (
    value: FieldPathValue<Values, FieldPath<Values>>,
  ) => string | undefined = String,
): FormField<Values> {
  const { t } = useLocale();
  const { field, fieldState, formState } = useController(controllerProps);
  const { error } = fieldState;
  if (error?.type !== EDIT_CONFLICT_ERROR_TYPE) {
    return { field, errorText: error?.message };
  }
  // Loading the other person's changes made them the form's defaults.
  const otherValue = get(
    formState.defaultValues,
    field.name,
  ) as typeof field.value;
  const valueText = (otherValue ?? '') === '' ? '' : formatValue(otherValue);
  return {
    field,
    errorText: valueText
      ? t('editConflict.fieldChangedTo', { value: isolateUserText(valueText) })
      : t('editConflict.fieldCleared'),
  };
}
