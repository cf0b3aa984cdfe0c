import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { parseTypedNumber } from '../../../domain/text/parseTypedNumber';
import { useLocale } from '../../i18n/useLocale';
import AppTextInput from './AppTextInput';
import FieldLayout from './FieldLayout';
import type { ControlledFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface NumberFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  format?: 'integer' | 'decimal';
}

export default function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  format = 'integer',
}: NumberFieldProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const { field, errorText } = useFormField({ control, name });
  const [typedText, setTypedText] = useState('');
  // Show the text as typed while it still describes the form's value.
  const text = Object.is(parseTypedNumber(typedText, format), field.value)
    ? typedText
    : String(field.value ?? '');

  function changeText(changedText: string): void {
    setTypedText(changedText);
    field.onChange(parseTypedNumber(changedText, format));
  }

  return (
    <FieldLayout
      label={label}
      hint={hint}
      errorText={
        errorText && Number.isNaN(field.value)
          ? t(`validation.numberFormat.${format}`)
          : errorText
      }
    >
      <AppTextInput
        ref={field.ref}
        label={label}
        value={text}
        isLeftToRight={format === 'decimal'}
        isInvalid={errorText !== undefined}
        // The iOS decimal pad has no minus sign.
        keyboardType={
          format === 'integer' ? 'number-pad' : 'numbers-and-punctuation'
        }
        returnKeyType="done"
        onChangeText={changeText}
        onBlur={field.onBlur}
      />
    </FieldLayout>
  );
}
