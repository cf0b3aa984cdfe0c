import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatCalendarDate, getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { getServerTime } from '../../utils/serverClock';
import DatePickerSheet from '../dialogs/DatePickerSheet';
import PickerButton from './PickerButton';
import type { ControlledFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface DateFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  minimumDate?: Date;
  maximumDate?: Date;
  /** The date on which the picker of an empty field opens. Defaults to today. */
  defaultLocalDate?: string;
  isOptional?: boolean;
}

/** Edits a `YYYY-MM-DD` value, or null when `isOptional`. */
export default function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  defaultLocalDate,
  isOptional = false,
  ...dateRange
}: DateFieldProps<Values, Output>): ReactNode {
  const { language } = useLocale();
  const { field, errorText } = useFormField(
    { control, name },
    (value: string) => formatCalendarDate(value, 'date', language),
  );
  const [isOpen, setIsOpen] = useState(false);
  const localDate: string | null = field.value || null;
  const initialDate = localDate ?? defaultLocalDate;
  return (
    <>
      <PickerButton
        icon="calendar-outline"
        label={label}
        hint={hint}
        errorText={errorText}
        focusRef={field.ref}
        valueText={localDate && formatCalendarDate(localDate, 'date', language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          {...dateRange}
          title={label}
          mode="date"
          initialValue={initialDate ? parseISO(initialDate) : getServerTime()}
          onConfirm={date => field.onChange(getDeviceLocalDate(date))}
          onClear={isOptional ? () => field.onChange(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
