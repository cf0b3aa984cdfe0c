import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Coordinates } from '../../../domain/geography/coordinates';
import type { PublicSettings } from '../../../domain/settings/settings';
import type { ControlledFieldProps } from '../form/TextField';
import { useFormField } from '../form/useFormField';
import LocationPicker from './LocationPicker';
import { formatCoordinates } from './mapRegions';

interface LocationFieldProps<Values extends FieldValues, Output> extends Pick<
  ControlledFieldProps<Values, Output>,
  'control' | 'name'
> {
  settings: PublicSettings;
  onInitialPosition?(value: Coordinates): void;
}

/** Edits a form value of type `Coordinates | null`. */
export default function LocationField<Values extends FieldValues, Output>({
  control,
  name,
  settings,
  onInitialPosition,
}: LocationFieldProps<Values, Output>): ReactNode {
  const { field, errorText } = useFormField(
    { control, name },
    formatCoordinates,
  );
  return (
    <LocationPicker
      settings={settings}
      value={field.value}
      errorText={errorText}
      focusRef={field.ref}
      onChange={pin => field.onChange(pin)}
      onInitialPosition={onInitialPosition}
    />
  );
}
