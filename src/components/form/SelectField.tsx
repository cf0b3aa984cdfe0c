import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ChoiceOption } from '../ChoiceChips';
import PickerSheet from '../dialogs/PickerSheet';
import PickerButton from './PickerButton';
import type { ControlledFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: ChoiceOption<string | null>[];
}

export default function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: SelectFieldProps<Values, Output>): ReactNode {
  const { field, errorText } = useFormField(
    { control, name },
    (value: string | null) =>
      options.find(option => option.value === value)?.label,
  );
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);
  return (
    <>
      <PickerButton
        icon="chevron-down"
        label={label}
        hint={hint}
        errorText={errorText}
        focusRef={field.ref}
        valueText={selectedOption?.label ?? null}
        valueAppearance={selectedOption?.appearance}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
