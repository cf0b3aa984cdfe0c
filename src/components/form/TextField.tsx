import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import {
  countCodePoints,
  normaliseMultilineText,
} from '../../../domain/text/normalisation';
import { maxFontScales } from '../../theme/typography';
import AppText from '../AppText';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import FieldLayout from './FieldLayout';
import { useFormField } from './useFormField';

export interface ControlledFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, AppTextInputProps {
  /** Shows a counter. Longer text gets an error instead of being cut, so that a paste loses nothing. */
  maxCodePoints?: number;
}

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxCodePoints,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, errorText } = useFormField({ control, name });
  const text = String(field.value ?? '');
  const length =
    maxCodePoints === undefined
      ? 0
      : countCodePoints(normaliseMultilineText(text));
  const counter = maxCodePoints !== undefined && (
    <AppText
      variant="secondary"
      color={length > maxCodePoints ? 'danger' : 'textSecondary'}
      maxFontSizeMultiplier={maxFontScales.bar}
      style={styles.counter}
    >
      {isolateLeftToRight(`${length}/${maxCodePoints}`)}
    </AppText>
  );
  return (
    <FieldLayout
      label={label}
      hint={hint}
      errorText={errorText}
      counter={counter}
    >
      <AppTextInput
        {...inputProps}
        ref={field.ref}
        label={label}
        value={text}
        isInvalid={errorText !== undefined}
        onChangeText={changedText => {
          field.onChange(changedText);
          inputProps.onChangeText?.(changedText);
        }}
        onBlur={field.onBlur}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({ counter: { marginStart: 'auto' } });
