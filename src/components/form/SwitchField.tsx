import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import ListRow from '../ListRow';
import type { ControlledFieldProps } from './TextField';

export default function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ListRow
      role="switch"
      title={label}
      subtitle={hint}
      isChecked={Boolean(field.value)}
      onPress={() => field.onChange(!field.value)}
    />
  );
}
