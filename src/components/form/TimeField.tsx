import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatInstant } from '../../i18n/formatDates';
import DatePickerSheet from '../dialogs/DatePickerSheet';
import PickerButton from './PickerButton';
import type { ControlledFieldProps } from './TextField';
import { useFormField } from './useFormField';

/** The picker needs a date. No time zone changed its clocks on this one. */
const REFERENCE_DATE = '2025-01-15';

/** Edits an `HH:mm` value. */
export default function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { field, errorText } = useFormField({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        icon="time-outline"
        label={label}
        errorText={errorText}
        focusRef={field.ref}
        valueText={field.value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={label}
          mode="time"
          initialValue={parseISO(`${REFERENCE_DATE}T${field.value}`)}
          onConfirm={time => field.onChange(formatInstant(time, 'time', 'en'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
