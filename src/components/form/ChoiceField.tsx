import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import ChipGroup from '../ChipGroup';
import ChoiceChips, { type ChoiceOption } from '../ChoiceChips';
import FieldLayout from './FieldLayout';
import type { ControlledFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: ChoiceOption<string | number>[];
  onChange?(): void;
}

/** A single choice among a few options, shown as chips. */
export default function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  onChange,
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const { field, errorText } = useFormField(
    { control, name },
    (value: string | number) =>
      options.find(option => option.value === value)?.label,
  );
  return (
    <FieldLayout
      label={label}
      hint={hint}
      errorText={errorText}
      focusRef={field.ref}
    >
      <ChipGroup role="radiogroup">
        <ChoiceChips
          options={options}
          value={field.value}
          onChange={value => {
            field.onChange(value);
            onChange?.();
          }}
        />
      </ChipGroup>
    </FieldLayout>
  );
}
